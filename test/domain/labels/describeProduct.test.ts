import { describeProduct } from '@/domain/labels/describeProduct';

const PRODUCT = {
  productName: 'Calm',
  genericName: null,
  strength: null,
  form: null,
  maker: 'Acme',
};

test('a long list of generic names is abbreviated', () => {
  const [line] = describeProduct({ ...PRODUCT, genericName: 'A, B, C, D, E, F' });
  expect(line).toBe('A, B, C and 3 more');
});

test('a line cannot break before the dot between strength and form', () => {
  const [line] = describeProduct({ ...PRODUCT, strength: '5 mg', form: 'Tablet' });
  expect(line).toBe('5 mg\u00A0· Tablet');
});
