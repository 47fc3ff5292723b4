import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { describeCarbCounts } from '@/components/ui/CarbFigures';
import { HeroCard, HeroFigure, HeroStats } from '@/components/ui/HeroCard';
import { formatGrams, formatNutrient, UNKNOWN_VALUE } from '@/domain/numbers';
import type { CarbCounts, OptionalNutrient, Totals } from '@/domain/nutrition';
import { formatTotal } from '@/domain/totalsText';
import { useLiveAnnouncement } from '@/hooks/useLiveAnnouncement';
import { SPACING } from '@/theme/tokens';

const STATS: [OptionalNutrient, string][] = [
  ['fiber', 'Fiber'],
  ['protein', 'Protein'],
  ['fat', 'Fat'],
  ['kcal', 'Calories'],
];

function CarbCount({ label, grams }: { label: string; grams: number | null }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatGrams(grams)}`}
      style={styles.count}
    >
      <HeroFigure value={formatNutrient(grams)} unit={grams === null ? '' : 'g'} />
      <AppText variant="caption" color="heroTextSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** Both counts, side by side, for a `HeroCard`. Null shows dashes. */
export function CarbCountPair({ counts }: { counts: CarbCounts | null }): ReactNode {
  useLiveAnnouncement(counts ? describeCarbCounts(counts) : '');
  return (
    <View aria-live="polite" style={styles.counts}>
      <CarbCount label="Carbs" grams={counts?.carbs ?? null} />
      <CarbCount label="Net carbs" grams={counts?.netCarbs ?? null} />
    </View>
  );
}

/** The live nutrition of a portion or preset. `totals` is null while the input is invalid. */
export function NutritionCard({ totals }: { totals: Totals | null }): ReactNode {
  const stats = totals?.sugarAlcohol
    ? [...STATS, ['sugarAlcohol', 'Sugar alcohols'] as const]
    : STATS;
  return (
    <HeroCard>
      <CarbCountPair counts={totals} />
      <HeroStats
        stats={stats.map(([nutrient, label]) => ({
          label,
          value: totals ? formatTotal(totals, nutrient) : UNKNOWN_VALUE,
        }))}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginTop: -SPACING.xs },
  count: { flexGrow: 1, minWidth: '44%' },
});
