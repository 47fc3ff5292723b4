import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { NutritionCard } from '@/components/food/NutritionCard';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { goBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { createDishSchema, type DishFormValues } from '@/domain/cookedDish';
import { formatGrams } from '@/domain/numbers';
import { getTotals } from '@/domain/nutrition';
import { getDefaultPortion } from '@/domain/servings';
import { useCustomFoodActions } from '@/hooks/useCustomFoods';
import { useFormExit } from '@/hooks/useFormExit';
import { useSettings } from '@/hooks/useSettings';
import { usePresetDraft } from '@/stores/presetDraft';
import { showSnackbar } from '@/stores/snackbar';

const YIELD_OPTIONS = [
  { value: 'g', label: 'Grams' },
  { value: 'oz', label: 'Ounces' },
  { value: 'portions', label: 'Portions' },
] as const;

/** Saves the Preset form's items as one custom food. */
export function CookedDishForm(): ReactNode {
  const { name, items } = usePresetDraft();
  const { units } = useSettings();
  const schema = createDishSchema(items);
  const defaultValues: DishFormValues = {
    name,
    yieldAmount: '',
    yieldUnit: units === 'us' ? 'oz' : 'g',
  };
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [yieldAmount, yieldUnit] = useWatch({ control, name: ['yieldAmount', 'yieldUnit'] });
  const submitAndLeave = useFormExit(formState.isDirty);
  const { saveFood } = useCustomFoodActions();

  const isWeighed = yieldUnit !== 'portions';
  const previewFood = schema.safeParse({ name: 'Preview', yieldAmount, yieldUnit }).data;
  const foodSnapshot = previewFood && { ...previewFood, restaurant: null };

  const submitForm = handleSubmit((food) =>
    submitAndLeave(
      () => saveFood(food),
      () => {
        showSnackbar({ text: `Saved ${food.name} to My foods` });
        goBack();
      },
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title="Cooked dish" navigation="close" />}
      footer={<Button label="Save to My foods" onPress={() => void submitForm()} />}
    >
      <Notice>
        {`The whole dish has ${formatGrams(getTotals(items).carbs)} of carbs. Weigh it after cooking, without the pot, or say how many portions it makes.`}
      </Notice>
      <FormField control={control} name="name" label="Dish name" placeholder="e.g. Lentil soup" />
      <SegmentedControl
        label="Measure the dish in"
        options={YIELD_OPTIONS}
        value={yieldUnit}
        onChange={(value) =>
          setValue('yieldUnit', value, { shouldValidate: formState.isSubmitted })
        }
      />
      <FormField
        control={control}
        name="yieldAmount"
        label={isWeighed ? 'Cooked weight' : 'Number of portions'}
        suffix={isWeighed ? yieldUnit : undefined}
        isNumeric
      />
      <SectionLabel>{isWeighed ? 'Per 100 g' : 'Per portion'}</SectionLabel>
      <NutritionCard
        totals={
          foodSnapshot ? getTotals([{ ...getDefaultPortion(foodSnapshot), foodSnapshot }]) : null
        }
      />
    </Screen>
  );
}
