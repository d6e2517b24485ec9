import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

/** Autocorrect is off, since it turns the names of medicines into other words. */
export function SearchField(props: SearchFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const clearText = () => {
    props.onChangeText('');
    inputRef.current?.focus();
  };
  return (
    <TextField
      ref={inputRef}
      isLabelHidden
      icon="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton icon="close-circle" accessibilityLabel="Clear text" onPress={clearText} />
        )
      }
      {...props}
    />
  );
}
