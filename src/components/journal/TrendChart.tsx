import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatDate } from '@/domain/dates';
import { formatDecimal, formatGrams } from '@/domain/numbers';
import type { TrendBar, Trends } from '@/domain/trends';
import { GOAL_COLORS } from '@/theme/goalColors';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

const PLOT_HEIGHT = 100;
const WEEK_LENGTH = 7;
/** The labels share one row, which leaves no room for larger text. */
const MAX_FONT_SCALE = 1.2;

function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="caption" color="heroTextSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </AppText>
  );
}

function Column({ bar, scaleGrams }: { bar: TrendBar; scaleGrams: number }): ReactNode {
  const { colors } = useTheme();
  const toPercent = (grams: number): DimensionValue => `${(grams / scaleGrams) * 100}%`;
  const colorName = bar.totalGrams === null ? 'heroTrack' : GOAL_COLORS[bar.status].hero;
  return (
    <View style={styles.column}>
      <View
        testID={`${bar.date} bar`}
        style={[
          styles.bar,
          { height: toPercent(bar.totalGrams ?? 0), backgroundColor: colors[colorName] },
        ]}
      />
      {bar.goalGrams > 0 && (
        <View
          style={[
            styles.goalLine,
            { bottom: toPercent(bar.goalGrams), backgroundColor: colors.heroText },
          ]}
        />
      )}
    </View>
  );
}

function Axis({ bars }: { bars: TrendBar[] }): ReactNode {
  if (bars.length <= WEEK_LENGTH) {
    return (
      <View style={styles.axis}>
        {bars.map(({ date }) => (
          <View key={date} style={styles.weekday}>
            <AxisLabel>{formatDate(date, 'EEEEE')}</AxisLabel>
          </View>
        ))}
      </View>
    );
  }
  const labeledIndexes = [0, Math.floor(bars.length / 2), bars.length - 1];
  return (
    <View style={styles.axis}>
      {bars
        .filter((_, index) => labeledIndexes.includes(index))
        .map(({ date }) => (
          <AxisLabel key={date}>{formatDate(date, 'MMM d')}</AxisLabel>
        ))}
    </View>
  );
}

/** One bar a day, with a line at each day's goal. The list below it has the exact figures. */
export function TrendChart({ trends }: { trends: Trends }): ReactNode {
  const { colors } = useTheme();
  const { bars, scaleGrams, loggedDays } = trends;
  const highestText = formatGrams(Math.max(...loggedDays.map((day) => day.totalGrams)));
  const currentGoal = bars[bars.length - 1]?.goalGrams ?? 0;
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${bars.length} days. The highest day is ${highestText}.`}
      style={styles.chart}
    >
      <View style={styles.plot}>
        {bars.map((bar) => (
          <Column key={bar.date} bar={bar} scaleGrams={scaleGrams} />
        ))}
      </View>
      <Axis bars={bars} />
      <View style={styles.legendRow}>
        {currentGoal > 0 && (
          <View style={styles.legend}>
            <View style={[styles.legendLine, { backgroundColor: colors.heroText }]} />
            <AxisLabel>{`Goal ${formatDecimal(currentGoal)} g`}</AxisLabel>
          </View>
        )}
        <AxisLabel>{`Highest ${highestText}`}</AxisLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT, marginTop: SPACING.sm },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '76%', minHeight: 3, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  goalLine: { position: 'absolute', left: 0, right: 0, height: 1, opacity: 0.7 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1, alignItems: 'center' },
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + SPACING.xxs },
  legendLine: { width: SPACING.md, height: 1, opacity: 0.7 },
});
