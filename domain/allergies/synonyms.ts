import { DYE_COLORS } from './dyes';
import { getNameKey } from './words';

/** Each row names one substance. Related substances and drug classes do not belong here. */
export const SYNONYM_GROUPS = [
  ['acetaminophen', 'paracetamol', 'APAP'],
  ['albuterol', 'salbutamol'],
  ['alcohol', 'ethanol'],
  ['amoxicillin', 'amox'],
  ['aspirin', 'acetylsalicylic acid', 'ASA'],
  ['beef', 'bovine'],
  ['beeswax', 'bees wax', 'cera alba'],
  ['carmine', 'cochineal'],
  ['cephalexin', 'cefalexin'],
  ['coconut', 'Cocos nucifera'],
  ['coenzyme Q10', 'CoQ10', 'ubiquinone'],
  ['corn', 'maize', 'cornstarch', 'Zea mays'],
  ['epinephrine', 'adrenaline'],
  ['folic acid', 'folate', 'vitamin B9'],
  ['fragrance', 'perfume', 'parfum'],
  ['gelatin', 'gelatine'],
  ['hydrochlorothiazide', 'HCTZ'],
  ['lactose', 'milk sugar'],
  ['lanolin', 'wool wax', 'wool fat'],
  ['latex', 'natural rubber'],
  ['lidocaine', 'lignocaine'],
  ['milk', 'dairy', 'cow milk', "cow's milk"],
  ['monosodium glutamate', 'MSG'],
  ['niacin', 'nicotinic acid', 'vitamin B3'],
  ['peanut', 'groundnut', 'arachis'],
  ['penicillin', 'PCN'],
  ['polyethylene glycol', 'macrogol', 'PEG'],
  ['polysorbate 80', 'Tween 80'],
  ['pork', 'porcine'],
  ['povidone', 'polyvinylpyrrolidone', 'PVP'],
  ['sesame', 'Sesamum indicum'],
  ['shellfish', 'crustacean'],
  ['soy', 'soya', 'soybean', 'soyabean', 'Glycine max', 'Glycine soja'],
  ['talc', 'talcum'],
  ['vitamin B1', 'thiamine', 'thiamin'],
  ['vitamin B2', 'riboflavin'],
  ['vitamin B6', 'pyridoxine'],
  ['vitamin B12', 'B12', 'cobalamin', 'cyanocobalamin', 'methylcobalamin'],
  ['vitamin C', 'ascorbic acid'],
  ['vitamin D3', 'cholecalciferol'],
  ['vitamin E', 'tocopherol', 'tocopheryl'],
  ['wheat', 'Triticum'],
  ['Blue 1', 'Brilliant Blue'],
  ['Blue 2', 'Indigo Carmine', 'indigotine'],
  ['Red 3', 'erythrosine'],
  ['Red 40', 'Allura Red'],
  ['Yellow 5', 'tartrazine'],
  ['Yellow 6', 'Sunset Yellow'],
  ['Yellow 10', 'Quinoline Yellow'],
];

function listDyeNames(color: string): string[] {
  const dyeGroups = SYNONYM_GROUPS.filter(([name]) => name.toLowerCase().startsWith(`${color} `));
  const pigments = ['iron oxide', 'ferric oxide'].flatMap((oxide) => [
    `${color} ${oxide}`,
    `${oxide} ${color}`,
  ]);
  return [`${color} dye`, ...dyeGroups.flat(), ...pigments];
}

const synonymsByNameKey = new Map([
  ...SYNONYM_GROUPS.flatMap((group) => group.map((name) => [getNameKey(name), group] as const)),
  ...DYE_COLORS.map((color) => [`${color}dye`, listDyeNames(color)] as const),
  ['dye', ['artificial color', ...DYE_COLORS.flatMap(listDyeNames)]],
]);

/** Returns `name` and the other names of the same substance. */
export function getSynonyms(name: string): string[] {
  return [name, ...(synonymsByNameKey.get(getNameKey(name)) ?? [])];
}
