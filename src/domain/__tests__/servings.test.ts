import * as fc from 'fast-check';

import { createNutrients, createTestSnapshot } from '@dev/testing/fixtures';
import { PROPERTY_OPTIONS } from '@dev/testing/propertyOptions';

import { restoreFood, type Basis, type FoodSnapshot, type Serving } from '../food';
import { formatNutrient } from '../numbers';
import { getNutrition } from '../nutrition';
import { formatPortion } from '../portionText';
import {
  changeServing,
  createFoodAmount,
  findServingOption,
  getDefaultPortion,
  listServingOptions,
  refreshAmount,
  stepQuantity,
} from '../servings';

function createFood(basis: Basis, servings: Serving[], carbs = 10) {
  const snapshot = { ...createTestSnapshot('Food', {}), per100: createNutrients({ carbs }) };
  return restoreFood('test:food', { ...snapshot, basis, servings });
}

function createServing(label: string, grams: number, isVolume = false) {
  return { label, grams, isVolume };
}

function displayCarbs(food: FoodSnapshot, quantity: number, unit: string) {
  const { grams } = findServingOption(food, unit)!;
  return formatNutrient(getNutrition({ foodSnapshot: food, grams, quantity }).carbs);
}

describe('options', () => {
  test.each([
    ['mass', createServing('1 cup', 125), ['1 cup', '100 g', 'g', 'oz']],
    ['mass', createServing('1 cup', 248, true), ['1 cup', '100 g', 'g', 'oz', 'ml', 'fl oz']],
    ['volume', createServing('1 can', 355), ['1 can', 'ml', 'fl oz']],
    ['count', createServing('1 burger', 100), ['1 burger']],
  ] as const)('a %s food with %j offers %j', (basis, serving, expected) => {
    const labels = listServingOptions(createFood(basis, [serving])).map((option) => option.label);
    expect(labels).toEqual(expected);
  });

  test('1 oz of a food with 50 g of carbs per 100 g has 14.2 g', () => {
    expect(displayCarbs(createFood('mass', [], 50), 1, 'oz')).toBe('14.2');
  });

  test('250 ml of a drink with 10 g per 100 g and a density of 1.04 has 26.0 g', () => {
    const drink = createFood('mass', [createServing('100 ml', 104, true)]);
    expect(displayCarbs(drink, 250, 'ml')).toBe('26.0');
  });
});

describe('changing the serving', () => {
  test('keeps the amount when a unit is chosen', () => {
    const juice = createFood('mass', [createServing('1 cup', 248, true)]);
    const unitArbitrary = fc.constantFrom('g', 'oz', 'ml', 'fl oz');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 990 }), unitArbitrary, (tenths, unit) => {
        const portion = { servingLabel: '1 cup', grams: 248, quantity: tenths / 10 };
        const { grams, quantity } = changeServing(portion, findServingOption(juice, unit)!);
        expect(grams * quantity).toBeCloseTo(24.8 * tenths, 6);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('resets the quantity when a serving is chosen', () => {
    const portion = { servingLabel: 'g', grams: 1, quantity: 225 };
    expect(changeServing(portion, createServing('1 medium', 182)).quantity).toBe(1);
  });
});

test.each([
  ['1 medium', 1, 1, 1.5],
  ['1 medium', 0.5, -1, 0.5],
  ['1 medium', 99, 1, 99],
  ['g', 182, 1, 185],
  ['g', 182, -1, 180],
] as const)('steps %s from %d by %d to %d', (servingLabel, quantity, direction, expected) => {
  expect(stepQuantity({ servingLabel, grams: 1, quantity }, direction)).toBe(expected);
});

test.each([
  ['1 medium', 182, 1, 'mass', 'metric', '1 medium · 182 g'],
  ['1 medium', 182, 2, 'mass', 'us', '2 × medium · 12.8 oz'],
  ['1 1/2 cups', 45, 2, 'mass', 'metric', '2 × 1 1/2 cups · 90 g'],
  ['g', 1, 100, 'mass', 'us', '3.5 oz'],
  ['100 g', 100, 1.5, 'mass', 'metric', '150 g'],
  ['ml', 1.04, 250, 'mass', 'metric', '250 ml'],
  ['8 fl oz', 240, 1, 'volume', 'us', '8 fl oz'],
  ['8 fl oz', 240, 1, 'volume', 'metric', '240 ml'],
  ['Grande', 100, 1, 'count', 'metric', 'Grande'],
] as const)(
  'formats %s (%d) × %d of a %s food in %s as "%s"',
  (servingLabel, grams, quantity, basis, units, expected) => {
    expect(formatPortion({ servingLabel, grams, quantity }, basis, units)).toBe(expected);
  },
);

describe('logging a saved amount again', () => {
  const bar = createFood('mass', [createServing('1 bar', 40)]);
  const savedBar = createFoodAmount(bar, getDefaultPortion(bar));

  test('takes the corrected weight of its serving', () => {
    expect(refreshAmount(savedBar, createFood('mass', [createServing('1 bar', 50)])).grams).toBe(
      50,
    );
  });

  test('keeps its weight when its serving is gone', () => {
    const amount = refreshAmount(savedBar, createFood('mass', [createServing('1 box', 400)], 20));
    expect(getNutrition(amount).carbs).toBe(8);
  });

  test('keeps its snapshot when the food is gone', () => {
    expect(refreshAmount(savedBar, undefined)).toEqual(savedBar);
  });

  test('needs a new portion when a weight cannot apply to the food any more', () => {
    const saved = createFoodAmount(bar, { servingLabel: 'g', grams: 1, quantity: 55 });
    expect(
      refreshAmount(saved, createFood('count', [createServing('1 piece', 100)])),
    ).toMatchObject({ needsNewPortion: true });
  });

  test('keeps its number of pieces when the serving is restated', () => {
    const four = createFood(
      'count',
      [createServing('4 pieces', 100), createServing('1 piece', 25)],
      40,
    );
    const single = createFood('count', [createServing('1 piece', 100)], 11);
    const amount = refreshAmount(createFoodAmount(four, getDefaultPortion(four)), single);
    expect(getNutrition(amount).carbs).toBe(44);
  });

  test('follows a piece that was renamed', () => {
    const piece = createFood('count', [createServing('1 piece', 100)]);
    const scone = createFood('count', [createServing('1 scone', 100)], 30);
    const amount = refreshAmount(createFoodAmount(piece, getDefaultPortion(piece)), scone);
    expect(getNutrition(amount).carbs).toBe(30);
  });
});
