import type { CatalogFilter, FoodSearchPage, Restaurant } from '@/catalog/types';
import { getLastAmounts, listLatestFoodUses } from '@/db/repositories/foodHistory';
import { getFoodLabel, type Food } from '@/domain/food';
import { MEAL_LABELS, type Meal } from '@/domain/meals';
import { selectRecentFoods } from '@/domain/recents';

import { loadFavoriteFoods, loadFoods, type FoodSources } from './loadFoods';
import { createLabelFilter, type PersonalIndex } from './personalIndex';
import { createFoodResults, createPresetResults } from './searchResults';
import type { SearchPage, SearchRequest, SearchResult, SearchSection } from './searchTypes';

/** About two months of a full diary. */
const RECENT_ENTRY_COUNT = 600;
const MAX_LOGGED_CANDIDATE_COUNT = 24;
/** More logged foods than this would push every new food off the first screen. */
const MAX_LOGGED_RESULT_COUNT = 8;

export interface SearchContext extends FoodSources {
  personalIndex: PersonalIndex;
}

type CatalogRequest = SearchRequest & { filter: CatalogFilter };

function matchesFilter(food: Food, { filter, restaurant }: CatalogRequest): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'brands':
      return food.brand !== null;
    case 'drinks':
      return food.isDrink;
    case 'restaurants':
      return restaurant === undefined ? food.restaurant !== null : food.restaurant === restaurant;
  }
}

async function loadFoodsInOrder(sources: FoodSources, ids: string[]): Promise<Food[]> {
  const foods = await loadFoods(sources, ids);
  return ids.flatMap((id) => foods.get(id) ?? []);
}

/** Lists what the user usually eats at `meal`, then the other recent foods. */
export async function listRecentSections(
  sources: FoodSources,
  meal: Meal,
): Promise<SearchSection[]> {
  const uses = listLatestFoodUses(sources.db, RECENT_ENTRY_COUNT);
  const { usualIds, recentIds } = selectRecentFoods(uses, meal);
  const results = createFoodResults(
    sources,
    await loadFoodsInOrder(sources, [...usualIds, ...recentIds]),
  );
  return [
    {
      title: `Usual for ${MEAL_LABELS[meal]}`,
      data: results.filter(({ key }) => usualIds.includes(key)),
    },
    { title: 'Recent', data: results.filter(({ key }) => recentIds.includes(key)) },
  ];
}

/** Lists the user's own foods and presets that match, then the matching foods of the history. */
async function listPersonalSections(
  context: SearchContext,
  request: CatalogRequest,
  catalogPage: FoodSearchPage,
): Promise<SearchSection[]> {
  const { personalIndex, db } = context;
  const queries = [request.query, catalogPage.correctedQuery].filter((query) => query !== null);
  const customFoods = personalIndex
    .matchCustomFoods(queries)
    .filter((food) => matchesFilter(food, request));
  const presets = request.filter === 'all' ? personalIndex.matchPresets(queries) : [];

  // The catalog also matches aliases, which the labels in the history lack.
  const loggedCatalogIds = getLastAmounts(
    db,
    catalogPage.foods.map((food) => food.id),
  );
  const loggedIds = new Set([
    ...personalIndex.matchLoggedFoodIds(queries).slice(0, MAX_LOGGED_CANDIDATE_COUNT),
    ...catalogPage.foods.map((food) => food.id).filter((id) => loggedCatalogIds.has(id)),
  ]);
  const loggedFoods = (await loadFoodsInOrder(context, [...loggedIds]))
    .filter((food) => food.source !== 'custom' && matchesFilter(food, request))
    .slice(0, MAX_LOGGED_RESULT_COUNT);

  return [
    { title: 'My foods', data: createFoodResults(context, customFoods) },
    { title: 'Presets', data: await createPresetResults(context, presets) },
    { title: 'You’ve logged', data: createFoodResults(context, loggedFoods) },
  ];
}

function createRestaurantSection(restaurants: Restaurant[]): SearchSection {
  const data = restaurants.map((restaurant): SearchResult => ({
    kind: 'restaurant',
    key: `restaurant:${restaurant.name}`,
    restaurant,
  }));
  return { title: 'Restaurants', data };
}

/** Offers the menu of a chain that the query names, when none of its items is among the results. */
async function listUnmatchedRestaurants(
  { catalog }: SearchContext,
  query: string,
  catalogPage: FoodSearchPage,
): Promise<Restaurant[]> {
  const restaurants = await catalog.listNamedRestaurants(catalogPage.correctedQuery ?? query);
  return restaurants.filter(
    ({ name }) => !catalogPage.foods.some((food) => food.restaurant === name),
  );
}

function getCatalogTitle({ filter, query }: CatalogRequest): string {
  if (filter === 'all') return query === '' ? 'Common foods' : 'All foods';
  return { brands: 'Brands', drinks: 'Drinks', restaurants: 'Menu items' }[filter];
}

function createSinglePage(section: SearchSection): SearchPage {
  return { sections: [section], hasMore: false, correctedQuery: null };
}

async function searchCatalog(
  context: SearchContext,
  request: CatalogRequest,
  pageIndex: number,
): Promise<SearchPage> {
  const { query, filter, restaurant, meal } = request;
  const sections: SearchSection[] = [];
  if (filter === 'restaurants' && restaurant === undefined && pageIndex === 0) {
    const restaurantSection = createRestaurantSection(await context.catalog.listRestaurants(query));
    if (query === '') return createSinglePage(restaurantSection);
    sections.push(restaurantSection);
  }

  const catalogPage = await context.catalog.searchFoods({ query, filter, restaurant, pageIndex });
  if (pageIndex === 0 && query === '' && filter === 'all') {
    sections.push(...(await listRecentSections(context, meal)));
  } else if (pageIndex === 0 && query !== '') {
    sections.push(...(await listPersonalSections(context, request, catalogPage)));
    if (restaurant === undefined && (filter === 'all' || filter === 'restaurants')) {
      sections.push(
        createRestaurantSection(await listUnmatchedRestaurants(context, query, catalogPage)),
      );
    }
  }
  sections.push({
    title: getCatalogTitle(request),
    data: createFoodResults(context, catalogPage.foods),
  });
  return { sections, hasMore: catalogPage.hasMore, correctedQuery: catalogPage.correctedQuery };
}

/** Returns one page of the Search screen. `request.query` is trimmed. */
export async function searchAllSources(
  context: SearchContext,
  request: SearchRequest,
  pageIndex: number,
): Promise<SearchPage> {
  const { query, filter } = request;
  switch (filter) {
    case 'favorites': {
      const favorites = await loadFavoriteFoods(context);
      const foods = createLabelFilter(() => favorites, getFoodLabel)([query]);
      return createSinglePage({ title: 'Favorites', data: createFoodResults(context, foods) });
    }
    case 'custom': {
      const foods = context.personalIndex.matchCustomFoods([query]);
      return createSinglePage({ title: 'My foods', data: createFoodResults(context, foods) });
    }
    case 'presets': {
      const presets = context.personalIndex.matchPresets([query]);
      return createSinglePage({
        title: 'Presets',
        data: await createPresetResults(context, presets),
      });
    }
    default:
      return searchCatalog(context, { ...request, filter }, pageIndex);
  }
}
