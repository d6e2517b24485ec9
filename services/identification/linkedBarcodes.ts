import {
  countLinkedBarcodes,
  deleteLinkedBarcode,
  selectLinkedProduct,
  upsertLinkedBarcode,
} from '@/db/linkedBarcodeRepository';
import { type Product, toProduct } from '@/domain/labels/productIdentity';
import type { Services } from '@/services/services';

export function loadLinkedProduct({ database }: Services, gtin: string): Promise<Product | null> {
  return database.read((connection) => selectLinkedProduct(connection, gtin));
}

export function loadLinkedBarcodeCount({ database }: Services): Promise<number> {
  return database.read(countLinkedBarcodes);
}

/** The label of `product` must be in the cache. */
export function linkBarcode({ database }: Services, gtin: string, product: Product): Promise<void> {
  return database.write((connection) => upsertLinkedBarcode(connection, gtin, toProduct(product)));
}

export function unlinkBarcode({ database }: Services, gtin: string): Promise<void> {
  return database.write((connection) => deleteLinkedBarcode(connection, gtin));
}
