/** Builds FTS5 MATCH expressions. Words hold no quotes, so a quoted word is always plain text. */
import { splitWords, stemWord, type QueryTerm } from '@/domain/searchText';

import {
  EVERYDAY_TOKEN,
  FILTER_TOKENS,
  MAX_INDEXED_PREFIX_LENGTH,
  createChainToken,
} from './format';
import type { FoodSearchRequest } from './types';
import type { VocabularyMatches } from './vocabulary';

export function joinTokens(tokens: Iterable<string>, operator: 'AND' | 'OR'): string {
  return `("${[...tokens].join(`" ${operator} "`)}")`;
}

function createTermExpression(
  term: QueryTerm,
  { completions, vendorTokensByWord }: VocabularyMatches,
): string {
  const completedWords = completions.get(term.word)?.words ?? [];
  // The vendor's token lets "body armor" match BodyArmor, whose label has neither word.
  const vendorTokens = vendorTokensByWord.get(term.word) ?? [];
  const alternatives = [
    joinTokens(new Set([term.stem, ...completedWords.map(stemWord), ...vendorTokens]), 'OR'),
    ...(term.word.length <= MAX_INDEXED_PREFIX_LENGTH ? [`"${term.word}"*`] : []),
    ...term.synonyms.map((stems) => joinTokens(stems, 'AND')),
    ...(term.isOptional ? [`"${EVERYDAY_TOKEN}"`] : []),
  ];
  return `(${alternatives.join(' OR ')})`;
}

/** Matches the foods that have all `terms` and pass the request's filters. Empty matches all. */
export function createMatchExpression(
  terms: QueryTerm[],
  vocabulary: VocabularyMatches,
  { filter = 'all', restaurant }: Omit<FoodSearchRequest, 'query'>,
): string {
  return [
    ...terms.map((term) => createTermExpression(term, vocabulary)),
    ...(filter === 'all' ? [] : [`"${FILTER_TOKENS[filter]}"`]),
    ...(restaurant === undefined ? [] : [`"${createChainToken(splitWords(restaurant))}"`]),
  ].join(' AND ');
}
