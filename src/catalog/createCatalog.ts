import { createQueryMatcher } from '@/domain/searchText';

import { SOURCES, parseFoodId } from './format';
import { readFoods } from './readFoods';
import { searchFoods } from './searchFoods';
import type { Catalog, CatalogDatabase, CatalogInfo, Restaurant } from './types';

async function listRestaurants(database: CatalogDatabase, query: string): Promise<Restaurant[]> {
  const chains = await database.getAllAsync<Restaurant & { tokens: string }>(
    `SELECT name, item_count AS itemCount, tokens FROM vendors
     WHERE source = ${SOURCES.indexOf('restaurant')} ORDER BY id`,
    [],
  );
  const matchesQuery = createQueryMatcher(query);
  return chains
    .filter(({ tokens }) => matchesQuery(tokens.split(' ')))
    .map(({ name, itemCount }) => ({ name, itemCount }));
}

async function readInfo(database: CatalogDatabase): Promise<CatalogInfo> {
  const [row] = await database.getAllAsync<{ info: string }>('SELECT info FROM metadata', []);
  if (!row) throw new Error('The catalog has no metadata row');
  return JSON.parse(row.info) as CatalogInfo;
}

/** Returns the catalog that is stored in `database`, a file written by `npm run foods:build`. */
export function createCatalog(database: CatalogDatabase): Catalog {
  return {
    searchFoods: (request) => searchFoods(database, request),
    getFoods: (ids) => {
      const keys = [...new Set(ids.map(parseFoodId))].filter((key) => key !== null);
      return readFoods(database, 'key', keys);
    },
    findFoodByBarcode: async (gtin) => {
      const [food] = await readFoods(database, 'gtin', [Number(gtin)]);
      return food ?? null;
    },
    listRestaurants: (query) => listRestaurants(database, query),
    getInfo: () => readInfo(database),
  };
}
