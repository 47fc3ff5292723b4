import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard, HeroFigure, HeroStats } from '@/components/ui/HeroCard';
import { MEAL_LABELS } from '@/domain/meals';
import { formatCount, formatGrams, formatNutrient } from '@/domain/numbers';
import { getHeadlineCount, HEADLINE_LABELS, type Headline } from '@/domain/nutrition';
import type { Trends } from '@/domain/trends';
import { SPACING } from '@/theme/tokens';

import { TrendChart } from './TrendChart';

interface Props {
  trends: Trends;
  headline: Headline;
}

export function TrendsCard({ trends, headline }: Props): ReactNode {
  const { dayAverage, goalDayCount, withinGoalDayCount } = trends;
  if (dayAverage === null) {
    return (
      <HeroCard>
        <AppText variant="heading" role="heading" color="heroText">
          {`Nothing logged in the last ${trends.bars.length} days`}
        </AppText>
        <AppText color="heroTextSecondary">Log a meal to see your averages here.</AppText>
      </HeroCard>
    );
  }

  const caption = `Average of ${formatCount(dayAverage.dayCount, 'logged day')}`;
  const value = formatNutrient(getHeadlineCount(dayAverage, headline));
  const unit = `g ${HEADLINE_LABELS[headline].toLowerCase()}`;
  return (
    <HeroCard>
      <View style={styles.figures}>
        <View
          accessible
          role="group"
          aria-label={`${caption}: ${value} ${unit}`}
          style={styles.average}
        >
          <AppText variant="caption" color="heroTextSecondary">
            {caption}
          </AppText>
          <HeroFigure value={value} unit={unit} />
        </View>
        {goalDayCount > 0 && (
          <View accessible style={styles.goal}>
            <AppText weight="semibold" color="heroText" isNumeric>
              {`${withinGoalDayCount} of ${formatCount(goalDayCount, 'day')}`}
            </AppText>
            <AppText variant="caption" color="heroTextSecondary">
              within goal
            </AppText>
          </View>
        )}
      </View>
      <TrendChart trends={trends} />
      <HeroStats
        stats={trends.mealAverages.map(({ meal, average }) => ({
          label: MEAL_LABELS[meal],
          value: formatGrams(average && getHeadlineCount(average, headline)),
        }))}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  average: { flexShrink: 1 },
  goal: { alignItems: 'flex-end', marginLeft: 'auto', paddingBottom: SPACING.xs + SPACING.xxs },
});
