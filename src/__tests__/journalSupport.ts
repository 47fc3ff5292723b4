import { screen } from '@testing-library/react-native';

import type { Writer } from '@/db/userStore';
import type { LocalDate } from '@/domain/dates';
import type { Meal } from '@/domain/meals';
import { seedEntries } from '@dev/testing/diaryActions';
import { createTestAmount } from '@dev/testing/fixtures';
import { press, typeText } from '@dev/testing/userActions';

/** Logs one piece of toast with `carbs` and no listed fiber. */
export function logCarbs(
  writer: Writer,
  date: LocalDate,
  carbs: number,
  meal: Meal = 'breakfast',
): void {
  seedEntries(writer, [createTestAmount('Toast', { carbs })], { date, meal });
}

/** Logs `carbsText` through Quick add, starting from Today. */
export async function addToBreakfast(carbsText: string): Promise<void> {
  await press('Add food to Breakfast');
  await press('Quick add');
  await typeText('Carbs', carbsText);
  await press('Add to Breakfast');
}

/** Returns the accessibility labels of the Journal's days, from top to bottom. */
export function getDayLabels(): string[] {
  const rows = screen.queryAllByLabelText(/, \d+ entr(y|ies), /);
  return rows.map((row) => row.props.accessibilityLabel);
}
