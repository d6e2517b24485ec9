import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';

export function HistoryLinks() {
  return (
    <ButtonRow>
      <Button
        label="Health Week"
        icon="pulse"
        variant="subtle"
        size="small"
        onPress={() => router.push('/health-week')}
      />
      <Button
        label="Export"
        icon="share-outline"
        variant="subtle"
        size="small"
        onPress={() => router.push('/settings/export')}
      />
    </ButtonRow>
  );
}
