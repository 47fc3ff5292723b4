import type { ReactNode } from 'react';

import { DateSwitcher } from '@/components/today/DateSwitcher';
import { DayTotalCard } from '@/components/today/DayTotalCard';
import { MealCard } from '@/components/today/MealCard';
import { WeekStrip } from '@/components/today/WeekStrip';
import { Screen } from '@/components/ui/Screen';
import { shiftDate } from '@/domain/dates';
import { filterByMeal } from '@/domain/diary';
import { getGoalGrams } from '@/domain/goals';
import { MEALS } from '@/domain/meals';
import { getTotals } from '@/domain/nutrition';
import { useDay } from '@/hooks/useDay';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useDiaryView } from '@/stores/diaryView';

export default function TodayRoute(): ReactNode {
  const today = useToday();
  const date = useDiaryView((view) => view.selectedDate);
  const settings = useSettings();
  const { entries, goals } = useDay(date);
  const previousDay = useDay(shiftDate(date, -1));

  return (
    <Screen header={<DateSwitcher date={date} today={today} />}>
      <WeekStrip selectedDate={date} today={today} />
      <DayTotalCard
        totals={getTotals(entries)}
        goalGrams={getGoalGrams(goals, 'day', settings.headline)}
        headline={settings.headline}
      />
      {MEALS.map((meal) => (
        <MealCard
          key={`${date}:${meal}`}
          slot={{ date, meal }}
          entries={filterByMeal(entries, meal)}
          previousEntries={filterByMeal(previousDay.entries, meal)}
          goalGrams={getGoalGrams(goals, meal, settings.headline)}
          settings={settings}
        />
      ))}
    </Screen>
  );
}
