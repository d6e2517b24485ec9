import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemFindingBadges } from '@/components/findings/ItemFindingBadges';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProductTile } from '@/components/ui/ProductTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useProductKinds } from '@/hooks/doses/useProductKinds';
import { useWordingContext } from '@/hooks/doses/useWordingContext';
import { useServices } from '@/hooks/useServices';
import { useIsCompact } from '@/hooks/useTheme';
import type { ItemOverview } from '@/services/items/loadItems';

import { describeCourse, describeTiming, getSupplyBadge } from './itemWording';

interface ItemCardProps {
  item: ItemOverview;
  onDelete(): void;
  /** Controls under the summary, outside its press target. */
  children: ReactNode;
}

export function ItemCard({ item, onDelete, children }: ItemCardProps) {
  const isCompact = useIsCompact();
  const timeZone = useServices().clock.getTimeZone();
  const context = useWordingContext();
  const kind = useProductKinds().get(item.id);
  const { course, supply } = item;
  const isCurrent = !course?.isFinished;
  const details = [item.doseText, isCurrent && describeTiming(item, context, timeZone)];

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={onDelete}
        onPress={() => router.push(`/items/${item.id}`)}
        style={styles.summary}
      >
        {!isCompact && <ProductTile kind={kind} />}
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" style={styles.name}>
              {item.name}
            </Text>
            <Icon name="chevron-forward" size={20} />
          </View>
          {details.filter(Boolean).map((detail, index) => (
            <Text key={index} variant="small" isSecondary>
              {detail}
            </Text>
          ))}
          {course && isCurrent && (
            <View style={styles.progress}>
              <ProgressBar
                value={course.takenCount}
                total={course.doseCount}
                accessibilityLabel="Course"
              />
            </View>
          )}
          {course && (
            <Text variant="small" isSecondary>
              {describeCourse(course, context)}
            </Text>
          )}
          <View style={styles.badges}>
            <ItemFindingBadges itemId={item.id} />
            {isCurrent && supply && <Badge {...getSupplyBadge(supply)} />}
            {isCurrent && !item.isAsNeeded && !item.remindersOn && (
              <Badge label="Reminders off" icon="notifications-off-outline" />
            )}
          </View>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  content: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  progress: { marginTop: spacing.sm, marginBottom: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
