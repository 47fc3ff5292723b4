import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { GoalBar } from '@/components/ui/GoalBar';
import { Icon } from '@/components/ui/Icon';
import { TouchableRow } from '@/components/ui/Touchable';
import { filterByMeal, type MealSlot } from '@/domain/diary';
import { getLargestFit } from '@/domain/fittingPortion';
import type { FoodSnapshot } from '@/domain/food';
import { formatGoalBalance, getGoalGrams, getGoalStatus, getLimitingScope } from '@/domain/goals';
import { MEAL_LABELS } from '@/domain/meals';
import { getHeadlineCount, getTotals } from '@/domain/nutrition';
import { formatPortion } from '@/domain/portionText';
import { formatProgress } from '@/domain/totalsText';
import { useDay } from '@/hooks/useDay';
import type { PortionForm } from '@/hooks/usePortionForm';
import { useSettings } from '@/hooks/useSettings';
import { GOAL_COLORS } from '@/theme/goalColors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

interface Props {
  food: FoodSnapshot;
  form: PortionForm;
  slot: MealSlot;
  /** The entry that the form replaces, which must not count twice. */
  editedEntryId?: string;
}

/** The meal's total after this food and the most that fits. Without a meal goal it uses the day's. */
export function GoalFitCard({ food, form, slot, editedEntryId }: Props): ReactNode {
  const { headline, units } = useSettings();
  const { entries, goals } = useDay(slot.date);
  const scope = getLimitingScope(goals, slot.meal, headline);
  const usesDayGoal = scope === 'day';
  const goalGrams = getGoalGrams(goals, scope, headline);
  const scopeName = usesDayGoal ? 'Day' : MEAL_LABELS[slot.meal];
  const totalLabel = `${scopeName} ${form.portion ? 'after this' : 'so far'}`;
  const goalName = `your ${usesDayGoal ? 'daily' : scopeName} goal`;

  const otherEntries = (usesDayGoal ? entries : filterByMeal(entries, slot.meal)).filter(
    (entry) => entry.id !== editedEntryId,
  );
  const pendingAmounts = form.portion ? [{ ...form.portion, foodSnapshot: food }] : [];
  const totalGrams = getHeadlineCount(getTotals([...otherEntries, ...pendingAmounts]), headline);
  const status = getGoalStatus(totalGrams, goalGrams);
  const progress = `${formatProgress(totalGrams, goalGrams)}${headline === 'net' ? ' net' : ''}`;

  const remainingGrams = goalGrams - getHeadlineCount(getTotals(otherEntries), headline);
  const serving = { foodSnapshot: food, servingLabel: form.option.label, grams: form.option.grams };
  const fit = getLargestFit(serving, remainingGrams, headline, units);
  const fitText = fit.kind === 'portion' ? formatPortion(fit.portion, food.basis, units) : '';

  return (
    <Card>
      <View accessible role="group" aria-label={`${totalLabel}: ${progress}`} style={styles.total}>
        <AppText weight="semibold">{totalLabel}</AppText>
        <AppText weight="semibold" color={GOAL_COLORS[status].text} isNumeric>
          {progress}
        </AppText>
      </View>
      {goalGrams > 0 && (
        <GoalBar
          label={`${scopeName} goal after this`}
          totalGrams={totalGrams}
          goalGrams={goalGrams}
        />
      )}
      {status === 'over' && (
        <AppText variant="caption" weight="semibold" color="danger" isNumeric>
          {formatGoalBalance(totalGrams, goalGrams)}
        </AppText>
      )}
      {goalGrams > 0 && fit.kind === 'none' && (
        <AppText variant="caption" color="textSecondary">
          There’s no room for this in {goalName}.
        </AppText>
      )}
      {goalGrams > 0 && fit.kind === 'portion' && (
        <TouchableRow
          accessibilityLabel={`Up to ${fitText} fits ${goalName}. Use this amount`}
          onPress={() => form.setPortion(fit.portion)}
          style={styles.fit}
        >
          <AppText variant="caption" color="textSecondary" style={styles.fitText}>
            Up to{' '}
            <AppText variant="caption" weight="bold" color="primary">
              {fitText}
            </AppText>{' '}
            fits {goalName}.
          </AppText>
          <AppText variant="caption" weight="semibold" color="primary">
            Use
          </AppText>
          <Icon name="arrow-up-circle-outline" size={18} />
        </TouchableRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  fit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
  },
  fitText: { flex: 1 },
});
