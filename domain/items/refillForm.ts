import { z } from 'zod';

import { MAX_SUPPLY_COUNT } from './item';
import { parseCount } from './itemForm';
import { createCountSchema } from './schedule';

export const refillFormSchema = z.object({
  addedCount: z
    .string()
    .transform(parseCount)
    .pipe(createCountSchema(1, MAX_SUPPLY_COUNT).unwrap()),
});
