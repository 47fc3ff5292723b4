import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { Catalog } from '@/catalog/types';
import { getFoodLabel, type Food } from '@/domain/food';
import { removeFloatNoise } from '@/domain/numbers';
import { getNutrition } from '@/domain/nutrition';
import { getDefaultPortion } from '@/domain/servings';

const caseSchema = z.object({
  query: z.string(),
  labelPattern: z.string(),
  /** Null accepts a generic food or a brand. */
  source: z.enum(['generic', 'brand', 'restaurant']).nullable(),
  basis: z.enum(['per100', 'serving']),
  minCarbs: z.number(),
  maxCarbs: z.number(),
});
export type RelevanceCase = z.infer<typeof caseSchema>;

const TOP_RESULT_COUNT = 3;

/** Reads the model-labelled cases in `<setName>.json`. */
export function readCases(setName: string): RelevanceCase[] {
  const text = readFileSync(path.join(__dirname, `${setName}.json`), 'utf8');
  return z.array(caseSchema).parse(JSON.parse(text));
}

/** Returns the carbs in the portion that the app offers for `food`. */
export function getServingCarbs(food: Food): number {
  return removeFloatNoise(getNutrition({ ...getDefaultPortion(food), foodSnapshot: food }).carbs);
}

/** Returns the vendor and name in lower case, without accents or apostrophes. */
function createLabel(food: Food): string {
  return getFoodLabel(food)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
}

function isExpectedFood(food: Food, expected: RelevanceCase): boolean {
  const carbs = expected.basis === 'per100' ? food.per100.carbs : getServingCarbs(food);
  return (
    (expected.source === null ? food.source !== 'restaurant' : food.source === expected.source) &&
    carbs >= expected.minCarbs &&
    carbs <= expected.maxCarbs &&
    new RegExp(expected.labelPattern).test(createLabel(food))
  );
}

/** Returns the queries of `cases` whose expected food is not among the first three results. */
export async function listFailedQueries(
  catalog: Catalog,
  cases: RelevanceCase[],
): Promise<string[]> {
  const failedQueries: string[] = [];
  for (const relevanceCase of cases) {
    const { foods } = await catalog.searchFoods({ query: relevanceCase.query });
    const hasPassed = foods
      .slice(0, TOP_RESULT_COUNT)
      .some((food) => isExpectedFood(food, relevanceCase));
    if (!hasPassed) failedQueries.push(relevanceCase.query);
  }
  return failedQueries;
}
