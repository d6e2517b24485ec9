import { abbreviateList } from '@/domain/abbreviateList';
import type { Candidate, LabelSource, ProductKind } from '@/domain/label';

export const KIND_NAMES: Record<ProductKind, string> = { drug: 'Drug', supplement: 'Supplement' };

export const SOURCE_NAMES: Record<LabelSource, { short: string; full: string }> = {
  drugLabel: { short: 'FDA label', full: 'U.S. FDA drug label (openFDA)' },
  supplementLabel: { short: 'NIH label', full: 'NIH Dietary Supplement Label Database' },
};

/** A homeopathic product's generic name can list dozens of ingredients. */
const MAX_GENERIC_NAME_COUNT = 3;
/** The no-break space keeps the dot from starting a wrapped line. */
const DETAIL_SEPARATOR = '\u00A0· ';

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
    isGenericNameNew ? abbreviateList(genericName.split(', '), MAX_GENERIC_NAME_COUNT) : '',
    [strength, form].filter(Boolean).join(DETAIL_SEPARATOR),
    maker ?? 'Maker not listed',
  ].filter(Boolean);
}
