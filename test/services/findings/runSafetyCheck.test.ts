import { summarizeFindings } from '@/domain/findings/itemFindings';
import { type ItemDetails, NEW_ITEM_DETAILS } from '@/domain/items/item';
import { loadCabinetFindings } from '@/services/findings/cabinetFindings';
import { runSafetyCheck } from '@/services/findings/runSafetyCheck';
import { saveItem } from '@/services/items/saveItem';
import { cacheLabel } from '@/services/labels/loadLabel';
import { addAllergies } from '@/services/profiles/allergies';
import { createProfile } from '@/services/profiles/profiles';
import { createLabel } from '@/test/support/createLabel';
import { createRecall, createRecallResult } from '@/test/support/createRecall';
import { createTestServices } from '@/test/support/createTestServices';

const LABEL_ROUTE = 'GET /v1/labels/drugLabel/label-1';
const RECALL_ROUTE = 'POST /v1/recall-checks';

async function createCabinet(details: Partial<ItemDetails> = {}) {
  const services = await createTestServices();
  const { id: profileId } = await createProfile(services, { name: 'Sam', allergyNames: ['soy'] });
  await cacheLabel(services, createLabel());
  await saveItem(services, {
    profileId,
    details: { ...NEW_ITEM_DETAILS, name: 'Allergy Relief', labelRecordId: 'label-1', ...details },
  });
  const loadFindings = async () => (await loadCabinetFindings(services, profileId))[0];
  return {
    services,
    profileId,
    loadFindings,
    runCheck: () => runSafetyCheck(services, profileId, jest.fn()),
  };
}

test('the allergy match uses the refreshed label', async () => {
  const { services, runCheck, loadFindings } = await createCabinet();
  services.server.setHandler(LABEL_ROUTE, () => ({
    body: createLabel({ ingredients: ['Soy Lecithin'] }),
  }));

  await runCheck();
  expect((await loadFindings()).allergy.status).toBe('match');
});

test('a label that cannot be refreshed is reported as stale', async () => {
  const { runCheck } = await createCabinet();
  expect((await runCheck()).staleLabelIds).toEqual(['label-1']);
});

test('a new allergy changes the finding with no request', async () => {
  const { services, profileId, loadFindings } = await createCabinet();
  await addAllergies(services, profileId, ['lactose']);

  expect((await loadFindings()).allergy.status).toBe('match');
  expect(services.server.requests).toEqual([]);
});

test('a found recall survives a check that fails', async () => {
  const { services, runCheck, loadFindings } = await createCabinet({ lot: 'A2291' });
  services.server.setHandler(RECALL_ROUTE, () => ({
    body: { results: [createRecallResult([createRecall()])] },
  }));
  await runCheck();
  services.server.removeHandler(RECALL_ROUTE);
  await runCheck();

  expect((await loadFindings()).recall).toMatchObject({
    status: 'found',
    failure: 'offline',
    current: [{ lotStatus: 'named' }],
  });
});

test.each([
  [{ status: 429, body: { code: 'rateLimited' } }, 'busy'],
  [{ status: 502, body: '<html>Bad gateway</html>' }, 'providerUnavailable'],
  [{ status: 200, body: '<html>Sign in to Wi-Fi</html>' }, 'offline'],
  [{ status: 200, body: { results: [] } }, 'providerUnavailable'],
])('the response %j is not checked because of %s', async (response, failure) => {
  const { services, runCheck, loadFindings } = await createCabinet();
  services.server.setHandler(RECALL_ROUTE, () => response);

  await runCheck();
  expect((await loadFindings()).recall).toMatchObject({ status: 'notChecked', failure });
});

test('an item with no label counts as two checks that could not be done', async () => {
  const { loadFindings } = await createCabinet({ labelRecordId: null });
  expect(summarizeFindings([await loadFindings()])).toEqual({ concernCount: 0, uncheckedCount: 2 });
});

test.each([
  ['2027-06-06', true],
  ['2027-06-07', false],
])('on 2027-06-07, expiry date %s gives isExpired %s', async (expiryDate, expected) => {
  const { loadFindings } = await createCabinet({ expiryDate });
  expect((await loadFindings()).isExpired).toBe(expected);
});
