import { screen } from '@testing-library/react-native';

import { saveCustomFood } from '@/db/repositories/customFoods';
import { addEntries } from '@/db/repositories/entries';
import type { Writer } from '@/db/userStore';
import { toFood } from '@/domain/customFood';
import type { EntrySchedule, FoodAmount } from '@/domain/diary';
import type { Nutrients } from '@/domain/food';
import { createFoodAmount, getDefaultPortion } from '@/domain/servings';

import { createTestCustomFood } from './fixtures';
import { TEST_DATE } from './renderApp';
import { press, typeText } from './userActions';

/** Matches the row of the everyday apple, which every edition of the catalog has. */
export const APPLE_ROW = /^Apple, 1 medium · 182 g/;

/** Logs `amounts`, to Breakfast on the test date unless `schedule` differs. */
export function seedEntries(
  writer: Writer,
  amounts: FoodAmount[],
  schedule: Partial<EntrySchedule> = {},
): void {
  addEntries(writer, amounts, { date: TEST_DATE, meal: 'breakfast', time: null, ...schedule });
}

/** Saves a custom food and returns one piece of it. */
export function seedCustomFood(
  writer: Writer,
  name: string,
  perPiece: Partial<Nutrients>,
): FoodAmount {
  const data = createTestCustomFood(name, perPiece);
  const food = toFood({ ...data, id: saveCustomFood(writer, data) });
  return createFoodAmount(food, getDefaultPortion(food));
}

/** Opens Search from Today's "+" for `mealLabel`, and types `query`. */
export async function searchForMeal(mealLabel: string, query: string): Promise<void> {
  await press(`Add food to ${mealLabel}`);
  await typeText('Search foods', query);
}

export async function openApplePicker(): Promise<void> {
  await searchForMeal('Breakfast', 'apple');
  await press(APPLE_ROW);
}

/** Returns the figures of Today's total: "25.1 g carbs, 20.8 g net". */
export function getDayTotal(): string {
  return screen.getByLabelText(/^Day total: /).props['aria-label'].replace('Day total: ', '');
}

/** Lists the names of the search results in their order. */
export function listResultNames(): string[] {
  return screen
    .queryAllByLabelText(/ g carbs, .* g net(, favorite)?$/)
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}
