import { findMatches } from '@/test/support/findAllergyMatches';

function getBasis(allergyName: string, ingredient: string) {
  return findMatches(allergyName, { ingredients: [ingredient] })[0]?.basis;
}

test.each([
  ["cow's milk protein", 'Nonfat Milk'],
  ['cows milk', 'Milk'],
  ['penicillin gives me hives', 'Penicillin G Sodium'],
  ['penicillin-rash', 'Penicillin G Sodium'],
  ['raw eggs', 'Egg White'],
  ['aspirin 81 mg', 'Aspirin'],
  ['metformin HCl', 'Metformin Hydrochloride'],
  ['vitamin B-12', 'Cyanocobalamin'],
  ['vit b12', 'Vitamin B-12'],
  ['B12', 'Methylcobalamin'],
  ['pork', 'Porcine Gelatin'],
  ['pea-nuts', 'Peanut Oil'],
  ['lactose', 'lac\u00ADtose'],
  ['lactose', 'lac-\ntose'],
  ['fish', '\uFB01sh oil'],
  ['red dye', 'D&C Red No. 33'],
  ['red food coloring', 'Allura Red AC'],
  ['red dye', 'Ferric Oxide Red'],
  ['food dyes', 'FD&C Blue #1'],
  ['artificial colors', 'Yellow 6 Lake'],
  ['color', 'Color'],
  ['yellow #5 & #6', 'Yellow 6'],
  ['vitamin A, D', 'Vitamin D3'],
  ['alcohol', '20% Ethanol'],
  ['Red 3', 'FD&C Red Dye No. 3'],
  ['Red 40', 'FD&C Red Aluminum Lake #40'],
  ['Red 40', 'FD&C #40 Red'],
  ['red40', 'FD&C Red No40'],
  ['Yellow 6', 'FD&C Yellow No. 5 and No. 6'],
  ['Blue 2', 'FD&C Blue Nos. 1 & 2'],
])('"%s" matches "%s"', (allergyName, ingredient) => {
  expect(getBasis(allergyName, ingredient)).toBe('listed');
});

test.each([
  ['codeine phosphate', 'Codeine Sulfate'],
  ['penicillin V', 'Penicillin G Benzathine'],
  ['iodine contrast', 'Povidone-Iodine'],
  ['iodine', 'Potassium Iodide'],
  ['milk eggs soy', 'Soybean Oil'],
  ['PEG 3350', 'Polyethylene Glycol'],
  ['vitamin E oil', 'Vitamin E'],
  ['red 40 lake', 'FD&C Red No. 40'],
  ['sulfa drugs', 'Sulfamethoxazole'],
  ['parabens', 'Methylparaben'],
  ['sulfites', 'Sodium Metabisulfite'],
  ['casein', 'Calcium Caseinate'],
  ['tree nuts', 'Walnut Oil'],
  ['egg', 'Eggshell Membrane'],
  ['weat', 'Wheat Starch'],
  ['codiene', 'Codeine Sulfate'],
  ['penisilin', 'Penicillin V Potassium'],
  ['metforman', 'Metformin Hydrochloride'],
  ['paracetemol', 'Acetaminophen'],
  ['polyethylene glycol', 'Polyethylene Gycol'],
])('"%s" is similar to "%s"', (allergyName, ingredient) => {
  expect(getBasis(allergyName, ingredient)).toBe('similar');
});

test.each([
  ['sulfa', 'Magnesium Sulfate'],
  ['sulfa', 'Acesulfame Potassium'],
  ['sulfites', 'Sodium Sulfate'],
  ['lactose', 'Lactase'],
  ['insulin', 'Inulin'],
  ['wheat', 'Buckwheat'],
  ['egg', 'Eggplant'],
  ['aspirin', 'Iron as a chelate'],
  ['fish', 'Shellfish'],
  ['corn', 'Peppercorn'],
  ['tree nuts', 'Tea Tree Oil'],
  ['codeine phosphate', 'Calcium Phosphate'],
  ['polyethylene glycol', 'Propylene Glycol'],
  ['red dye', 'Red Cabbage'],
  ['Yellow 5', 'Yellow 6, 5 mg'],
  ['vitamin B 12', 'Vitamin B1 2 mg'],
  ['penicillin (skin rash)', 'Grape Skin Extract'],
])('"%s" does not match "%s"', (allergyName, ingredient) => {
  expect(getBasis(allergyName, ingredient)).toBeUndefined();
});

test('a similar name is left out beside an exact match', () => {
  const matches = findMatches('iodine', { ingredients: ['Potassium Iodide', 'Iodine'] });
  expect(matches).toMatchObject([{ ingredient: 'Iodine' }]);
});
