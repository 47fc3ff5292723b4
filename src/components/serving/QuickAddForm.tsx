import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { returnToToday } from '@/components/food/navigation';
import { CarbCountPair } from '@/components/food/NutritionCard';
import { Button } from '@/components/ui/Button';
import { EditorActions } from '@/components/ui/EditorActions';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormField } from '@/components/ui/FormField';
import { HeroCard } from '@/components/ui/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { goBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Entry } from '@/domain/diary';
import { MEAL_LABELS } from '@/domain/meals';
import { getNutrition } from '@/domain/nutrition';
import { getQuickAddValues, quickAddSchema } from '@/domain/quickAdd';
import { useEntryActions } from '@/hooks/useEntries';
import { useFormExit } from '@/hooks/useFormExit';
import { useScheduleForm } from '@/hooks/useScheduleForm';
import { useSearchSlot } from '@/hooks/useSearchSlot';

import { ScheduleCard } from './ScheduleCard';

/** Logs carbs without a food, or edits such an `entry`. */
export function QuickAddForm({ entry }: { entry?: Entry }): ReactNode {
  const searchSlot = useSearchSlot();
  const scheduleForm = useScheduleForm(entry ?? searchSlot);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(quickAddSchema),
    defaultValues: getQuickAddValues(entry),
  });
  const preview = quickAddSchema.safeParse({ ...useWatch({ control }), name: '' }).data;
  const submitAndLeave = useFormExit(formState.isDirty || scheduleForm.isDirty);
  const { logAmounts, updateEntry, deleteEntry } = useEntryActions();

  const submitForm = handleSubmit((amount) => {
    const schedule = scheduleForm.getSchedule();
    submitAndLeave(
      () =>
        entry ? updateEntry({ ...entry, ...amount, ...schedule }) : logAmounts([amount], schedule),
      () => returnToToday(schedule.date),
    );
  });

  const footer = entry ? (
    <EditorActions
      onSave={() => void submitForm()}
      onDelete={() => submitAndLeave(() => deleteEntry(entry), goBack)}
    />
  ) : (
    <Button
      label={`Add to ${MEAL_LABELS[scheduleForm.getSchedule().meal]}`}
      onPress={() => void submitForm()}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={entry ? 'Edit entry' : 'Quick add'} navigation="close" />}
      footer={footer}
    >
      <HeroCard>
        <CarbCountPair counts={preview ? getNutrition(preview) : null} />
      </HeroCard>
      <FieldRow>
        <FormField
          control={control}
          name="carbs"
          label="Carbs"
          suffix="g"
          isNumeric
          autoFocus={!entry}
        />
        <FormField control={control} name="fiber" label="Fiber (optional)" suffix="g" isNumeric />
      </FieldRow>
      <FormField
        control={control}
        name="name"
        label="Name (optional)"
        placeholder="e.g. Birthday cake"
      />
      <ScheduleCard form={scheduleForm} />
    </Screen>
  );
}
