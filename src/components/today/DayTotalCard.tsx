import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { describeCarbCounts } from '@/components/ui/CarbFigures';
import { GoalBar } from '@/components/ui/GoalBar';
import { HeroCard, HeroFigure, HeroStats } from '@/components/ui/HeroCard';
import { formatGoalBalance, getGoalStatus } from '@/domain/goals';
import { formatDecimal, formatGrams, formatNutrient } from '@/domain/numbers';
import {
  getHeadlineCount,
  getOtherHeadline,
  HEADLINE_LABELS,
  type Headline,
  type Totals,
} from '@/domain/nutrition';
import { formatTotal } from '@/domain/totalsText';
import { SPACING } from '@/theme/tokens';

interface Props {
  totals: Totals;
  goalGrams: number;
  headline: Headline;
}

export function DayTotalCard({ totals, goalGrams, headline }: Props): ReactNode {
  const totalGrams = getHeadlineCount(totals, headline);
  const otherHeadline = getOtherHeadline(headline);
  const isOver = getGoalStatus(totalGrams, goalGrams) === 'over';
  return (
    <HeroCard>
      <View style={styles.figures}>
        <View
          accessible
          role="group"
          aria-live="polite"
          aria-label={`Day total: ${describeCarbCounts(totals)}`}
          style={styles.total}
        >
          <HeroFigure
            value={formatNutrient(totalGrams)}
            unit={`g ${HEADLINE_LABELS[headline].toLowerCase()}`}
          />
        </View>
        {goalGrams > 0 && (
          <View style={styles.goal}>
            <AppText weight="semibold" color={isOver ? 'heroOver' : 'heroText'} isNumeric>
              {formatGoalBalance(totalGrams, goalGrams)}
            </AppText>
            <AppText variant="caption" color="heroTextSecondary" isNumeric>
              {`${isOver ? 'goal' : 'of'} ${formatDecimal(goalGrams)} g`}
            </AppText>
          </View>
        )}
      </View>
      {goalGrams > 0 && (
        <GoalBar label="Day goal" totalGrams={totalGrams} goalGrams={goalGrams} isOnHero />
      )}
      <HeroStats
        stats={[
          {
            label: HEADLINE_LABELS[otherHeadline],
            value: formatGrams(getHeadlineCount(totals, otherHeadline)),
          },
          { label: 'Protein', value: formatTotal(totals, 'protein') },
          { label: 'Fat', value: formatTotal(totals, 'fat') },
          { label: 'Calories', value: formatTotal(totals, 'kcal') },
        ]}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  total: { flexShrink: 1 },
  goal: { alignItems: 'flex-end', marginLeft: 'auto' },
});
