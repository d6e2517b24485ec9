import { router, useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useEditorSubject } from '@/hooks/editor/useEditorSubject';
import { useUnlinkLabel } from '@/hooks/editor/useUnlinkLabel';
import { useProfiles } from '@/hooks/useProfiles';

import { ItemEditor } from './ItemEditor';

const TITLE = 'Edit medicine';

export function EditItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { activeProfile } = useProfiles();
  const subject = useEditorSubject({ itemId: id });
  const unlink = useUnlinkLabel();
  const { item, label = null } = subject.data ?? {};

  if (item?.profileId === activeProfile.id) {
    return (
      <ItemEditor
        key={item.id}
        title={TITLE}
        item={item}
        details={item}
        label={label}
        onUnlink={() => unlink.run(item)}
      />
    );
  }
  return (
    <Screen title={TITLE}>
      <QueryView query={subject}>
        {() => (
          <StateView
            icon="medkit-outline"
            tone="neutral"
            title={`Not in ${activeProfile.name}’s Cabinet`}
            message="This medicine was deleted, or it belongs to someone else."
          >
            <Button label="Go to Cabinet" onPress={() => router.dismissTo('/cabinet')} />
          </StateView>
        )}
      </QueryView>
    </Screen>
  );
}
