import type { Candidate, LabelSource, ProductKind } from '@/domain/label';

export const KIND_NAMES: Record<ProductKind, string> = { drug: 'Drug', supplement: 'Supplement' };

export const SOURCE_NAMES: Record<LabelSource, { short: string; full: string }> = {
  drugLabel: { short: 'FDA label', full: 'U.S. FDA drug label (openFDA)' },
  supplementLabel: { short: 'NIH label', full: 'NIH Dietary Supplement Label Database' },
};

type DescribedFields = Pick<Candidate, 'productName' | 'genericName' | 'strength' | 'form'>;

/** Returns "Loratadine · 10 mg · Tablet". It omits a generic name that the product's name has. */
export function describeProduct({
  productName,
  genericName,
  strength,
  form,
}: DescribedFields): string {
  const isGenericNameRepeated = productName
    .toLowerCase()
    .includes(genericName?.toLowerCase() ?? '');
  return [!isGenericNameRepeated && genericName, strength, form].filter(Boolean).join(' · ');
}
