import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { pageContent } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';
import { describeStartupError } from '@/services/describeError';

/** Replaces the whole app when it cannot start or a screen cannot render. */
export function FailureScreen({ error, retry }: { error: unknown; retry(): void }) {
  const colors = useColors();
  useEffect(hideSplashScreen, []);
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={pageContent}>
      <StateView icon="construct-outline" tone="warning" {...describeStartupError(error)}>
        <Button label="Try again" icon="refresh" onPress={retry} />
      </StateView>
    </ScrollView>
  );
}
