import type { PackageDetails } from '@/domain/items/item';
import type { LabelRecord } from '@/domain/label';
import { type Product, toProduct } from '@/domain/labels/productIdentity';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useProfiles } from '@/hooks/useProfiles';
import { loadLinkedProduct } from '@/services/identification/linkedBarcodes';
import { type ItemOverview, loadItem, loadItems } from '@/services/items/loadItems';

import type { LabelParams } from './labelRoute';

/** How the label on Result relates to the user's package and Cabinet. */
export interface LabelSubject {
  product: Product;
  packageDetails: PackageDetails;
  /** True once the user has confirmed that `params.unknownGtin` is this product. */
  isBarcodeLinked: boolean;
  /** The item that Result was opened for, to show its label or to link one. */
  item: ItemOverview | null;
  /** An item that already has this label: `item`, or else one of the active profile's. */
  cabinetItem: ItemOverview | null;
}

function getProduct(label: LabelRecord, params: LabelParams): Product {
  const { productName, strength = null, form = null } = params;
  return toProduct(productName ? { ...label, productName, strength, form } : label);
}

/** Returns null until `label` has loaded and the phone's database has been read. */
export function useLabelSubject(
  label: LabelRecord | null,
  params: LabelParams,
): LabelSubject | null {
  const { activeProfile } = useProfiles();
  const { unknownGtin } = params;
  const itemId = params.itemId ?? params.linkItemId;
  const { data } = useDatabaseQuery(
    ['labelSubject', activeProfile.id, itemId, unknownGtin],
    async (services) => ({
      item: itemId ? await loadItem(services, itemId) : null,
      profileItems: await loadItems(services, activeProfile.id),
      linkedProduct: unknownGtin ? await loadLinkedProduct(services, unknownGtin) : null,
    }),
  );
  if (!label || !data) return null;

  const { item, profileItems, linkedProduct } = data;
  const { lot = null, expiryDate = null }: Partial<PackageDetails> = item ?? params;
  const cabinetItems = item ? [item] : profileItems;
  return {
    product: getProduct(label, params),
    packageDetails: { lot, expiryDate },
    isBarcodeLinked: linkedProduct?.id === label.id,
    item,
    cabinetItem: cabinetItems.find(({ labelRecordId }) => labelRecordId === label.id) ?? null,
  };
}
