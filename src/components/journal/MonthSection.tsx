import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { formatDate } from '@/domain/dates';
import { useMonthDays, type JournalSource, type LocalMonth } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';

import { DayRow } from './DayRow';

interface Props {
  source: JournalSource;
  month: LocalMonth;
}

export const MonthSection = memo(function MonthSection({ source, month }: Props): ReactNode {
  const today = useToday();
  const days = useMonthDays(source, month);
  return (
    <View testID={`${month} section`}>
      <SectionLabel isInList>{formatDate(`${month}-01`, 'MMMM yyyy')}</SectionLabel>
      <RowCard>
        {days.map((day) => (
          <DayRow key={day.date} day={day} today={today} headline={source.headline} />
        ))}
      </RowCard>
    </View>
  );
});
