import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALES } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { createStylesHook, useTheme } from '@/theme/ThemeProvider';
import { FONTS, RADIUS, SPACING } from '@/theme/tokens';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  onScanPress?(): void;
}

export function SearchField({ onScanPress, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        accessibilityLabel="Search foods"
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALES.large}
        {...inputProps}
        style={styles.input}
      />
      {!!inputProps.value && (
        <IconButton
          icon="close-circle"
          variant="plain"
          accessibilityLabel="Clear search"
          onPress={() => inputProps.onChangeText?.('')}
        />
      )}
      {onScanPress && (
        <IconButton
          icon="barcode-outline"
          variant="plain"
          color="primary"
          accessibilityLabel="Scan a barcode"
          onPress={onScanPress}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.sm,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
}));
