import {
  EVERYDAY_TOKEN,
  FILTER_TOKENS,
  KNOWN_WORD_WEIGHT,
  createChainToken,
  createVendorToken,
} from '@/catalog/format';
import { createSearchTokens, listSearchableWords, splitWords } from '@/domain/searchText';

import { addCount } from './collections';
import type { RankedFood } from './rankFoods';
import { isDrink } from './sourceFood';
import type { VendorProfile } from './vendorProfiles';

/** What one food adds to the weight of each word in its name. Keywords add 1. */
const WORD_WEIGHTS = {
  everyday: 8000,
  generic: KNOWN_WORD_WEIGHT,
  wellKnownVendor: 4,
  otherVendor: 1,
};

export function getVendorText({ name, aliases, keys }: VendorProfile): string {
  return [name, ...aliases, ...keys].join(', ');
}

function getNameText({ food, vendor }: RankedFood): string {
  return [vendor ? getVendorText(vendor) : '', food.name, ...(food.aliases ?? [])].join(', ');
}

/** Returns the tokens that `food_index` holds for one food. */
export function listIndexTokens(rankedFood: RankedFood): string[] {
  const { food, vendor } = rankedFood;
  const tokens = createSearchTokens(`${getNameText(rankedFood)}, ${food.keywords ?? ''}`);
  if (food.everydayIndex !== undefined) tokens.push(EVERYDAY_TOKEN);
  if (isDrink(food)) tokens.push(FILTER_TOKENS.drinks);
  if (vendor) tokens.push(...vendor.keys.map(createVendorToken));
  if (vendor?.source === 'brand') tokens.push(FILTER_TOKENS.brands);
  if (vendor?.source === 'restaurant') {
    tokens.push(FILTER_TOKENS.restaurants, createChainToken(splitWords(vendor.name)));
  }
  return tokens;
}

/** USDA's spelling is trusted over a label's, and an everyday food is the likeliest target. */
function getWordWeight({ food, vendor }: RankedFood): number {
  if (vendor) return vendor.isWellKnown ? WORD_WEIGHTS.wellKnownVendor : WORD_WEIGHTS.otherVendor;
  return food.everydayIndex === undefined ? WORD_WEIGHTS.generic : WORD_WEIGHTS.everyday;
}

/** Returns every searchable word and vendor token with the total weight of its foods. */
export function createVocabulary(foods: RankedFood[]): [string, number][] {
  const weights = new Map<string, number>();
  for (const rankedFood of foods) {
    const { food, vendor } = rankedFood;
    const nameWords = listSearchableWords(getNameText(rankedFood));
    for (const word of new Set(nameWords)) addCount(weights, word, getWordWeight(rankedFood));
    for (const word of listSearchableWords(food.keywords ?? '')) addCount(weights, word);
    for (const key of vendor?.keys ?? []) addCount(weights, createVendorToken(key));
  }
  return [...weights];
}
