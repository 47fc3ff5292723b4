import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatGrams, formatNutrient } from '@/domain/numbers';
import { getHeadlineCount, type CarbCounts, type Headline } from '@/domain/nutrition';

import { AppText } from './AppText';

/** Formats the count that is not the headline: "20.8 net" or "25.1 total". */
export function formatOtherCount(counts: CarbCounts, headline: Headline): string {
  return headline === 'net'
    ? `${formatNutrient(counts.carbs)} total`
    : `${formatNutrient(counts.netCarbs)} net`;
}

/** Formats both counts for an accessibility label. */
export function describeCarbCounts({ carbs, netCarbs }: CarbCounts): string {
  return `${formatGrams(carbs)} carbs, ${formatGrams(netCarbs)} net`;
}

interface Props {
  counts: CarbCounts;
  headline: Headline;
}

/** The right-aligned figures of a row: the headline count, and the other count beneath it. */
export function CarbFigures({ counts, headline }: Props): ReactNode {
  return (
    <View style={styles.figures}>
      <AppText variant="large" isNumeric>
        {formatGrams(getHeadlineCount(counts, headline))}
      </AppText>
      <AppText variant="caption" color="textSecondary" isNumeric>
        {formatOtherCount(counts, headline)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', marginLeft: 'auto' } });
