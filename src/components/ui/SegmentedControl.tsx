import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { TouchableRow } from './Touchable';

export function SegmentedControl<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRow
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="caption"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </View>
          </TouchableRow>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, minWidth: 48, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control - SPACING.xs,
  },
  selectedThumb: { backgroundColor: colors.primary },
}));
