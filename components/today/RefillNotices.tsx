import { useState } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsCompact } from '@/hooks/useTheme';
import type { ItemOverview } from '@/services/items/loadItems';

import { RefillSheet } from './RefillSheet';
import type { DoseControls } from './TodayDoseRow';
import { describeSupply } from './todayWording';

interface RefillNoticesProps {
  items: ItemOverview[];
  controls: DoseControls;
}

/** A row for each item whose supply is low. */
export function RefillNotices({ items, controls }: RefillNoticesProps) {
  const isCompact = useIsCompact();
  const [refilledItem, setRefilledItem] = useState<ItemOverview | null>(null);
  const lowSupplies = items.flatMap((item) =>
    item.supply?.needsRefill ? [{ item, supply: item.supply }] : [],
  );

  function closeSheet(): void {
    setRefilledItem(null);
    void controls.answers.runLocked();
  }

  return (
    <>
      {lowSupplies.length > 0 && (
        <RowGroup>
          {lowSupplies.map(({ item, supply }) => (
            <ListRow
              key={item.id}
              isStrong
              leading={!isCompact && <IconTile icon="bag-add-outline" tone="warning" />}
              title={`Refill ${item.name}`}
              subtitle={describeSupply(supply)}
              onPress={() => setRefilledItem(item)}
            />
          ))}
        </RowGroup>
      )}
      {refilledItem && <RefillSheet item={refilledItem} onClose={closeSheet} />}
    </>
  );
}
