/** Made-up foods. No value here comes from a real source. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { importSource } from '../buildCatalog';
import {
  UNKNOWN_NUTRIENTS,
  type Importer,
  type SourceFood,
  type SourceNutrients,
} from '../sourceFood';

const temporaryDirectories: string[] = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true, force: true });
});

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'foods-test-'));
  temporaryDirectories.push(directory);
  return directory;
}

let lastSourceId = 0;

export function createSourceFood(
  overrides: Partial<Omit<SourceFood, 'nutrients'>> & { nutrients?: Partial<SourceNutrients> } = {},
): SourceFood {
  return {
    dataset: 'fdc',
    sourceId: ++lastSourceId,
    name: 'Test food',
    vendor: null,
    category: 'other',
    basis: 'mass',
    servings: [{ label: '1 piece', grams: 50, isVolume: false }],
    ...overrides,
    nutrients: { ...UNKNOWN_NUTRIENTS, carbs: 20, ...overrides.nutrients },
  };
}

export function createImporter(foods: SourceFood[], overrides: Partial<Importer> = {}): Importer {
  return {
    credit: { name: 'Test source', publisher: 'Test publisher', terms: 'Test terms' },
    fileNames: [],
    minFoodCount: 0,
    importFoods: async () => foods,
    ...overrides,
  };
}

/** Runs `importer` as the build does, but accepts a source of any size. */
export async function importFixture(
  importer: Importer,
  dataDirectory: string,
): Promise<{ foods: SourceFood[]; log: string }> {
  const lines: string[] = [];
  const foods = await importSource(
    { ...importer, minFoodCount: 0 },
    { dataDirectory, log: (line) => lines.push(line) },
  );
  return { foods, log: lines.join('\n') };
}
