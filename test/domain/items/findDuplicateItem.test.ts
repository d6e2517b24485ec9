import { findDuplicateItem } from '@/domain/items/findDuplicateItem';

function isDuplicate(addedName: string, existingName: string) {
  const existing = { name: existingName, labelRecordId: null };
  return findDuplicateItem({ name: addedName, labelRecordId: null }, [existing]) === existing;
}

test.each([
  ['metformin', 'Metformin'],
  ['Metformin 500 mg', 'Metformin'],
  ['Eye drop', 'Eye  drops, left'],
  ['阿司匹林', '阿司匹林'],
])('"%s" repeats "%s"', (addedName, existingName) => {
  expect(isDuplicate(addedName, existingName)).toBe(true);
});

test.each([
  ['Vitamin C', 'Vitamin D'],
  ['Met', 'Metformin'],
  ['阿司匹林', 'Metformin'],
])('"%s" does not repeat "%s"', (addedName, existingName) => {
  expect(isDuplicate(addedName, existingName)).toBe(false);
});

test('one label under two names is a duplicate', () => {
  const existing = { name: 'Heart pill', labelRecordId: 'label-1' };
  expect(findDuplicateItem({ ...existing, name: 'Lisinopril' }, [existing])).toBe(existing);
});
