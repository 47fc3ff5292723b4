import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CarbFigures, describeCarbCounts } from '@/components/ui/CarbFigures';
import { Icon } from '@/components/ui/Icon';
import { TouchableRow } from '@/components/ui/Touchable';
import type { FoodAmount, Preset } from '@/domain/diary';
import { formatCount } from '@/domain/numbers';
import { getNutrition, getTotals, type CarbCounts, type Headline } from '@/domain/nutrition';
import { formatAmount } from '@/domain/portionText';
import type { Settings } from '@/domain/settings';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { SPACING } from '@/theme/tokens';

import { FoodTile, type TileKind } from './FoodTile';

/** On a narrower screen the name needs the tile's space. */
const MIN_TILE_WIDTH = 340;
/** Matches the spaces at which a line must not break: before a unit or a separator. */
const SPACE_BEFORE_UNIT = / (?=(g|ml|fl|oz)\b|·)/g;

/** What a row shows of a food or preset. */
export interface FoodSummary {
  name: string;
  detail: string;
  counts: CarbCounts;
  headline: Headline;
}

export function summarizeAmount(amount: FoodAmount, { units, headline }: Settings): FoodSummary {
  const { name } = amount.foodSnapshot;
  return { name, detail: formatAmount(amount, units), counts: getNutrition(amount), headline };
}

export function summarizePreset({ name, items }: Preset, { headline }: Settings): FoodSummary {
  return { name, detail: formatCount(items.length, 'food'), counts: getTotals(items), headline };
}

/** Formats `summary` for an accessibility label. */
export function describeSummary({ name, detail, counts }: FoodSummary): string {
  return `${name}, ${detail}, ${describeCarbCounts(counts)}`;
}

interface SummaryProps {
  summary: FoodSummary;
  isFavorite?: boolean;
}

/** A name and portion, with the carbs on the right. With large text the carbs move below. */
export function FoodSummaryView({ summary, isFavorite = false }: SummaryProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <AppText weight="medium" numberOfLines={Math.ceil(2 * fontScale)} style={styles.name}>
            {summary.name}
          </AppText>
          {isFavorite && <Icon name="star" size={13} color="warningBar" />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {summary.detail.replace(SPACE_BEFORE_UNIT, '\u00a0')}
        </AppText>
      </View>
      <CarbFigures counts={summary.counts} headline={summary.headline} />
    </View>
  );
}

interface Props extends SummaryProps {
  tile?: TileKind;
  /** A button after the figures. */
  trailing?: ReactNode;
  onPress(): void;
}

/** A tappable row of a list of foods or presets. */
export function FoodRow({ summary, isFavorite, tile, trailing, onPress }: Props): ReactNode {
  const isNarrow = useIsNarrow(MIN_TILE_WIDTH);
  const accessibilityLabel = `${describeSummary(summary)}${isFavorite ? ', favorite' : ''}`;
  return (
    <View style={styles.row}>
      <TouchableRow accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.target}>
        {tile && !isNarrow && <FoodTile kind={tile} />}
        <FoodSummaryView summary={summary} isFavorite={isFavorite} />
      </TouchableRow>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  trailing: { marginLeft: SPACING.sm, marginRight: -SPACING.xs },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  text: { flexGrow: 1, flexBasis: '52%' },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
