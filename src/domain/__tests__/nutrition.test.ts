import * as fc from 'fast-check';

import { amountArbitrary } from '@dev/testing/arbitraries';
import { createTestAmount } from '@dev/testing/fixtures';
import { PROPERTY_OPTIONS } from '@dev/testing/propertyOptions';

import vectors from '../../../test-vectors/nutrition.json';
import { formatCalories, formatNutrient } from '../numbers';
import { getNetCarbs, getNutrition, getTotals } from '../nutrition';
import { formatTotal } from '../totalsText';

test.each(vectors.netCarbs)('net carbs of %j', (vector) => {
  expect(getNetCarbs(vector, vector.carbsExcludeFiber)).toBeCloseTo(vector.expected, 9);
});

test.each(vectors.displayRounding)('displays $value as $expected', ({ value, expected }) => {
  expect(formatNutrient(value)).toBe(expected);
});

test('displays an unknown value as a dash', () => {
  expect(formatNutrient(null)).toBe('–');
});

test('displays calories as whole numbers', () => {
  expect(formatCalories(94.5)).toBe('95');
});

test('displays net carbs of 0.3 - 0.1 - 0.2 without a sign', () => {
  const amount = createTestAmount('Mint', { carbs: 0.3, fiber: 0.1, sugarAlcohol: 0.2 });
  expect(formatNutrient(getNutrition(amount).netCarbs)).toBe('0.0');
});

test('sums unrounded values', () => {
  const amount = createTestAmount('Mint', { carbs: 0.04 });
  expect(formatNutrient(getTotals([amount, amount, amount]).carbs)).toBe('0.1');
});

test('clamps net carbs per entry, so that fiber offsets no other food', () => {
  const amounts = [
    createTestAmount('Husk', { carbs: 1, fiber: 6 }),
    createTestAmount('Jam', { carbs: 9 }),
  ];
  expect(getTotals(amounts).netCarbs).toBe(9);
});

test('leaves a total unknown when no food lists it', () => {
  expect(getTotals([createTestAmount('Jam', { carbs: 9 })]).kcal).toBeNull();
});

test('marks a total that only some foods list as a lower bound', () => {
  const amounts = [createTestAmount('Jam', { carbs: 9 }), createTestAmount('Egg', { kcal: 72 })];
  expect(formatTotal(getTotals(amounts), 'kcal')).toBe('72+');
});

test('keeps net carbs between 0 and carbs', () => {
  fc.assert(
    fc.property(amountArbitrary, (amount) => {
      const { carbs, netCarbs } = getNutrition(amount);
      return netCarbs >= 0 && netCarbs <= carbs;
    }),
    PROPERTY_OPTIONS,
  );
});

test('scales net carbs with the quantity', () => {
  fc.assert(
    fc.property(amountArbitrary, (amount) => {
      const tripled = getNutrition({ ...amount, quantity: amount.quantity * 3 });
      expect(tripled.netCarbs).toBeCloseTo(getNutrition(amount).netCarbs * 3, 6);
    }),
    PROPERTY_OPTIONS,
  );
});

test('displays the same total in any order of entries', () => {
  fc.assert(
    fc.property(fc.array(amountArbitrary), (amounts) => {
      const reversedTotal = getTotals([...amounts].reverse()).netCarbs;
      expect(formatNutrient(reversedTotal)).toBe(formatNutrient(getTotals(amounts).netCarbs));
    }),
    PROPERTY_OPTIONS,
  );
});
