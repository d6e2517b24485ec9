import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ProductTile } from '@/components/ui/ProductTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { describeLastDose } from '@/domain/items/describeDoseTime';
import { useWordingContext } from '@/hooks/doses/useWordingContext';
import type { TodayData } from '@/hooks/today/useToday';
import { useIsCompact } from '@/hooks/useTheme';
import type { ItemOverview } from '@/services/items/loadItems';

import { LogDoseSheet } from './LogDoseSheet';
import { type DoseControls, TodayDoseRow } from './TodayDoseRow';

interface AsNeededSectionProps {
  data: TodayData;
  controls: DoseControls;
}

/** The doses logged on the selected day and, on today's page, the items that can be logged. */
export function AsNeededSection({ data: { day, items, now }, controls }: AsNeededSectionProps) {
  const isCompact = useIsCompact();
  const context = useWordingContext();
  const [loggingItem, setLoggingItem] = useState<ItemOverview | null>(null);
  const asNeededItems = day.date === now.date ? items.filter((item) => item.isAsNeeded) : [];
  if (asNeededItems.length + day.asNeededDoses.length === 0) return null;

  const getLastDoseText = ({ lastTakenAt }: ItemOverview) =>
    describeLastDose(lastTakenAt, now.timeZone, context);

  function renderItem(item: ItemOverview) {
    const logButton = (
      <Button
        label="Log dose"
        accessibilityLabel={`Log dose: ${item.name}`}
        variant="outline"
        size="small"
        onPress={() => setLoggingItem(item)}
      />
    );
    return (
      <ListRow
        key={item.id}
        isStrong
        title={item.name}
        subtitle={getLastDoseText(item)}
        leading={!isCompact && <ProductTile kind={controls.productKinds.get(item.id)} />}
        trailing={!isCompact && logButton}
      >
        {isCompact && logButton}
      </ListRow>
    );
  }

  return (
    <>
      <SectionHeading title="As needed" icon="hand-left-outline" />
      {asNeededItems.length > 0 && <RowGroup>{asNeededItems.map(renderItem)}</RowGroup>}
      {day.asNeededDoses.length > 0 && (
        <RowGroup>
          {day.asNeededDoses.map((dose) => (
            <TodayDoseRow key={dose.id} dose={dose} controls={controls} timeLabel={null} />
          ))}
        </RowGroup>
      )}
      {loggingItem && (
        <LogDoseSheet
          item={loggingItem}
          lastDoseDescription={getLastDoseText(loggingItem)}
          onClose={() => {
            setLoggingItem(null);
            void controls.answers.runLocked();
          }}
        />
      )}
    </>
  );
}
