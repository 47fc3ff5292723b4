import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { SELECTS_NATIVELY_ON_FOCUS, useSelectAll } from '@/hooks/useSelectAll';
import { createStylesHook, useTheme } from '@/theme/ThemeProvider';
import { FONTS, RADIUS, SPACING } from '@/theme/tokens';

import { AppText, MAX_FONT_SCALES } from './AppText';
import { ErrorText } from './ErrorText';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  /** A unit shown after the value. */
  suffix?: string;
  /** Opens the decimal keypad and selects the text on focus. */
  isNumeric?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, error, suffix, isNumeric, onFocus, onBlur, ...inputProps } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const selection = useSelectAll(props.value, props.onChangeText);
  return (
    <View style={styles.field}>
      <AppText variant="caption" weight="semibold" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        <TextInput
          accessibilityLabel={label}
          inputMode={isNumeric ? 'decimal' : undefined}
          selectTextOnFocus={isNumeric && SELECTS_NATIVELY_ON_FOCUS}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALES.large}
          {...inputProps}
          {...selection.inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            if (isNumeric) selection.selectAll();
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            selection.releaseSelection();
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {suffix !== undefined && (
          <AppText color="textSecondary" aria-hidden style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
      {!!error && <ErrorText>{error}</ErrorText>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  suffix: { paddingRight: SPACING.md },
}));
