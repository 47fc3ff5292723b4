import path from 'node:path';

import { groupBy } from '@/domain/groupBy';
import type { Serving } from '@/domain/food';

import { createCategorizer } from '../categorize';
import { applyEverydayDish } from '../everydayFoods';
import { parseAmount, parseSourceId, readSheetRows, type Row } from '../readTable';
import { createServing } from '../servings';
import { SOURCE_FILES } from '../sourceFiles';
import type { Importer, SourceFood } from '../sourceFood';
import { normalizeText, toSentenceCase } from '../text/casing';
import { createServingLabel } from '../text/servingLabel';
import { findWellKnownVendor, getVendorKey } from '../vendorNames';

const HEADER_INDEX = 1;
const FOOD_COLUMNS = [
  'Food code',
  'Main food description',
  'Additional food description',
  'WWEIA Category number',
] as const;
const NUTRIENT_COLUMNS = [
  'Food code',
  'Energy (kcal)',
  'Protein (g)',
  'Carbohydrate (g)',
  'Sugars, total (g)',
  'Fiber, total dietary (g)',
  'Total Fat (g)',
] as const;
const PORTION_COLUMNS = ['Food code', 'Portion description', 'Portion weight (g)'] as const;

/** "NFS" (not further specified) and "NS as to" (not specified as to) mark the plain variant. */
const UNSPECIFIED = /,? ?\(?\b(NFS\b|NS (as )?to [^,)]*)\)?/g;
const TYPICAL_PORTION = 'Quantity not specified';
const SURVEY_PORTION = /^Guideline|surface inch/i;
const INFANT_CATEGORY = /^9[0-6]/;
/** Survey codes for an ingredient of another food, or for a place that few users log. */
const SPECIALIST_NAME = /as ingredient|for use (on|with)|school/i;
const EXCLUSION_NOTE = /\b(exclud\w+|other than|not|without|no)\b[^;]*/gi;

/** Turns "1 fl oz" into "8 fl oz" where that is the typical amount. Other portions stay. */
function scaleMeasure(serving: Serving, typicalGrams: number): Serving {
  const count = Math.round(typicalGrams / serving.grams);
  if (count < 2 || !/^1 (fl oz|oz|tbsp)\b/.test(serving.label)) return serving;
  return createServing(`${count}${serving.label.slice(1)}`, serving.grams * count);
}

/** Returns the portions, the one nearest to the survey's typical amount first. */
function createServings(rows: Row<(typeof PORTION_COLUMNS)[number]>[]): Serving[] {
  const portions = rows.map((row) => ({
    text: row['Portion description'],
    grams: parseAmount(row['Portion weight (g)']),
  }));
  const servings = portions.flatMap(({ text, grams }) => {
    const label = createServingLabel(text.replace(UNSPECIFIED, '').replace(/, any size/, ''));
    return grams && label && !SURVEY_PORTION.test(text) ? [createServing(label, grams)] : [];
  });

  const typicalGrams = portions.find(({ text }) => text === TYPICAL_PORTION)?.grams;
  if (!typicalGrams) return servings;
  const getDistance = ({ label, grams }: Serving): number =>
    Math.abs(Math.log(grams / typicalGrams)) +
    (/yields|cubic inch|not eaten|calorie|personal size|single serving$/.test(label) ? 2 : 0);
  const [nearest] = [...servings].sort((first, second) => getDistance(first) - getDistance(second));
  return nearest ? [...new Set([scaleMeasure(nearest, typicalGrams), ...servings])] : [];
}

/** Moves a chain out of a name such as "Big Mac (McDonalds)". */
function parseDescription(description: string): Pick<SourceFood, 'name' | 'vendor'> {
  const name = normalizeText(description.replace(UNSPECIFIED, '')).replace(
    /^Baby Toddler/,
    'Baby or toddler',
  );
  if (/^(Iced )?Coffee/.test(name)) return { name: toSentenceCase(name), vendor: null };
  const [, item = '', company = ''] = /^(.*) \((.+)\)$/.exec(name) ?? [];
  const chain = findWellKnownVendor('restaurant', getVendorKey(company));
  return chain ? { name: item, vendor: chain } : { name, vendor: null };
}

/** Returns a name's ending for the starch that a description leaves out although users expect it. */
function findOmission(description: string, descriptions: Set<string>): string {
  if (/^Hot dog(,|$)/.test(description)) return ' (without bun)';
  // That "Burrito bowl, chicken" has no rice shows only in "Burrito bowl, chicken, with rice".
  const hasRiceVariant = [', with rice', ' and rice'].some((ending) =>
    descriptions.has(description + ending),
  );
  return hasRiceVariant ? ' (without rice)' : '';
}

function getPriorAdjustment(description: string, categoryNumber: string): number {
  if (INFANT_CATEGORY.test(categoryNumber)) return -25;
  if (SPECIALIST_NAME.test(description)) return -15;
  return description.endsWith(', NFS') ? 2 : 0;
}

async function importFoods(dataDirectory: string): Promise<SourceFood[]> {
  const readRows = <Column extends string>(
    fileName: string,
    columns: readonly Column[],
  ): Promise<Row<Column>[]> =>
    readSheetRows(path.join(dataDirectory, fileName), HEADER_INDEX, columns);
  const getCode = (row: Row<'Food code'>): string => row['Food code'];
  const foodRows = await readRows(SOURCE_FILES.fnddsFoods.fileName, FOOD_COLUMNS);
  const nutrientRows = groupBy(
    await readRows(SOURCE_FILES.fnddsNutrients.fileName, NUTRIENT_COLUMNS),
    getCode,
  );
  const portionRows = groupBy(
    await readRows(SOURCE_FILES.fnddsPortions.fileName, PORTION_COLUMNS),
    getCode,
  );
  const descriptions = new Set(foodRows.map((row) => row['Main food description']));
  const categorize = createCategorizer('fndds');

  return foodRows.map((row) => {
    const description = row['Main food description'];
    const categoryNumber = row['WWEIA Category number'];
    const [nutrientRow] = nutrientRows.get(getCode(row)) ?? [];
    const naming = parseDescription(description);
    return applyEverydayDish({
      dataset: 'fndds',
      sourceId: parseSourceId(getCode(row)),
      vendor: naming.vendor,
      name: naming.name + findOmission(description, descriptions),
      // "Fish, cod, NFS" has carbs because it stands for breaded cod too.
      detail: description.search(UNSPECIFIED) >= 0 ? 'Unspecified type or preparation' : undefined,
      category: categorize(categoryNumber, description),
      basis: 'mass',
      servings: createServings(portionRows.get(getCode(row)) ?? []),
      nutrients: {
        carbs: parseAmount(nutrientRow?.['Carbohydrate (g)']),
        fiber: parseAmount(nutrientRow?.['Fiber, total dietary (g)']),
        sugars: parseAmount(nutrientRow?.['Sugars, total (g)']),
        sugarAlcohol: null,
        kcal: parseAmount(nutrientRow?.['Energy (kcal)']),
        protein: parseAmount(nutrientRow?.['Protein (g)']),
        fat: parseAmount(nutrientRow?.['Total Fat (g)']),
      },
      keywords: row['Additional food description']
        .replace(EXCLUSION_NOTE, '')
        .replace(UNSPECIFIED, ''),
      priorAdjustment: naming.vendor ? -6 : getPriorAdjustment(description, categoryNumber),
    });
  });
}

export const fnddsImporter: Importer = {
  credit: {
    name: 'Food and Nutrient Database for Dietary Studies 2021–2023',
    publisher: 'U.S. Department of Agriculture',
    terms: 'Public domain',
  },
  fileNames: [SOURCE_FILES.fnddsFoods, SOURCE_FILES.fnddsNutrients, SOURCE_FILES.fnddsPortions].map(
    ({ fileName }) => fileName,
  ),
  minFoodCount: 5300,
  importFoods,
};
