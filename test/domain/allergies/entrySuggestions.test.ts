import { allergyNameSchema } from '@/domain/allergies/allergy';
import { splitAllergyList } from '@/domain/allergies/allergyTerms';
import {
  getBrandIngredients,
  getFoodGroupNames,
  isDrugClass,
  suggestSpelling,
} from '@/domain/allergies/entrySuggestions';

test.each([
  ['sulfa, penicillin', ['sulfa', 'penicillin']],
  ['milk and eggs', ['milk', 'eggs']],
  ['FD&C Red No. 40', ['FD&C Red No. 40']],
  ['red 3, 40 and aspirin', ['red 3', 'red 40', 'aspirin']],
  ['vitamin C and eggs', ['vitamin C', 'eggs']],
  ['red and yellow dye', ['red', 'yellow dye']],
  ['1,4-dioxane', ['1,4-dioxane']],
  ['penicillin (rash, hives)', ['penicillin (rash, hives)']],
])('"%s" splits into %j', (text, expected) => {
  expect(splitAllergyList(text)).toEqual(expected);
});

test.each([
  ['penicilin', 'penicillin'],
  ['ibuprophen', 'ibuprofen'],
  ['wheet', 'wheat'],
  ['asprin', 'aspirin'],
  ['Penicillin', null],
  ['peanuts', null],
  ['kiwi', null],
  ['Red 33', null],
])('the suggested spelling of %s is %s', (text, expected) => {
  expect(suggestSpelling(text)).toBe(expected);
});

test('a brand offers its active ingredient', () => {
  expect(getBrandIngredients('advil liqui-gels')).toEqual(['ibuprofen']);
});

test.each([
  ['Tree nut allergy', 'almond'],
  ['shell fish (hives)', 'shrimp'],
  ["cow's milk protein", 'whey'],
])('the food group "%s" offers %s', (text, expected) => {
  expect(getFoodGroupNames(text)).toContain(expected);
});

test('a single food offers no other names', () => {
  expect(getFoodGroupNames('milk thistle')).toEqual([]);
});

test('a drug class is told apart from a substance', () => {
  expect(['sulfa drugs', 'NSAIDs', 'lactose'].map(isDrugClass)).toEqual([true, true, false]);
});

test.each(['', '   ', '???', 'a'.repeat(81)])('"%s" is not a valid allergy', (text) => {
  expect(allergyNameSchema.safeParse(text).success).toBe(false);
});
