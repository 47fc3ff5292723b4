import { useCallback, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';

/**
 * `selectTextOnFocus` for a field that also calls `selectAll` on focus. Android applies the prop
 * again at the next layout, which can be in the middle of typing.
 */
export const SELECTS_NATIVELY_ON_FOCUS = Platform.OS !== 'android';

export interface SelectAll {
  /** Spread these on the `TextInput`, in place of `value` and `onChangeText`. */
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onPressIn'>;
  /** Selects the whole text, so that the next key replaces it. */
  selectAll(): void;
  /** Call it on blur. */
  releaseSelection(): void;
}

/** Selects a field's text on demand. `selectTextOnFocus` misses a focused field, and `autoFocus` on iOS. */
export function useSelectAll(value = '', onChangeText?: (text: string) => void): SelectAll {
  const [isSelected, setIsSelected] = useState(false);
  const releaseSelection = (): void => setIsSelected(false);
  return {
    inputProps: {
      value,
      selection: isSelected ? { start: 0, end: value.length } : undefined,
      onChangeText(text) {
        releaseSelection();
        onChangeText?.(text);
      },
      onPressIn: releaseSelection,
    },
    selectAll: useCallback(() => setIsSelected(true), []),
    releaseSelection,
  };
}
