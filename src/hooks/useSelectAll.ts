import { useCallback, useState } from 'react';
import type { TextInputProps } from 'react-native';

export interface SelectAll {
  /** Spread these on the `TextInput`, in place of `value` and `onChangeText`. */
  inputProps: TextInputProps;
  /** Selects the whole text, so that the next key replaces it. */
  selectAll(): void;
}

/** Selects a field's text on demand; `selectTextOnFocus` misses a field that already has focus. */
export function useSelectAll(value: string, onChangeText: (text: string) => void): SelectAll {
  const [isSelected, setIsSelected] = useState(false);
  const releaseSelection = (): void => setIsSelected(false);
  return {
    inputProps: {
      value,
      selection: isSelected ? { start: 0, end: value.length } : undefined,
      onChangeText(text) {
        releaseSelection();
        onChangeText(text);
      },
      onPressIn: releaseSelection,
      onBlur: releaseSelection,
    },
    selectAll: useCallback(() => setIsSelected(true), []),
  };
}
