import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { LabelSubject } from '@/hooks/label/useLabelSubject';
import { useAction } from '@/hooks/useAction';
import { useIsCompact } from '@/hooks/useTheme';
import { setItemLabel } from '@/services/items/saveItem';
import { showToast } from '@/stores/overlayStore';

/** Search and Result, which lie above the screen where linking began. */
const LINKING_SCREEN_COUNT = 2;

export function LabelActions({ subject }: { subject: LabelSubject }) {
  const size = useIsCompact() ? 'small' : 'regular';
  const askAura = () =>
    router.dismissTo({ pathname: '/aura', params: { labelId: subject.product.id } });
  return (
    <ButtonRow>
      <CabinetButton subject={subject} />
      <Button label="Ask Aura" variant="outline" size={size} onPress={askAura} />
    </ButtonRow>
  );
}

function CabinetButton({ subject }: { subject: LabelSubject }) {
  const { product, packageDetails, item, cabinetItem } = subject;
  const isCompact = useIsCompact();
  const size = isCompact ? 'small' : 'regular';
  const linkLabel = useAction(async (services, itemId: string) => {
    await setItemLabel(services, itemId, product.id);
    void notificationAsync(NotificationFeedbackType.Success);
    showToast('Label linked');
    router.dismiss(LINKING_SCREEN_COUNT);
  });

  if (cabinetItem) {
    const href = `/items/${cabinetItem.id}` as const;
    return (
      <Button
        label="In your Cabinet"
        icon={isCompact ? undefined : 'medkit-outline'}
        variant="subtle"
        size={size}
        onPress={() => (item ? router.dismissTo(href) : router.push(href))}
      />
    );
  }
  if (item) {
    return (
      <Button
        label="Link this label"
        accessibilityLabel={`Link this label to ${item.name}`}
        icon={isCompact ? undefined : 'link'}
        size={size}
        isLoading={linkLabel.isRunning}
        onPress={() => linkLabel.run(item.id)}
      />
    );
  }
  const params = {
    labelId: product.id,
    strength: product.strength ?? undefined,
    lot: packageDetails.lot ?? undefined,
    expiryDate: packageDetails.expiryDate ?? undefined,
  };
  return (
    <Button
      label="Add to Cabinet"
      icon={isCompact ? undefined : 'add'}
      size={size}
      onPress={() => router.push({ pathname: '/items/new', params })}
    />
  );
}
