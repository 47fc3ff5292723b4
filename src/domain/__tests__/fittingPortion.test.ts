import * as fc from 'fast-check';

import { amountArbitrary } from '@dev/testing/arbitraries';
import { createTestAmount } from '@dev/testing/fixtures';
import { PROPERTY_OPTIONS } from '@dev/testing/propertyOptions';

import { getLargestFit } from '../fittingPortion';
import { getNutrition } from '../nutrition';

test('counts a food of unknown weight in tenths of a serving', () => {
  const fit = getLargestFit(createTestAmount('Bun', { carbs: 30 }), 26, 'carbs', 'metric');
  expect(fit).toMatchObject({ portion: { servingLabel: '1 piece', quantity: 0.8 } });
});

test('keeps the unit that the user chose', () => {
  const { foodSnapshot } = createTestAmount('Milk', { carbs: 5 });
  const milk = {
    foodSnapshot: { ...foodSnapshot, basis: 'mass' as const },
    servingLabel: 'ml',
    grams: 1.04,
  };
  expect(getLargestFit(milk, 13, 'carbs', 'metric')).toMatchObject({
    portion: { servingLabel: 'ml', quantity: 250 },
  });
});

test('finds no room once the goal is used up', () => {
  expect(getLargestFit(createTestAmount('Bun', { carbs: 30 }), -2, 'carbs', 'metric').kind).toBe(
    'none',
  );
});

test('sets no limit on a food without net carbs', () => {
  const husk = createTestAmount('Husk', { carbs: 5, fiber: 5 });
  expect(getLargestFit(husk, 10, 'net', 'metric').kind).toBe('unlimited');
});

test('returns a weight that fits, while one more gram does not', () => {
  fc.assert(
    fc.property(amountArbitrary, fc.integer({ min: 1, max: 60 }), (amount, remainingGrams) => {
      const fit = getLargestFit(amount, remainingGrams, 'net', 'metric');
      fc.pre(fit.kind === 'portion');
      const getNet = (quantity: number) => getNutrition({ ...amount, quantity }).netCarbs;
      expect(getNet(fit.portion.quantity)).toBeLessThanOrEqual(remainingGrams + 1e-6);
      expect(getNet(fit.portion.quantity + 1)).toBeGreaterThan(remainingGrams);
    }),
    PROPERTY_OPTIONS,
  );
});
