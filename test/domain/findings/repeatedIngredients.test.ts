import { findRepeatedIngredients } from '@/domain/findings/repeatedIngredients';
import { createLabel } from '@/test/support/createLabel';

function createProduct(name: string, ...activeNames: string[]) {
  const activeIngredients = activeNames.map((activeName) => ({ name: activeName, strength: null }));
  return { name, label: createLabel({ activeIngredients }) };
}

test('each of two products names the other', () => {
  const products = [
    createProduct('Pain Relief', 'Acetaminophen'),
    createProduct('Cold Relief', 'ACETAMINOPHEN', 'Guaifenesin'),
  ];
  expect(findRepeatedIngredients(products)).toMatchObject([
    [{ otherNames: ['Cold Relief'] }],
    [{ otherNames: ['Pain Relief'] }],
  ]);
});

test('two salts of one medicine are the same ingredient', () => {
  const products = [
    createProduct('Sleep Aid', 'Diphenhydramine HCl'),
    createProduct('Night Pain', 'Diphenhydramine Citrate'),
  ];
  expect(findRepeatedIngredients(products)[0]).toEqual([
    { ingredients: ['Diphenhydramine'], otherNames: ['Night Pain'] },
  ]);
});

test.each([
  ['Doxycycline Hyclate', 'Doxycycline Monohydrate'],
  ['Calcium Carbonate', 'Calcium'],
  ['Ferrous Sulfate', 'Iron'],
  ['Vitamin D3', 'Vitamin D'],
  ['Cholecalciferol', 'Vitamin D'],
  ['organic Ginger root extract', 'Ginger'],
  ['Paracetamol', 'Acetaminophen'],
])('%s and %s are reported as one ingredient', (first, second) => {
  const products = [createProduct('First', first), createProduct('Second', second)];
  expect(findRepeatedIngredients(products)[0]).toMatchObject([
    { ingredients: [expect.any(String)] },
  ]);
});

test('two sodium salts are different ingredients', () => {
  const products = [
    createProduct('Saline', 'Sodium Chloride'),
    createProduct('Enema', 'Sodium Phosphate'),
  ];
  expect(findRepeatedIngredients(products)).toEqual([[], []]);
});

test('ingredients that the same items share are one finding', () => {
  const products = [
    createProduct('Multi', 'Zinc', 'Biotin', 'Iodine'),
    createProduct('Hair', 'Biotin', 'Zinc'),
  ];
  expect(findRepeatedIngredients(products)[0]).toEqual([
    { ingredients: ['Zinc', 'Biotin'], otherNames: ['Hair'] },
  ]);
});

test('a shared salt is not a shared ingredient', () => {
  const products = [
    createProduct('Statin', 'Atorvastatin Calcium'),
    createProduct('Antacid', 'Calcium Carbonate'),
  ];
  expect(findRepeatedIngredients(products)).toEqual([[], []]);
});

test('an item with no label is compared by its name', () => {
  const products = [
    { name: 'Paracetamol 500', label: null },
    createProduct('Cold Relief', 'Acetaminophen'),
  ];
  expect(findRepeatedIngredients(products)[0]).toEqual([
    { ingredients: ['Acetaminophen'], otherNames: ['Cold Relief'] },
  ]);
});
