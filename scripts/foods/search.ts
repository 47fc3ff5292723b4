/** `npm run -s foods:search -- QUERY...` prints the app's first page for each query as JSON. */
import { formatPortion } from '@/domain/portionText';
import { getDefaultPortion } from '@/domain/servings';
import { openNodeCatalog } from '@dev/node/openNodeCatalog';

import { getServingCarbs } from './relevance/evaluateCases';
import { runCommand } from './runCommand';

runCommand(async () => {
  const queries = process.argv.slice(2);
  if (queries.length === 0) throw new Error('Usage: npm run -s foods:search -- QUERY...');
  const catalog = openNodeCatalog();
  for (const query of queries) {
    const { foods } = await catalog.searchFoods({ query });
    const results = foods.map((food) => {
      const { id, name, brand, restaurant, source, servings, per100 } = food;
      const servingLabel =
        servings[0]?.label ?? formatPortion(getDefaultPortion(food), food.basis, 'metric');
      return {
        id,
        name,
        brand,
        restaurant,
        source,
        servingLabel,
        servingCarbs: getServingCarbs(food),
        per100,
      };
    });
    console.log(JSON.stringify({ query, results }));
  }
});
