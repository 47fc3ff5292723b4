import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { GoalFields } from '@/components/goals/GoalFields';
import { HeadlineRow } from '@/components/goals/HeadlineRow';
import { PlanRow } from '@/components/goals/PlanRow';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { goBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { goalFormSchema, toGoalFormValues } from '@/domain/goalForm';
import { MEALS } from '@/domain/meals';
import type { Plan } from '@/domain/plans';
import { useFormExit } from '@/hooks/useFormExit';
import { useGoalSettings, useSaveGoalSettings } from '@/hooks/useGoalSettings';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export default function GoalsRoute(): ReactNode {
  const savedSettings = useGoalSettings();
  const saveGoalSettings = useSaveGoalSettings();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(goalFormSchema),
    mode: 'onTouched',
    // A goal that syncs in while the form is open replaces its field, unless that was edited.
    values: toGoalFormValues(savedSettings),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const values = useWatch({ control });
  const submitAndLeave = useFormExit(formState.isDirty);
  const saveForm = handleSubmit((settings) =>
    submitAndLeave(() => saveGoalSettings(settings), goBack),
  );

  function fillFromPlan(plan: Plan): void {
    setValue('headline', plan.headline, EDIT_OPTIONS);
    setValue('goals', toGoalFormValues(plan).goals, EDIT_OPTIONS);
  }

  return (
    <Screen
      header={<ScreenHeader title="Plan and goals" navigation="close" />}
      footer={<Button label="Save goals" onPress={() => void saveForm()} />}
    >
      <RowCard>
        <PlanRow settings={goalFormSchema.safeParse(values).data} onSelect={fillFromPlan} />
        <HeadlineRow
          value={values.headline ?? savedSettings.headline}
          onChange={(headline) => setValue('headline', headline, EDIT_OPTIONS)}
        />
      </RowCard>
      <Notice>
        {`Bars follow the headline’s goals. Leave a field empty for no goal. ${
          savedSettings.hasEarlierGoals
            ? 'Changes apply from today; earlier days keep their goals.'
            : 'Your first goals also apply to earlier days.'
        }`}
      </Notice>
      <SectionLabel>Daily goal</SectionLabel>
      <RowCard>
        <GoalFields control={control} scope="day" />
      </RowCard>
      <SectionLabel>Meal goals</SectionLabel>
      <RowCard>
        {MEALS.map((meal) => (
          <GoalFields key={meal} control={control} scope={meal} />
        ))}
      </RowCard>
      <Notice>With no daily goal, the four meal goals are added up once all are set.</Notice>
    </Screen>
  );
}
