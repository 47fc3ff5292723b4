import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStylesHook } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

/** A single-choice row of chips that scrolls past the screen's padding. */
export function Chips<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={option.label}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText
                  variant="caption"
                  weight="medium"
                  color={isSelected ? 'onPrimary' : 'text'}
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  chip: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg - SPACING.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
