import * as fc from 'fast-check';

import type { FoodAmount } from '@/domain/diary';

import { createTestAmount } from './fixtures';

const gramsArbitrary = fc.nat(1000).map((tenths) => tenths / 10);

/** Any amount of a weighed food, including labels whose fiber exceeds their carbs. */
export const amountArbitrary: fc.Arbitrary<FoodAmount> = fc
  .record({
    carbs: gramsArbitrary,
    fiber: fc.option(gramsArbitrary),
    sugarAlcohol: fc.option(gramsArbitrary),
    carbsExcludeFiber: fc.boolean(),
    quantity: fc.integer({ min: 1, max: 500 }),
  })
  .map(({ quantity, carbsExcludeFiber, ...per100 }) => {
    const amount = createTestAmount('Food', per100);
    const foodSnapshot = {
      ...amount.foodSnapshot,
      basis: 'mass' as const,
      servings: [],
      carbsExcludeFiber,
    };
    return { ...amount, foodSnapshot, servingLabel: 'g', grams: 1, quantity };
  });
