import { NEW_ITEM_DETAILS } from '@/domain/items/item';
import {
  createItemFormSchema,
  type ItemFormValues,
  suggestItemName,
  toFormValues,
} from '@/domain/items/itemForm';

const TODAY = '2027-06-07';
const DETAILS = { ...NEW_ITEM_DETAILS, name: 'Iron' };

function parseForm(edits: Partial<ItemFormValues>) {
  return createItemFormSchema(null, TODAY).safeParse({ ...toFormValues(DETAILS), ...edits });
}

function getErrorFields(edits: Partial<ItemFormValues>) {
  return [...new Set(parseForm(edits).error?.issues.map(({ path }) => path[0]))];
}

test.each([
  {},
  { isAsNeeded: true, times: [] },
  { intervalDays: 3, courseStart: '2027-05-01' },
  { courseStart: '2027-06-01', courseEnd: '2027-06-20', daysOfWeek: [1, 3] },
  { courseStart: '2027-06-01', courseDoseCount: 12 },
  { supplyCount: 0, lot: 'A2291', expiryDate: '2028-01-31' },
])('an unedited form gives back the stored details: %j', (fields) => {
  const details = { ...DETAILS, ...fields };
  expect(parseForm(toFormValues(details)).data).toEqual(details);
});

test('a course starts today unless a first day was chosen', () => {
  const { data } = parseForm({ duration: 'doseCount', courseDoseCount: '10' });
  expect(data?.courseStart).toBe(TODAY);
});

test('hidden fields are neither validated nor saved', () => {
  const { data } = parseForm({ intervalDays: 'x', courseDoseCount: '0', courseEnd: '2020-01-01' });
  expect(data).toEqual(DETAILS);
});

test('an as-needed item ignores an unfinished course', () => {
  expect(parseForm({ frequency: 'asNeeded', duration: 'untilDate' }).success).toBe(true);
});

test.each<[Partial<ItemFormValues>, string]>([
  [{ duration: 'untilDate' }, 'courseEnd'],
  [{ duration: 'doseCount' }, 'courseDoseCount'],
  [{ frequency: 'interval' }, 'intervalDays'],
])('%j is an error while its field is empty', (edits, field) => {
  expect(getErrorFields(edits)).toEqual([field]);
});

test.each(['2.5', '1,5', '-1', '1e2', 'ten'])('the count "%s" is an error', (supplyCount) => {
  expect(getErrorFields({ supplyCount })).toEqual(['supplyCount']);
});

test('spaces around a count are ignored', () => {
  expect(parseForm({ supplyCount: ' 30 ' }).data?.supplyCount).toBe(30);
});

test.each([
  ['Amoxicillin', '500 mg', 'Amoxicillin 500 mg'],
  ['Aspirin 81 MG', '81 mg', 'Aspirin 81 MG'],
  ['Amoxicillin', undefined, 'Amoxicillin'],
  ['A'.repeat(130), '5 mg', 'A'.repeat(120)],
])('the suggested name of %s with strength %s', (productName, strength, expected) => {
  expect(suggestItemName(productName, strength)).toBe(expected);
});
