/** Imports the Comprehensive Food Database: menus with values per serving and nothing else. */
import { createReadStream } from 'node:fs';
import path from 'node:path';

import { groupBy } from '@/domain/groupBy';

import { createCategorizer } from '../categorize';
import { parseAmount, parseSourceId, readCsvRows, readCurationTable, type Row } from '../readTable';
import { createCountServing } from '../servings';
import { SOURCE_FILES } from '../sourceFiles';
import type { Importer, RejectRow, SourceFood } from '../sourceFood';
import { normalizeText, toSentenceCase } from '../text/casing';
import { GENERIC_SERVING_LABEL } from '../text/servingLabel';
import { findRejectionReason } from '../validateFood';
import { CHAIN_ROWS } from '../vendorNames';

/** The unnamed first column is the row number, which is stable because the file is pinned. */
const COLUMNS = [
  '',
  'Restaurant Name',
  'Food Name',
  'Total Fat Amount',
  'Total Carbohydrate Amount',
  'Protein Amount',
  'Dietary Fiber Amount',
  'Sugars Amount',
] as const;

const MIN_CHAIN_ITEM_COUNT = 20;
const PIZZA_PORTION = /\b(slices?|whole(?! (wheat|grain|milk)))\b/i;
const categorize = createCategorizer('cfd');

const CHAINS = new Map(
  readCurationTable('cfdChains.csv', ['slug', 'name', 'is_pizza_chain', 'exclusion_reason']).map(
    (chain) => [chain.slug, chain],
  ),
);
const MENUSTAT_CHAIN_NAMES = new Set(
  CHAIN_ROWS.filter((row) => row.menustat_name !== '').map((row) => row.name),
);

/** The source writes 0 for a value that it does not know. */
function parseKnownAmount(cell: string): number | null {
  return parseAmount(cell) || null;
}

/** Names are slugs, in which "&" became "and" and other punctuation was dropped. */
function restorePunctuation(slug: string): string {
  return toSentenceCase(
    normalizeText(slug)
      .replace(/\b(m|pb|a)and(ms?|j|w)\b/g, '$1&$2')
      .replace(/\b([12]) milk\b/g, '$1% milk')
      .replace(/\b1 ([2348]) (?=(lb|pound|sheet|chicken|rack)\b)/g, '1/$1 '),
  );
}

function createFood(row: Row<(typeof COLUMNS)[number]>, chainName: string): SourceFood {
  const name = restorePunctuation(row['Food Name']);
  return {
    dataset: 'cfd',
    sourceId: parseSourceId(row['']),
    name,
    vendor: { source: 'restaurant', name: chainName },
    category: categorize(chainName, name),
    basis: 'count',
    servings: [createCountServing(GENERIC_SERVING_LABEL)],
    nutrients: {
      carbs: parseKnownAmount(row['Total Carbohydrate Amount']),
      fiber: parseKnownAmount(row['Dietary Fiber Amount']),
      sugars: parseKnownAmount(row['Sugars Amount']),
      sugarAlcohol: null,
      kcal: null,
      protein: parseKnownAmount(row['Protein Amount']),
      fat: parseKnownAmount(row['Total Fat Amount']),
    },
    priorAdjustment: -2,
  };
}

/** Returns the usable items of one chain. */
function filterMenu(
  foods: SourceFood[],
  isPizzaChain: boolean,
  rejectRow: RejectRow,
): SourceFood[] {
  const namesakes = groupBy(foods, ({ name }) => name);
  const findReason = (food: SourceFood): string | null => {
    const group = namesakes.get(food.name) ?? [];
    const values = JSON.stringify(food.nutrients);
    if (group.some(({ nutrients }) => JSON.stringify(nutrients) !== values))
      return 'same name with different values';
    if (group[0] !== food) return 'merged duplicate';
    const isPizza = isPizzaChain || /\bpizzas?\b/i.test(food.name);
    if (isPizza && !PIZZA_PORTION.test(food.name)) return 'pizza of unknown portion';
    // Validation runs here too, because only valid rows count towards the size of the menu.
    return findRejectionReason(food);
  };

  const usableFoods = foods.filter((food) => {
    const reason = findReason(food);
    if (reason) rejectRow(reason);
    return reason === null;
  });
  if (usableFoods.length >= MIN_CHAIN_ITEM_COUNT) return usableFoods;
  usableFoods.forEach(() => rejectRow('chain with too few usable items'));
  return [];
}

async function importFoods(dataDirectory: string, rejectRow: RejectRow): Promise<SourceFood[]> {
  const { fileName } = SOURCE_FILES.cfd;
  const items: { food: SourceFood; isPizzaChain: boolean }[] = [];
  for await (const row of readCsvRows(
    fileName,
    createReadStream(path.join(dataDirectory, fileName)),
    COLUMNS,
  )) {
    const chain = CHAINS.get(row['Restaurant Name']);
    if (!chain) rejectRow('unknown chain');
    else if (chain.exclusion_reason !== '') rejectRow('chain excluded by the audit');
    else if (MENUSTAT_CHAIN_NAMES.has(chain.name)) rejectRow('chain covered by MenuStat');
    else
      items.push({ food: createFood(row, chain.name), isPizzaChain: chain.is_pizza_chain !== '' });
  }
  return [...groupBy(items, ({ food }) => food.vendor?.name).values()].flatMap((menu) =>
    filterMenu(
      menu.map(({ food }) => food),
      menu.some(({ isPizzaChain }) => isPizzaChain),
      rejectRow,
    ),
  );
}

export const cfdImporter: Importer = {
  credit: {
    name: 'Comprehensive Food Database',
    publisher: 'Whalen et al., CSCI 2022, from menuwithnutrition.com',
    terms: 'Repository under the MIT license; none stated for the data',
  },
  fileNames: [SOURCE_FILES.cfd.fileName],
  minFoodCount: 95_000,
  importFoods,
};
