import type { ChatMessage } from '@/domain/aura/chatMessage';
import { getQuestionError, listSuggestedQuestions } from '@/domain/aura/questions';

const LABEL = { source: 'drugLabel', id: 'label-1', productName: 'Sample Antacid' } as const;
const WARNINGS_QUESTION = 'What are the warnings?';

function createExchange(kind: string) {
  return {
    question: { text: WARNINGS_QUESTION, label: LABEL } as ChatMessage,
    reply: { answer: { kind } } as ChatMessage,
  };
}

test('a question answered for the label is not suggested again', () => {
  expect(listSuggestedQuestions(LABEL, [createExchange('label')])).not.toContain(WARNINGS_QUESTION);
});

test('a question answered for another label is still suggested', () => {
  const otherLabel = { ...LABEL, id: 'label-2' };
  expect(listSuggestedQuestions(otherLabel, [createExchange('label')])).toContain(
    WARNINGS_QUESTION,
  );
});

test('nothing is suggested beside an emergency answer', () => {
  expect(listSuggestedQuestions(LABEL, [createExchange('emergency')])).toEqual([]);
});

test('the length limit counts code points of the trimmed text, as the server does', () => {
  expect(getQuestionError(` ${'💊'.repeat(500)} `)).toBeUndefined();
  expect(getQuestionError('a'.repeat(501))).toMatch('500 characters');
});
