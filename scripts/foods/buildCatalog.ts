import { existsSync } from 'node:fs';
import path from 'node:path';

import type { CatalogInfo } from '@/catalog/types';
import { formatCount } from '@/domain/numbers';

import { addCount } from './collections';
import { computeFingerprint } from './fingerprint';
import { mergeDuplicates } from './mergeDuplicates';
import { rankFoods } from './rankFoods';
import { wrapError } from './readTable';
import { finalizeServings } from './servings';
import type { Importer, SourceFood } from './sourceFood';
import { includeBrand } from './text/productName';
import { findRejectionReason } from './validateFood';
import { createVendorProfiles } from './vendorProfiles';
import { writeCatalog } from './writeCatalog';

/** Raise this whenever the sources, the curation or the file format change. */
const DB_VERSION = 1;

export interface BuildOptions {
  edition: CatalogInfo['edition'];
  importers: Importer[];
  dataDirectory: string;
  outputPath: string;
  log: (line: string) => void;
}

/** Returns the valid, distinct foods of one source and logs a count per rejection reason. */
export async function importSource(
  importer: Importer,
  { dataDirectory, log }: Pick<BuildOptions, 'dataDirectory' | 'log'>,
): Promise<SourceFood[]> {
  const rejectionCounts = new Map<string, number>();
  const rejectRow = (reason: string): void => addCount(rejectionCounts, reason);

  log(`Reading ${importer.credit.name}`);
  const validFoods = (await importer.importFoods(dataDirectory, rejectRow)).filter((food) => {
    const reason = findRejectionReason(food);
    if (reason) rejectRow(reason);
    return reason === null;
  });
  const foods = mergeDuplicates(validFoods, rejectRow);
  for (const food of foods) food.servings = finalizeServings(food);

  log(`  ${formatCount(foods.length, 'food')} kept`);
  for (const [reason, count] of [...rejectionCounts].sort(
    (first, second) => second[1] - first[1],
  )) {
    log(`  ${formatCount(count, 'row')} dropped: ${reason}`);
  }
  if (foods.length < importer.minFoodCount) {
    throw new Error(
      `only ${foods.length} usable foods, expected at least ${importer.minFoodCount}; the source is truncated or has changed`,
    );
  }
  return foods;
}

function assertFilesExist({ importers, dataDirectory }: BuildOptions): void {
  const missingFiles = importers
    .flatMap(({ fileNames }) => fileNames)
    .filter((fileName) => !existsSync(path.join(dataDirectory, fileName)));
  if (missingFiles.length > 0) {
    throw new Error(
      `Missing from ${dataDirectory}: ${missingFiles.join(', ')}. Run "npm run foods:download".`,
    );
  }
}

/** Builds the catalog file. After any failure, the previous file at `outputPath` is intact. */
export async function buildCatalog(options: BuildOptions): Promise<CatalogInfo> {
  const { edition, importers, outputPath, log } = options;
  assertFilesExist(options);
  const fingerprint = computeFingerprint();

  let foods: SourceFood[] = [];
  const sources: CatalogInfo['sources'] = [];
  for (const importer of importers) {
    const sourceFoods = await importSource(importer, options).catch((error: unknown) => {
      throw wrapError(importer.credit.name, error);
    });
    foods = foods.concat(sourceFoods);
    sources.push({ ...importer.credit, foodCount: sourceFoods.length });
  }

  log(`Ranking and indexing ${formatCount(foods.length, 'food')}`);
  const vendors = createVendorProfiles(foods);
  for (const vendor of vendors) {
    for (const food of vendor.foods) food.name = includeBrand(food.name, vendor.name);
  }
  const info = { dbVersion: DB_VERSION, edition, sources };
  return writeCatalog(outputPath, { foods: rankFoods(foods, vendors), vendors, info, fingerprint });
}
