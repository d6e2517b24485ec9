import { z } from 'zod';

import { collapseWhitespace } from '@/domain/collapseWhitespace';

export interface Allergy {
  id: string;
  profileId: string;
  name: string;
  normalized: string;
}

const MAX_ALLERGY_NAME_LENGTH = 80;

export const allergyNameSchema = z
  .string()
  .transform(collapseWhitespace)
  .pipe(
    z
      .string()
      .min(1, 'Type an allergy first.')
      .max(MAX_ALLERGY_NAME_LENGTH, `Use ${MAX_ALLERGY_NAME_LENGTH} characters or fewer.`)
      .refine(
        (name) => /[a-z]/i.test(name.normalize('NFKD')),
        'Type the name in English letters, as it would appear on a label.',
      ),
  );

export function normalizeAllergyName(name: string): string {
  return name.trim().toLowerCase();
}
