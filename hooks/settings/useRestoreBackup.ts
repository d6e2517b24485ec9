import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { type BackupSummary, summarizeBackup } from '@/domain/backup/backup';
import { formatCount, type Formatter } from '@/domain/formatter';
import { askAboutReminders } from '@/hooks/reminders/askAboutReminders';
import { type Action, useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useClock';
import { useProfileList } from '@/hooks/useProfiles';
import { pickBackup, restoreBackup } from '@/services/backup/restoreBackup';
import { describeError } from '@/services/describeError';
import { loadReminderStatus } from '@/services/reminders/reminderSettings';
import type { Services } from '@/services/services';
import { askConfirmation, showMessage, showToast } from '@/stores/overlayStore';

import { useClearCachedData } from './useClearCachedData';

const REPLACEMENT_WARNING = 'It replaces your current data.';
const LATER_DOSES_WARNING = 'Doses taken since then will look untaken.';

function describeContents(summary: BackupSummary, formatter: Formatter): string {
  const { exportedAt, profileNames, itemCount, allergyCount, recordedDoseCount } = summary;
  const date = formatter.formatInstantDate(exportedAt, 'withYear');
  return [
    `${date}, ${formatter.formatInstantTime(exportedAt)}`,
    `• ${profileNames.join(', ')}`,
    `• ${formatCount(itemCount, 'medicine')}`,
    `• ${formatCount(allergyCount, 'allergy', 'allergies')}`,
    `• ${formatCount(recordedDoseCount, 'past dose')}`,
  ].join('\n');
}

/** A new phone has no notification permission, so its restored reminders would stay silent. */
async function askAboutRestoredReminders(services: Services): Promise<void> {
  if ((await loadReminderStatus(services)).hasReminderItems) await askAboutReminders(services);
}

/** Picks a backup, shows what it holds, and restores it once the user agrees. Needs no profile. */
export function useRestoreBackup(onRestored: () => void): Action<[]> {
  const formatter = useFormatter();
  const { data: profiles = [] } = useProfileList();
  const clearCachedData = useClearCachedData();
  const isReplacing = profiles.length > 0;

  function confirmRestore(summary: BackupSummary): Promise<boolean> {
    const warnings = [...(isReplacing ? [REPLACEMENT_WARNING] : []), LATER_DOSES_WARNING];
    return askConfirmation({
      title: 'Restore this backup?',
      message: `${describeContents(summary, formatter)}\n\n${warnings.join(' ')}`,
      confirmLabel: isReplacing ? 'Replace and restore' : 'Restore',
      isDestructive: isReplacing,
    });
  }

  return useAction(async (services) => {
    try {
      const backup = await pickBackup(services);
      if (!backup || !(await confirmRestore(summarizeBackup(backup)))) return;
      await restoreBackup(services, backup);
    } catch (error) {
      return showMessage(describeError(error));
    }
    clearCachedData();
    onRestored();
    void notificationAsync(NotificationFeedbackType.Success);
    showToast('Backup restored');
    // The restore is committed, so a failure here must not be reported as its failure.
    await askAboutRestoredReminders(services).catch((error: unknown) =>
      console.error('Asking about restored reminders failed', error),
    );
  });
}
