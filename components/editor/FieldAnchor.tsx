import { type ReactNode, use } from 'react';
import type { FieldPathByValue } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/ui/FormField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { spacing } from '@/constants/layout';
import type { ItemFormValues } from '@/domain/items/itemForm';
import { type FieldName, FieldViewsContext } from '@/hooks/editor/useErrorScroll';
import { useItemFormContext } from '@/hooks/editor/useItemForm';

/** Marks where the editor scrolls to when the field `name` has an error. */
export function FieldAnchor({ name, children }: { name: FieldName; children: ReactNode }) {
  const fieldViews = use(FieldViewsContext);
  return (
    <View ref={(view) => void fieldViews.set(name, view)} collapsable={false} style={styles.field}>
      {children}
    </View>
  );
}

interface ItemTextFieldProps extends TextFieldProps {
  name: FieldName & FieldPathByValue<ItemFormValues, string>;
}

export function ItemTextField(props: ItemTextFieldProps) {
  const { control } = useItemFormContext();
  return (
    <FieldAnchor name={props.name}>
      <FormField control={control} {...props} />
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.md } });
