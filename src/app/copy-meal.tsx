import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MissingItemScreen, PendingQueryScreen } from '@/components/food/loadStates';
import { LogAmountsForm } from '@/components/serving/LogAmountsForm';
import { shiftDate } from '@/domain/dates';
import { filterByMeal } from '@/domain/diary';
import { MEAL_LABELS, type Meal } from '@/domain/meals';
import { useDay } from '@/hooks/useDay';
import { useRefreshedAmounts } from '@/hooks/useFoodQuery';
import { useToday } from '@/hooks/useToday';

export default function CopyMealRoute(): ReactNode {
  const { date, meal } = useLocalSearchParams<{ date: string; meal: Meal }>();
  const today = useToday();
  const [entries] = useState(filterByMeal(useDay(date).entries, meal));
  const query = useRefreshedAmounts(entries);
  if (entries.length === 0) return <MissingItemScreen noun="entry" />;
  if (!query.data) return <PendingQueryScreen query={query} />;

  const initialSlot = { date: date === today ? shiftDate(today, 1) : today, meal };
  return (
    <LogAmountsForm
      title={`Copy ${MEAL_LABELS[meal]}`}
      amounts={query.data}
      initialSlot={initialSlot}
    />
  );
}
