import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { RadioRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { getFontStyle, Text } from '@/components/ui/Text';
import { type TextSize, textSizeScales } from '@/constants/typography';
import { setTextSize, usePreferencesStore } from '@/stores/preferencesStore';

import { TEXT_SIZE_NAMES } from './textSizeNames';

const TEXT_SIZES = Object.keys(textSizeScales) as TextSize[];

function selectTextSize(textSize: TextSize): void {
  void selectionAsync();
  setTextSize(textSize);
}

export function TextSizeScreen() {
  const selectedSize = usePreferencesStore((preferences) => preferences.textSize);
  return (
    <Screen title="Text size">
      <Text isSecondary>Choose the size that you read most easily.</Text>
      <View role="radiogroup" aria-label="Text size">
        <RowGroup>
          {TEXT_SIZES.map((size) => (
            <RadioRow
              key={size}
              isStrong
              title={TEXT_SIZE_NAMES[size]}
              isSelected={size === selectedSize}
              onSelect={() => selectTextSize(size)}
            >
              <Text isSecondary style={getFontStyle('body', textSizeScales[size])}>
                1 tablet with breakfast
              </Text>
            </RadioRow>
          ))}
        </RowGroup>
      </View>
      <Notice message="Need it larger still? Doseleaf also follows the text size in your phone’s settings." />
    </Screen>
  );
}
