import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { type ChatLabel, toChatLabel } from '@/domain/aura/chatMessage';
import { useServices } from '@/hooks/useServices';
import { loadCachedLabel } from '@/services/labels/loadLabel';
import { showToast } from '@/stores/overlayStore';

type AuraParams = { labelId?: string };

/**
 * The label that the next question is about. The `labelId` parameter sets it once and is then
 * removed, so that it cannot return after the user removes it or switches profile.
 */
export function useLabelContext(): [ChatLabel | null, (label: ChatLabel | null) => void] {
  const services = useServices();
  const navigation = useNavigation<{ setParams(params: AuraParams): void }>();
  const { labelId } = useLocalSearchParams<AuraParams>();
  const [label, setLabel] = useState<ChatLabel | null>(null);

  useEffect(() => {
    if (!labelId) return;
    void loadCachedLabel(services, labelId)
      .catch(() => null)
      .then((record) => {
        setLabel(record && toChatLabel(record));
        if (!record) showToast('That label isn’t on this phone. Scan the product again.');
        navigation.setParams({ labelId: undefined });
      });
  }, [labelId, navigation, services]);

  return [label, setLabel];
}
