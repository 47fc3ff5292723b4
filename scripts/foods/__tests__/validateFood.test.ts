import { findRejectionReason } from '../validateFood';
import { createSourceFood } from './fixtures';

type Overrides = Parameters<typeof createSourceFood>[0];

const SUGAR_FREE_CANDY = { carbs: 95, protein: 0, fat: 0, kcal: 20 };
const COCKTAIL = { carbs: 5, protein: 0, fat: 0, kcal: 200 };

test.each<[string, Overrides]>([
  ['no carbs', { nutrients: { carbs: null } }],
  ['negative amount', { nutrients: { fat: -1 } }],
  ['fiber exceeds carbs', { nutrients: { carbs: 20, fiber: 20.2 } }],
  ['sugars exceed carbs', { nutrients: { carbs: 20, sugars: 21.1 } }],
  ['sugar alcohols exceed carbs', { nutrients: { carbs: 20, sugarAlcohol: 25 } }],
  ['carbs exceed the weight', { nutrients: { carbs: 100.5 } }],
  ['carbs exceed the weight', { isPerServing: true, nutrients: { carbs: 51 } }],
  ['macronutrients exceed the weight', { nutrients: { carbs: 60, fat: 40, protein: 6 } }],
  ['over 500 g of a nutrient per serving', { basis: 'count', nutrients: { fat: 501 } }],
  ['energy contradicts macronutrients', { nutrients: SUGAR_FREE_CANDY }],
  ['energy contradicts macronutrients', { nutrients: COCKTAIL }],
  ['implausible serving size', { servings: [{ label: '1 piece', grams: 0, isVolume: false }] }],
  ['unusable name', { name: 'x'.repeat(301) }],
])('rejects a food: %s', (reason, overrides) => {
  expect(findRejectionReason(createSourceFood(overrides))).toBe(reason);
});

test.each<[string, Overrides]>([
  ['a syrup with 130 g of carbs per 100 ml', { basis: 'volume', nutrients: { carbs: 130 } }],
  ['a restaurant meal with 180 g of carbs', { basis: 'count', nutrients: { carbs: 180 } }],
  ['low energy that fiber explains', { nutrients: { ...SUGAR_FREE_CANDY, fiber: 90 } }],
  [
    'low energy that sugar alcohols explain',
    { nutrients: SUGAR_FREE_CANDY, hasUnlistedSugarAlcohols: true },
  ],
  ['high energy that alcohol explains', { nutrients: COCKTAIL, mayContainAlcohol: true }],
])('accepts %s', (_title, overrides) => {
  expect(findRejectionReason(createSourceFood(overrides))).toBeNull();
});
