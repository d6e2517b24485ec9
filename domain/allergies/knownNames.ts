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

/** Other often recorded substances, used only to suggest a spelling. */
export const OTHER_COMMON_NAMES = `allopurinol almond amlodipine ampicillin aspartame benzocaine
  cashew cefazolin cefdinir chlorhexidine clindamycin codeine doxycycline erythromycin fentanyl
  gluten hazelnut heparin insulin iodine lisinopril losartan minocycline morphine mustard paraben
  pecan prednisone prednisolone shrimp sorbitol sulfa sulfate sulfite sulfur tetracycline
  vancomycin walnut lactase lactate shellac`.split(/\s+/);

/** Groups of medicines. Labels do not list a group as an ingredient, so it rarely matches. */
export const DRUG_CLASS_PATTERN =
  /\b(?:sul(?:f|ph)a|sul(?:f|ph)onamides?|nsaids?|statins?|opi(?:oid|ate)s?|narcotics?|antibiotics?|cephalosporins?|penicillins?|(?:fluoro)?quinolones?|macrolides?|ace inhibitors?|beta.?blockers?|steroids?|antihistamines?|salicylates?|anti.?inflammator(?:y|ies))\b/i;
