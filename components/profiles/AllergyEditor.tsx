import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { WrapRow } from '@/components/ui/WrapRow';
import { isDrugClass } from '@/domain/allergies/entrySuggestions';
import type { AllergyEntry } from '@/hooks/profiles/useAllergyEntry';
import { useAction } from '@/hooks/useAction';

interface AllergyEditorProps {
  names: string[];
  entry: AllergyEntry;
  onRemove(name: string): void;
}

export function AllergyEditor({ names, entry, onRemove }: AllergyEditorProps) {
  const submitEntry = useAction(() => entry.submit());
  const classNames = names.filter(isDrugClass);
  return (
    <>
      <Card>
        <Text variant="small" isSecondary>
          Add each medicine, food or dye by name, such as aspirin, lactose or Red 40.
        </Text>
        <TextField
          label="Allergy"
          isLabelHidden
          placeholder="Type an allergy"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          value={entry.text}
          error={entry.error}
          onChangeText={entry.changeText}
          onSubmitEditing={() => submitEntry.run()}
          trailing={
            <View style={styles.addButton}>
              <Button label="Add" size="small" variant="plain" onPress={submitEntry.run} />
            </View>
          }
        />
        {names.length > 0 && (
          <WrapRow>
            {names.map((name) => (
              <Chip
                key={name}
                label={name}
                accessibilityLabel={`Remove ${name}`}
                trailingIcon="close"
                onPress={() => onRemove(name)}
              />
            ))}
          </WrapRow>
        )}
      </Card>
      {classNames.length > 0 && (
        <Notice
          tone="warning"
          message={`Doseleaf compares only the name (${classNames.join(', ')}), not the other medicines in that family. Ask your pharmacist which ones to avoid, and add each by name.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ addButton: { flexShrink: 0 } });
