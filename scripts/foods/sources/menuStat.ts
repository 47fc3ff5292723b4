import path from 'node:path';

import { groupBy } from '@/domain/groupBy';

import { createCategorizer } from '../categorize';
import { parseAmount, parseSourceId, readSheetRows, type Row } from '../readTable';
import { SOURCE_FILES } from '../sourceFiles';
import type { Importer, RejectRow, SourceFood } from '../sourceFood';
import { normalizeText, toSentenceCase } from '../text/casing';
import { removeLeadingBrand } from '../text/productName';
import { GENERIC_SERVING_LABEL } from '../text/servingLabel';
import { CHAIN_ROWS, getVendorKey } from '../vendorNames';
import { SERVING_COLUMNS, parsePortion } from './menuStatServing';

const COLUMNS = [
  ...SERVING_COLUMNS,
  'menu_item_id',
  'restaurant',
  'item_description',
  'calories',
  'total_fat',
  'carbohydrates',
  'dietary_fiber',
  'sugar',
  'protein',
  'notes',
] as const;

const CHAIN_NAMES = new Map(
  CHAIN_ROWS.filter((row) => row.menustat_name !== '').map((row) => [row.menustat_name, row.name]),
);
/** The collectors' notes on values that they could not verify. */
const DOUBT_NOTE = /could not confirm|incorrect|broken/i;
const MAX_QUALIFIER_LENGTH = 60;

const PRIOR_ADJUSTMENTS: Record<string, number> = {
  'Toppings & Ingredients': -16,
  Beverages: -3,
  Burgers: 2,
  Sandwiches: 2,
  Entrees: 1,
  Pizza: 1,
};
/** Menu categories that say what an item is, which its name often leaves out. */
const CATEGORY_KEYWORDS: Record<string, string> = {
  Burgers: 'burger',
  Sandwiches: 'sandwich',
  Pizza: 'pizza',
  Salads: 'salad',
  Soup: 'soup',
};

interface MenuItem {
  food: SourceFood;
  /** The description after the name, which gives the menu section or the ingredients. */
  qualifier: string;
}

const categorize = createCategorizer('menustat');

function createItemName(
  itemName: string,
  qualifier: string,
  menuCategory: string,
  chainName: string,
): string {
  const segments = itemName
    .replace(/ ?- /g, ', ')
    .replace(/\bw\/o(ut)?\b/gi, 'without')
    .replace(/\bw\/ ?/gi, 'with ')
    .split(', ');
  const name = toSentenceCase(removeLeadingBrand(segments, [getVendorKey(chainName)]).join(', '));
  // Subway gives the length of many sandwiches only in the description.
  const length =
    menuCategory === 'Sandwiches' && !name.includes('"') && /^\d+"/.exec(qualifier)?.[0];
  if (length) return `${name}, ${length}`;
  // 'Pepperoni, 12" medium hand tossed' would pass for a slice of pizza with no carbs.
  const isPizzaPart =
    menuCategory.startsWith('Toppings') && /pizza|crust|hand tossed/i.test(name + qualifier);
  return isPizzaPart ? `${name} (ingredient only)` : name;
}

function createItem(row: Row<(typeof COLUMNS)[number]>, chainName: string): MenuItem {
  const itemName = normalizeText(row.item_name);
  const description = normalizeText(row.item_description);
  const qualifier = description.startsWith(itemName)
    ? normalizeText(description.slice(itemName.length))
    : '';
  const name = createItemName(itemName, qualifier, row.food_category, chainName);
  const portion = parsePortion(row);
  // "Shrimp" means little without its menu section, "Fajitas".
  const needsSection = name.split(' ').length <= 2 && row.food_category !== 'Beverages';
  const section =
    needsSection && qualifier.length <= MAX_QUALIFIER_LENGTH ? toSentenceCase(qualifier) : '';
  const food: SourceFood = {
    dataset: 'menustat',
    sourceId: parseSourceId(row.menu_item_id),
    name,
    vendor: { source: 'restaurant', name: chainName },
    category: categorize(row.food_category, `${name}, ${qualifier}`),
    ...portion,
    detail: portion.detail ?? (section || undefined),
    isPerServing: true,
    nutrients: {
      carbs: parseAmount(row.carbohydrates),
      fiber: parseAmount(row.dietary_fiber),
      sugars: parseAmount(row.sugar),
      sugarAlcohol: null,
      kcal: parseAmount(row.calories),
      protein: parseAmount(row.protein),
      fat: parseAmount(row.total_fat),
    },
    mayContainAlcohol: row.food_category === 'Beverages',
    keywords: `${CATEGORY_KEYWORDS[row.food_category] ?? ''}, ${section}`,
    priorAdjustment: PRIOR_ADJUSTMENTS[row.food_category],
  };
  return { food, qualifier };
}

function getValuesKey({ food }: MenuItem): string {
  return JSON.stringify([food.nutrients, food.servings]);
}

function getServingText({ food }: MenuItem): string {
  const [serving] = food.servings;
  if (!serving?.label.startsWith(GENERIC_SERVING_LABEL)) return serving?.label ?? '';
  return food.basis === 'count'
    ? ''
    : `${Math.round(serving.grams)} ${food.basis === 'mass' ? 'g' : 'ml'}`;
}

function getQualifierText({ qualifier }: MenuItem): string {
  return qualifier.length <= MAX_QUALIFIER_LENGTH ? qualifier : '';
}

/**
 * Resolves items of one chain and name. Identical ones merge. The others get what tells them
 * apart appended to their name, and are dropped when nothing does.
 */
function resolveNamesakes(items: MenuItem[], rejectRow: RejectRow): SourceFood[] {
  const variants = [...groupBy(items, getValuesKey).values()].flatMap(([first, ...duplicates]) => {
    duplicates.forEach(() => rejectRow('merged duplicate'));
    return first ? [first] : [];
  });
  if (variants.length === 1) return variants.map(({ food }) => food);

  const countDistinct = (getText: (item: MenuItem) => string): number =>
    new Set(variants.map(getText)).size;
  const getText =
    countDistinct(getQualifierText) > countDistinct(getServingText)
      ? getQualifierText
      : getServingText;
  return [...groupBy(variants, getText)].flatMap(([text, group]) => {
    if (group.length > 1) {
      group.forEach(() => rejectRow('same name with different values'));
      return [];
    }
    return group.map(({ food }) => ({
      ...food,
      name: toSentenceCase(normalizeText(`${food.name}, ${text}`)),
    }));
  });
}

async function importFoods(dataDirectory: string, rejectRow: RejectRow): Promise<SourceFood[]> {
  const rows = await readSheetRows(
    path.join(dataDirectory, SOURCE_FILES.menuStat.fileName),
    0,
    COLUMNS,
  );
  const items: MenuItem[] = [];
  for (const row of rows) {
    const chainName = CHAIN_NAMES.get(row.restaurant);
    if (chainName === undefined) rejectRow('unknown chain');
    else if (parseAmount(row.carbohydrates) === null) rejectRow('no carbs');
    else if (DOUBT_NOTE.test(row.notes)) rejectRow('doubted by the publisher');
    else items.push(createItem(row, chainName));
  }
  const namesakes = groupBy(items, ({ food }) => `${food.vendor?.name}|${food.name}`);
  return [...namesakes.values()].flatMap((group) => resolveNamesakes(group, rejectRow));
}

export const menuStatImporter: Importer = {
  credit: {
    name: 'MenuStat 2022',
    publisher: 'New York City Department of Health and Mental Hygiene',
    terms: 'Published as a free download; no license granted',
  },
  fileNames: [SOURCE_FILES.menuStat.fileName],
  minFoodCount: 23_000,
  importFoods,
};
