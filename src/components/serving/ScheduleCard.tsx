import type { ReactNode } from 'react';

import { RowCard } from '@/components/ui/Card';
import { DateRow, TimeRow } from '@/components/ui/DateRow';
import { SelectRow } from '@/components/ui/SelectRow';
import { MEAL_OPTIONS } from '@/domain/meals';
import type { ScheduleForm } from '@/hooks/useScheduleForm';

export function ScheduleCard({ form }: { form: ScheduleForm }): ReactNode {
  const { date, meal, time } = form.getSchedule();
  return (
    <RowCard>
      <SelectRow
        label="Meal"
        options={MEAL_OPTIONS}
        value={meal}
        onChange={(value) => form.updateSchedule({ meal: value })}
      />
      <DateRow
        label="Date"
        value={date}
        onChange={(value) => form.updateSchedule({ date: value })}
      />
      <TimeRow value={time} onChange={(value) => form.updateSchedule({ time: value })} />
    </RowCard>
  );
}
