import { router } from 'expo-router';
import { View } from 'react-native';

import { ItemFindingBadges } from '@/components/findings/ItemFindingBadges';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProductTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import { describeDoseTime } from '@/domain/items/describeDoseTime';
import { toWallClock } from '@/domain/wallClock';
import { useCabinetFindings } from '@/hooks/findings/useCabinetFindings';
import { useFormatter, useWallClock } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles, useIsCompact } from '@/hooks/useTheme';
import type { ItemOverview } from '@/services/items/loadItems';

import { describeCourse, getSupplyBadge, summarizeSchedule } from './itemWording';

interface ItemCardProps {
  item: ItemOverview;
  onDelete(): void;
}

export function ItemCard({ item, onDelete }: ItemCardProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const timeZone = useServices().clock.getTimeZone();
  const context = { formatter: useFormatter(), today: useWallClock().date };
  const kind = useCabinetFindings().data?.find((findings) => findings.item.id === item.id)?.label
    ?.kind;
  const { course, supply, lastTakenAt } = item;
  const isCurrent = !course?.isFinished;
  const details = [
    item.doseText,
    isCurrent && summarizeSchedule(item, context),
    item.isAsNeeded &&
      lastTakenAt &&
      `Last taken ${describeDoseTime(toWallClock(lastTakenAt, timeZone), context)}`,
  ];

  return (
    <View style={styles.backing}>
      <Touchable
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={onDelete}
        onPress={() => router.push(`/items/${item.id}`)}
      >
        <Card style={styles.card}>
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
        </Card>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Hides the swipe action while the pressed card is dimmed.
  backing: { borderRadius: radius.lg, backgroundColor: colors.background },
  card: { flexDirection: 'row', paddingBottom: spacing.md },
  content: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  progress: { marginTop: spacing.sm, marginBottom: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
}));
