import path from 'node:path';

import { SOURCE_FILES } from '../sourceFiles';
import { menuStatImporter } from '../sources/menuStat';
import { createTemporaryDirectory, importFixture } from './fixtures';
import { writeWorkbook, type Cells } from './writeSourceFiles';

async function importRows(...rows: Cells[]): ReturnType<typeof importFixture> {
  const directory = createTemporaryDirectory();
  await writeWorkbook(
    path.join(directory, SOURCE_FILES.menuStat.fileName),
    rows.map((row, index) => ({
      menu_item_id: index + 1,
      food_category: 'Entrees',
      restaurant: 'Chick Fil A',
      item_name: 'Moon Plate',
      item_description: '',
      serving_size: '',
      serving_size_unit: '',
      serving_size_household: '',
      calories: '',
      total_fat: 10,
      carbohydrates: 30,
      dietary_fiber: 2,
      sugar: 5,
      protein: 12,
      notes: '',
      ...row,
    })),
  );
  return importFixture(menuStatImporter, directory);
}

test('imports an item of unknown weight per serving, under the chain’s proper name', async () => {
  const { foods } = await importRows({});

  expect(foods).toMatchObject([
    {
      name: 'Moon plate',
      vendor: { name: 'Chick-fil-A' },
      basis: 'count',
      servings: [{ label: '1 serving', grams: 100 }],
      nutrients: { carbs: 30 },
    },
  ]);
});

test('treats a cell that is not a number as unknown', async () => {
  const { foods } = await importRows({ dietary_fiber: '<1' });

  expect(foods[0]?.nutrients.fiber).toBeNull();
});

test.each<[string, Cells, string, string, number]>([
  [
    'oz of a dish as a weight',
    { serving_size: 10, serving_size_unit: 'oz' },
    'mass',
    '1 serving',
    283.5,
  ],
  [
    'oz of a beverage as a volume',
    { food_category: 'Beverages', serving_size: 10, serving_size_unit: 'oz' },
    'volume',
    '10 fl oz',
    295.7,
  ],
  [
    'a fraction of a pizza',
    { food_category: 'Pizza', serving_size: 0.125, serving_size_unit: 'pizza' },
    'count',
    '⅛ pizza',
    100,
  ],
  [
    'the slices of a pizza as its cut',
    { food_category: 'Pizza', serving_size: 12, serving_size_unit: 'slices' },
    'count',
    '1 slice',
    100,
  ],
  [
    'the servings that an order feeds',
    { serving_size_household: '12 servings' },
    'count',
    '1 order',
    100,
  ],
  ['a size name', { serving_size_household: 'large' }, 'count', 'Large', 100],
])('reads %s', async (_title, row, basis, label, grams) => {
  const { foods } = await importRows(row);

  expect(foods).toMatchObject([{ basis, servings: [{ label, grams }] }]);
});

test('does not present a pizza’s size as its portion', async () => {
  const { foods } = await importRows({ food_category: 'Pizza', serving_size_household: 'Large' });

  expect(foods).toMatchObject([{ servings: [{ label: '1 serving (may be one slice)' }] }]);
});

test('tells two toppings of one name apart by their weight', async () => {
  const topping = {
    food_category: 'Toppings & Ingredients',
    item_name: 'Salsa',
    serving_size_unit: 'g',
  };
  const { foods } = await importRows(
    { ...topping, serving_size: '130' },
    { ...topping, serving_size: '260' },
  );

  expect(foods.map(({ name }) => name)).toEqual(['Salsa, 130 g', 'Salsa, 260 g']);
});

test('says in its name that a pizza topping is not a pizza', async () => {
  const { foods } = await importRows({
    food_category: 'Toppings & Ingredients',
    item_name: 'Ham, Large Thin Crust',
  });

  expect(foods[0]?.name).toBe('Ham, large thin crust (ingredient only)');
});

test('merges identical items', async () => {
  const { foods } = await importRows({}, {});

  expect(foods.map(({ name }) => name)).toEqual(['Moon plate']);
});

test('tells items of one name apart by their serving size', async () => {
  const drink = { food_category: 'Beverages', item_name: 'Moon Fizz', serving_size_unit: 'oz' };
  const { foods } = await importRows(
    { ...drink, serving_size: 12 },
    { ...drink, serving_size: 22, carbohydrates: 55 },
  );

  expect(foods.map(({ name }) => name)).toEqual(['Moon fizz, 12 fl oz', 'Moon fizz, 22 fl oz']);
});

test('tells items of one name apart by their description', async () => {
  const { foods } = await importRows(
    { item_description: 'Moon Plate, Lunch' },
    { item_description: 'Moon Plate, Dinner', carbohydrates: 55 },
  );

  expect(foods.map(({ name }) => name)).toEqual(['Moon plate, lunch', 'Moon plate, dinner']);
});

test('drops items of one name that nothing tells apart', async () => {
  const { foods } = await importRows({}, { carbohydrates: 55 });

  expect(foods).toEqual([]);
});

test.each<[string, Cells]>([
  ['no carbs', { carbohydrates: '20-40' }],
  ['over 500 g of a nutrient per serving', { carbohydrates: 501 }],
  ['doubted by the publisher', { notes: 'Calculator broken' }],
])('drops and counts a row: %s', async (reason, row) => {
  const { log } = await importRows(row);

  expect(log).toContain(`1 row dropped: ${reason}`);
});
