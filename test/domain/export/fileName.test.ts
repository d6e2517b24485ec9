import { createFileName } from '@/domain/export/fileName';

test.each([
  ['history José', 'Doseleaf-history-Jose-2027-06-07.csv'],
  ['history ../a/b: "c"', 'Doseleaf-history-a-b-c-2027-06-07.csv'],
  ['history 奶奶', 'Doseleaf-history-2027-06-07.csv'],
])('%s gives %s', (subject, expectedName) => {
  expect(createFileName(subject, '2027-06-07', 'csv')).toBe(expectedName);
});
