import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { isPastExpiry } from '@/domain/findings/itemFindings';
import { getRecallFinding } from '@/domain/findings/recallFinding';
import { formatCount } from '@/domain/formatter';
import type { LabelReference } from '@/domain/label';
import type { LocalDate } from '@/domain/wallClock';
import { useRecallCheck } from '@/hooks/findings/useRecallCheck';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter, useWallClock } from '@/hooks/useClock';
import { useColors } from '@/hooks/useTheme';

import { FindingRow } from './FindingRow';
import { RecallSheet } from './RecallSheet';
import { describeRecallStatus, getRecallBadge, listRecallSummaries } from './findingWording';

interface RecallCardProps {
  label: LabelReference;
  lot: string | null;
  expiryDate: LocalDate | null;
  /** Called when the details close with another lot in their field. */
  onChangeLot(lot: string): void;
}

/** Checks a label for recalls while the rest of the screen is already showing. */
export function RecallCard({ label, lot, expiryDate, onChangeLot }: RecallCardProps) {
  const colors = useColors();
  const formatter = useFormatter();
  const { check, isChecking, checkAgain } = useRecallCheck(label);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const finding = getRecallFinding(check, lot);
  const isFound = finding.status === 'found';
  // A recall that was found before stays visible while the new check runs.
  const isWaiting = isChecking && !isFound;
  const badge = getRecallBadge(finding);
  const detailLines = [...listRecallSummaries(finding), describeRecallStatus(finding, formatter)];
  useAnnouncement(isWaiting ? undefined : `Recall: ${badge.label}`);

  function closeSheet(typedLot: string): void {
    setIsSheetOpen(false);
    if (typedLot !== (lot ?? '')) onChangeLot(typedLot);
  }

  return (
    <>
      <Card style={isFound && { borderColor: colors.tones.danger.text }}>
        <FindingRow
          title="Recall"
          icon="megaphone-outline"
          status={
            isWaiting ? <ActivityIndicator color={colors.textSecondary} /> : <Badge {...badge} />
          }
          detail={isWaiting ? 'Checking with FDA…' : detailLines.join('\n')}
        />
        {!isWaiting && check && check.recalls.length > 0 && (
          <TextLink
            label={
              isFound
                ? 'See the recall and check your lot'
                : `See ${formatCount(finding.earlier.length, 'earlier recall')}`
            }
            icon="document-text-outline"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {!isChecking && finding.failure && finding.failure !== 'noIdentifiers' && (
          <TextLink label="Check again" icon="refresh" onPress={checkAgain} />
        )}
      </Card>
      {!!expiryDate && <ExpiryNotice expiryDate={expiryDate} />}
      {isSheetOpen && check && <RecallSheet check={check} packageLot={lot} onClose={closeSheet} />}
    </>
  );
}

function ExpiryNotice({ expiryDate }: { expiryDate: LocalDate }) {
  const date = useFormatter().formatDate(expiryDate, 'withYear');
  return isPastExpiry(expiryDate, useWallClock().date) ? (
    <Notice
      tone="danger"
      icon="calendar-outline"
      title={`Expired on ${date}`}
      message="Ask your pharmacist about replacing this package."
    />
  ) : (
    <Notice icon="calendar-outline" message={`This package expires on ${date}.`} />
  );
}
