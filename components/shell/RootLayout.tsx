import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { useEntitlementCheck } from '@/hooks/pro/useEntitlementCheck';
import { useProfileList } from '@/hooks/useProfiles';
import { useQueryRefresh } from '@/hooks/useQueryRefresh';
import { useOverlayStore } from '@/stores/overlayStore';

import { FailureScreen } from './FailureScreen';
import { useStackOptions } from './useStackOptions';

function createQueryClient(): QueryClient {
  // Most queries read the phone's database, and a failed request is retried only by the user.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  const isSheetOpen = useOverlayStore((state) => state.openSheetCount > 0);
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="light" />
      <OverlayHost isActive={!isSheetOpen}>
        <RootNavigator />
      </OverlayHost>
    </QueryClientProvider>
  );
}

function RootNavigator() {
  useQueryRefresh();
  useEntitlementCheck();
  const stackOptions = useStackOptions();
  const { data: profiles, error, refetch } = useProfileList();

  useEffect(() => {
    if (profiles) hideSplashScreen();
  }, [profiles]);

  if (!profiles) return error && <FailureScreen error={error} retry={refetch} />;
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Protected guard={profiles.length > 0}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={profiles.length === 0}>
        <Stack.Screen name="(onboarding)/welcome" />
        <Stack.Screen name="(onboarding)/create-profile" />
      </Stack.Protected>
    </Stack>
  );
}
