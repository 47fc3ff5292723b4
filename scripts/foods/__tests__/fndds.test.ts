import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { SOURCE_FILES } from '../sourceFiles';
import type { SourceFood } from '../sourceFood';
import { fnddsImporter } from '../sources/fndds';
import { createTemporaryDirectory, importFixture } from './fixtures';
import { writeWorkbook, type Cells } from './writeSourceFiles';

interface SurveyFood {
  description: string;
  portions?: Record<string, number>;
}

async function writeWorkbooks(surveyFoods: SurveyFood[]): Promise<string> {
  const directory = createTemporaryDirectory();
  const writeRows = (fileName: string, createRows: (food: SurveyFood) => Cells[]): Promise<void> =>
    writeWorkbook(
      path.join(directory, fileName),
      surveyFoods.flatMap((food, index) =>
        createRows(food).map((row) => ({ 'Food code': index + 1, ...row })),
      ),
      'Title row',
    );
  await writeRows(SOURCE_FILES.fnddsFoods.fileName, ({ description }) => [
    {
      'Main food description': description,
      'Additional food description': 'lunar pudding; excluding cheese',
      'WWEIA Category number': 3502,
    },
  ]);
  await writeRows(SOURCE_FILES.fnddsNutrients.fileName, () => [
    {
      'Energy (kcal)': 150,
      'Protein (g)': 5,
      'Carbohydrate (g)': 21.37,
      'Sugars, total\n(g)': 3,
      'Fiber, total dietary (g)': 1.5,
      'Total Fat (g)': 5,
    },
  ]);
  await writeRows(SOURCE_FILES.fnddsPortions.fileName, ({ portions = { '1 cup': 200 } }) =>
    Object.entries(portions).map(([text, grams]) => ({
      'Portion description': text,
      'Portion weight\n(g)': grams,
    })),
  );
  return directory;
}

async function importFoods(...surveyFoods: SurveyFood[]): Promise<SourceFood[]> {
  return (await importFixture(fnddsImporter, await writeWorkbooks(surveyFoods))).foods;
}

test('joins the three workbooks', async () => {
  expect(await importFoods({ description: 'Moon stew' })).toMatchObject([
    {
      name: 'Moon stew',
      category: 'meal',
      servings: [{ label: '1 cup', grams: 200 }],
      nutrients: { carbs: 21.37, fiber: 1.5, sugars: 3 },
    },
  ]);
});

test('makes the additional description searchable, except for what it excludes', async () => {
  const [food] = await importFoods({ description: 'Moon stew' });

  expect(food?.keywords?.trim()).toBe('lunar pudding;');
});

test.each(['Moon stew, NFS', 'Moon stew, NS as to fat'])(
  'moves the survey code of %j to the detail',
  async (description) => {
    expect(await importFoods({ description })).toMatchObject([
      { name: 'Moon stew', detail: 'Unspecified type or preparation' },
    ]);
  },
);

test('starts with the portion nearest to the typical amount and drops the survey’s own portions', async () => {
  const portions = {
    '1 small': 80,
    '1 large': 210,
    'Quantity not specified': 200,
    'Guideline amount per sandwich': 20,
  };
  const [food] = await importFoods({ description: 'Moon stew', portions });

  expect(food?.servings.map(({ label }) => label)).toEqual(['1 large', '1 small']);
});

test('scales a unit to the typical amount', async () => {
  const [food] = await importFoods({
    description: 'Moon juice',
    portions: { '1 fl oz': 31, 'Quantity not specified': 248 },
  });

  expect(food?.servings[0]).toMatchObject({ label: '8 fl oz', grams: 248 });
});

test('says that a dish has no rice when another variant has it', async () => {
  const foods = await importFoods(
    { description: 'Moon bowl' },
    { description: 'Moon bowl, with rice' },
  );

  expect(foods.map(({ name }) => name)).toEqual([
    'Moon bowl (without rice)',
    'Moon bowl, with rice',
  ]);
});

test('files a chain’s item under the chain', async () => {
  expect(await importFoods({ description: 'Moon burger (McDonalds)' })).toMatchObject([
    { name: 'Moon burger', vendor: { source: 'restaurant', name: "McDonald's" } },
  ]);
});

test('names a workbook that cannot be read', async () => {
  const directory = await writeWorkbooks([{ description: 'Moon stew' }]);
  writeFileSync(
    path.join(directory, SOURCE_FILES.fnddsPortions.fileName),
    '<html>Not found</html>',
  );

  await expect(importFixture(fnddsImporter, directory)).rejects.toThrow(
    'Portions and Weights.xlsx: ',
  );
});
