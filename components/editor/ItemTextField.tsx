import type { FieldPathByValue } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import type { TextFieldProps } from '@/components/ui/TextField';
import type { ItemFormValues } from '@/domain/items/itemForm';
import type { FieldName } from '@/hooks/editor/useErrorScroll';
import { useItemFormContext } from '@/hooks/editor/useItemForm';

import { FieldAnchor } from './FieldAnchor';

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
