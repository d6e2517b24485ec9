import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { NEW_ITEM_DETAILS } from '@/domain/items/item';
import { suggestItemName } from '@/domain/items/itemForm';
import { localDateSchema } from '@/domain/items/schedule';
import { useEditorSubject } from '@/hooks/editor/useEditorSubject';
import { showToast } from '@/stores/overlayStore';

import { ItemEditor } from './ItemEditor';

const TITLE = 'Add to Cabinet';

type NewItemParams = Partial<Record<'labelId' | 'strength' | 'lot' | 'expiryDate', string>>;

export function NewItemScreen() {
  const { labelId, strength, lot, expiryDate } = useLocalSearchParams<NewItemParams>();
  const subject = useEditorSubject({ labelId });
  const [isLinked, setIsLinked] = useState(true);
  if (!subject.data) {
    return (
      <Screen title={TITLE}>
        <QueryView query={subject}>{() => null}</QueryView>
      </Screen>
    );
  }

  function unlinkLabel(): void {
    setIsLinked(false);
    showToast('Label unlinked', { label: 'Undo', onPress: () => setIsLinked(true) });
  }

  const label = isLinked ? subject.data.label : null;
  const details = {
    ...NEW_ITEM_DETAILS,
    name: suggestItemName(label?.productName ?? '', strength),
    labelRecordId: label?.id ?? null,
    lot: lot ?? null,
    expiryDate: localDateSchema.safeParse(expiryDate).data ?? null,
  };
  return (
    <ItemEditor title={TITLE} item={null} details={details} label={label} onUnlink={unlinkLabel} />
  );
}
