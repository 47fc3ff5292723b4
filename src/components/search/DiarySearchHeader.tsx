import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { RadioCards, type RadioOption } from '@/components/ui/RadioCards';
import { Sheet } from '@/components/ui/Sheet';
import { TitleButton } from '@/components/ui/TitleButton';
import { formatRelativeDate } from '@/domain/dates';
import { filterByMeal, type Entry, type MealSlot } from '@/domain/diary';
import { formatGoalBalance, getGoalGrams, getLimitingScope } from '@/domain/goals';
import { MEAL_LABELS, MEALS, type Meal } from '@/domain/meals';
import { formatCount } from '@/domain/numbers';
import { getHeadlineCount, getTotals } from '@/domain/nutrition';
import { useDay } from '@/hooks/useDay';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { selectSearchMeal } from '@/stores/diaryView';
import { SPACING } from '@/theme/tokens';

const MIN_QUICK_ADD_LABEL_WIDTH = 375;

function listMealOptions(entries: Entry[]): RadioOption<Meal>[] {
  return MEALS.map((meal) => {
    const subtitle = `${formatCount(filterByMeal(entries, meal).length, 'food')} logged`;
    return { value: meal, title: MEAL_LABELS[meal], subtitle };
  });
}

function openQuickAdd(): void {
  router.navigate('/quick-add');
}

export function DiarySearchHeader({ slot }: { slot: MealSlot }): ReactNode {
  const { entries, goals } = useDay(slot.date);
  const { headline } = useSettings();
  const today = useToday();
  const isNarrow = useIsNarrow(MIN_QUICK_ADD_LABEL_WIDTH);
  const [isMealSheetOpen, setIsMealSheetOpen] = useState(false);
  const title = `Add to ${MEAL_LABELS[slot.meal]}`;
  const scope = getLimitingScope(goals, slot.meal, headline);
  const goalGrams = getGoalGrams(goals, scope, headline);
  const totals = getTotals(scope === 'day' ? entries : filterByMeal(entries, scope));
  const balance =
    goalGrams > 0 ? ` · ${formatGoalBalance(getHeadlineCount(totals, headline), goalGrams)}` : '';
  const subtitle = `${formatRelativeDate(slot.date, today)}${balance}`;

  function openMealSheet(): void {
    Keyboard.dismiss();
    setIsMealSheetOpen(true);
  }

  function selectMeal(meal: Meal): void {
    setIsMealSheetOpen(false);
    selectSearchMeal(meal);
  }

  return (
    <View style={styles.header}>
      <TitleButton
        title={title}
        subtitle={subtitle}
        actionName="Change the meal"
        isEmphasized={slot.date !== today}
        onPress={openMealSheet}
      />
      <View>
        {isNarrow ? (
          <IconButton icon="flash-outline" accessibilityLabel="Quick add" onPress={openQuickAdd} />
        ) : (
          <Button variant="pill" icon="flash-outline" label="Quick add" onPress={openQuickAdd} />
        )}
      </View>
      {isMealSheetOpen && (
        <Sheet title="Add to" onClose={() => setIsMealSheetOpen(false)}>
          <RadioCards<Meal>
            label="Meal"
            options={listMealOptions(entries)}
            value={slot.meal}
            onChange={selectMeal}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
