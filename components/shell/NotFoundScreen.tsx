import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';

export function NotFoundScreen() {
  return (
    <Screen title="Doseleaf">
      <StateView
        icon="compass-outline"
        tone="neutral"
        title="This page doesn’t exist"
        message="The link may be old or mistyped."
      >
        <Button label="Go to Today" onPress={() => router.replace('/')} />
      </StateView>
    </Screen>
  );
}
