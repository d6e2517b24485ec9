import { Fragment } from 'react';
import { View } from 'react-native';

import { AnswerButtons } from '@/components/doses/AnswerButtons';
import { ItemFindingBadges } from '@/components/findings/ItemFindingBadges';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProductTile } from '@/components/ui/ProductTile';
import { Divider } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WrapRow } from '@/components/ui/WrapRow';
import { spacing, spreadRow } from '@/constants/layout';
import { describeTakenCount } from '@/domain/doses/describeTakenCount';
import type { Dose } from '@/domain/doses/dose';
import { useDayWording } from '@/hooks/doses/useDayWording';
import type { TodayData } from '@/hooks/today/useToday';
import { createThemedStyles, useColors, useIsCompact } from '@/hooks/useTheme';

import { type DoseControls, TodayDoseRow } from './TodayDoseRow';
import { getCountdownBadge, getSnoozeBadge } from './todayWording';

interface NextDoseCardProps {
  data: TodayData;
  controls: DoseControls;
}

function DoseBadges({ dose, data, controls }: NextDoseCardProps & { dose: Dose }) {
  const snoozeBadge = getSnoozeBadge(dose, data.now, controls.formatter);
  return (
    <>
      {snoozeBadge && <Badge {...snoozeBadge} />}
      <ItemFindingBadges itemId={dose.itemId} />
    </>
  );
}

function SingleDose({ dose, data, controls }: NextDoseCardProps & { dose: Dose }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const course = data.items.find(({ id }) => id === dose.itemId)?.course;
  return (
    <Touchable
      accessibilityHint="Shows notes and more options"
      onPress={() => controls.openDose(dose)}
      style={styles.dose}
    >
      {!isCompact && <ProductTile kind={controls.productKinds.get(dose.itemId)} size={52} />}
      <View style={styles.texts}>
        <Text variant={isCompact ? 'bodyStrong' : 'headline'}>{dose.itemName}</Text>
        {dose.doseText !== '' && (
          <Text variant={isCompact ? 'small' : 'body'}>{dose.doseText}</Text>
        )}
        {course && (
          <Text variant="caption" isSecondary>
            {`Course: ${describeTakenCount(course)}`}
          </Text>
        )}
        <WrapRow>
          <DoseBadges dose={dose} data={data} controls={controls} />
        </WrapRow>
      </View>
      {!isCompact && <Icon name="chevron-forward" size={20} />}
    </Touchable>
  );
}

function SeveralDoses({ data, controls }: NextDoseCardProps) {
  return (
    <View>
      {data.nextDoses.map((dose) => (
        <Fragment key={dose.id}>
          <Divider />
          <TodayDoseRow
            isNextDose
            dose={dose}
            controls={controls}
            timeLabel={null}
            badges={<DoseBadges dose={dose} data={data} controls={controls} />}
          />
        </Fragment>
      ))}
    </View>
  );
}

/** The doses at the earliest unanswered time. `data.nextDoses` must not be empty. */
export function NextDoseCard(props: NextDoseCardProps) {
  const styles = useStyles();
  const colors = useColors();
  const { getDayName } = useDayWording();
  const { nextDoses, now } = props.data;
  const { answers, formatter } = props.controls;
  const [dose] = nextDoses;
  const isSingle = nextDoses.length === 1;
  const badges: BadgeProps[] = [];
  if (dose.date !== now.date) {
    badges.push({ label: getDayName(dose.date), tone: 'info', icon: 'calendar-outline' });
  }
  if (dose.date === now.date || dose.isDue) badges.push(getCountdownBadge(dose, now));

  return (
    <Card role="region" aria-label="Next dose" style={styles.card}>
      <View style={styles.header}>
        <View>
          <Text
            role="heading"
            variant="captionStrong"
            color={colors.tones.success.text}
            style={styles.caption}
          >
            {isSingle ? 'Next dose' : 'Next doses'}
          </Text>
          <Text variant="headline">{formatter.formatTime(dose.time)}</Text>
        </View>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
      {isSingle ? <SingleDose {...props} dose={dose} /> : <SeveralDoses {...props} />}
      <AnswerButtons
        doseCount={nextDoses.length}
        isEarly={dose.isEarly}
        isDisabled={answers.isLocked}
        onAnswer={(state) => answers.answer(nextDoses, state)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderColor: colors.tones.success.border, borderWidth: 1.5 },
  header: {
    ...spreadRow,
    gap: spacing.xs,
  },
  caption: { letterSpacing: 0.5, textTransform: 'uppercase' },
  dose: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
