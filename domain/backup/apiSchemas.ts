/** Run-time checks of the API types that the database stores as JSON. */
import { z } from 'zod';

import type { AnswerDetails } from '@/domain/aura/chatMessage';
import type { LabelQuotes, LabelSummary, Recall } from '@/domain/label';
import type { Product } from '@/domain/labels/productIdentity';

const optionalText = z.string().nullable();
const textList = z.array(z.string());

export const sourceDateSchema = z.iso.date().nullable();

export const productSchema = z.object({
  source: z.enum(['drugLabel', 'supplementLabel']),
  id: z.string().min(1),
  productName: z.string(),
  strength: optionalText,
  form: optionalText,
}) satisfies z.ZodType<Product>;

export const labelSummarySchema = productSchema.extend({
  kind: z.enum(['drug', 'supplement']),
  genericName: optionalText,
  maker: optionalText,
  isPrescription: z.boolean(),
  ingredients: textList,
  activeIngredients: z.array(z.object({ name: z.string(), strength: optionalText })),
  ingredientSynonyms: z.array(z.object({ ingredient: z.string(), synonyms: textList })),
  ingredientStatements: textList,
  hasInactiveIngredientData: z.boolean(),
  productCodes: textList,
  effectiveDate: sourceDateSchema,
  officialUrl: z.string().startsWith('https://'),
}) satisfies z.ZodType<LabelSummary>;

const labelBlocksSchema = z.array(
  z.discriminatedUnion('type', [
    z.object({ type: z.enum(['paragraph', 'bullet', 'subheading']), text: z.string() }),
    z.object({ type: z.literal('table'), rows: z.array(textList), headerRowCount: z.int().min(0) }),
  ]),
);

export const labelQuotesSchema = z.object({
  sections: z.array(
    z.object({
      topic: z.enum([
        'boxedWarning',
        'purpose',
        'directions',
        'warnings',
        'ingredients',
        'makerClaim',
        'other',
      ]),
      heading: z.string(),
      blocks: labelBlocksSchema,
    }),
  ),
  purpose: optionalText,
  directions: optionalText,
  warnings: optionalText,
}) satisfies z.ZodType<LabelQuotes>;

export const recallSchema = z.object({
  recallNumber: z.string(),
  matchedBy: z.enum(['code', 'nameAndFirm']),
  isTerminated: z.boolean(),
  classification: z.string(),
  reason: z.string(),
  recallingFirm: z.string(),
  productDescription: z.string(),
  codeInfo: z.string(),
  initiationDate: sourceDateSchema,
}) satisfies z.ZodType<Recall>;

export const answerSchema = z.object({
  kind: z.enum(['help', 'label', 'pharmacist', 'emergency', 'unknown']),
  introduction: optionalText,
  quotes: z.array(z.object({ heading: z.string(), blocks: labelBlocksSchema })),
  action: z.object({ label: z.string(), screen: z.string() }).nullable(),
  phoneNumbers: z.array(z.object({ label: z.string(), number: z.string().regex(/^[\d+() -]+$/) })),
  needsLabel: z.boolean(),
}) satisfies z.ZodType<AnswerDetails>;
