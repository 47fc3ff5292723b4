import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CustomFoodForm } from '@/components/customFood/CustomFoodForm';
import { MissingItemScreen, PendingQueryScreen } from '@/components/food/loadStates';
import type { FoodTarget } from '@/components/food/navigation';
import { goBack } from '@/components/ui/ScreenHeader';
import {
  EMPTY_CUSTOM_FOOD_VALUES,
  getCopyValues,
  getEditValues,
} from '@/domain/customFoodFormValues';
import { useCustomFood } from '@/hooks/useCustomFoods';
import { useFood } from '@/hooks/useFood';

type Params = {
  /** Edits this custom food. */
  id?: string;
  /** Starts from a copy of this catalog food. */
  copyId?: string;
  name?: string;
  barcode?: string;
  /** When set, saving continues to the Serving Picker. */
  target?: FoodTarget;
};

interface CopyProps {
  copyId: string;
  barcode: string;
  onSaved(foodId: string): void;
}

function CopyForm({ copyId, barcode, onSaved }: CopyProps): ReactNode {
  const query = useFood(copyId);
  if (query.data === undefined) return <PendingQueryScreen query={query} />;
  if (query.data === null) return <MissingItemScreen noun="food" />;
  return (
    <CustomFoodForm
      initialValues={{ ...getCopyValues(query.data.food), barcode: String(barcode) }}
      notice="Correct anything that differs from your label. Your copy comes first in Search."
      onSaved={onSaved}
    />
  );
}

export default function CustomFoodRoute(): ReactNode {
  const { id, copyId, name = '', barcode = '', target } = useLocalSearchParams<Params>();
  const [editedFood] = useState(useCustomFood(id));

  function leaveForm(foodId: string): void {
    if (target) router.replace({ pathname: '/food/[id]', params: { id: foodId, target } });
    else goBack();
  }

  if (copyId) return <CopyForm copyId={copyId} barcode={barcode} onSaved={leaveForm} />;
  if (editedFood)
    return (
      <CustomFoodForm foodId={id} initialValues={getEditValues(editedFood)} onSaved={leaveForm} />
    );
  if (id) return <MissingItemScreen noun="food" />;
  return (
    <CustomFoodForm
      initialValues={{ ...EMPTY_CUSTOM_FOOD_VALUES, name: String(name), barcode: String(barcode) }}
      notice={
        barcode
          ? 'This barcode isn’t in the food database. Add it once, and the next scan finds it.'
          : undefined
      }
      onSaved={leaveForm}
    />
  );
}
