import { createAllergyHighlighter } from '@/domain/labels/allergyHighlights';

function getHighlights(allergyNames: string[], text: string) {
  return createAllergyHighlighter(allergyNames)(text)
    .filter(({ isHighlighted }) => isHighlighted)
    .map((segment) => segment.text);
}

test('each allergy is highlighted in the words of the label', () => {
  const text = 'corn starch, Lactose monohydrate, soya lecithin';
  expect(getHighlights(['soy', 'lactose'], text)).toEqual(['Lactose', 'soya']);
});

test('an absence claim is not highlighted', () => {
  expect(getHighlights(['lactose'], 'A lactose-free tablet')).toEqual([]);
});

test('overlapping allergies leave the quote unchanged', () => {
  const text = 'talc, corn starch, wax';
  const segments = createAllergyHighlighter(['corn', 'corn starch', 'starch'])(text);
  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});
