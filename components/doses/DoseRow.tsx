import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, WrapRow } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProductTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import type { Dose } from '@/domain/doses/dose';
import type { Formatter } from '@/domain/formatter';
import type { ProductKind } from '@/domain/label';
import { useColors, useIsCompact } from '@/hooks/useTheme';

import { describeTakenAt, getDoseTitle, getStateBadge, joinDetails } from './doseWording';

interface DoseRowProps {
  dose: Dose;
  kind?: ProductKind;
  formatter: Formatter;
  onOpen(dose: Dose): void;
  /** Replaces the state badge with a button that marks the dose taken. */
  onTake?(): void;
  isTakeDisabled?: boolean;
  /** Replaces the line with the time and the dose text. */
  details?: string;
  /** Replaces the state badge under the details. */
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

/** One dose in a `RowGroup`. */
export function DoseRow(props: DoseRowProps) {
  const { dose, kind, formatter, onOpen, onTake } = props;
  const isCompact = useIsCompact();
  const badge = getStateBadge(dose);
  const details =
    props.details ??
    joinDetails(dose.isAsNeeded ? 'As needed' : formatter.formatTime(dose.time), dose.doseText);
  const note = describeTakenAt(dose, formatter);
  const isBadgeBelow = onTake ? dose.isDue : isCompact;
  const badges = props.badges ?? (isBadgeBelow && <Badge {...badge} />);

  return (
    <View style={[styles.row, isCompact && styles.stacked]}>
      <Touchable
        aria-label={`${getDoseTitle(dose, formatter)}, ${badge.label}`}
        accessibilityHint={joinDetails(dose.doseText, note)}
        onPress={() => onOpen(dose)}
        style={[styles.summary, !isCompact && styles.fill]}
      >
        {!isCompact && <ProductTile kind={kind} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{dose.itemName}</Text>
          {details !== '' && (
            <Text variant="small" isSecondary>
              {details}
            </Text>
          )}
          {note !== '' && (
            <Text variant="caption" isSecondary>
              {note}
            </Text>
          )}
          {badges && <WrapRow>{badges}</WrapRow>}
        </View>
        {!isCompact && !onTake && <Badge {...badge} />}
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
  texts: { flex: 1, gap: 2 },
  circle: { alignItems: 'flex-end', justifyContent: 'center', alignSelf: 'stretch', width: 52 },
});
