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
    { ingredient: 'Diphenhydramine', otherNames: ['Night Pain'] },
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
    { ingredient: 'Acetaminophen', otherNames: ['Cold Relief'] },
  ]);
});
