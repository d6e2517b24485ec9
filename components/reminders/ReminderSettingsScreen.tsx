import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useReminderStatus } from '@/hooks/reminders/useReminderStatus';

import { DeliveryNotice } from './DeliveryNotice';
import { PhoneSection } from './PhoneSection';
import { ServerSection } from './ServerSection';

export function ReminderSettingsScreen() {
  const statusQuery = useReminderStatus();
  const actions = useReminderActions();
  return (
    <Screen title="Reminders">
      <QueryView query={statusQuery}>
        {(status) => (
          <>
            <DeliveryNotice />
            <ServerSection status={status} actions={actions} />
            <PhoneSection status={status} actions={actions} />
            <Button
              label="Delete server reminder data"
              variant="danger"
              icon="trash-outline"
              isLoading={actions.deleteServerData.isRunning}
              onPress={actions.deleteServerData.run}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
