import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useReminderStatus } from '@/hooks/reminders/useReminderStatus';
import { useAction } from '@/hooks/useAction';
import {
  dismissExactAlarmPrompt,
  openExactAlarmSettings,
} from '@/services/reminders/reminderSettings';

/** Android's one-time prompt, shown once reminders exist and can be delivered. */
export function ExactAlarmNotice() {
  const { data: status } = useReminderStatus();
  const openSettings = useAction(openExactAlarmSettings);
  const dismiss = useAction(dismissExactAlarmPrompt);
  const isDue =
    status?.needsExactAlarmPrompt && status.hasReminderItems && status.permission === 'granted';
  if (!isDue) return null;
  return (
    <Notice
      tone="warning"
      icon="alarm-outline"
      title="Get reminders on time"
      message="Android can delay a reminder by an hour unless you allow “Alarms & reminders” for Doseleaf."
    >
      <ButtonRow>
        <Button label="Allow alarms" size="small" onPress={openSettings.run} />
        <Button label="Not now" size="small" variant="outline" onPress={dismiss.run} />
      </ButtonRow>
    </Notice>
  );
}
