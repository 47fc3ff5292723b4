import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { formatOtherCount } from '@/components/ui/CarbFigures';
import type { FoodAmount } from '@/domain/diary';
import { getGoalStatus } from '@/domain/goals';
import { formatCount } from '@/domain/numbers';
import { getHeadlineCount, getTotals } from '@/domain/nutrition';
import { formatProgress } from '@/domain/totalsText';
import { useLiveAnnouncement } from '@/hooks/useLiveAnnouncement';
import { useSettings } from '@/hooks/useSettings';
import { undoLastAction, useSnackbar } from '@/stores/snackbar';
import { GOAL_COLORS } from '@/theme/goalColors';
import { SPACING } from '@/theme/tokens';

interface Props {
  name: string;
  amounts: FoodAmount[];
  goalGrams: number;
  onDone(): void;
}

/**
 * The footer of Search: what the meal or preset holds so far, and Done. It also holds the undo,
 * because a snackbar would cover half of the results that fit above the keyboard.
 */
export function RunningTotal({ name, amounts, goalGrams, onDone }: Props): ReactNode {
  const { headline } = useSettings();
  const undoMessage = useSnackbar(({ message }) => (message?.onUndo ? message : null));
  const totals = getTotals(amounts);
  const totalGrams = getHeadlineCount(totals, headline);
  const progress = formatProgress(totalGrams, goalGrams);
  const description = `${name} so far: ${progress}`;
  useLiveAnnouncement(description);
  return (
    <View style={styles.bar}>
      <View
        accessible
        role="group"
        aria-live="polite"
        aria-label={description}
        style={styles.total}
      >
        <AppText
          variant="large"
          color={GOAL_COLORS[getGoalStatus(totalGrams, goalGrams)].text}
          isNumeric
        >
          {progress}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {undoMessage?.text ??
            `${name} · ${formatCount(amounts.length, 'food')} · ${formatOtherCount(totals, headline)}`}
        </AppText>
      </View>
      {undoMessage && <Button variant="text" label="Undo" onPress={undoLastAction} />}
      <View style={styles.done}>
        <Button label="Done" onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  total: { flex: 1, marginLeft: SPACING.xs },
  done: { minWidth: 88, marginLeft: SPACING.xs },
});
