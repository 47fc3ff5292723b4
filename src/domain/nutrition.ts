import type { FoodAmount } from './diary';
import type { Nutrients } from './food';
import { sumValues } from './numbers';

/** Which count leads on every screen. */
export type Headline = 'carbs' | 'net';

export const HEADLINE_LABELS: Record<Headline, string> = { carbs: 'Carbs', net: 'Net carbs' };

export interface CarbCounts {
  carbs: number;
  netCarbs: number;
}

export type Nutrition = Nutrients & CarbCounts;

export type OptionalNutrient = Exclude<keyof Nutrients, 'carbs'>;

export interface Totals extends Nutrition {
  /** Nutrients that some amounts list and others do not, whose sum is thus a lower bound. */
  partialNutrients: OptionalNutrient[];
}

type MeasuredAmount = Pick<FoodAmount, 'foodSnapshot' | 'grams' | 'quantity'>;

const OPTIONAL_NUTRIENTS = ['fiber', 'sugarAlcohol', 'kcal', 'protein', 'fat'] as const;

/** Returns carbs minus fiber and sugar alcohols, at least 0. An unknown value subtracts nothing. */
export function getNetCarbs(
  nutrients: Pick<Nutrients, 'carbs' | 'fiber' | 'sugarAlcohol'>,
  carbsExcludeFiber: boolean,
): number {
  const fiber = carbsExcludeFiber ? 0 : (nutrients.fiber ?? 0);
  return Math.max(0, nutrients.carbs - fiber - (nutrients.sugarAlcohol ?? 0));
}

/** Multiplies every known value of `nutrients` by `factor`. */
export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  const scaleValue = (value: number | null): number | null =>
    value === null ? null : value * factor;
  return {
    carbs: nutrients.carbs * factor,
    fiber: scaleValue(nutrients.fiber),
    sugarAlcohol: scaleValue(nutrients.sugarAlcohol),
    kcal: scaleValue(nutrients.kcal),
    protein: scaleValue(nutrients.protein),
    fat: scaleValue(nutrients.fat),
  };
}

/** Returns the unrounded nutrition of one amount of a food. */
export function getNutrition({ foodSnapshot, grams, quantity }: MeasuredAmount): Nutrition {
  const nutrients = scaleNutrients(foodSnapshot.per100, (grams * quantity) / 100);
  return { ...nutrients, netCarbs: getNetCarbs(nutrients, foodSnapshot.carbsExcludeFiber) };
}

/** Sums `amounts` unrounded. A nutrient that none of the amounts lists is null. */
export function getTotals(amounts: MeasuredAmount[]): Totals {
  const rows = amounts.map(getNutrition);
  const totals: Totals = {
    carbs: sumValues(rows.map((row) => row.carbs)),
    netCarbs: sumValues(rows.map((row) => row.netCarbs)),
    fiber: null,
    sugarAlcohol: null,
    kcal: null,
    protein: null,
    fat: null,
    partialNutrients: [],
  };
  for (const nutrient of OPTIONAL_NUTRIENTS) {
    const knownValues = rows.map((row) => row[nutrient]).filter((value) => value !== null);
    if (knownValues.length === 0 && rows.length > 0) continue;
    totals[nutrient] = sumValues(knownValues);
    if (knownValues.length < rows.length) totals.partialNutrients.push(nutrient);
  }
  return totals;
}

/** Returns the count that `headline` selects from totals or from a goal. */
export function getHeadlineCount(counts: CarbCounts, headline: Headline): number {
  return headline === 'net' ? counts.netCarbs : counts.carbs;
}

export function getOtherHeadline(headline: Headline): Headline {
  return headline === 'net' ? 'carbs' : 'net';
}
