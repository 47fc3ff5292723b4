/** Runs on whichever edition is in assets/foods.db. `npm run foods:verify` checks the full one. */
import { openNodeCatalog } from '@dev/node/openNodeCatalog';

const catalog = openNodeCatalog();

test('finds a medium apple of 182 g first', async () => {
  const { foods } = await catalog.searchFoods({ query: 'apple' });

  expect(foods[0]).toMatchObject({
    id: 'sr28:09003',
    name: 'Apple',
    per100: { carbs: 13.81, fiber: 2.4 },
  });
  expect(foods[0]?.servings[0]).toEqual({ label: '1 medium', grams: 182, isVolume: false });
});

test.each([
  ['eggs', 'Egg'],
  ['2% milk', '2% milk'],
  ['jalapeño', 'Jalapeño'],
  ['bannana', 'Banana'],
  ['rice white', 'White rice, cooked'],
])('finds %j first as %j', async (query, name) => {
  const { foods } = await catalog.searchFoods({ query });

  expect(foods[0]?.name).toBe(name);
});

test.each([
  ["mcdonald's", "McDonald's"],
  ['mcdonald’s', "McDonald's"],
  ['mcdonalds', "McDonald's"],
  ['chick-fil-a', 'Chick-fil-A'],
  ['chickfila', 'Chick-fil-A'],
  ['m&m', "M&M's"],
])('goes from %j to %s', async (query, vendorName) => {
  const { foods } = await catalog.searchFoods({ query });

  expect(foods[0]?.restaurant ?? foods[0]?.brand).toBe(vendorName);
});

test('finds a sub for 6" sub', async () => {
  const { foods } = await catalog.searchFoods({ query: '6" sub' });

  expect(foods.slice(0, 3).map(({ category }) => category)).toContain('sandwich');
});
