import {
  getRecallFinding,
  createFailedCheck,
  createCheckFromResult,
} from '@/domain/findings/recallFinding';
import { createRecall, createRecallResult } from '@/test/support/createRecall';

const NOW = new Date('2027-06-07T11:00:00Z');
const openCheck = createCheckFromResult(createRecallResult([createRecall()]), NOW);
const terminatedCheck = createCheckFromResult(
  createRecallResult([createRecall({ isTerminated: true })]),
  NOW,
);

test('a lot that the recall does not name keeps the finding', () => {
  expect(getRecallFinding(openCheck, 'B7777')).toMatchObject({
    status: 'found',
    current: [{ lotStatus: 'notNamed' }],
  });
});

test('a terminated recall is listed as an earlier one', () => {
  expect(getRecallFinding(terminatedCheck, null)).toMatchObject({
    status: 'noneFound',
    earlier: [{ isTerminated: true }],
  });
});

test('a terminated recall is found when it names the lot', () => {
  expect(getRecallFinding(terminatedCheck, 'A2291').status).toBe('found');
});

test('a failed re-check keeps the earlier recall with its date', () => {
  const check = createFailedCheck('label-1', 'offline', openCheck);
  expect(getRecallFinding(check, null)).toMatchObject({
    status: 'found',
    failure: 'offline',
    checkedAt: NOW,
  });
});

test('a failed re-check after none found is not checked', () => {
  const check = createFailedCheck(
    'label-1',
    'offline',
    createCheckFromResult(createRecallResult([]), NOW),
  );
  expect(getRecallFinding(check, null).status).toBe('notChecked');
});

test('a label that was never checked is not checked', () => {
  expect(getRecallFinding(undefined, null).status).toBe('notChecked');
});
