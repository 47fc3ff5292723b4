import { useState, type ReactNode } from 'react';

import { NutritionCard } from '@/components/food/NutritionCard';
import { RowCard } from '@/components/ui/Card';
import { SelectRow } from '@/components/ui/SelectRow';
import type { FoodSnapshot } from '@/domain/food';
import { getTotals } from '@/domain/nutrition';
import { formatServingOption } from '@/domain/portionText';
import { listServingOptions } from '@/domain/servings';
import type { PortionForm } from '@/hooks/usePortionForm';
import { useSettings } from '@/hooks/useSettings';

import { QuantityStepper } from './QuantityStepper';

interface Props {
  food: FoodSnapshot;
  form: PortionForm;
  autoFocus?: boolean;
}

/** The live nutrition, quantity and serving selector that every portion form shares. */
export function PortionFields({ food, form, autoFocus = false }: Props): ReactNode {
  const { units } = useSettings();
  // A remembered serving can be one that the food no longer lists.
  const [initialOption] = useState(form.option);
  const foodOptions = listServingOptions(food);
  const isInitialListed = foodOptions.some((option) => option.label === initialOption.label);
  const options = isInitialListed ? foodOptions : [initialOption, ...foodOptions];

  function selectLabel(label: string): void {
    const option = options.find((candidate) => candidate.label === label);
    if (option) form.selectOption(option);
  }

  return (
    <>
      <NutritionCard
        totals={form.portion && getTotals([{ ...form.portion, foodSnapshot: food }])}
      />
      <RowCard>
        <QuantityStepper food={food} form={form} units={units} autoFocus={autoFocus} />
        <SelectRow
          label="Serving"
          options={options.map((option) => ({
            value: option.label,
            label: formatServingOption(option, food.basis, units),
          }))}
          value={form.option.label}
          onChange={selectLabel}
        />
      </RowCard>
    </>
  );
}
