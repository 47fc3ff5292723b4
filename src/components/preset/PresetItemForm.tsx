import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FoodHeading } from '@/components/serving/FoodHeading';
import { FoodNotices } from '@/components/serving/FoodNotices';
import { PortionFields } from '@/components/serving/PortionFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Portion } from '@/domain/diary';
import type { SuggestedFood } from '@/hooks/useFood';
import { useFormExit } from '@/hooks/useFormExit';
import { usePortionForm } from '@/hooks/usePortionForm';

interface Props extends SuggestedFood {
  submitLabel: string;
  onSubmit(portion: Portion): void;
}

/** Sets the portion of one preset item, and returns to the Preset form. */
export function PresetItemForm({ food, portion, submitLabel, onSubmit }: Props): ReactNode {
  const form = usePortionForm(portion);
  const submitAndLeave = useFormExit(form.isDirty);

  function commitPortion(): boolean {
    const validPortion = form.submit();
    if (validPortion) onSubmit(validPortion);
    return validPortion !== null;
  }

  return (
    <Screen
      header={<ScreenHeader title="" navigation="close" />}
      footer={
        <Button
          label={submitLabel}
          onPress={() => submitAndLeave(commitPortion, () => router.dismissTo('/preset/edit'))}
        />
      }
    >
      <FoodHeading food={food} />
      <PortionFields food={food} form={form} />
      <FoodNotices food={food} />
    </Screen>
  );
}
