import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

export function IconTile({ name, size = 40 }: { name: IconName; size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={name} size={size / 2} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.softFill,
  },
}));
