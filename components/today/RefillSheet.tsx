import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRefillForm } from '@/hooks/today/useRefillForm';
import type { ItemOverview } from '@/services/items/loadItems';

import { describeSupply } from './todayWording';

export function RefillSheet({ item, onClose }: { item: ItemOverview; onClose(): void }) {
  const { control, submit, isSaving } = useRefillForm(item, onClose);
  return (
    <Sheet title={`Refill ${item.name}`} onClose={onClose}>
      {item.supply && <Text isSecondary>{describeSupply(item.supply)}</Text>}
      <FormField
        control={control}
        name="addedCount"
        label="Doses in the refill"
        hint="Count doses, not pills. They are added to what is left."
        inputMode="numeric"
        onSubmitEditing={submit}
      />
      <Button label="Add refill" icon="add" isLoading={isSaving} onPress={submit} />
    </Sheet>
  );
}
