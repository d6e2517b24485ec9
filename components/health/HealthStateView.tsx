import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { goBack } from '@/hooks/goBack';
import { type Action, useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { type HealthWeek, openHealthApp } from '@/services/health/loadHealthWeek';

interface HealthStateViewProps {
  status: Exclude<HealthWeek['status'], 'ready'>;
  requestPermission: Action<[]>;
}

/** Every state of Health Week that has no chart to show. */
export function HealthStateView({ status, requestPermission }: HealthStateViewProps) {
  const { name, permissionDirections } = useServices().health;
  const openApp = useAction(openHealthApp);
  const openAppButton = <Button label={`Open ${name}`} onPress={openApp.run} />;

  switch (status) {
    case 'needsPermission':
      return (
        <StateView
          icon="heart"
          tone="accent"
          title="Connect your health app"
          message={`Doseleaf reads the phone owner’s steps, sleep and heart rate from ${name} to chart them. It doesn’t save, change or send them.`}
        >
          <Button
            label="Continue"
            isLoading={requestPermission.isRunning}
            onPress={requestPermission.run}
          />
        </StateView>
      );
    case 'denied':
      return (
        <StateView
          icon="lock-closed-outline"
          tone="warning"
          title="Health access is off"
          message={`Health Week needs permission to read steps, sleep or heart rate. ${permissionDirections}`}
        >
          {openAppButton}
        </StateView>
      );
    case 'empty':
      return (
        <StateView
          icon="stats-chart"
          tone="neutral"
          title="No data this week"
          message={`Either nothing was recorded, or Doseleaf isn’t allowed to read it. ${permissionDirections}`}
        >
          {openAppButton}
        </StateView>
      );
    case 'updateRequired':
      return (
        <StateView
          icon="download-outline"
          tone="info"
          title={`Get the latest ${name}`}
          message={`Health Week reads from ${name}. Install or update it, then come back.`}
        >
          <Button label={`Get ${name}`} onPress={openApp.run} />
        </StateView>
      );
    case 'unavailable':
      return (
        <StateView
          icon="phone-portrait-outline"
          tone="neutral"
          title="Not available on this device"
          message={`Health Week reads from ${name}, which this device doesn’t support.`}
        >
          <Button label="Go back" variant="outline" onPress={goBack} />
        </StateView>
      );
  }
}
