import { SYNONYM_GROUPS } from './synonyms';
import { getNameKey } from './words';

/** Brands whose name a generic label lacks, with the active ingredients that define each. */
export const INGREDIENTS_BY_BRAND: Record<string, string[]> = {
  Advil: ['ibuprofen'],
  Aleve: ['naproxen'],
  Allegra: ['fexofenadine'],
  Amoxil: ['amoxicillin'],
  Augmentin: ['amoxicillin', 'clavulanate'],
  Bactrim: ['sulfamethoxazole', 'trimethoprim'],
  Bayer: ['aspirin'],
  Benadryl: ['diphenhydramine'],
  Betadine: ['povidone-iodine'],
  Biaxin: ['clarithromycin'],
  Celebrex: ['celecoxib'],
  Cipro: ['ciprofloxacin'],
  Claritin: ['loratadine'],
  Compazine: ['prochlorperazine'],
  Coumadin: ['warfarin'],
  Crestor: ['rosuvastatin'],
  Demerol: ['meperidine'],
  Dilantin: ['phenytoin'],
  Dilaudid: ['hydromorphone'],
  Excedrin: ['acetaminophen', 'aspirin', 'caffeine'],
  Flagyl: ['metronidazole'],
  Glucophage: ['metformin'],
  Keflex: ['cephalexin'],
  Lamictal: ['lamotrigine'],
  Lasix: ['furosemide'],
  Levaquin: ['levofloxacin'],
  Lipitor: ['atorvastatin'],
  Macrobid: ['nitrofurantoin'],
  Motrin: ['ibuprofen'],
  Mucinex: ['guaifenesin'],
  Naprosyn: ['naproxen'],
  Neosporin: ['bacitracin', 'neomycin', 'polymyxin'],
  Neurontin: ['gabapentin'],
  Norco: ['hydrocodone', 'acetaminophen'],
  OxyContin: ['oxycodone'],
  Pepcid: ['famotidine'],
  Percocet: ['oxycodone', 'acetaminophen'],
  Phenergan: ['promethazine'],
  Prilosec: ['omeprazole'],
  Reglan: ['metoclopramide'],
  Rocephin: ['ceftriaxone'],
  Septra: ['sulfamethoxazole', 'trimethoprim'],
  Sudafed: ['pseudoephedrine'],
  Tegretol: ['carbamazepine'],
  Toradol: ['ketorolac'],
  Tylenol: ['acetaminophen'],
  Ultram: ['tramadol'],
  Vicodin: ['hydrocodone', 'acetaminophen'],
  Voltaren: ['diclofenac'],
  'Z-Pak': ['azithromycin'],
  Zithromax: ['azithromycin'],
  Zocor: ['simvastatin'],
  Zyrtec: ['cetirizine'],
};

const TREE_NUTS = [
  'almond',
  'Brazil nut',
  'cashew',
  'hazelnut',
  'macadamia',
  'pecan',
  'pine nut',
  'pistachio',
  'walnut',
];
const SHELLFISH = ['clam', 'crab', 'krill', 'lobster', 'mussel', 'oyster', 'scallop', 'shrimp'];
const FISH = ['anchovy', 'cod', 'mackerel', 'pollock', 'salmon', 'sardine', 'tilapia', 'tuna'];
const MILK_PARTS = ['casein', 'lactose', 'whey'];

/** Foods that a label may list only by these other names. They are offered on entry, never inferred. */
export const NAMES_BY_FOOD_GROUP: Record<string, string[]> = {
  "cow's milk": MILK_PARTS,
  dairy: MILK_PARTS,
  fish: FISH,
  gluten: ['barley', 'rye', 'wheat'],
  milk: MILK_PARTS,
  nuts: ['peanut', ...TREE_NUTS],
  seafood: ['fish', 'shellfish', ...FISH, ...SHELLFISH],
  shellfish: SHELLFISH,
  'tree nuts': TREE_NUTS,
};

/** Other often recorded substances, and the ingredients whose spelling is close to theirs. */
const OTHER_COMMON_NAMES =
  `allopurinol amlodipine ampicillin aspartame benzocaine cefazolin cefdinir
  chlorhexidine clindamycin codeine doxycycline erythromycin fentanyl heparin insulin inulin iodine
  lactase lactate lactone lisinopril losartan minocycline morphine mustard paraben prednisone
  prednisolone shellac sorbitan sorbitol sulfa sulfate sulfide sulfite sulfur tetracycline
  vancomycin`.split(/\s+/);

export const KNOWN_NAMES_BY_KEY = new Map(
  [
    ...Object.entries({ ...INGREDIENTS_BY_BRAND, ...NAMES_BY_FOOD_GROUP }).flat(2),
    ...SYNONYM_GROUPS.flat(),
    ...OTHER_COMMON_NAMES,
  ].map((name) => [getNameKey(name), name]),
);

/** Groups of medicines. Labels do not list a group as an ingredient, so it rarely matches. */
export const DRUG_CLASS_PATTERN =
  /\b(?:sul(?:f|ph)a|sul(?:f|ph)onamides?|nsaids?|statins?|opi(?:oid|ate)s?|narcotics?|antibiotics?|cephalosporins?|penicillins?|(?:fluoro)?quinolones?|macrolides?|ace inhibitors?|beta.?blockers?|steroids?|antihistamines?|salicylates?|anti.?inflammator(?:y|ies))\b/i;
