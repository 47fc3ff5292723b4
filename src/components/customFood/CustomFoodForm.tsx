import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { CarbCountPair } from '@/components/food/NutritionCard';
import { RowCard } from '@/components/ui/Card';
import { EditorActions } from '@/components/ui/EditorActions';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormField } from '@/components/ui/FormField';
import { FormHeading } from '@/components/ui/FormHeading';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { goBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  customFoodSchema,
  previewCarbCounts,
  SERVING_UNITS,
  type CustomFoodFormValues,
} from '@/domain/customFoodForm';
import { useCustomFoodActions } from '@/hooks/useCustomFoods';
import { useFormExit } from '@/hooks/useFormExit';
import { useServices } from '@/hooks/useRuntime';

const UNIT_OPTIONS = SERVING_UNITS.map((unit) => ({ value: unit, label: unit }));

interface Props {
  /** The food to update; undefined creates one. */
  foodId?: string;
  initialValues: CustomFoodFormValues;
  notice?: string;
  onSaved(foodId: string): void;
}

export function CustomFoodForm({ foodId, initialValues, notice, onSaved }: Props): ReactNode {
  const { confirm, createId } = useServices();
  const { saveFood, deleteFood } = useCustomFoodActions();
  const { control, handleSubmit, formState, setValue, trigger } = useForm({
    resolver: zodResolver(customFoodSchema),
    defaultValues: initialValues,
  });
  const values = { ...initialValues, ...useWatch({ control }) };
  const submitAndLeave = useFormExit(formState.isDirty);

  // Several rules span fields, so after a failed save any change checks the whole form again.
  const revalidateForm = (): void => void (formState.isSubmitted && trigger());
  const fieldProps = { control, onValueChange: revalidateForm };
  const gramProps = { ...fieldProps, suffix: 'g', isNumeric: true };

  const setChoice: typeof setValue = (name, value) => {
    setValue(name, value, { shouldDirty: true });
    revalidateForm();
  };

  const submitForm = handleSubmit((food) => {
    const id = foodId ?? createId();
    submitAndLeave(
      () => saveFood(food, id),
      () => onSaved(id),
    );
  });

  async function confirmDeletion(id: string): Promise<void> {
    const message = 'Entries you logged with it keep their numbers.';
    if (await confirm({ title: 'Delete this food?', message, confirmLabel: 'Delete' })) {
      submitAndLeave(() => deleteFood(id), goBack);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={foodId ? 'Edit food' : 'New food'} navigation="close" />}
      footer={
        <EditorActions
          onSave={() => void submitForm()}
          onDelete={foodId ? () => void confirmDeletion(foodId) : undefined}
        />
      }
    >
      {notice !== undefined && <Notice>{notice}</Notice>}
      <FormField {...fieldProps} name="name" label="Name" />
      <FormField {...fieldProps} name="brand" label="Brand (optional)" autoCapitalize="words" />

      <FormHeading title="Serving" hint="The serving that the label’s figures are for." />
      <FieldRow>
        <FormField
          {...fieldProps}
          name="servingSize"
          label="Serving size"
          suffix={values.servingUnit}
          isNumeric
        />
        <FormField
          {...fieldProps}
          name="servingDescription"
          label="Description"
          placeholder="e.g. 1 bar"
          autoCapitalize="none"
        />
      </FieldRow>
      <SegmentedControl
        label="Serving unit"
        options={UNIT_OPTIONS}
        value={values.servingUnit}
        onChange={(unit) => setChoice('servingUnit', unit)}
      />

      <FormHeading title="Nutrition per serving" hint="Only carbs are required." />
      <HeroCard>
        <CarbCountPair counts={previewCarbCounts(values)} />
      </HeroCard>
      <FieldRow>
        <FormField {...gramProps} name="carbs" label="Carbs" />
        <FormField {...gramProps} name="fiber" label="Fiber" />
      </FieldRow>
      <RowCard>
        <SwitchRow
          label="This label’s carbs already exclude fiber (UK, EU, Australia)"
          value={values.carbsExcludeFiber}
          onChange={(value) => setChoice('carbsExcludeFiber', value)}
        />
      </RowCard>
      <FieldRow>
        <FormField {...gramProps} name="sugarAlcohol" label="Sugar alcohols" />
        <FormField {...gramProps} name="kcal" label="Calories" suffix="kcal" />
      </FieldRow>
      <FieldRow>
        <FormField {...gramProps} name="protein" label="Protein" />
        <FormField {...gramProps} name="fat" label="Fat" />
      </FieldRow>
      <RowCard>
        <SwitchRow
          label="This is a drink"
          value={values.isDrink}
          onChange={(value) => setChoice('isDrink', value)}
        />
      </RowCard>
      <FormField {...fieldProps} name="barcode" label="Barcode (optional)" inputMode="numeric" />
    </Screen>
  );
}
