import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProductTile } from '@/components/ui/ProductTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WrapRow } from '@/components/ui/WrapRow';
import { spacing } from '@/constants/layout';
import type { Dose } from '@/domain/doses/dose';
import type { Formatter } from '@/domain/formatter';
import type { ProductKind } from '@/domain/label';
import { useColors, useIsCompact } from '@/hooks/useTheme';

import {
  describeDueTime,
  describeTakenAt,
  getDoseTitle,
  getStateBadge,
  joinDetails,
} from './doseWording';

interface DoseRowProps {
  dose: Dose;
  kind?: ProductKind;
  formatter: Formatter;
  onOpen(dose: Dose): void;
  /** Replaces the state badge with a button that marks the dose taken. */
  onTake?(): void;
  isTakeDisabled?: boolean;
  /** Replaces the scheduled time above the name. Null removes it. */
  timeLabel?: string | null;
  /** Replaces the state badge under the dose text. */
  badges?: ReactNode;
}

function TakeButton({ dose, formatter, onTake, isTakeDisabled }: DoseRowProps) {
  const colors = useColors();
  const isCompact = useIsCompact();
  const accessibilityLabel = `Mark taken: ${getDoseTitle(dose, formatter)}`;
  if (!onTake) return null;
  if (isCompact) {
    return (
      <Button
        label="Mark taken"
        accessibilityLabel={accessibilityLabel}
        variant="outline"
        size="small"
        isDisabled={isTakeDisabled}
        onPress={onTake}
      />
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isTakeDisabled}
      onPress={onTake}
      style={styles.circle}
    >
      <Icon name="ellipse-outline" size={36} color={colors.controlBorder} />
    </Touchable>
  );
}

function StateSummary({ dose, formatter }: DoseRowProps) {
  const takenAt = describeTakenAt(dose, formatter);
  return (
    <>
      <Badge {...getStateBadge(dose)} />
      {takenAt !== '' && (
        <Text variant="caption" isSecondary>
          {takenAt}
        </Text>
      )}
    </>
  );
}

/** One dose in a `RowGroup`. */
export function DoseRow(props: DoseRowProps) {
  const { dose, kind, formatter, onOpen, onTake } = props;
  const { timeLabel = describeDueTime(dose, formatter) } = props;
  const colors = useColors();
  const isCompact = useIsCompact();
  const isStateBelow = onTake ? dose.isDue : isCompact;
  const badges = props.badges ?? (isStateBelow && <StateSummary {...props} />);

  return (
    <View style={[styles.row, isCompact && styles.stacked]}>
      <Touchable
        aria-label={`${getDoseTitle(dose, formatter)}, ${getStateBadge(dose).label}`}
        accessibilityHint={joinDetails(describeTakenAt(dose, formatter), dose.doseText)}
        onPress={() => onOpen(dose)}
        style={[styles.summary, !isCompact && styles.fill]}
      >
        {!isCompact && <ProductTile kind={kind} />}
        <View style={styles.fill}>
          {timeLabel !== null && (
            <Text variant="captionStrong" color={colors.tones.info.text}>
              {timeLabel}
            </Text>
          )}
          <Text variant="bodyStrong">{dose.itemName}</Text>
          {dose.doseText !== '' && (
            <Text variant="small" isSecondary>
              {dose.doseText}
            </Text>
          )}
          {badges && (
            <View style={styles.badges}>
              <WrapRow>{badges}</WrapRow>
            </View>
          )}
        </View>
        {!isCompact && !onTake && (
          <View style={styles.state}>
            <StateSummary {...props} />
          </View>
        )}
      </Touchable>
      <TakeButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  badges: { marginTop: spacing.xs },
  state: { alignItems: 'center', gap: 2 },
  circle: { alignItems: 'flex-end', justifyContent: 'center', alignSelf: 'stretch', width: 52 },
});
