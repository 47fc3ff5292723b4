import { isMeasureUnit, parseVolumeLabel } from '@/domain/units';

import { EVERYDAY_FOODS } from '../everydayFoods';
import type { SourceFood } from '../sourceFood';
import { sr28Importer } from '../sources/sr28';
import { parseSr28Description } from '../sources/sr28Names';
import { importFixture } from './fixtures';

let foods: SourceFood[];

beforeAll(async () => {
  ({ foods } = await importFixture(sr28Importer, ''));
});

function findFood(name: string): SourceFood | undefined {
  return foods.find((food) => food.name === name && food.everydayIndex !== undefined);
}

test('keeps all 8,789 foods', () => {
  expect(foods).toHaveLength(8789);
});

test('finds every row of the everyday table in the source', () => {
  expect(foods.filter(({ everydayIndex }) => everydayIndex !== undefined)).toHaveLength(
    EVERYDAY_FOODS.size,
  );
});

test('gives every everyday food its own name and a serving', () => {
  const everydayFoods = [...EVERYDAY_FOODS.values()];

  expect(new Set(everydayFoods.map(({ name }) => name)).size).toBe(everydayFoods.length);
  expect(everydayFoods.filter(({ servings }) => servings.length === 0)).toEqual([]);
});

test.each([
  ['Apple', '1 medium', 182],
  ['Banana', '1 medium', 118],
  ['Egg', '1 large', 50],
])('serves %s as %s of %d g', (name, label, grams) => {
  expect(findFood(name)?.servings[0]).toMatchObject({ label, grams });
});

test('derives a density for a liquid but not for a solid', () => {
  expect(findFood('Whole milk')?.servings[0]).toMatchObject({ label: '1 cup', isVolume: true });
  expect(findFood('Oatmeal, cooked')?.servings[0]).toMatchObject({
    label: '1 cup',
    isVolume: false,
  });
});

test('writes only serving labels that the app can use', () => {
  const unusableServings = foods
    .flatMap(({ servings }) => servings)
    .filter(
      ({ label, isVolume }) =>
        isMeasureUnit(label) || (isVolume && parseVolumeLabel(label) === null),
    );

  expect(unusableServings).toEqual([]);
});

test.each([
  ['Nuts, moon nuts, raw', 'Moon nuts, raw', undefined],
  ['Fast foods, moon burger', 'Moon burger, fast food', undefined],
  ['Moon peas, canned (includes USDA commodity)', 'Moon peas, canned', undefined],
  ["McDONALD'S, MOON BURGER", 'Moon burger', "McDonald's"],
  ['Cereals ready-to-eat, GENERAL MILLS, MOON PUFFS', 'Moon puffs', 'General Mills'],
  ['Soup, HILLFARM, moon bean', 'Soup, moon bean', 'Hillfarm'],
])('splits %j into %j and its vendor', (description, name, vendorName) => {
  const parsed = parseSr28Description(description);

  expect([parsed.name, parsed.vendor?.name]).toEqual([name, vendorName]);
});
