import { z } from 'zod';

import type { DatasetPrefix } from '@/catalog/format';
import { FOOD_CATEGORIES, type FoodCategory } from '@/domain/food';
import { splitStems } from '@/domain/searchText';

import { memoize } from './collections';
import { readCurationTable, splitList } from './readTable';

export const categorySchema = z.enum(FOOD_CATEGORIES);

/** In `sourceCategories.csv`, stands for every category. */
const ANY_CATEGORY = '*';

const CATEGORIES_BY_KEYWORD = new Map(
  readCurationTable('categoryKeywords.csv', ['category', 'keywords']).flatMap((row) =>
    splitList(row.keywords).map(
      (keyword) => [splitStems(keyword).join(' '), categorySchema.parse(row.category)] as const,
    ),
  ),
);

const SOURCE_RULES = readCurationTable('sourceCategories.csv', [
  'dataset',
  'source_category_pattern',
  'categories',
]).map((row) => ({
  dataset: row.dataset,
  pattern: new RegExp(row.source_category_pattern, 'i'),
  categories: splitList(row.categories).flatMap((category) =>
    category === ANY_CATEGORY ? FOOD_CATEGORIES : [categorySchema.parse(category)],
  ),
}));

/** On a menu, a dish's keyword outweighs an ingredient's anywhere: "pizza chicken ranch". */
const DISH_CATEGORIES: FoodCategory[] = [
  'pizza',
  'sandwich',
  'soup',
  'frozenDessert',
  'meal',
  'coffee',
];
const INGREDIENT_CATEGORIES: FoodCategory[] = [
  'fruit',
  'vegetable',
  'grain',
  'legume',
  'nut',
  'dairy',
  'cheese',
  'egg',
  'meat',
  'poultry',
  'seafood',
  'candy',
  'bread',
  'oil',
];

/** Lists the categories of the keywords in `phrase`, last keyword first, as that is its noun. */
function listKeywordCategories(phrase: string): FoodCategory[] {
  const stems = splitStems(phrase);
  const categories: FoodCategory[] = [];
  for (let index = stems.length - 1; index >= 0; index--) {
    const pairCategory = CATEGORIES_BY_KEYWORD.get(`${stems[index - 1]} ${stems[index]}`);
    const category = pairCategory ?? CATEGORIES_BY_KEYWORD.get(stems[index] ?? '');
    if (category) categories.push(category);
    if (pairCategory) index--;
  }
  return categories;
}

/** Returns the member of `candidates` that `name` indicates, or else the first member. */
function categorizeByName(
  name: string,
  candidates: readonly FoodCategory[],
  isMenuItem: boolean,
): FoodCategory {
  const [fallback = 'other'] = candidates;
  if (candidates.length <= 1) return fallback;
  for (const phrase of name.split(/[,;(]| (?:with|without|w\/|in|on|for) /i)) {
    const matches = listKeywordCategories(phrase).filter((match) => candidates.includes(match));
    const [noun] = matches;
    if (!noun) continue;
    const dish = isMenuItem && matches.find((match) => DISH_CATEGORIES.includes(match));
    return dish && INGREDIENT_CATEGORIES.includes(noun) ? dish : noun;
  }
  return fallback;
}

/** Returns a function that categorizes a food of `dataset` by its source's category and its name. */
export function createCategorizer(
  dataset: DatasetPrefix,
): (sourceCategory: string, name: string) => FoodCategory {
  const isMenu = dataset === 'menustat' || dataset === 'cfd';
  const listCandidates = memoize(
    (sourceCategory) =>
      SOURCE_RULES.find((rule) => rule.dataset === dataset && rule.pattern.test(sourceCategory))
        ?.categories ?? FOOD_CATEGORIES,
  );
  return (sourceCategory, name) => categorizeByName(name, listCandidates(sourceCategory), isMenu);
}
