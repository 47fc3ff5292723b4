import { appendFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { SOURCE_FILES } from '../sourceFiles';
import type { SourceFood } from '../sourceFood';
import { cfdImporter } from '../sources/cfd';
import { createTemporaryDirectory, importFixture } from './fixtures';
import { formatCsv, type Cells } from './writeSourceFiles';

const FILLER_NAME = 'filler slice';

function writeMenu(chain: string, rows: Cells[], fillerCount = 20): string {
  const directory = createTemporaryDirectory();
  const fillers = Array.from({ length: fillerCount }, (_, index) => ({
    'Food Name': `${FILLER_NAME} ${index}`,
  }));
  const csv = formatCsv(
    [...rows, ...fillers].map((row, index) => ({
      '': index,
      'Restaurant Name': chain,
      'Food Name': 'moon burger',
      'Total Fat Amount': 10,
      'Total Carbohydrate Amount': 30,
      'Protein Amount': 12,
      'Dietary Fiber Amount': 2,
      'Sugars Amount': 5,
      ...row,
    })),
  );
  writeFileSync(path.join(directory, SOURCE_FILES.cfd.fileName), csv);
  return directory;
}

/** Imports `rows` as part of a menu that is large enough, and returns only their foods. */
async function importRows(chain: string, ...rows: Cells[]): Promise<SourceFood[]> {
  const { foods } = await importFixture(cfdImporter, writeMenu(chain, rows));
  return foods.filter(({ name }) => !name.toLowerCase().startsWith(FILLER_NAME));
}

test('imports an item per serving with unknown energy, under the chain’s proper name', async () => {
  expect(await importRows('aandw restaurant', {})).toMatchObject([
    {
      name: 'Moon burger',
      vendor: { name: 'A&W' },
      category: 'sandwich',
      basis: 'count',
      nutrients: { carbs: 30, kcal: null },
    },
  ]);
});

test('treats 0 as unknown', async () => {
  const [food] = await importRows('aandw restaurant', { 'Dietary Fiber Amount': 0 });

  expect(food?.nutrients.fiber).toBeNull();
});

test('keeps one of two identical items', async () => {
  expect(await importRows('aandw restaurant', {}, {})).toHaveLength(1);
});

test('keeps a pizza whose name gives the portion', async () => {
  expect(await importRows('jets pizza', { 'Food Name': 'moon pizza slice' })).toHaveLength(1);
});

test.each<[string, string, Cells[]]>([
  [
    'an item with 0 carbs',
    'aandw restaurant',
    [{ 'Total Carbohydrate Amount': 0, 'Sugars Amount': 0, 'Dietary Fiber Amount': 0 }],
  ],
  ['items of one name with different values', 'aandw restaurant', [{}, { 'Protein Amount': 20 }]],
  ['a pizza of unknown portion', 'aandw restaurant', [{ 'Food Name': 'moon pizza' }]],
  [
    'a whole wheat pizza of unknown portion',
    'aandw restaurant',
    [{ 'Food Name': 'whole wheat pizza' }],
  ],
  ['a pizza chain’s item of unknown portion', 'jets pizza', [{ 'Food Name': 'moon supreme' }]],
  ['a chain that MenuStat covers', 'mcdonalds', [{}]],
  ['a chain that the audit excludes', 'aandw canada', [{}]],
])('drops %s', async (_title, chain, rows) => {
  expect(await importRows(chain, ...rows)).toEqual([]);
});

test('drops a chain with fewer than 20 usable items', async () => {
  const { foods } = await importFixture(
    cfdImporter,
    writeMenu('aandw restaurant', [{ 'Sugars Amount': 99 }], 19),
  );

  expect(foods).toEqual([]);
});

test('names the file and the line when it ends within a row', async () => {
  const directory = writeMenu('aandw restaurant', []);
  appendFileSync(path.join(directory, SOURCE_FILES.cfd.fileName), '\r\n20,aandw');

  await expect(importFixture(cfdImporter, directory)).rejects.toThrow(
    /menu_with_nutrition_scrape\.csv: .* line 22/,
  );
});
