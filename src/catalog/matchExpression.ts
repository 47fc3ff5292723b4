/** Builds FTS5 MATCH expressions. Words hold no quotes, so a quoted word is always plain text. */
import { splitWords, type QueryTerm } from '@/domain/searchText';

import { FILTER_TOKENS, createChainToken, createVendorKey, createVendorToken } from './format';
import type { FoodSearchRequest } from './types';

const MAX_VENDOR_WORD_COUNT = 5;

function createTermExpression({ word, stem, synonyms }: QueryTerm): string {
  const alternatives = [
    `"${word}"*`,
    ...(stem === word ? [] : [`"${stem}"`]),
    ...synonyms.map((stems) => `("${stems.join('" AND "')}")`),
  ];
  return `(${alternatives.join(' OR ')})`;
}

/** Matches the foods that have all `terms` and pass the request's filters. Empty matches all. */
export function createMatchExpression(
  terms: QueryTerm[],
  { filter = 'all', restaurant }: Omit<FoodSearchRequest, 'query'>,
): string {
  return [
    ...terms.map(createTermExpression),
    ...(filter === 'all' ? [] : [`"${FILTER_TOKENS[filter]}"`]),
    ...(restaurant === undefined ? [] : [`"${createChainToken(splitWords(restaurant))}"`]),
  ].join(' AND ');
}

/** Matches the foods of every brand or chain that consecutive `words` name. */
export function createVendorExpression(words: string[]): string {
  const tokens = new Set<string>();
  for (let start = 0; start < words.length; start++) {
    const lastEnd = Math.min(words.length, start + MAX_VENDOR_WORD_COUNT);
    for (let end = start + 1; end <= lastEnd; end++) {
      tokens.add(createVendorToken(createVendorKey(words.slice(start, end))));
    }
  }
  return `("${[...tokens].join('" OR "')}")`;
}
