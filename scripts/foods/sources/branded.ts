import path from 'node:path';

import { parseBarcode } from '@/domain/barcode';
import type { Basis } from '@/domain/food';

import { createCategorizer } from '../categorize';
import { memoize } from '../collections';
import { parseAmount, parseSourceId, readCsvRows, readCurationTable, type Row } from '../readTable';
import { openZipEntry } from '../readZip';
import { createLabelServing } from '../servings';
import { SOURCE_FILES } from '../sourceFiles';
import {
  UNKNOWN_NUTRIENTS,
  type Importer,
  type RejectRow,
  type SourceFood,
  type SourceNutrients,
  type Vendor,
} from '../sourceFood';
import { normalizeText } from '../text/casing';
import { createProductName } from '../text/productName';
import { createServingLabel } from '../text/servingLabel';
import { createBrand, findLeadingVendor, listVendorKeys } from '../vendorNames';

const PRODUCT_COLUMNS = [
  'fdc_id',
  'brand_owner',
  'brand_name',
  'gtin_upc',
  'ingredients',
  'serving_size',
  'serving_size_unit',
  'household_serving_fulltext',
  'branded_food_category',
  'market_country',
  'discontinued_date',
] as const;

const NUTRIENTS_BY_ID: Record<string, keyof SourceNutrients> = {
  1003: 'protein',
  1004: 'fat',
  1005: 'carbs',
  1008: 'kcal',
  1079: 'fiber',
  1086: 'sugarAlcohol',
  2000: 'sugars',
};
const BASES_BY_UNIT: Record<string, Basis> = {
  g: 'mass',
  grm: 'mass',
  gm: 'mass',
  ml: 'volume',
  mlt: 'volume',
};
const US_MARKETS = ['United States', 'US'];

/** These rows hold per-serving values in the per-100 fields, which no energy check detects. */
const PER_SERVING_IDS = { first: 2755409, last: 2757919 };

const SUGAR_ALCOHOL =
  /\b(erythritol|maltitol|sorbitol|xylitol|mannitol|lactitol|isomalt|allulose|polyglycitol|hydrogenated starch hydrolysates?)\b/i;
const ALCOHOL = /(?<!sugar )\balcohol\b|\b(wine|vodka|rum|tequila|whiske?y|beer)\b(?! vinegar)/i;
const SWEETENER = /\b(sucralose|aspartame|acesulfame|saccharin|stevia|steviol|monk fruit)\b/i;
const DIET_NAME =
  /\b(diet|zero|light|lite|sugar.?free|(no|low|less|reduced) (added )?(sugar|cal|carb)\w*|calorie.free|lo.carb)\b/i;
const MAX_DIET_DRINK_CARBS = 3;
const MIN_READY_DRINK_SIZE = 100;
/** A serving for toddlers, or one whose values include added milk. */
const ATYPICAL_SERVING = /\b(age|children|years)\b|with .*milk/;

/** What is kept of a `branded_food.csv` row while the other files stream past. */
interface Product {
  sourceId: number;
  gtin: number | null;
  brand: Vendor | null;
  owner: Vendor | null;
  sourceCategory: string;
  basis: Basis | undefined;
  servingSize: number | null;
  servingLabel: string | null;
  namesSugarAlcohol: boolean;
  namesAlcohol: boolean;
  namesSweetener: boolean;
  rejectionReason: string | null;
}

const getServingLabel = memoize(createServingLabel);
const internText = memoize((text) => text);

/** Returns the GTIN in `text`, in which the source sometimes drops leading zeros. */
function parseGtin(text: string): number | null {
  const barcode = parseBarcode(/^\d{9,11}$/.test(text) ? text.padStart(12, '0') : text);
  return barcode.ok ? Number(barcode.gtins[0]) || null : null;
}

function createProduct(
  row: Row<(typeof PRODUCT_COLUMNS)[number]>,
  revisedIds: Set<string>,
): Product {
  const failedCheck = Object.entries({
    'not sold in the US': !US_MARKETS.includes(row.market_country),
    discontinued: row.discontinued_date !== '',
    'carbs revised in the next release': revisedIds.has(row.fdc_id),
  }).find(([, hasFailed]) => hasFailed);
  return {
    sourceId: parseSourceId(row.fdc_id),
    gtin: parseGtin(row.gtin_upc),
    brand: createBrand(row.brand_name),
    owner: createBrand(row.brand_owner),
    sourceCategory: internText(row.branded_food_category),
    basis: BASES_BY_UNIT[row.serving_size_unit.toLowerCase()],
    servingSize: parseAmount(row.serving_size),
    servingLabel: getServingLabel(row.household_serving_fulltext),
    namesSugarAlcohol: SUGAR_ALCOHOL.test(row.ingredients),
    namesAlcohol: ALCOHOL.test(row.ingredients),
    namesSweetener: SWEETENER.test(row.ingredients),
    rejectionReason: failedCheck?.[0] ?? null,
  };
}

async function* readEntryRows<Column extends string>(
  zipPath: string,
  entryName: string,
  columns: readonly Column[],
): AsyncGenerator<Row<Column>> {
  yield* readCsvRows(entryName, await openZipEntry(zipPath, entryName), columns);
}

/** Returns the newest version of each product by id. USDA gives each version a higher id. */
async function readCurrentProducts(
  zipPath: string,
  rejectRow: RejectRow,
): Promise<Map<number, Product>> {
  const revisedIds = new Set(
    readCurationTable('revisedFdcIds.csv', ['fdc_id']).map((row) => row.fdc_id),
  );
  const newestProducts = new Map<number | string, Product>();
  for await (const row of readEntryRows(zipPath, 'branded_food.csv', PRODUCT_COLUMNS)) {
    const product = createProduct(row, revisedIds);
    if (product.sourceId >= PER_SERVING_IDS.first && product.sourceId <= PER_SERVING_IDS.last) {
      rejectRow('per-serving values in the per-100 fields');
      continue;
    }
    const key = product.gtin ?? `${row.brand_owner}|${row.gtin_upc || row.fdc_id}`;
    const other = newestProducts.get(key);
    if (other) rejectRow('superseded version');
    if (!other || other.sourceId < product.sourceId) newestProducts.set(key, product);
  }

  const products = new Map<number, Product>();
  for (const product of newestProducts.values()) {
    if (product.rejectionReason) rejectRow(product.rejectionReason);
    else products.set(product.sourceId, product);
  }
  return products;
}

/** Without a brand name, a well-known brand that starts the description beats the owner's name. */
function chooseBrand({ brand, owner }: Product, description: string): Vendor | null {
  return brand ?? findLeadingVendor('brand', normalizeText(description))?.vendor ?? owner;
}

const categorize = createCategorizer('fdc');

function createFood(
  product: Product,
  description: string,
  vendor: Vendor,
  basis: Basis,
): SourceFood {
  const { sourceId, gtin, servingLabel, servingSize } = product;
  const name = createProductName(description, listVendorKeys(vendor));
  return {
    dataset: 'fdc',
    sourceId,
    name,
    vendor,
    category: categorize(product.sourceCategory, name),
    basis,
    servings: servingSize ? [createLabelServing(servingLabel, servingSize, basis)] : [],
    nutrients: { ...UNKNOWN_NUTRIENTS },
    hasUnlistedSugarAlcohols: product.namesSugarAlcohol,
    mayContainAlcohol: product.namesAlcohol,
    barcodes: gtin === null ? [] : [gtin],
    priorAdjustment: ATYPICAL_SERVING.test(servingLabel ?? '')
      ? -12
      : servingLabel === null
        ? -2
        : 0,
  };
}

/** Many diet drinks are described like their regular version: Monster "Energy drink", 2 g of carbs. */
function markDietDrink(food: SourceFood): void {
  const isUnmarkedDietDrink =
    food.category === 'drink' &&
    (food.servings[0]?.grams ?? 0) >= MIN_READY_DRINK_SIZE &&
    (food.nutrients.carbs ?? Infinity) <= MAX_DIET_DRINK_CARBS &&
    !DIET_NAME.test(`${food.vendor?.name} ${food.name}`);
  if (!isUnmarkedDietDrink) return;
  food.name += ' (low sugar)';
  food.keywords = 'diet zero';
  food.priorAdjustment = (food.priorAdjustment ?? 0) - 4;
}

async function importFoods(dataDirectory: string, rejectRow: RejectRow): Promise<SourceFood[]> {
  const zipPath = path.join(dataDirectory, SOURCE_FILES.branded.fileName);
  const products = await readCurrentProducts(zipPath, rejectRow);

  const foods = new Map<number, SourceFood>();
  const sweetenedIds = new Set<number>();
  for await (const row of readEntryRows(zipPath, 'food.csv', ['fdc_id', 'description'])) {
    const product = products.get(Number(row.fdc_id));
    if (!product) continue;
    products.delete(product.sourceId);
    if (product.namesSweetener) sweetenedIds.add(product.sourceId);
    const brand = chooseBrand(product, row.description);
    if (!brand) rejectRow('no brand');
    else if (!product.basis) rejectRow('unknown serving unit');
    else foods.set(product.sourceId, createFood(product, row.description, brand, product.basis));
  }
  products.forEach(() => rejectRow('no description'));

  for await (const row of readEntryRows(zipPath, 'food_nutrient.csv', [
    'fdc_id',
    'nutrient_id',
    'amount',
  ])) {
    const nutrient = NUTRIENTS_BY_ID[row.nutrient_id];
    const food = nutrient && foods.get(Number(row.fdc_id));
    if (!food) continue;
    food.nutrients[nutrient] = parseAmount(row.amount);
    if (food.nutrients.sugarAlcohol !== null) food.hasUnlistedSugarAlcohols = false;
  }
  for (const food of foods.values()) if (sweetenedIds.has(food.sourceId)) markDietDrink(food);
  return [...foods.values()];
}

export const brandedImporter: Importer = {
  credit: {
    name: 'FoodData Central, Branded Foods, April 2026',
    publisher: 'U.S. Department of Agriculture',
    terms: 'Public domain (CC0)',
  },
  fileNames: [SOURCE_FILES.branded.fileName],
  minFoodCount: 350_000,
  importFoods,
};
