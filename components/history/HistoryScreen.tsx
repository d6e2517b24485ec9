import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoseSheet } from '@/components/doses/DoseSheet';
import { TabScreen } from '@/components/shell/TabScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/layout';
import type { Dose } from '@/domain/doses/dose';
import { useDayWording } from '@/hooks/doses/useDayWording';
import { useProductKinds } from '@/hooks/doses/useProductKinds';
import { useHistoryItems } from '@/hooks/history/useHistory';
import { useFormatter } from '@/hooks/useClock';
import { useProfiles } from '@/hooks/useProfiles';

import { HistoryCalendar } from './HistoryCalendar';
import type { HistoryControls } from './HistoryDayGroup';
import { HistoryList } from './HistoryList';
import { ItemFilter } from './ItemFilter';

const LAYOUT_OPTIONS = [
  { label: 'By day', value: 'list' },
  { label: 'Calendar', value: 'calendar' },
] as const;

type Layout = (typeof LAYOUT_OPTIONS)[number]['value'];

function ProfileHistory({ layout }: { layout: Layout }) {
  const { data: items = [] } = useHistoryItems();
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const [openedDose, setOpenedDose] = useState<Dose | null>(null);
  const controls: HistoryControls = {
    formatter: useFormatter(),
    productKinds: useProductKinds(),
    getDayName: useDayWording().getDayName,
    openDose: setOpenedDose,
  };
  // An item that is deleted without any history leaves the filter.
  const itemId = items.some(({ id }) => id === selectedItemId) ? selectedItemId : null;
  const filter = <ItemFilter items={items} itemId={itemId} onSelect={setSelectedItemId} />;
  const HistoryView = layout === 'list' ? HistoryList : HistoryCalendar;

  return (
    <>
      <HistoryView itemId={itemId} filter={filter} controls={controls} />
      {openedDose && <DoseSheet dose={openedDose} onClose={() => setOpenedDose(null)} />}
    </>
  );
}

export function HistoryScreen() {
  const profileId = useProfiles().activeProfile.id;
  const [layout, setLayout] = useState<Layout>('list');
  const layoutControl = (
    <View style={styles.layoutControl}>
      <SegmentedControl
        isOnDark
        accessibilityLabel="Show history"
        options={LAYOUT_OPTIONS}
        value={layout}
        onChange={setLayout}
      />
    </View>
  );
  return (
    <TabScreen title="History" headerContent={layoutControl} hasOwnScrolling>
      <ProfileHistory key={profileId} layout={layout} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ layoutControl: { marginTop: spacing.sm } });
