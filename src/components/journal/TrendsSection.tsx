import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTrends, type JournalSource } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { SPACING } from '@/theme/tokens';

import { PERIOD_OPTIONS, type Period } from './periods';
import { TopFoodsCard } from './TopFoodsCard';
import { TrendsCard } from './TrendsCard';

interface Props {
  source: JournalSource;
}

export const TrendsSection = memo(function TrendsSection({ source }: Props): ReactNode {
  const [period, setPeriod] = useState<Period>('7');
  const trends = useTrends(source, useToday(), Number(period));
  return (
    <View style={styles.section}>
      <SegmentedControl<Period>
        label="Trend period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      <TrendsCard trends={trends} headline={source.headline} />
      <TopFoodsCard trends={trends} headline={source.headline} />
    </View>
  );
});

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
