import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NoCustomFoods } from '@/components/food/emptyStates';
import { summarizeAmount } from '@/components/food/FoodRow';
import { LibraryScreen } from '@/components/food/LibraryScreen';
import { toFood } from '@/domain/customFood';
import { createFoodAmount, getDefaultPortion } from '@/domain/servings';
import { useCustomFoods } from '@/hooks/useCustomFoods';
import { useSettings } from '@/hooks/useSettings';

export default function MyFoodsRoute(): ReactNode {
  const settings = useSettings();
  const items = useCustomFoods()
    .map(toFood)
    .map((food) => ({
      id: food.id,
      tile: food.category,
      summary: summarizeAmount(createFoodAmount(food, getDefaultPortion(food)), settings),
      onPress: () => router.navigate({ pathname: '/custom-food', params: { id: food.id } }),
    }));

  return (
    <LibraryScreen
      title="My foods"
      items={items}
      emptyState={<NoCustomFoods />}
      createLabel="New food"
      onCreate={() => router.navigate('/custom-food')}
    />
  );
}
