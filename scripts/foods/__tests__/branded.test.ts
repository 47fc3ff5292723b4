import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { computeCheckDigit } from '@/domain/barcode';

import { SOURCE_FILES } from '../sourceFiles';
import { brandedImporter } from '../sources/branded';
import { createTemporaryDirectory, importFixture } from './fixtures';
import { formatCsv, writeZip, type Cells } from './writeSourceFiles';

interface Product {
  id: number;
  description?: string;
  columns?: Cells;
  /** Amounts by USDA's nutrient id. */
  nutrients?: Record<number, number>;
}

function createUpc(id: number): string {
  const digits = String(id).padStart(11, '7');
  return digits + computeCheckDigit(digits);
}

function writeArchive(
  products: Product[],
  editEntries = (entries: Record<string, string>) => entries,
): string {
  const directory = createTemporaryDirectory();
  const entries = {
    'food_attribute.csv': 'unrelated',
    'food.csv': formatCsv(
      products.map(({ id, description = 'OAT BISCUITS' }) => ({ description, fdc_id: id })),
    ),
    'branded_food.csv': formatCsv(
      products.map(({ id, columns }) => ({
        fdc_id: id,
        unrelated_column: 'x',
        brand_owner: 'Hillfarm Foods, Inc.',
        brand_name: 'HILLFARM',
        gtin_upc: createUpc(id),
        ingredients: 'OATS, SUGAR',
        serving_size: 30,
        serving_size_unit: 'GRM',
        household_serving_fulltext: '2 BISCUITS',
        branded_food_category: 'Cookies & Biscuits',
        market_country: 'US',
        discontinued_date: '',
        ...columns,
      })),
    ),
    'food_nutrient.csv': formatCsv(
      products.flatMap(({ id, nutrients }) =>
        Object.entries({ 1005: 60, 1051: 3, ...nutrients }).map(([nutrientId, amount]) => ({
          fdc_id: id,
          nutrient_id: nutrientId,
          amount,
        })),
      ),
    ),
  };
  writeZip(path.join(directory, SOURCE_FILES.branded.fileName), editEntries(entries));
  return directory;
}

function importProducts(...products: Product[]): ReturnType<typeof importFixture> {
  return importFixture(brandedImporter, writeArchive(products));
}

test('imports a product with its values unchanged and missing ones unknown', async () => {
  const { foods } = await importProducts({ id: 1, nutrients: { 1079: 6.67 } });

  expect(foods).toMatchObject([
    {
      sourceId: 1,
      name: 'Oat biscuits',
      category: 'dessert',
      basis: 'mass',
      servings: [{ label: '2 biscuits', grams: 30 }],
      nutrients: { carbs: 60, fiber: 6.67, protein: null, sugarAlcohol: null },
      barcodes: [Number(createUpc(1))],
    },
  ]);
});

test('gives a product that is served in MLT the volume basis', async () => {
  const { foods } = await importProducts({ id: 1, columns: { serving_size_unit: 'MLT' } });

  expect(foods[0]?.basis).toBe('volume');
});

test('keeps the newest version of a barcode, however the barcode is padded', async () => {
  const { foods } = await importProducts(
    { id: 9, columns: { gtin_upc: `00${createUpc(1)}` }, nutrients: { 1005: 55 } },
    { id: 1 },
  );

  expect(foods).toMatchObject([{ sourceId: 9, nutrients: { carbs: 55 } }]);
});

test('does not fall back to an older version of a discontinued product', async () => {
  const { foods } = await importProducts(
    { id: 1 },
    { id: 9, columns: { gtin_upc: createUpc(1), discontinued_date: '2025-01-01' } },
  );

  expect(foods).toEqual([]);
});

test.each<[string, Product]>([
  ['per-serving values in the per-100 fields', { id: 2755409 }],
  ['per-serving values in the per-100 fields', { id: 2757919 }],
  ['carbs revised in the next release', { id: 2516810 }],
  ['not sold in the US', { id: 1, columns: { market_country: 'New Zealand' } }],
  ['unknown serving unit', { id: 1, columns: { serving_size_unit: 'IU' } }],
  ['fiber exceeds carbs', { id: 1, nutrients: { 1079: 61 } }],
])('drops and counts a row: %s', async (reason, product) => {
  const { foods, log } = await importProducts(product);

  expect(foods).toEqual([]);
  expect(log).toContain(`1 row dropped: ${reason}`);
});

test('merges duplicates under the lowest id with all their barcodes', async () => {
  const { foods } = await importProducts({ id: 2 }, { id: 1 });

  expect(foods).toMatchObject([
    { sourceId: 1, barcodes: [createUpc(1), createUpc(2)].map(Number) },
  ]);
});

test('keeps equal products apart when their servings differ in size', async () => {
  const { foods } = await importProducts({ id: 1 }, { id: 2, columns: { serving_size: 60 } });

  expect(foods).toHaveLength(2);
});

test('flags a sugar alcohol that the ingredients name without an amount', async () => {
  const { foods } = await importProducts({ id: 1, columns: { ingredients: 'OATS, MALTITOL' } });

  expect(foods[0]).toMatchObject({
    hasUnlistedSugarAlcohols: true,
    nutrients: { sugarAlcohol: null },
  });
});

test('imports a listed amount of sugar alcohols instead of the flag', async () => {
  const { foods } = await importProducts({
    id: 1,
    columns: { ingredients: 'OATS, MALTITOL' },
    nutrients: { 1086: 20 },
  });

  expect(foods[0]).toMatchObject({
    hasUnlistedSugarAlcohols: false,
    nutrients: { sugarAlcohol: 20 },
  });
});

test('marks a diet drink that is described like the regular one', async () => {
  const { foods } = await importProducts({
    id: 1,
    description: 'ROOT BEER',
    columns: { branded_food_category: 'Soda', ingredients: 'WATER, SUCRALOSE', serving_size: 355 },
    nutrients: { 1005: 0.5 },
  });

  expect(foods[0]?.name).toBe('Root beer (low sugar)');
});

test('takes the owner as the brand when the label names none', async () => {
  const { foods } = await importProducts({ id: 1, columns: { brand_name: 'N/A' } });

  expect(foods[0]?.vendor?.name).toBe('Hillfarm Foods');
});

test('names the entry and the column when the layout has changed', async () => {
  const directory = writeArchive([{ id: 1 }], (entries) => ({
    ...entries,
    'food.csv': 'fdc_id,title\n1,x',
  }));

  await expect(importFixture(brandedImporter, directory)).rejects.toThrow(
    'food.csv: the header lacks the columns "description"',
  );
});

test('names the entry that the archive lacks', async () => {
  const directory = writeArchive([{ id: 1 }], () => ({ 'food.csv': '' }));

  await expect(importFixture(brandedImporter, directory)).rejects.toThrow(
    'the archive has no branded_food.csv',
  );
});

test('names the archive when it is truncated', async () => {
  const directory = writeArchive([{ id: 1 }]);
  const zipPath = path.join(directory, SOURCE_FILES.branded.fileName);
  writeFileSync(zipPath, readFileSync(zipPath).subarray(0, 300));

  await expect(importFixture(brandedImporter, directory)).rejects.toThrow(
    `${SOURCE_FILES.branded.fileName}: `,
  );
});
