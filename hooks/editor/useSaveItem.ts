import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';

import { findDuplicateItem } from '@/domain/items/findDuplicateItem';
import { hasReminders, type Item, type ItemDetails } from '@/domain/items/item';
import { useWordingContext } from '@/hooks/doses/useWordingContext';
import { getSearchHref } from '@/hooks/label/labelRoute';
import { askAboutReminders } from '@/hooks/reminders/askAboutReminders';
import { type Action, useAction } from '@/hooks/useAction';
import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import { loadItem, loadItems } from '@/services/items/loadItems';
import { previewSchedule } from '@/services/items/previewSchedule';
import { saveItem } from '@/services/items/saveItem';
import { showToast } from '@/stores/overlayStore';

import { askAboutDroppedDoses, askAboutDuplicate, askAboutPastDoses } from './saveQuestions';

interface SaveOptions {
  /** Omit it to add an item to the active profile. */
  itemId?: string;
  allowLeaving(): void;
  closeEditor(): void;
}

/** Asks the questions that a save needs, saves, and closes the editor. */
export function useSaveItem(options: SaveOptions): Action<[ItemDetails]> {
  const { itemId, allowLeaving, closeEditor } = options;
  const services = useServices();
  const { activeProfile } = useProfiles();
  const context = useWordingContext();

  async function confirmAddition(details: ItemDetails): Promise<boolean> {
    const items = await loadItems(services, activeProfile.id);
    const duplicate = findDuplicateItem(
      details,
      items.filter(({ course }) => !course?.isFinished),
    );
    if (!duplicate) return true;
    const choice = await askAboutDuplicate(duplicate, activeProfile.name, context);
    if (choice === 'openExisting') {
      allowLeaving();
      router.replace(`/items/${duplicate.id}`);
    }
    return choice === 'addAgain';
  }

  /** Resolves with null when the user returns to the form. */
  async function storeItem(details: ItemDetails): Promise<Item | null> {
    // Linking and unlinking write at once, and the form can still hold the earlier label.
    const storedItem = itemId ? await loadItem(services, itemId) : null;
    const { labelRecordId } = storedItem ?? details;
    const request = { profileId: activeProfile.id, itemId, details: { ...details, labelRecordId } };
    let result = await saveItem(services, request);
    if (result.status === 'needsPastDoseChoice') {
      const preview = await previewSchedule(services, details, itemId);
      const pastDoseChoice = preview && (await askAboutPastDoses(preview, context));
      if (pastDoseChoice) result = await saveItem(services, { ...request, pastDoseChoice });
    } else if (result.status === 'needsDroppedDoseChoice') {
      const droppedDoseChoice = await askAboutDroppedDoses(result.droppedDoses, context);
      if (droppedDoseChoice) result = await saveItem(services, { ...request, droppedDoseChoice });
    }
    return result.status === 'saved' ? result.item : null;
  }

  async function announceSavedItem(item: Item): Promise<void> {
    const message = `${itemId ? 'Saved' : 'Added'} ${item.name}`;
    // The item is already stored, so a failure here must not be reported as a failed save.
    const askForPermission = () => askAboutReminders(services).catch(() => null);
    if (hasReminders(item) && (await askForPermission()) !== 'granted') {
      showToast(`${message}. Notifications are off, so it can’t remind you.`, {
        label: 'Turn on',
        onPress: () => router.push('/settings/reminders'),
      });
    } else if (!itemId && item.labelRecordId === null) {
      const searchHref = getSearchHref({ linkItemId: item.id }, item.name);
      showToast(message, { label: 'Link a label', onPress: () => router.push(searchHref) });
    } else {
      showToast(message);
    }
  }

  return useAction(async (_, details: ItemDetails) => {
    if (!itemId && !(await confirmAddition(details))) return;
    const item = await storeItem(details);
    if (!item) return;
    void impactAsync();
    allowLeaving();
    closeEditor();
    await announceSavedItem(item);
  });
}
