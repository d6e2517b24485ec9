import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useItemFormContext } from '@/hooks/editor/useItemForm';
import { useIsCompact } from '@/hooks/useTheme';

import { ItemTextField } from './ItemTextField';

const MIN_HEIGHT = 52;
/** Centres one line in `MIN_HEIGHT`, since multiline text starts at the top. */
const PADDING = 15;
const SINGLE_LINE_LENGTH = 24;
const COMPACT_SINGLE_LINE_LENGTH = 12;

/** Wraps a long name, whose end can hold the strength, instead of scrolling it out of view. */
export function NameField() {
  const { control } = useItemFormContext();
  const { length } = useWatch({ control, name: 'name' });
  const isShort = length <= (useIsCompact() ? COMPACT_SINGLE_LINE_LENGTH : SINGLE_LINE_LENGTH);
  const [contentHeight, setContentHeight] = useState(MIN_HEIGHT);
  return (
    <ItemTextField
      name="name"
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
      multiline
      numberOfLines={isShort ? 1 : undefined}
      blurOnSubmit
      returnKeyType="done"
      onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
      style={{ minHeight: isShort ? MIN_HEIGHT : contentHeight, paddingVertical: PADDING }}
    />
  );
}
