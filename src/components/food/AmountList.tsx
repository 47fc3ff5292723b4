import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import type { FoodAmount } from '@/domain/diary';
import { useSettings } from '@/hooks/useSettings';

import { describeSummary, FoodSummaryView, summarizeAmount } from './FoodRow';

/** A read-only card of `amounts`. */
export function AmountList({ amounts }: { amounts: FoodAmount[] }): ReactNode {
  const settings = useSettings();
  return (
    <RowCard>
      {amounts.map((amount, index) => {
        const summary = summarizeAmount(amount, settings);
        return (
          <View key={index} accessible role="group" aria-label={describeSummary(summary)}>
            <FoodSummaryView summary={summary} />
          </View>
        );
      })}
    </RowCard>
  );
}
