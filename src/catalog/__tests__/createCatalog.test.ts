import path from 'node:path';

import * as fc from 'fast-check';

import { getVendorName } from '@/domain/food';
import { openNodeCatalog } from '@dev/node/openNodeCatalog';

import {
  createImporter,
  createSourceFood,
  createTemporaryDirectory,
} from '../../../scripts/foods/__tests__/fixtures';
import { buildCatalog } from '../../../scripts/foods/buildCatalog';
import type { SourceFood, Vendor } from '../../../scripts/foods/sourceFood';
import type { Catalog, FoodSearchRequest } from '../types';

const HILLFARM: Vendor = { source: 'brand', name: 'HILLFARM' };
const KRAFT: Vendor = { source: 'brand', name: 'Kraft' };
const WENDYS: Vendor = { source: 'restaurant', name: "Wendy's" };
const MOON_DINER: Vendor = { source: 'restaurant', name: 'Moonbeam Diner' };
const WAFER_COUNT = 400;

const FOODS: SourceFood[] = [
  createSourceFood({
    dataset: 'sr28',
    sourceId: 42,
    name: 'Plum',
    everydayIndex: 0,
    aliases: ['damson'],
  }),
  createSourceFood({ name: 'Plum, dried' }),
  createSourceFood({ name: 'Plum juice', category: 'drink' }),
  createSourceFood({ name: 'Cantaloupe', everydayIndex: 1 }),
  createSourceFood({
    name: 'Plum jam',
    vendor: HILLFARM,
    sourceId: 9001,
    barcodes: [42100005264],
    hasUnlistedSugarAlcohols: true,
  }),
  createSourceFood({ name: 'Plum jam', vendor: KRAFT }),
  createSourceFood({ name: 'Wafer sauce', vendor: KRAFT, keywords: 'hillfarm' }),
  createSourceFood({ name: 'Plum pie', vendor: MOON_DINER, basis: 'count' }),
  createSourceFood({
    dataset: 'menustat',
    sourceId: 7,
    name: 'Plum shake',
    vendor: WENDYS,
    isPerServing: true,
    servings: [{ label: 'Large', grams: 907, isVolume: false }],
    nutrients: { carbs: 121 },
  }),
  ...[10, 20, 30, 40].map((carbs) =>
    createSourceFood({ name: 'Toffee', vendor: HILLFARM, nutrients: { carbs } }),
  ),
  createSourceFood({ name: 'Toffee crunch', vendor: HILLFARM }),
  ...Array.from({ length: WAFER_COUNT }, (_, index) =>
    createSourceFood({ name: `Wafer ${index}`, vendor: index % 2 ? HILLFARM : null }),
  ),
];

let catalog: Catalog;

beforeAll(async () => {
  const dataDirectory = createTemporaryDirectory();
  const outputPath = path.join(dataDirectory, 'foods.db');
  await buildCatalog({
    edition: 'full',
    importers: [createImporter(FOODS)],
    dataDirectory,
    outputPath,
    log: () => {},
  });
  catalog = openNodeCatalog(outputPath);
});

async function searchLabels(
  query: string,
  options: Partial<FoodSearchRequest> = {},
): Promise<string[]> {
  const { foods } = await catalog.searchFoods({ query, ...options });
  return foods.map((food) => `${getVendorName(food) ?? ''} ${food.name}`.trim());
}

async function readAllIds(query: string): Promise<string[]> {
  const ids: string[] = [];
  for (let pageIndex = 0, hasMore = true; hasMore; pageIndex++) {
    const page = await catalog.searchFoods({ query, pageIndex });
    ids.push(...page.foods.map(({ id }) => id));
    hasMore = page.hasMore;
  }
  return ids;
}

describe('ranking', () => {
  test('puts the everyday food first and plain foods before vendors', async () => {
    expect((await searchLabels('plum')).slice(0, 3)).toEqual(['Plum', 'Plum, dried', 'Plum juice']);
  });

  test('puts a well-known brand before another', async () => {
    expect(await searchLabels('plum jam')).toEqual(['Kraft Plum jam', 'Hillfarm Plum jam']);
  });

  test('goes to the brand that the query names', async () => {
    expect((await searchLabels('hillfarm wafer'))[0]).toMatch(/^Hillfarm Wafer/);
  });

  test('finds a brand whose name is typed as two words', async () => {
    expect(await searchLabels('hill farm jam')).toEqual(['Hillfarm Plum jam']);
  });

  test('does not let one name fill the first results', async () => {
    expect((await searchLabels('toffee')).slice(0, 3)).toContain('Hillfarm Toffee crunch');
  });

  test.each(['damson', 'plums', 'plu', '2 large plums'])(
    'finds the everyday food by %j',
    async (query) => {
      expect((await searchLabels(query))[0]).toBe('Plum');
    },
  );
});

describe('typos', () => {
  test.each([
    ['pulm', 'plum'],
    ['plum juise', 'plum juice'],
    ['plumm jiuce', 'plum juice'],
    ['plumjuice', 'plum juice'],
    ['canta loupe', 'cantaloupe'],
    ['cantelope', 'cantaloupe'],
    ['plum', null],
    ['zzzzzz', null],
  ])('corrects %j to %j', async (query, correctedQuery) => {
    expect(await catalog.searchFoods({ query })).toMatchObject({ correctedQuery });
  });
});

describe('filters', () => {
  test.each<[Partial<FoodSearchRequest>, string[]]>([
    [{ filter: 'drinks' }, ['Plum juice']],
    [{ filter: 'brands' }, ['Kraft Plum jam', 'Hillfarm Plum jam']],
    [{ filter: 'restaurants' }, ["Wendy's Plum shake", 'Moonbeam Diner Plum pie']],
    [{ restaurant: 'Moonbeam Diner' }, ['Moonbeam Diner Plum pie']],
  ])('restricts the results to %j', async (options, labels) => {
    expect(await searchLabels('plum', options)).toEqual(labels);
  });

  test('lists a chain’s items for an empty query', async () => {
    expect(await searchLabels('', { restaurant: "Wendy's" })).toEqual(["Wendy's Plum shake"]);
  });

  test('lists the chains, best known first', async () => {
    expect(await catalog.listRestaurants('')).toEqual([
      { name: "Wendy's", itemCount: 1 },
      { name: 'Moonbeam Diner', itemCount: 1 },
    ]);
  });

  test.each([
    ['moonbeam diner pancakes', ['Moonbeam Diner']],
    ['moonbeam pancakes', []],
  ])('finds the chains that %j names in full', async (query, expectedNames) => {
    const restaurants = await catalog.listNamedRestaurants(query);
    expect(restaurants.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('searches the chains', async () => {
    expect(await catalog.listRestaurants('wendys')).toMatchObject([{ name: "Wendy's" }]);
  });
});

test.each([
  ['wafer', WAFER_COUNT + 1],
  ['hillfarm wafer', WAFER_COUNT / 2 + 1],
  ['', FOODS.length],
])('pages through every match of %j exactly once', async (query, matchCount) => {
  const ids = await readAllIds(query);

  expect([ids.length, new Set(ids).size]).toEqual([matchCount, matchCount]);
});

describe('unusual queries', () => {
  test.each(['"', '*', 'AND', 'NEAR(', '🍎', '_b', "'; DROP TABLE foods", 'x'.repeat(10_000)])(
    'finds nothing for query %#',
    async (query) => {
      expect(await searchLabels(query)).toEqual([]);
    },
  );

  test('answers any text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), fc.string(), async (query, restaurant) => {
        await expect(catalog.searchFoods({ query, restaurant })).resolves.toMatchObject({
          foods: [],
        });
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('lookups', () => {
  test.each(['04252614', '042100005264', '0042100005264', '00042100005264'])(
    'treats the query %s as a barcode',
    async (query) => {
      expect(await searchLabels(query)).toEqual(['Hillfarm Plum jam']);
    },
  );

  test('finds a food by its GTIN', async () => {
    expect(await catalog.findFoodByBarcode('00042100005264')).toMatchObject({
      id: 'fdc:9001',
      source: 'brand',
      hasUnlistedSugarAlcohols: true,
    });
  });

  test('returns null for an unknown GTIN', async () => {
    expect(await catalog.findFoodByBarcode('00000096385074')).toBeNull();
  });

  test('returns the foods that exist among the ids', async () => {
    const foods = await catalog.getFoods(['sr28:00042', 'sr28:99999', 'a-custom-food-id']);

    expect(foods).toMatchObject([
      { id: 'sr28:00042', name: 'Plum', per100: { carbs: 20, fiber: null } },
    ]);
  });

  test('reproduces a restaurant’s published carbs per serving', async () => {
    const [food] = await catalog.getFoods(['menustat:7']);

    expect((food?.per100.carbs ?? 0) * 9.07).toBeCloseTo(121, 9);
  });

  test('gives a restaurant food its publisher and year', async () => {
    expect(await catalog.getFoods(['menustat:7'])).toMatchObject([
      { restaurant: "Wendy's", brand: null, origin: { publisher: 'MenuStat', year: 2022 } },
    ]);
  });
});
