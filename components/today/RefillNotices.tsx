import { router } from 'expo-router';

import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useIsCompact } from '@/hooks/useTheme';
import type { ItemOverview } from '@/services/items/loadItems';

import { describeSupply } from './todayWording';

/** A row for each item whose supply is low. It opens the editor, where the count is updated. */
export function RefillNotices({ items }: { items: ItemOverview[] }) {
  const isCompact = useIsCompact();
  const lowSupplies = items.flatMap(({ id, name, supply }) =>
    supply?.needsRefill ? [{ id, name, supply }] : [],
  );
  if (lowSupplies.length === 0) return null;
  return (
    <RowGroup>
      {lowSupplies.map(({ id, name, supply }) => (
        <ListRow
          key={id}
          isStrong
          leading={!isCompact && <IconTile icon="bag-add-outline" tone="warning" />}
          title={`Refill ${name}`}
          subtitle={describeSupply(supply)}
          onPress={() => router.push(`/items/${id}`)}
        />
      ))}
    </RowGroup>
  );
}
