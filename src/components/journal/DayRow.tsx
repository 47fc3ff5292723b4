import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CarbFigures, describeCarbCounts } from '@/components/ui/CarbFigures';
import { Icon } from '@/components/ui/Icon';
import { TouchableRow } from '@/components/ui/Touchable';
import { formatDate, formatRelativeDate, getRelativeDayName, type LocalDate } from '@/domain/dates';
import type { DaySummary } from '@/domain/daySummary';
import { formatGoalBalance } from '@/domain/goals';
import { formatCount } from '@/domain/numbers';
import type { Headline } from '@/domain/nutrition';
import { selectDate } from '@/stores/diaryView';
import { SPACING } from '@/theme/tokens';

interface Props {
  day: DaySummary;
  today: LocalDate;
  headline: Headline;
}

export function DayRow({ day, today, headline }: Props): ReactNode {
  // The month's heading shows the year, so only the accessibility label repeats it.
  const title = getRelativeDayName(day.date, today) ?? formatDate(day.date, 'EEEE, MMM d');
  const entryCountText = formatCount(day.entries.length, 'entry', 'entries');
  const excessText = day.status === 'over' && formatGoalBalance(day.totalGrams, day.goalGrams);
  const labelParts = [
    formatRelativeDate(day.date, today),
    entryCountText,
    describeCarbCounts(day.totals),
    excessText,
  ];

  function openDay(): void {
    selectDate(day.date);
    router.navigate('/');
  }

  return (
    <TouchableRow
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={openDay}
      style={styles.row}
    >
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText weight="semibold">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {entryCountText}
            {excessText && ' · '}
            {excessText && (
              <AppText variant="caption" weight="semibold" color="danger" isNumeric>
                {excessText}
              </AppText>
            )}
          </AppText>
        </View>
        <CarbFigures counts={day.totals} headline={headline} />
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexBasis: '55%' },
});
