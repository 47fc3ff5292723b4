import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createStylesHook, useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'text' | 'danger' | 'pill';

interface Props {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onAction',
  secondary: 'primary',
  text: 'primary',
  danger: 'danger',
  pill: 'primary',
};

export function Button(props: Props): ReactNode {
  const { label, onPress, variant = 'primary', icon, isDisabled = false, isBusy = false } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const isPill = variant === 'pill';
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.base, styles[variant]]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={isPill ? 16 : 20} color={color} />}
      <AppText
        variant={isPill ? 'caption' : 'large'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  primary: { minHeight: 52, backgroundColor: colors.action },
  secondary: {
    minHeight: 52,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: {},
  danger: {},
  pill: {
    alignSelf: 'flex-start',
    gap: SPACING.xs + SPACING.xxs,
    maxWidth: '100%',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
