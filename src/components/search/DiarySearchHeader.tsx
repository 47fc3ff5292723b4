import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { TitleButton } from '@/components/ui/TitleButton';
import { formatRelativeDate } from '@/domain/dates';
import type { MealSlot } from '@/domain/diary';
import { formatGoalBalance } from '@/domain/goals';
import { MEAL_LABELS, MEAL_OPTIONS, type Meal } from '@/domain/meals';
import { useToday } from '@/hooks/useToday';
import { selectSearchMeal } from '@/stores/diaryView';
import { SPACING } from '@/theme/tokens';

interface Props {
  slot: MealSlot;
  totalGrams: number;
  goalGrams: number;
}

export function DiarySearchHeader({ slot, totalGrams, goalGrams }: Props): ReactNode {
  const today = useToday();
  const [isMealSheetOpen, setIsMealSheetOpen] = useState(false);
  const title = `Add to ${MEAL_LABELS[slot.meal]}`;
  const balance = goalGrams > 0 ? ` · ${formatGoalBalance(totalGrams, goalGrams)}` : '';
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
        <Button
          variant="pill"
          icon="flash-outline"
          label="Quick add"
          onPress={() => router.navigate('/quick-add')}
        />
      </View>
      {isMealSheetOpen && (
        <Sheet title="Add to" onClose={() => setIsMealSheetOpen(false)}>
          <SegmentedControl
            label="Meal"
            options={MEAL_OPTIONS}
            value={slot.meal}
            onChange={selectMeal}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
});
