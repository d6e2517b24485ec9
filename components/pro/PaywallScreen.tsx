import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { STORE } from '@/hooks/pro/paywallWording';
import { useProStatus } from '@/hooks/pro/useProStatus';
import { useAction } from '@/hooks/useAction';
import { openLink } from '@/services/openLink';

import { ProGate } from './ProGate';

export function PaywallScreen() {
  const { summary } = useProStatus();
  const openSubscriptions = useAction((services) => openLink(services, STORE.subscriptionsUrl));
  return (
    <ProGate title="Doseleaf Pro">
      <StateView
        icon="sparkles"
        tone="accent"
        title="You have Doseleaf Pro"
        message={`${summary}. Change or cancel it in your ${STORE.name} account.`}
      >
        <Button label="Open Health Week" onPress={() => router.replace('/health-week')} />
        <Button label="Manage subscription" variant="outline" onPress={openSubscriptions.run} />
      </StateView>
    </ProGate>
  );
}
