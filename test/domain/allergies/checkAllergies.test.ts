import fc from 'fast-check';

import { checkAllergies } from '@/domain/allergies/checkAllergies';
import { createLabel } from '@/test/support/createLabel';
import { findMatches } from '@/test/support/findAllergyMatches';

function getStatementBasis(allergyName: string, statement: string) {
  return findMatches(allergyName, { ingredientStatements: [statement] })[0]?.basis;
}

describe('ingredient names', () => {
  test.each([
    ['lactose', 'Lactose Monohydrate'],
    ['LACTOSE', 'anhydrous lactose'],
    ['peanuts', 'Peanut Oil'],
    ['strawberry', 'Strawberries'],
    ['acai', 'Açaí extract'],
    ['soy', 'Soybean Oil'],
    ['soya', 'Soy Lecithin'],
    ['paracetamol', 'Acetaminophen'],
    ['Red 40', 'FD&C Red No. 40 Aluminum Lake'],
    ['red #40', 'FD&C RED NO.40'],
    ['red dye 40', 'FD&C red #40'],
    ['FD&C Yellow No. 5', 'tartrazine'],
    ['corn', 'cornstarch'],
    ['cornstarch', 'STARCH, CORN'],
    ['microcrystalline cellulose', 'CELLULOSE, MICROCRYSTALLINE'],
    ['shell fish', 'Shellfish'],
    ['sulphites', 'sodium sulfite'],
    ['Peanut allergy', 'Peanut Oil'],
    ['allergic to eggs', 'Egg Yolk'],
    ['lactose intolerant', 'lactose'],
    ['penicillin (rash)', 'Penicillin V Potassium'],
    ['sulfa, penicillin', 'Penicillin V Potassium'],
    ['nicotine', 'nicotine free base'],
  ])('%s matches %s', (allergyName, ingredient) => {
    expect(findMatches(allergyName, { ingredients: [ingredient] })).toMatchObject([
      { basis: 'listed', ingredient },
    ]);
  });

  test.each([
    ['penicillin', 'Amoxicillin'],
    ['gelatin', 'pregelatinized starch'],
    ['egg', 'veggie capsule'],
    ['Red 40', 'FD&C Red No. 3'],
    ['Red 4', 'FD&C Red No. 40'],
    ['lactose', 'lactose-free base'],
    ['dairy', 'non-dairy creamer'],
    ['shellfish', 'oyster shell, fish gelatin'],
  ])('%s does not match %s', (allergyName, ingredient) => {
    expect(findMatches(allergyName, { ingredients: [ingredient] })).toEqual([]);
  });

  test('an ingredient that matches by name and by synonym is reported once', () => {
    const ingredientSynonyms = [
      { ingredient: 'Lecithin, soybean', synonyms: ['soybean lecithin'] },
    ];
    expect(
      findMatches('soy', { ingredients: ['Lecithin, soybean'], ingredientSynonyms }),
    ).toMatchObject([{ ingredient: 'Lecithin, soybean' }]);
  });

  test('a synonym listed on the label matches and names its ingredient', () => {
    const ingredientSynonyms = [{ ingredient: 'Vitamin B3', synonyms: ['Niacin'] }];
    expect(findMatches('niacin', { ingredientSynonyms })[0].ingredient).toBe('Vitamin B3 (Niacin)');
  });
});

describe('statements', () => {
  test.each([
    ['milk', 'Contains: Milk and Soy.'],
    ['soy', 'Gluten free. Contains soy.'],
    ['soy', 'Contains no gluten, but contains soy.'],
    ['soy', 'No milk or wheat\r\nContains: Soybeans'],
    ['lactose', 'Inactive ingredients: starch, flavor (no sugar), lactose.'],
    ['lactose', 'Inactive ingredients: starch, no added color, lactose.'],
    ['lactose', 'Inactive ingredients: lactose, starch and gluten-free flour.'],
    ['lactose', 'FD&C RED NO. 40 LACTOSE MONOHYDRATE TALC'],
    ['lactose', 'No Drip Nasal Spray OXYMETAZOLINE HYDROCHLORIDE LACTOSE'],
    ['lactose', 'Tablets are made with or without lactose.'],
    ['soy', 'Contains no more than 2% of soy lecithin.'],
    ['peanut', 'Do not use if you are allergic to peanuts.'],
    ['gelatin', 'Contains no pork gelatin.'],
    ['soy', 'Contains no gluten and soy lecithin is the emulsifier.'],
    ['soy', 'Free of gluten (soy lecithin added).'],
    ['lactose', 'No preservatives, lactose 50 mg, starch 10 mg'],
    ['corn', 'Zero calorie sweetener (corn)'],
    ['milk', 'Allergens: Milk/Gluten Free'],
    ['niacin', 'No Flush Niacin'],
    ['niacin', 'Made with No-Flush Niacin'],
    ['whey', 'Zero Sugar Whey'],
    ['peanut', 'No Salt Added Peanut Butter'],
    ['soy', 'Contains no gluten and is made with soy lecithin.'],
    ['milk', 'Free of gluten; milk protein 2 g.'],
    ['milk', 'Free of gluten - milk protein blend'],
    ['soy', 'Contains no gluten, although soy lecithin is an emulsifier.'],
    ['lactose', 'Does not contain gluten, lactose is present.'],
    ['milk', 'No allergens apart from milk.'],
    ['milk', 'Free of all allergens with the exception of milk.'],
    ['lactose', 'Does not contain more than 5 mg lactose.'],
    ['lactose', 'Free of dyes* Lactose monohydrate 20 mg'],
    ['lactose', 'Inactive ingredients: no added color, lactose, starch.'],
    ['lactose', 'Inactive ingredients: flavor free of alcohol, lactose, starch.'],
    ['lactose', 'Starch [free from gluten], lactose'],
    ['lactose', 'Capsule without dye, lactose, talc'],
    ['lactose', 'Lactose, starch and preservative-free water.'],
    ['lactose', 'LACTOSE FREE FLOWING'],
    ['milk', 'Milk and gluten-free oats'],
    ['milk', 'Lactose-free milk'],
    ['bacitracin', 'Free from Neomycin FIRST AID ANTIBIOTIC OINTMENT Bacitracin Zinc'],
  ])('%s is listed in "%s"', (allergyName, statement) => {
    expect(getStatementBasis(allergyName, statement)).toBe('listed');
  });

  test.each([
    ['lactose', 'Lactose-free.'],
    ['gluten', 'Contains soy. Gluten Free'],
    ['soy', 'Gluten, soy and dairy free.'],
    ['aspartame', 'Does not contain Aspartame.'],
    ['egg', 'Contains no sugar, salt, wheat, milk, egg or shellfish.'],
    ['soy', 'No sugar, no starch, no artificial colors, no soy.'],
    [
      'wheat',
      'Contains no ingredient made from a gluten-containing grain (wheat, barley, or rye).',
    ],
    ['latex', 'The stopper is not made with natural rubber latex.'],
    ['soy', 'Formulated to exclude: Wheat, soy protein and egg.'],
    ['fish', 'Free of milk, eggs, fish and tree nuts.'],
    ['soy', 'No sugar, wheat or soy added.'],
    ['tree nuts', 'No peanuts or tree nuts.'],
    ['soy', 'Free of:\r\nmilk,\r\nsoy'],
    ['soy', 'Does not contain any of the following ingredients: milk, soy.'],
    ['soy', 'Contains neither milk nor soy.'],
    ['soy', 'No wheat, milk, soy.'],
    ['soy', 'Soy-, egg- and dairy-free.'],
    ['soy', 'Soy/Egg/Dairy Free'],
    ['gluten', '100% gluten\u2011free formula'],
    ['gluten', 'Gluten: None'],
    ['latex', 'Natural rubber latex-free.'],
    ['latex', 'Latex is not used in the stopper.'],
    ['benzyl alcohol', 'Benzyl alcohol-free.'],
    ['parabens', 'No methylparaben.'],
    ['Red 3', 'The tablet is (FD&C Red Dye No. 3) free.'],
    ['Yellow 5', 'Contains no FD&C Red No. 40 or FD&C Yellow No. 5.'],
    ['peanut', 'Made in a facility that does not process peanuts.'],
  ])('%s is absent from "%s"', (allergyName, statement) => {
    expect(getStatementBasis(allergyName, statement)).toBeUndefined();
  });

  test.each([
    'May contain milk.',
    'This product is not milk-free.',
    'Not free of milk.',
    'Virtually milk free.',
    '99% milk-free.',
    'We cannot guarantee that it is free from soy or milk.',
  ])('a possible presence is reported as such: "%s"', (statement) => {
    expect(getStatementBasis('milk', statement)).toBe('mayContain');
  });

  test.each([
    'Made in a facility that also processes peanuts.',
    'Processed in a facility with products that may contain soy and peanuts.',
    'No gluten, and made in a facility that contains peanuts.',
  ])('a shared facility is reported as such: "%s"', (statement) => {
    expect(getStatementBasis('peanut', statement)).toBe('sharedFacility');
  });

  test('a denial in one statement does not hide an ingredient', () => {
    const label = { ingredients: ['Soy Lecithin'], ingredientStatements: ['No soy.'] };
    expect(findMatches('soy', label)).toHaveLength(1);
  });

  test('a match quotes the words around it', () => {
    expect(findMatches('milk', { ingredientStatements: ['Contains: Milk.'] })).toEqual([
      { allergyName: 'milk', basis: 'listed', ingredient: 'Milk', quote: 'Contains: Milk.' },
    ]);
  });
});

describe('status', () => {
  test('case 27: a record with no ingredient list is not checked, never a no-match', () => {
    const label = createLabel({ ingredients: [], hasInactiveIngredientData: false });
    expect(checkAllergies(['lactose'], { label })).toEqual({
      status: 'notChecked',
      reason: 'noIngredientData',
    });
  });

  test('an active ingredient matches without inactive-ingredient data', () => {
    const label = createLabel({ hasInactiveIngredientData: false });
    expect(checkAllergies(['loratadine'], { label }).status).toBe('match');
  });

  test('a complete list without the allergy is a no-match', () => {
    expect(checkAllergies(['peanut'], { label: createLabel() }).status).toBe('noMatch');
  });

  test('an empty allergy list is not a no-match', () => {
    expect(checkAllergies([], { label: createLabel() }).status).toBe('noAllergies');
  });

  test('an item with no label matches by its name', () => {
    expect(checkAllergies(['penicillin'], { label: null, itemName: 'Penicillin' })).toMatchObject({
      matches: [{ basis: 'name' }],
    });
  });

  test('an item with no label and no name match is not checked', () => {
    expect(checkAllergies(['penicillin'], { label: null, itemName: 'Aspirin' })).toEqual({
      status: 'notChecked',
      reason: 'noLabel',
    });
  });
});

test('an allergy always matches an ingredient of the same name', () => {
  const name = fc.stringMatching(/^[b-h][a-z]{4,11}ine( [b-h][a-z]{2,8}ide)?$/);
  fc.assert(
    fc.property(
      name,
      (text) => findMatches(text, { ingredients: [text.toUpperCase()] }).length === 1,
    ),
    { seed: 1 },
  );
});
