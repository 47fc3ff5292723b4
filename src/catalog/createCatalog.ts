import { parseFoodId } from './format';
import { readFoods } from './readFoods';
import { createRestaurantQueries } from './restaurants';
import { searchFoods } from './searchFoods';
import type { Catalog, CatalogDatabase, CatalogInfo } from './types';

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
    ...createRestaurantQueries(database),
    getInfo: () => readInfo(database),
  };
}
