import { router } from 'expo-router';
import { SectionList, StyleSheet, View } from 'react-native';

import { ExactAlarmNotice } from '@/components/reminders/ExactAlarmNotice';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { pageContent, spacing } from '@/constants/layout';
import { groupItemsBySchedule } from '@/domain/items/groupItemsBySchedule';
import { useCurrentDoses } from '@/hooks/cabinet/useCurrentDoses';
import { useDeleteItem } from '@/hooks/cabinet/useDeleteItem';
import type { ItemOverview } from '@/services/items/loadItems';

import { CurrentDoseRow } from './CurrentDoseRow';
import { ItemCard } from './ItemCard';
import { SwipeToDelete } from './SwipeToDelete';

function createSections(items: ItemOverview[]) {
  const { scheduled, asNeeded, finished } = groupItemsBySchedule(items);
  return [
    { key: 'Scheduled', data: scheduled },
    { key: 'As needed', data: asNeeded },
    { key: 'Finished courses', data: finished },
  ].filter(({ data }) => data.length > 0);
}

export function CabinetList({ items, onAdd }: { items: ItemOverview[]; onAdd(): void }) {
  const deletion = useDeleteItem();
  const currentDoses = useCurrentDoses();
  const header = (
    <View style={styles.header}>
      <ExactAlarmNotice />
      <RowGroup>
        <ListRow
          title="Safety check"
          subtitle="Allergies and recalls"
          accessibilityLabel="Safety check"
          isStrong
          leading={<IconTile icon="search" tone="neutral" />}
          onPress={() => router.push('/safety-check')}
        />
      </RowGroup>
      <Button label="Add a medicine" variant="outline" icon="add" onPress={onAdd} />
    </View>
  );
  return (
    <SectionList
      sections={createSections(items)}
      keyExtractor={({ id }) => id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <View style={styles.row}>
          <SectionHeading title={section.key} />
        </View>
      )}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <SwipeToDelete name={item.name} onDelete={() => deletion.run(item)}>
            <ItemCard item={item} onDelete={() => deletion.run(item)}>
              <CurrentDoseRow itemId={item.id} doses={currentDoses} />
            </ItemCard>
          </SwipeToDelete>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // A virtualized list does not measure `gap`, so each row carries its own spacing.
  content: { ...pageContent, gap: 0 },
  header: { gap: spacing.md },
  row: { paddingTop: spacing.md },
});
