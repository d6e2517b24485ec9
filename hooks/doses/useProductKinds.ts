import type { ProductKind } from '@/domain/label';
import { useCabinetFindings } from '@/hooks/findings/useCabinetFindings';

export type ProductKinds = Map<string, ProductKind | undefined>;

/** The kind of each linked label, by item id, for the active profile. */
export function useProductKinds(): ProductKinds {
  const { data: findings = [] } = useCabinetFindings();
  return new Map(findings.map(({ item, label }) => [item.id, label?.kind]));
}
