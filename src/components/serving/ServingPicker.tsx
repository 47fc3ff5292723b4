import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { returnToToday } from '@/components/food/navigation';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { MEAL_LABELS } from '@/domain/meals';
import { createFoodAmount } from '@/domain/servings';
import { useEntryActions } from '@/hooks/useEntries';
import type { SuggestedFood } from '@/hooks/useFood';
import { useFormExit } from '@/hooks/useFormExit';
import { usePortionForm } from '@/hooks/usePortionForm';
import { useScheduleForm } from '@/hooks/useScheduleForm';
import { useSearchSlot } from '@/hooks/useSearchSlot';
import { selectDate, selectSearchMeal, startSearchSession } from '@/stores/diaryView';

import { FoodHeading, FoodScreenHeader } from './FoodHeading';
import { FoodNotices } from './FoodNotices';
import { GoalFitCard } from './GoalFitCard';
import { PortionFields } from './PortionFields';
import { ScheduleCard } from './ScheduleCard';

interface Props extends SuggestedFood {
  /** The barcode that was scanned to get here. The quantity then has focus at once. */
  barcode: string | undefined;
}

export function ServingPicker({ food, portion, barcode }: Props): ReactNode {
  const portionForm = usePortionForm(portion);
  const scheduleForm = useScheduleForm(useSearchSlot());
  const submitAndLeave = useFormExit(portionForm.isDirty || scheduleForm.isDirty);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { logAmounts } = useEntryActions();
  const { date, meal } = scheduleForm.getSchedule();

  function addEntry(): boolean {
    const validPortion = portionForm.submit();
    return (
      !!validPortion &&
      logAmounts([createFoodAmount(food, validPortion)], scheduleForm.getSchedule())
    );
  }

  function returnToSearch(): void {
    selectDate(date);
    startSearchSession(meal);
    router.dismissTo('/search');
  }

  /** The picker opens afresh after a correction, with the date and meal of Search. */
  function keepSlot(): void {
    selectDate(date);
    selectSearchMeal(meal);
  }

  function editFood(): void {
    keepSlot();
    router.navigate({ pathname: '/custom-food', params: { id: food.id } });
  }

  function copyFood(): void {
    keepSlot();
    submitAndLeave(
      () => true,
      () =>
        router.replace({
          pathname: '/custom-food',
          params: { copyId: food.id, barcode, target: 'diary' },
        }),
    );
  }

  return (
    <Screen
      header={<FoodScreenHeader foodId={food.id} food={food} />}
      footer={
        <>
          <Button
            label={`Add to ${MEAL_LABELS[meal]}`}
            onPress={() => submitAndLeave(addEntry, () => returnToToday(date))}
          />
          {!isKeyboardVisible && (
            <Button
              variant="text"
              label="Add and keep searching"
              onPress={() => submitAndLeave(addEntry, returnToSearch)}
            />
          )}
        </>
      }
    >
      <FoodHeading food={food} />
      <PortionFields food={food} form={portionForm} autoFocus={barcode !== undefined} />
      <FoodNotices food={food} />
      <GoalFitCard food={food} form={portionForm} slot={{ date, meal }} />
      <ScheduleCard form={scheduleForm} />
      {food.source === 'custom' ? (
        <Button variant="text" icon="create-outline" label="Edit this food" onPress={editFood} />
      ) : (
        <Button
          variant="text"
          icon="create-outline"
          label="Copy to My foods and correct"
          onPress={copyFood}
        />
      )}
    </Screen>
  );
}
