import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateTimeField';
import { Divider } from '@/components/ui/RowGroup';
import { GroupCaption } from '@/components/ui/SectionHeading';
import { TextLink } from '@/components/ui/TextLink';
import { useItemFormContext } from '@/hooks/editor/useItemForm';

import { FieldAnchor } from './FieldAnchor';
import { ItemTextField } from './ItemTextField';

export function PackageSection() {
  const { control } = useItemFormContext();
  const { field: expiry, fieldState } = useController({ control, name: 'expiryDate' });
  return (
    <>
      <GroupCaption title="Package (optional)" />
      <Card>
        <ItemTextField
          name="supplyCount"
          label="Doses left"
          hint="Count doses, not pills. You get a notice before they run out."
          inputMode="numeric"
        />
        <ItemTextField
          name="lot"
          label="Lot number"
          hint="Compared with the lots that a recall names."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Divider />
        <FieldAnchor name="expiryDate">
          <DateField
            label="Expires"
            value={expiry.value}
            error={fieldState.error?.message}
            onChange={expiry.onChange}
          />
          {expiry.value !== null && (
            <TextLink
              label="Clear expiry date"
              icon="close"
              onPress={() => expiry.onChange(null)}
            />
          )}
        </FieldAnchor>
      </Card>
    </>
  );
}
