import type { ReactNode } from 'react';

import { createStylesHook } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'outline' | 'filled' | 'soft' | 'plain';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: Variant;
  color?: ColorName;
}

const ICON_COLORS: Record<Variant, ColorName> = {
  outline: 'primary',
  filled: 'onAction',
  soft: 'primary',
  plain: 'textSecondary',
};

export function IconButton(props: Props): ReactNode {
  const { icon, accessibilityLabel, onPress, variant = 'outline', color } = props;
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.base, styles[variant]]}
    >
      <Icon
        name={icon}
        size={variant === 'filled' ? 26 : 22}
        color={color ?? ICON_COLORS[variant]}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  base: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  filled: { backgroundColor: colors.action },
  soft: { backgroundColor: colors.softFill },
  plain: {},
}));
