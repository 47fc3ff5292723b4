import { readFileSync, readdirSync, truncateSync } from 'node:fs';
import path from 'node:path';

import Database from 'libsql';

import { openNodeCatalog } from '@dev/node/openNodeCatalog';

import { buildCatalog, type BuildOptions } from '../buildCatalog';
import { checkTargets } from '../checkTargets';
import { readCurrentEdition } from '../fingerprint';
import type { Importer } from '../sourceFood';
import { createImporter, createSourceFood, createTemporaryDirectory } from './fixtures';

let options: BuildOptions;

beforeEach(async () => {
  const directory = createTemporaryDirectory();
  options = {
    edition: 'starter',
    importers: [createImporter([createSourceFood()])],
    dataDirectory: directory,
    outputPath: path.join(directory, 'foods.db'),
    log: () => {},
  };
  await buildCatalog(options);
});

test('writes one self-contained file in rollback-journal mode', () => {
  const ROLLBACK_JOURNAL_VERSIONS = [1, 1];

  expect(readdirSync(options.dataDirectory)).toEqual(['foods.db']);
  expect([...readFileSync(options.outputPath).subarray(18, 20)]).toEqual(ROLLBACK_JOURNAL_VERSIONS);
});

test('credits each source with its food count', async () => {
  const { sources } = await openNodeCatalog(options.outputPath).getInfo();

  expect(sources).toEqual([
    { name: 'Test source', publisher: 'Test publisher', terms: 'Test terms', foodCount: 1 },
  ]);
});

test.each<[string, Importer, RegExp]>([
  ['is missing', createImporter([], { fileNames: ['absent.csv'] }), /Missing from .*: absent\.csv/],
  ['has too few rows', createImporter([], { minFoodCount: 5 }), /Test source: only 0 usable foods/],
  [
    'repeats an id',
    createImporter([createSourceFood({ sourceId: 1 }), createSourceFood({ sourceId: 1 })]),
    /UNIQUE/,
  ],
])('fails and keeps the previous catalog when a source %s', async (_title, importer, message) => {
  const previousBytes = readFileSync(options.outputPath);

  await expect(buildCatalog({ ...options, importers: [importer] })).rejects.toMatchObject({
    message: expect.stringMatching(message),
  });

  expect(readFileSync(options.outputPath).equals(previousBytes)).toBe(true);
});

test('writes the same bytes for the same input, so that phones do not copy it again', async () => {
  const previousBytes = readFileSync(options.outputPath);

  await buildCatalog(options);

  expect(readFileSync(options.outputPath).equals(previousBytes)).toBe(true);
});

test('recognizes a current catalog', () => {
  expect(readCurrentEdition(options.outputPath)).toBe('starter');
});

test('treats a catalog built by other code as stale', () => {
  new Database(options.outputPath).exec("UPDATE metadata SET fingerprint = 'other'");

  expect(readCurrentEdition(options.outputPath)).toBeNull();
});

test('treats a truncated catalog as stale', () => {
  truncateSync(options.outputPath, 5000);

  expect(readCurrentEdition(options.outputPath)).toBeNull();
});

test('finds the starter edition unfit for a store build', async () => {
  const results = await checkTargets(openNodeCatalog(options.outputPath), 1000);

  expect(results).toContainEqual({
    description: 'edition: starter, must be full',
    hasPassed: false,
  });
});
