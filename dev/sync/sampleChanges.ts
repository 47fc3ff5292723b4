import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';
import { createNutrients } from '@dev/testing/fixtures';

const TIMESTAMP = 1_700_000_000_000;

/** Builds an entry of one 182 g apple (25.1 g of carbs, 20.7 g net) at breakfast on 2027-01-10. */
export function buildEntry(
  data: Partial<Schemas['EntryData']> = {},
  food: Partial<Schemas['FoodSnapshot']> = {},
): Schemas['EntryChange'] {
  return {
    kind: 'entry',
    id: randomUUID(),
    updatedAt: TIMESTAMP,
    deleted: false,
    data: {
      date: '2027-01-10',
      time: null,
      meal: 'breakfast',
      foodId: null,
      servingLabel: '1 medium',
      grams: 182,
      quantity: 1,
      createdAt: TIMESTAMP,
      foodSnapshot: {
        name: 'Apple',
        brand: null,
        restaurant: null,
        basis: 'mass',
        servings: [],
        per100: createNutrients({ carbs: 13.8, fiber: 2.4, kcal: 52, protein: 0.3, fat: 0.2 }),
        carbsExcludeFiber: false,
        ...food,
      },
      ...data,
    },
  };
}

export function buildGoal(
  scope: Schemas['GoalData']['scope'],
  carbs: number,
  netCarbs = 0,
): Schemas['GoalChange'] {
  const data = { effectiveDate: '2027-01-01', scope, carbs, netCarbs };
  const id = `${data.effectiveDate}:${scope}`;
  return { kind: 'goal', id, updatedAt: TIMESTAMP, deleted: false, data };
}

export const US_NET_SETTINGS: Schemas['Change'][] = [
  { kind: 'setting', id: 'units', updatedAt: TIMESTAMP, deleted: false, data: { value: 'us' } },
  { kind: 'setting', id: 'headline', updatedAt: TIMESTAMP, deleted: false, data: { value: 'net' } },
];
