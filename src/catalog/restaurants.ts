import { createQueryMatcher, splitQueryWords, splitWords } from '@/domain/searchText';

import { createVendorKey, SOURCES } from './format';
import type { Catalog, CatalogDatabase, Restaurant } from './types';
import { listPhrases } from './vocabulary';

interface Chain {
  restaurant: Restaurant;
  tokens: string[];
  vendorKey: string;
}

async function readChains(database: CatalogDatabase): Promise<Chain[]> {
  const rows = await database.getAllAsync<Restaurant & { tokens: string }>(
    `SELECT name, item_count AS itemCount, tokens FROM vendors
     WHERE source = ${SOURCES.indexOf('restaurant')} ORDER BY id`,
    [],
  );
  return rows.map(({ name, itemCount, tokens }) => ({
    restaurant: { name, itemCount },
    tokens: tokens.split(' '),
    vendorKey: createVendorKey(splitWords(name)),
  }));
}

/** Returns the catalog's queries for chains. They share one read of the few hundred names. */
export function createRestaurantQueries(
  database: CatalogDatabase,
): Pick<Catalog, 'listRestaurants' | 'listNamedRestaurants'> {
  let chains: Chain[] | undefined;
  async function filterChains(isMatch: (chain: Chain) => boolean): Promise<Restaurant[]> {
    chains ??= await readChains(database);
    return chains.filter(isMatch).map((chain) => chain.restaurant);
  }

  return {
    listRestaurants(query) {
      const matchesQuery = createQueryMatcher(query);
      return filterChains((chain) => matchesQuery(chain.tokens));
    },
    listNamedRestaurants(query) {
      const vendorKeys = new Set(listPhrases(splitQueryWords(query)).map(createVendorKey));
      return filterChains((chain) => vendorKeys.has(chain.vendorKey));
    },
  };
}
