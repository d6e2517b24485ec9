import type { LabelRecord } from '@/domain/label';

export function createLabel(overrides: Partial<LabelRecord> = {}): LabelRecord {
  return {
    id: 'label-1',
    source: 'drugLabel',
    productName: 'Sample Allergy Relief',
    kind: 'drug',
    genericName: 'Loratadine',
    maker: 'Sample Labs',
    strength: '10 mg',
    form: 'Tablet',
    isPrescription: false,
    purpose: null,
    directions: null,
    warnings: null,
    sections: [],
    ingredients: ['Loratadine', 'Lactose Monohydrate'],
    activeIngredients: [{ name: 'Loratadine', strength: '10 mg' }],
    ingredientSynonyms: [],
    ingredientStatements: [],
    hasInactiveIngredientData: true,
    productCodes: [],
    effectiveDate: '2024-03-01',
    officialUrl: 'https://dailymed.nlm.nih.gov/',
    fetchedAt: '2027-06-07T11:00:00.000Z',
    ...overrides,
  };
}
