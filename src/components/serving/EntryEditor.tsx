import type { ReactNode } from 'react';

import { EditorActions } from '@/components/ui/EditorActions';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/components/ui/ScreenHeader';
import type { Entry } from '@/domain/diary';
import { useEntryActions } from '@/hooks/useEntries';
import { useSnapshotFood } from '@/hooks/useFood';
import { useFormExit } from '@/hooks/useFormExit';
import { usePortionForm } from '@/hooks/usePortionForm';
import { useScheduleForm } from '@/hooks/useScheduleForm';
import { selectDate } from '@/stores/diaryView';

import { FoodHeading, FoodScreenHeader } from './FoodHeading';
import { FoodNotices } from './FoodNotices';
import { GoalFitCard } from './GoalFitCard';
import { PortionFields } from './PortionFields';
import { ScheduleCard } from './ScheduleCard';

interface Props {
  entry: Entry;
  foodId: string;
}

export function EntryEditor({ entry, foodId }: Props): ReactNode {
  const food = useSnapshotFood(foodId, entry.foodSnapshot);
  const portionForm = usePortionForm(entry);
  const scheduleForm = useScheduleForm(entry);
  const submitAndLeave = useFormExit(portionForm.isDirty || scheduleForm.isDirty);
  const { updateEntry, deleteEntry } = useEntryActions();
  const schedule = scheduleForm.getSchedule();

  function saveEntry(): boolean {
    const portion = portionForm.submit();
    if (!portion || !updateEntry({ ...entry, ...portion, ...schedule })) return false;
    if (schedule.date !== entry.date) selectDate(schedule.date);
    return true;
  }

  return (
    <Screen
      header={<FoodScreenHeader foodId={foodId} food={food} />}
      footer={
        <EditorActions
          onSave={() => submitAndLeave(saveEntry, goBack)}
          onDelete={() => submitAndLeave(() => deleteEntry(entry), goBack)}
        />
      }
    >
      <FoodHeading food={food} />
      <PortionFields food={food} form={portionForm} />
      <FoodNotices food={food} />
      <GoalFitCard food={food} form={portionForm} slot={schedule} editedEntryId={entry.id} />
      <ScheduleCard form={scheduleForm} />
    </Screen>
  );
}
