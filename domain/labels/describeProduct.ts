import type { Candidate, LabelSource, ProductKind } from '@/domain/label';

export const KIND_NAMES: Record<ProductKind, string> = { drug: 'Drug', supplement: 'Supplement' };

export const SOURCE_NAMES: Record<LabelSource, { short: string; full: string }> = {
  drugLabel: { short: 'FDA label', full: 'U.S. FDA drug label (openFDA)' },
  supplementLabel: { short: 'NIH label', full: 'NIH Dietary Supplement Label Database' },
};

type DescribedFields = Pick<
  Candidate,
  'productName' | 'genericName' | 'strength' | 'form' | 'maker'
>;

/** Returns the lines under a product's name. It omits a generic name that the name already has. */
export function describeProduct(product: DescribedFields): string[] {
  const { productName, genericName, strength, form, maker } = product;
  const isGenericNameNew =
    !!genericName && !productName.toLowerCase().includes(genericName.toLowerCase());
  return [
    isGenericNameNew ? genericName : '',
    [strength, form].filter(Boolean).join(' · '),
    maker ?? 'Maker not listed',
  ].filter(Boolean);
}
