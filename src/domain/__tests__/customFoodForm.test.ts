import { createTestSnapshot } from '@dev/testing/fixtures';

import { customFoodSchema, type CustomFoodFormValues } from '../customFoodForm';
import { EMPTY_CUSTOM_FOOD_VALUES, getCopyValues, getEditValues } from '../customFoodFormValues';
import { restoreFood } from '../food';

function createValues(values: Partial<CustomFoodFormValues>) {
  return { ...EMPTY_CUSTOM_FOOD_VALUES, name: 'Bar', carbs: '20', ...values };
}

test('needs only a name and carbs, and leaves the rest unknown', () => {
  expect(customFoodSchema.parse(createValues({}))).toMatchObject({
    basis: 'count',
    servings: [{ label: '1 piece' }],
    per100: { carbs: 20, fiber: null, kcal: null },
  });
});

test.each([
  ['g', '40', 'mass', 50],
  ['oz', '1', 'mass', 70.547],
  ['ml', '250', 'volume', 8],
  ['fl oz', '8', 'volume', 8.455],
] as const)('stores a serving in %s as metric', (servingUnit, servingSize, basis, carbsPer100) => {
  expect(customFoodSchema.parse(createValues({ servingUnit, servingSize }))).toMatchObject({
    basis,
    per100: { carbs: expect.closeTo(carbsPer100) },
  });
});

test('offers a single piece of a serving of several', () => {
  expect(customFoodSchema.parse(createValues({ servingSize: '4' })).servings).toMatchObject([
    { label: '4 pieces', grams: 100 },
    { label: '1 piece', grams: 25 },
  ]);
});

test.each<[Partial<CustomFoodFormValues>, string, string]>([
  [{ name: '   ' }, 'name', 'Enter a name.'],
  [{ name: 'x'.repeat(61) }, 'name', 'at most 60'],
  [{ carbs: '' }, 'carbs', 'Enter a number.'],
  [{ kcal: '1001' }, 'kcal', 'from 0 to 1000'],
  [{ servingSize: '0' }, 'servingSize', 'from 0.01 to 1000'],
  [{ fiber: '21' }, 'fiber', 'more than carbs'],
  [{ fiber: '15', sugarAlcohol: '6' }, 'sugarAlcohol', 'Fiber plus sugar alcohols'],
  [{ carbsExcludeFiber: true, sugarAlcohol: '21' }, 'sugarAlcohol', 'more than carbs'],
  [{ servingUnit: 'g', servingSize: '15' }, 'carbs', 'serving weighs (15 g)'],
  [{ barcode: '012345678906' }, 'barcode', 'valid barcode'],
])('refuses %j beside %s', (values, field, message) => {
  expect(customFoodSchema.safeParse(createValues(values)).error?.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(message) },
  ]);
});

test('accepts fiber and sugar alcohols that add up to exactly the carbs', () => {
  const values = createValues({ carbs: '0.3', fiber: '0.1', sugarAlcohol: '0.2' });
  expect(customFoodSchema.safeParse(values).success).toBe(true);
});

test('reopens with the figures that were typed', () => {
  const values = createValues({
    carbs: '1.51',
    fiber: '0.7',
    servingUnit: 'oz',
    servingSize: '1.1',
    servingDescription: '2 crackers',
  });
  expect(getEditValues({ ...customFoodSchema.parse(values), id: 'id' })).toEqual(values);
});

test('copies a food whose calories exceed the limit into a form that saves', () => {
  const pizza = restoreFood(
    'test:pizza',
    createTestSnapshot('Pizza '.repeat(20), { carbs: 280, kcal: 2400 }),
  );
  expect(customFoodSchema.parse(getCopyValues(pizza)).per100).toMatchObject({
    carbs: 280,
    kcal: null,
  });
});
