import type { LocalDate, LocalTime } from './dates';
import type { FoodSnapshot } from './food';
import type { Meal } from './meals';

/** `quantity` times a serving or unit whose size in the food's basis is `grams`. */
export interface Portion {
  servingLabel: string;
  grams: number;
  quantity: number;
}

/** A portion of a food. `foodId` is null for a quick-add entry. */
export interface FoodAmount extends Portion {
  foodId: string | null;
  foodSnapshot: FoodSnapshot;
  /** Never stored. The food's serving has changed beyond conversion, so this must not be logged. */
  needsNewPortion?: true;
}

/** The meal of one day that entries are logged to. */
export interface MealSlot {
  date: LocalDate;
  meal: Meal;
}

export interface EntrySchedule extends MealSlot {
  time: LocalTime | null;
}

export interface Entry extends FoodAmount, EntrySchedule {
  id: string;
  createdAt: number;
}

export interface Preset {
  id: string;
  name: string;
  items: FoodAmount[];
}

export interface Favorite {
  /** The food's id. */
  id: string;
  addedAt: number;
  foodSnapshot: FoodSnapshot | null;
}

/** Returns only the `FoodAmount` fields of `amount`. */
export function toFoodAmount(amount: FoodAmount): FoodAmount {
  const { foodId, foodSnapshot, servingLabel, grams, quantity } = amount;
  return { foodId, foodSnapshot, servingLabel, grams, quantity };
}

export function filterByMeal(entries: Entry[], meal: Meal): Entry[] {
  return entries.filter((entry) => entry.meal === meal);
}
