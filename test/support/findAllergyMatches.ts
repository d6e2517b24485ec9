import { checkAllergies } from '@/domain/allergies/checkAllergies';
import type { LabelRecord } from '@/domain/label';

import { createLabel } from './createLabel';

/** Returns the matches of one allergy on a label that has only the ingredient text in `overrides`. */
export function findMatches(allergyName: string, overrides: Partial<LabelRecord>) {
  const finding = checkAllergies([allergyName], {
    label: createLabel({ ingredients: [], ...overrides }),
  });
  return finding.status === 'match' ? finding.matches : [];
}
