import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { pageContent } from '@/constants/layout';
import type { Item, ItemDetails } from '@/domain/items/item';
import type { LabelSummary } from '@/domain/label';
import { useDeleteItem } from '@/hooks/cabinet/useDeleteItem';
import { FieldViewsContext, useErrorScroll } from '@/hooks/editor/useErrorScroll';
import { useItemForm } from '@/hooks/editor/useItemForm';
import { useSaveItem } from '@/hooks/editor/useSaveItem';
import { goBack } from '@/hooks/goBack';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';

import { DurationSection } from './DurationSection';
import { EditorFindings } from './EditorFindings';
import { EditorFooter } from './EditorFooter';
import { ItemTextField } from './ItemTextField';
import { LabelLinkRow } from './LabelLinkRow';
import { NameField } from './NameField';
import { OwnerRow } from './OwnerRow';
import { PackageSection } from './PackageSection';
import { WhenSection } from './WhenSection';

interface ItemEditorProps {
  title: string;
  /** Null when adding. */
  item: Item | null;
  details: ItemDetails;
  label: LabelSummary | null;
  onUnlink(): void;
}

export function ItemEditor({ title, item, details, label, onUnlink }: ItemEditorProps) {
  const form = useItemForm(details);
  const { scrollRef, contentRef, fieldViews, scrollToFirstError } = useErrorScroll();
  const { allowLeaving } = useUnsavedChangesPrompt(form.formState.isDirty);
  const save = useSaveItem({
    itemId: item?.id,
    allowLeaving,
    closeEditor: item ? goBack : () => router.dismissTo('/cabinet'),
  });
  const deletion = useDeleteItem();

  function deleteItem(deletedItem: Item): void {
    allowLeaving();
    router.dismissTo('/cabinet');
    void deletion.run(deletedItem);
  }

  const footer = (
    <EditorFooter
      itemId={item?.id}
      isSaving={save.isRunning}
      onSave={() => form.handleSubmit((values) => save.run(values), scrollToFirstError)()}
    />
  );
  return (
    <FormProvider {...form}>
      <FieldViewsContext value={fieldViews}>
        <Screen title={title} footer={footer} hasOwnScrolling>
          <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <View ref={contentRef} collapsable={false} style={pageContent}>
              <OwnerRow isNew={!item} />
              <NameField />
              <LabelLinkRow item={item} label={label} onUnlink={onUnlink} />
              <ItemTextField
                name="doseText"
                label="Dose"
                placeholder="For example, 1 tablet"
                autoCapitalize="none"
              />
              <EditorFindings itemId={item?.id} label={label} />
              <WhenSection />
              <DurationSection isNew={!item} />
              <PackageSection />
              <ItemTextField
                name="notes"
                label="Notes"
                placeholder="What it’s for, or how to take it"
                multiline
              />
              {item && (
                <Button
                  label="Delete from Cabinet"
                  variant="danger"
                  icon="trash-outline"
                  onPress={() => deleteItem(item)}
                />
              )}
            </View>
          </ScrollView>
        </Screen>
      </FieldViewsContext>
    </FormProvider>
  );
}
