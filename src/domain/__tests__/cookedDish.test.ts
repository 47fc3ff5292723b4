import * as fc from 'fast-check';

import { amountArbitrary } from '@dev/testing/arbitraries';
import { createTestAmount } from '@dev/testing/fixtures';
import { PROPERTY_OPTIONS } from '@dev/testing/propertyOptions';

import { createDishSchema } from '../cookedDish';
import { getNutrition, getTotals } from '../nutrition';

const lentils = createTestAmount('Lentils', { carbs: 180, kcal: 1000 });

test('divides a dish into portions', () => {
  const food = createDishSchema([lentils]).parse({
    name: 'Soup',
    yieldAmount: '6',
    yieldUnit: 'portions',
  });
  expect(food).toMatchObject({ servings: [{ label: '1 portion' }], per100: { carbs: 30 } });
});

test('refuses a weight below the carbs of the dish', () => {
  const result = createDishSchema([lentils]).safeParse({
    name: 'Soup',
    yieldAmount: '1.8',
    yieldUnit: 'g',
  });
  expect(result.error?.issues[0]?.message).toContain('can’t weigh less');
});

test('leaves calories unknown when an ingredient lacks them', () => {
  const schema = createDishSchema([lentils, createTestAmount('Stock', { carbs: 2 })]);
  expect(
    schema.parse({ name: 'Soup', yieldAmount: '1800', yieldUnit: 'g' }).per100.kcal,
  ).toBeNull();
});

test('gives the whole dish the net carbs of its ingredients', () => {
  fc.assert(
    fc.property(fc.array(amountArbitrary, { minLength: 1, maxLength: 6 }), (items) => {
      const food = createDishSchema(items).parse({
        name: 'Stew',
        yieldAmount: '4000',
        yieldUnit: 'g',
      });
      const wholeDish = { foodSnapshot: { ...food, restaurant: null }, grams: 1, quantity: 4000 };
      expect(getNutrition(wholeDish).netCarbs).toBeCloseTo(getTotals(items).netCarbs, 6);
    }),
    PROPERTY_OPTIONS,
  );
});
