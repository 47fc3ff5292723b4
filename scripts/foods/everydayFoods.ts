import { categorySchema } from './categorize';
import { parseSourceId, readCurationTable, splitList } from './readTable';
import { createServing } from './servings';
import type { SourceFood } from './sourceFood';

export type EverydayFood = Pick<
  SourceFood,
  'name' | 'detail' | 'category' | 'aliases' | 'servings' | 'everydayIndex'
>;

/** Returns the project's names and servings for common foods by SR28 id. It has no nutrients. */
export function readEverydayFoods(): Map<number, EverydayFood> {
  const columns = ['sr28_id', 'name', 'detail', 'category', 'aliases', 'servings'] as const;
  return new Map(
    readCurationTable('everydayFoods.csv', columns).map((row, everydayIndex) => [
      parseSourceId(row.sr28_id),
      {
        name: row.name,
        detail: row.detail || undefined,
        category: categorySchema.parse(row.category),
        aliases: splitList(row.aliases),
        servings: splitList(row.servings).map((serving) => {
          const [label = '', grams] = serving.split('=');
          return createServing(label, Number(grams));
        }),
        everydayIndex,
      },
    ]),
  );
}
