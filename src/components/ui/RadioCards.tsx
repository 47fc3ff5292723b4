import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchableRow } from './Touchable';

export interface RadioOption<Value> {
  value: Value;
  title: string;
  subtitle: string;
}

interface Props<Value> {
  label: string;
  options: readonly RadioOption<Value>[];
  /** Undefined selects no option. */
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A single choice among options that each need a line of explanation. */
export function RadioCards<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: optionValue, title, subtitle }) => {
        const isSelected = optionValue === value;
        return (
          <TouchableRow
            key={title}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${title}, ${subtitle}`}
            onPress={() => onChange(optionValue)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <View style={styles.text}>
              <AppText weight="semibold">{title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
          </TouchableRow>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  // The padding gives up what the border gains, so that selecting a card moves nothing.
  selectedCard: {
    paddingHorizontal: SPACING.lg - 1,
    paddingVertical: SPACING.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  text: { flex: 1 },
}));
