import { zodResolver } from '@hookform/resolvers/zod';
import { impactAsync } from 'expo-haptics';
import { useForm } from 'react-hook-form';

import { formatCount } from '@/domain/formatter';
import type { Item } from '@/domain/items/item';
import { refillFormSchema } from '@/domain/items/refillForm';
import { useAction } from '@/hooks/useAction';
import { addSupply } from '@/services/items/addSupply';
import { showToast } from '@/stores/overlayStore';

/** The form state of the refill sheet. `onDone` runs after a successful save. */
export function useRefillForm(item: Item, onDone: () => void) {
  const { control, handleSubmit } = useForm({
    defaultValues: { addedCount: '' },
    resolver: zodResolver(refillFormSchema),
  });
  const save = useAction(async (services, addedCount: number) => {
    const supplyCount = await addSupply(services, item.id, addedCount);
    void impactAsync();
    onDone();
    showToast(`${item.name}: ${formatCount(supplyCount, 'dose')} left`);
  });
  const submit = () => handleSubmit(({ addedCount }) => save.run(addedCount))();
  return { control, submit, isSaving: save.isRunning };
}
