import { selectUserTables } from '@/db/backupRepository';
import { deleteProfileRow, insertProfile } from '@/db/profileRepository';
import { callNumber } from '@/services/aura/callNumber';
import { clearChat, fetchReply, loadChat, storeQuestion } from '@/services/aura/chat';
import { createTestServices } from '@/test/support/createTestServices';

const ROUTE = 'POST /v1/assistant/answers';
const LABEL = { source: 'drugLabel', id: 'label-1', productName: 'Sample Antacid' } as const;
const DETAILS = {
  kind: 'label',
  introduction: 'The label says:',
  quotes: [{ heading: 'Directions', blocks: [{ type: 'paragraph', text: 'Chew 2 tablets.' }] }],
  action: null,
  phoneNumbers: [],
  needsLabel: false,
};
const ANSWER = { ...DETAILS, text: 'Chew 2 tablets.', sourceRef: 'FDA label · Directions' };

async function createChat() {
  const services = await createTestServices();
  for (const id of ['sam', 'mum']) {
    const profile = { id, name: id, notes: '', isPrimary: id === 'sam', createdAt: new Date(0) };
    await services.database.write((connection) => insertProfile(connection, profile));
  }
  services.server.setHandler(ROUTE, () => ({ body: ANSWER }));
  return {
    services,
    addQuestion: (text: string, overrides = {}) =>
      storeQuestion(services, { profileId: 'sam', text, label: LABEL, ...overrides }),
    loadExchanges: async (profileId = 'sam') => (await loadChat(services, profileId, 40)).exchanges,
  };
}

test('a reply is stored with its quotes and source', async () => {
  const { services, addQuestion, loadExchanges } = await createChat();

  await fetchReply(services, await addQuestion('How many?'));

  expect(await loadExchanges()).toMatchObject([
    {
      question: { text: 'How many?' },
      reply: { text: ANSWER.text, sourceRef: ANSWER.sourceRef, label: LABEL, answer: DETAILS },
    },
  ]);
});

test('a request holds only the question and the label reference', async () => {
  const { services, addQuestion } = await createChat();

  await fetchReply(services, await addQuestion(' How many? '));

  expect(services.server.requests.map(({ body }) => body)).toEqual([
    { question: 'How many?', label: { source: 'drugLabel', id: 'label-1' } },
  ]);
});

test('a failed request keeps the question', async () => {
  const { services, addQuestion, loadExchanges } = await createChat();
  services.server.removeHandler(ROUTE);

  const request = fetchReply(services, await addQuestion('How many?'));

  await expect(request).rejects.toMatchObject({ code: 'offline' });
  expect(await loadExchanges()).toMatchObject([{ question: { text: 'How many?' }, reply: null }]);
});

test('a late reply is stored with its own question', async () => {
  const { services, addQuestion, loadExchanges } = await createChat();
  const firstQuestion = await addQuestion('First');
  await fetchReply(services, await addQuestion('Second'));
  await addQuestion('Third');
  services.server.setHandler(ROUTE, () => ({ body: { ...ANSWER, text: 'Late reply' } }));

  await fetchReply(services, firstQuestion);

  expect(await loadExchanges()).toMatchObject([
    { question: { text: 'Third' }, reply: null },
    { question: { text: 'Second' }, reply: { text: ANSWER.text, answer: DETAILS } },
    { question: { text: 'First' }, reply: { text: 'Late reply' } },
  ]);
});

test('a repeat of the unanswered latest question is stored once', async () => {
  const { addQuestion, loadExchanges } = await createChat();
  await addQuestion('How many?');

  await addQuestion('How many?');

  expect(await loadExchanges()).toHaveLength(1);
});

test('a question that is requested twice gets one reply', async () => {
  const { services, addQuestion } = await createChat();
  const question = await addQuestion('How many?');

  await Promise.all([fetchReply(services, question), fetchReply(services, question)]);

  expect((await services.database.read(selectUserTables)).chatMessages).toHaveLength(2);
});

test('a reply that arrives after the chat was cleared is dropped', async () => {
  const { services, addQuestion } = await createChat();
  const question = await addQuestion('How many?');
  await clearChat(services, 'sam');

  await fetchReply(services, question);

  expect((await services.database.read(selectUserTables)).chatMessages).toEqual([]);
});

test('a reply that arrives after its profile was deleted is dropped', async () => {
  const { services, addQuestion, loadExchanges } = await createChat();
  const question = await addQuestion('How many?', { profileId: 'mum' });
  await services.database.write((connection) => deleteProfileRow(connection, 'mum'));

  await fetchReply(services, question);

  expect(await loadExchanges('mum')).toEqual([]);
});

test('clearing a chat leaves the other profile’s', async () => {
  const { services, addQuestion, loadExchanges } = await createChat();
  await addQuestion('For Sam');
  await addQuestion('For Mum', { profileId: 'mum' });

  await clearChat(services, 'sam');

  expect(await loadExchanges('sam')).toEqual([]);
  expect(await loadExchanges('mum')).toHaveLength(1);
});

test('a page that ends inside an exchange omits the reply without its question', async () => {
  const { services, addQuestion } = await createChat();
  await fetchReply(services, await addQuestion('First'));
  await fetchReply(services, await addQuestion('Second'));

  expect(await loadChat(services, 'sam', 3)).toMatchObject({
    exchanges: [{ question: { text: 'Second' } }],
    hasOlderMessages: true,
  });
});

test('a phone number opens the dialer with its digits', async () => {
  const services = await createTestServices();

  await callNumber(services, '1-800-222-1222');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:18002221222');
});

test('a device without a dialer is told the number', async () => {
  const services = await createTestServices();
  jest.mocked(services.links.openUrl).mockRejectedValue(new Error('No handler for tel:'));

  await expect(callNumber(services, '911')).rejects.toMatchObject({
    description: { message: 'Dial 911 on a phone.' },
  });
});
