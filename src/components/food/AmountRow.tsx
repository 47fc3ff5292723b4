import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CarbFigures, describeCarbCounts } from '@/components/ui/CarbFigures';
import type { FoodAmount } from '@/domain/diary';
import { getNutrition } from '@/domain/nutrition';
import { formatAmount } from '@/domain/portionText';
import type { Settings } from '@/domain/settings';
import { SPACING } from '@/theme/tokens';

/** Formats the name, portion and both counts of `amount` for an accessibility label. */
export function describeAmount(amount: FoodAmount, { units }: Settings): string {
  const counts = describeCarbCounts(getNutrition(amount));
  return `${amount.foodSnapshot.name}, ${formatAmount(amount, units)}, ${counts}`;
}

interface Props {
  amount: FoodAmount;
  settings: Settings;
}

/** A food's name and portion, with its carbs on the right. */
export function AmountRow({ amount, settings }: Props): ReactNode {
  return (
    <View style={amountRowStyles.row}>
      <View style={amountRowStyles.text}>
        <AppText weight="medium" numberOfLines={2}>
          {amount.foodSnapshot.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatAmount(amount, settings.units)}
        </AppText>
      </View>
      <CarbFigures counts={getNutrition(amount)} headline={settings.headline} />
    </View>
  );
}

export const amountRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
