import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingItemScreen, PendingQueryScreen } from '@/components/food/loadStates';
import type { FoodTarget } from '@/components/food/navigation';
import { PresetItemForm } from '@/components/preset/PresetItemForm';
import { ServingPicker } from '@/components/serving/ServingPicker';
import { createFoodAmount } from '@/domain/servings';
import { useFood } from '@/hooks/useFood';
import { appendPresetItems } from '@/stores/presetDraft';

export default function ServingPickerRoute(): ReactNode {
  const { id, target, barcode } = useLocalSearchParams<{
    id: string;
    target?: FoodTarget;
    barcode?: string;
  }>();
  const query = useFood(id);
  if (query.data === undefined) return <PendingQueryScreen query={query} />;
  if (query.data === null) return <MissingItemScreen noun="food" />;

  const { food, portion } = query.data;
  // A portion is sized in the food's servings, so the form restarts when an edit changes them.
  const formKey = JSON.stringify([food.basis, food.servings]);
  if (target !== 'preset')
    return <ServingPicker key={formKey} food={food} portion={portion} barcode={barcode} />;
  return (
    <PresetItemForm
      key={formKey}
      food={food}
      portion={portion}
      submitLabel="Add to preset"
      onSubmit={(chosenPortion) => appendPresetItems([createFoodAmount(food, chosenPortion)])}
    />
  );
}
