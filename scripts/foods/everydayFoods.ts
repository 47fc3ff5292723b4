/** The project's plain names, aliases and ranks for common foods. The tables hold no nutrients. */
import { categorySchema } from './categorize';
import { parseSourceId, readCurationTable, splitList } from './readTable';
import { createServing } from './servings';
import type { SourceFood } from './sourceFood';

type EverydayFood = Pick<SourceFood, 'name' | 'detail' | 'aliases' | 'everydayIndex'>;

/** Dishes rank like the everyday foods from this row on. */
const FIRST_DISH_INDEX = 150;

function createEverydayFood(
  row: Record<'name' | 'detail' | 'aliases', string>,
  everydayIndex: number,
): EverydayFood {
  return {
    name: row.name,
    detail: row.detail || undefined,
    aliases: splitList(row.aliases),
    everydayIndex,
  };
}

/** By SR28 id. Their serving weights are those of SR28's full portion table. */
export const EVERYDAY_FOODS = new Map(
  readCurationTable('everydayFoods.csv', [
    'sr28_id',
    'name',
    'detail',
    'category',
    'aliases',
    'servings',
  ]).map((row, index) => [
    parseSourceId(row.sr28_id),
    {
      ...createEverydayFood(row, index),
      category: categorySchema.parse(row.category),
      servings: splitList(row.servings).map((serving) => {
        const [label = '', grams] = serving.split('=');
        return createServing(label, Number(grams));
      }),
    },
  ]),
);

/** By FNDDS food code: dishes and drinks that SR28 lacks. They keep FNDDS's portions. */
const EVERYDAY_DISHES = new Map(
  readCurationTable('everydayDishes.csv', [
    'fndds_code',
    'name',
    'detail',
    'aliases',
    'default_serving',
  ]).map((row, index) => [
    parseSourceId(row.fndds_code),
    { ...createEverydayFood(row, FIRST_DISH_INDEX + index), defaultLabel: row.default_serving },
  ]),
);

const PORTION_WORD = /\b(small|medium|large|extra|mini|slice|cup|glass|can|bottle|piece|shot)\b/g;

/** Portion words are searchable, so that "large egg" and "slice of bread" match. */
function addKeywords(food: SourceFood): SourceFood {
  const portionWords = food.servings.flatMap(({ label }) => label.match(PORTION_WORD) ?? []);
  return { ...food, keywords: [food.detail, ...portionWords].join(', ') };
}

/** Returns an SR28 food as the everyday table describes it, or unchanged when it is not listed. */
export function applyEverydayFood(food: SourceFood): SourceFood {
  const everydayFood = EVERYDAY_FOODS.get(food.sourceId);
  return everydayFood ? addKeywords({ ...food, ...everydayFood, vendor: null }) : food;
}

/** Returns an FNDDS food as the table of dishes describes it, or unchanged when it is not listed. */
export function applyEverydayDish(food: SourceFood): SourceFood {
  const dish = EVERYDAY_DISHES.get(food.sourceId);
  if (!dish) return food;
  const { defaultLabel, ...naming } = dish;
  const defaultServings = food.servings.filter(({ label }) => label === defaultLabel);
  return addKeywords({
    ...food,
    ...naming,
    servings: [...new Set([...defaultServings, ...food.servings])],
  });
}
