import { getNameKey } from './words';

/** Each row names one substance. Related substances and drug classes do not belong here. */
export const SYNONYM_GROUPS = [
  ['acetaminophen', 'paracetamol', 'APAP'],
  ['albuterol', 'salbutamol'],
  ['aspirin', 'acetylsalicylic acid'],
  ['carmine', 'cochineal'],
  ['cephalexin', 'cefalexin'],
  ['coconut', 'Cocos nucifera'],
  ['corn', 'maize', 'cornstarch', 'Zea mays'],
  ['epinephrine', 'adrenaline'],
  ['gelatin', 'gelatine'],
  ['hydrochlorothiazide', 'HCTZ'],
  ['lactose', 'milk sugar'],
  ['lanolin', 'wool wax', 'wool fat'],
  ['latex', 'natural rubber'],
  ['lidocaine', 'lignocaine'],
  ['milk', 'dairy', 'cow milk', "cow's milk"],
  ['monosodium glutamate', 'MSG'],
  ['peanut', 'groundnut', 'arachis'],
  ['penicillin', 'PCN'],
  ['polyethylene glycol', 'macrogol', 'PEG'],
  ['polysorbate 80', 'Tween 80'],
  ['povidone', 'polyvinylpyrrolidone', 'PVP'],
  ['sesame', 'Sesamum indicum'],
  ['shellfish', 'crustacean'],
  ['soy', 'soya', 'soybean', 'soyabean', 'Glycine max', 'Glycine soja'],
  ['talc', 'talcum'],
  ['wheat', 'Triticum'],
  ['Blue 1', 'Brilliant Blue'],
  ['Blue 2', 'Indigo Carmine', 'indigotine'],
  ['Red 3', 'erythrosine'],
  ['Red 40', 'Allura Red'],
  ['Yellow 5', 'tartrazine'],
  ['Yellow 6', 'Sunset Yellow'],
  ['Yellow 10', 'Quinoline Yellow'],
];

const groupsByNameKey = new Map(
  SYNONYM_GROUPS.flatMap((group) => group.map((name) => [getNameKey(name), group] as const)),
);

/** Returns `name` and the other names of the same substance. */
export function getSynonyms(name: string): string[] {
  return [name, ...(groupsByNameKey.get(getNameKey(name)) ?? [])];
}
