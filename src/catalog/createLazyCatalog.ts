import type { Catalog } from './types';

/** Returns a catalog that calls `openCatalog` on first use, and again after that has failed. */
export function createLazyCatalog(openCatalog: () => Promise<Catalog>): Catalog {
  let catalog: Promise<Catalog> | undefined;
  function getCatalog(): Promise<Catalog> {
    catalog ??= openCatalog().catch((error: unknown) => {
      catalog = undefined;
      throw error;
    });
    return catalog;
  }

  return {
    searchFoods: async (request) => (await getCatalog()).searchFoods(request),
    getFoods: async (ids) => (await getCatalog()).getFoods(ids),
    findFoodByBarcode: async (gtin) => (await getCatalog()).findFoodByBarcode(gtin),
    listRestaurants: async (query) => (await getCatalog()).listRestaurants(query),
    listNamedRestaurants: async (query) => (await getCatalog()).listNamedRestaurants(query),
    getInfo: async () => (await getCatalog()).getInfo(),
  };
}
