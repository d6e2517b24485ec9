import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Dose } from '@/domain/doses/dose';
import { formatDuration } from '@/domain/formatter';
import { useProfiles } from '@/hooks/useProfiles';
import { dismissZoneChange, type ZoneChangeNotice } from '@/services/doses/zoneChange';

import { DatedDoseList } from './DatedDoseList';
import type { DoseListProps } from './TimeGroup';
import type { DoseControls } from './TodayDoseRow';
import { getZoneName } from './todayWording';

function PassedDoses({ doses, controls }: DoseListProps) {
  if (doses.length === 0) return null;
  return (
    <>
      <Text variant="small">
        These times have already passed here. Mark what you took; the rest will count as missed.
      </Text>
      <DatedDoseList doses={doses} controls={controls} />
    </>
  );
}

function CloserDoses({ doses }: { doses: Dose[] }) {
  if (doses.length === 0) return null;
  const names = doses.map(({ itemName }) => itemName).join(', ');
  return (
    <Text variant="small">
      The next dose comes sooner than usual for <Text variant="smallStrong">{names}</Text>. Ask your
      pharmacist if you’re unsure.
    </Text>
  );
}

interface ZoneChangeCardProps {
  notice: ZoneChangeNotice;
  controls: DoseControls;
}

export function ZoneChangeCard({ notice, controls }: ZoneChangeCardProps) {
  const profileId = useProfiles().activeProfile.id;
  const dismissNotice = () =>
    controls.answers.runLocked((services) => dismissZoneChange(services, profileId));
  const { shiftMinutes, passedDoses, closerDoses } = notice;
  const shift = `${formatDuration(Math.abs(shiftMinutes))} ${shiftMinutes > 0 ? 'forward' : 'back'}`;
  const shiftSentence = shiftMinutes === 0 ? '' : `The clock moved ${shift}. `;

  return (
    <Notice
      tone="info"
      icon="airplane-outline"
      title="Your time zone changed"
      message={`${shiftSentence}Doses now follow ${getZoneName(notice.timeZone)} time.`}
    >
      <PassedDoses doses={passedDoses} controls={controls} />
      <CloserDoses doses={closerDoses} />
      <Button
        label="Got it"
        variant="outline"
        size="small"
        isDisabled={controls.answers.isLocked}
        onPress={dismissNotice}
      />
    </Notice>
  );
}
