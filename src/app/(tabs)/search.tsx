import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { DiarySearchHeader } from '@/components/search/DiarySearchHeader';
import { FoodSearchScreen } from '@/components/search/FoodSearchScreen';
import { RunningTotal } from '@/components/search/RunningTotal';
import { filterByMeal, type FoodAmount } from '@/domain/diary';
import { getGoalGrams } from '@/domain/goals';
import { MEAL_LABELS } from '@/domain/meals';
import { useDay } from '@/hooks/useDay';
import { useEntryActions } from '@/hooks/useEntries';
import { useSearchSlot } from '@/hooks/useSearchSlot';
import { useSettings } from '@/hooks/useSettings';
import { useDiaryView } from '@/stores/diaryView';

function showToday(): void {
  Keyboard.dismiss();
  router.navigate('/');
}

export default function SearchRoute(): ReactNode {
  const sessionId = useDiaryView((view) => view.searchSessionId);
  const { date, meal } = useSearchSlot();
  const { headline } = useSettings();
  const day = useDay(date);
  const { logAmounts } = useEntryActions();
  const addAmounts = useCallback(
    (amounts: FoodAmount[]) => logAmounts(amounts, { date, meal }),
    [logAmounts, date, meal],
  );

  const entries = filterByMeal(day.entries, meal);
  const goalGrams = getGoalGrams(day.goals, meal, headline);

  return (
    <FoodSearchScreen
      key={sessionId}
      target="diary"
      meal={meal}
      onAdd={addAmounts}
      header={<DiarySearchHeader slot={{ date, meal }} />}
      footer={
        entries.length > 0 && (
          <RunningTotal
            name={MEAL_LABELS[meal]}
            amounts={entries}
            goalGrams={goalGrams}
            onDone={showToday}
          />
        )
      }
    />
  );
}
