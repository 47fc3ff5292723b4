import type { ReactNode } from 'react';

import { AmountList } from '@/components/food/AmountList';
import { returnToToday } from '@/components/food/navigation';
import { NutritionCard } from '@/components/food/NutritionCard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { FoodAmount, MealSlot } from '@/domain/diary';
import { MEAL_LABELS } from '@/domain/meals';
import { getTotals } from '@/domain/nutrition';
import { useEntryActions } from '@/hooks/useEntries';
import { useFormExit } from '@/hooks/useFormExit';
import { useScheduleForm } from '@/hooks/useScheduleForm';

import { ScheduleCard } from './ScheduleCard';

interface Props {
  title: string;
  amounts: FoodAmount[];
  initialSlot: MealSlot;
  headerAction?: ReactNode;
}

/** Previews a preset or a copied meal, and logs one entry per amount. */
export function LogAmountsForm({ title, amounts, initialSlot, headerAction }: Props): ReactNode {
  const scheduleForm = useScheduleForm(initialSlot);
  const submitAndLeave = useFormExit(false);
  const { logAmounts } = useEntryActions();
  const { date, meal } = scheduleForm.getSchedule();

  function addEntries(): void {
    submitAndLeave(
      () => logAmounts(amounts, scheduleForm.getSchedule()),
      () => returnToToday(date),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={title} navigation="close" trailing={headerAction} />}
      footer={<Button label={`Add to ${MEAL_LABELS[meal]}`} onPress={addEntries} />}
    >
      <NutritionCard totals={getTotals(amounts)} />
      <ScheduleCard form={scheduleForm} />
      <AmountList amounts={amounts} />
    </Screen>
  );
}
