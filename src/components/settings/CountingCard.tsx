import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HeadlineRow } from '@/components/goals/HeadlineRow';
import { RowCard } from '@/components/ui/Card';
import type { ChoiceOption } from '@/components/ui/choice';
import { ListRow } from '@/components/ui/ListRow';
import { formatGoalSummary } from '@/domain/plans';
import type { UnitSystem } from '@/domain/units';
import { useGoalSettings } from '@/hooks/useGoalSettings';
import { useSaveSetting } from '@/hooks/useSaveSetting';
import { useSettings } from '@/hooks/useSettings';

import { SegmentedRow } from './SegmentedRow';

const UNIT_OPTIONS: ChoiceOption<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'us', label: 'US' },
];

export function CountingCard(): ReactNode {
  const { headline, units } = useSettings();
  const goalSettings = useGoalSettings();
  const saveSetting = useSaveSetting();
  return (
    <RowCard>
      <ListRow
        icon="flag-outline"
        title="Plan and goals"
        subtitle={formatGoalSummary(goalSettings)}
        onPress={() => router.navigate('/goals')}
      />
      <HeadlineRow value={headline} onChange={(value) => saveSetting('headline', value)} />
      <SegmentedRow
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(value) => saveSetting('units', value)}
      />
    </RowCard>
  );
}
