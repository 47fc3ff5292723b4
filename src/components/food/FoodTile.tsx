import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { FoodCategory } from '@/domain/food';
import { createStylesHook, useTheme } from '@/theme/ThemeProvider';

export type TileKind = FoodCategory | 'preset';

const GLYPHS: Record<TileKind, ComponentProps<typeof MaterialCommunityIcons>['name']> = {
  other: 'silverware-fork-knife',
  fruit: 'food-apple-outline',
  vegetable: 'carrot',
  grain: 'barley',
  bread: 'bread-slice-outline',
  cereal: 'bowl-outline',
  pasta: 'pasta',
  legume: 'seed-outline',
  nut: 'peanut-outline',
  dairy: 'cow',
  cheese: 'cheese',
  egg: 'egg-outline',
  meat: 'food-steak',
  poultry: 'food-drumstick-outline',
  seafood: 'fish',
  soup: 'pot-steam-outline',
  sandwich: 'hamburger',
  pizza: 'pizza',
  meal: 'room-service-outline',
  snack: 'popcorn',
  candy: 'candy-outline',
  dessert: 'cupcake',
  frozenDessert: 'ice-cream',
  condiment: 'soy-sauce',
  oil: 'bottle-tonic-outline',
  drink: 'cup-outline',
  coffee: 'coffee-outline',
  alcohol: 'glass-wine',
  preset: 'layers-outline',
};

export function FoodTile({ kind, size = 40 }: { kind: TileKind; size?: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      <MaterialCommunityIcons name={GLYPHS[kind]} size={size * 0.55} color={colors.primary} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.softFill },
}));
