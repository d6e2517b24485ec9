import { ExpoRoot } from 'expo-router';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from '@/components/shell/FailureScreen';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';
import { usePreferencesStore } from '@/stores/preferencesStore';

const routeContext = require.context('../app', true, /\.tsx$/);

interface AppRootProps {
  getServices(): Promise<Services>;
  Frame: ComponentType<{ children: ReactNode }>;
}

/** Shows the routes once the database is open and the preferences are loaded. */
export function AppRoot({ getServices, Frame }: AppRootProps) {
  const [services, setServices] = useState<Services>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    if (failure) return;
    Promise.all([getServices(), usePreferencesStore.persist.rehydrate()]).then(
      ([startedServices]) => setServices(startedServices),
      (error: unknown) => setFailure({ error }),
    );
  }, [failure, getServices]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {failure && <FailureScreen error={failure.error} retry={() => setFailure(undefined)} />}
        {services && (
          <ServicesContext value={services}>
            <Frame>
              <ExpoRoot context={routeContext} />
            </Frame>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
