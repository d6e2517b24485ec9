import type { Candidate } from '@/domain/label';

/** One label can cover several products. This is the one that a match or a pick settled. */
export type ProductIdentity = Pick<Candidate, 'productName' | 'strength' | 'form'>;

/** A label together with one of its products. */
export type Product = ProductIdentity & Pick<Candidate, 'source' | 'id'>;

export function toProduct({ source, id, productName, strength, form }: Product): Product {
  return { source, id, productName, strength, form };
}
