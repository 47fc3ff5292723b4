import { parseBarcode } from '@/domain/barcode';
import { createQueryTerms, splitQueryWords, type QueryTerm } from '@/domain/searchText';

import { correctSpelling } from './correctSpelling';
import { createMatchExpression, joinTokens } from './matchExpression';
import { rankCandidates, type Candidate } from './rankCandidates';
import { readFoods } from './readFoods';
import type { CatalogDatabase, FoodSearchPage, FoodSearchRequest } from './types';
import { readVocabulary, type VocabularyMatches } from './vocabulary';

export const PAGE_SIZE = 30;

/** How many matches are reranked: overall, and within the brands or chains that a query names. */
const GENERAL_WINDOW_SIZE = 150;
const VENDOR_WINDOW_SIZE = 150;

/** The best matches of a query by static rank. The remaining matches follow in static order. */
interface CandidateWindow {
  terms: QueryTerm[];
  vocabulary: VocabularyMatches;
  expression: string;
  candidates: Candidate[];
}

function selectMatches(isVendorNamed: 0 | 1, limit: number): string {
  return `SELECT * FROM (
    SELECT rowid AS food_rank, ${isVendorNamed} AS is_named FROM food_index
    WHERE food_index MATCH ? ORDER BY rowid LIMIT ${limit})`;
}

const SELECT_CANDIDATES = `
  SELECT foods.rank, foods.name, aliases, vendors.name AS vendor, prior, isVendorNamed
  FROM (
    SELECT food_rank, max(is_named) AS isVendorNamed
    FROM (${selectMatches(0, GENERAL_WINDOW_SIZE)} UNION ALL ${selectMatches(1, VENDOR_WINDOW_SIZE)})
    GROUP BY food_rank)
  CROSS JOIN foods ON foods.rank = food_rank
  LEFT JOIN vendors ON vendors.id = foods.vendor_id`;

/** An empty phrase, which matches no row. */
const NO_MATCH_EXPRESSION = '""';

async function readWindow(
  database: CatalogDatabase,
  words: string[],
  request: FoodSearchRequest,
): Promise<CandidateWindow> {
  const terms = createQueryTerms(words);
  const vocabulary = await readVocabulary(database, words);
  const expression = createMatchExpression(terms, vocabulary, request);
  if (terms.length === 0) return { terms, vocabulary, expression, candidates: [] };

  const { vendorTokens } = vocabulary;
  const vendorExpression =
    vendorTokens.length > 0
      ? `${joinTokens(vendorTokens, 'OR')} AND ${expression}`
      : NO_MATCH_EXPRESSION;
  const candidates = await database.getAllAsync<Candidate>(SELECT_CANDIDATES, [
    expression,
    vendorExpression,
  ]);
  return { terms, vocabulary, expression, candidates };
}

/** Returns the ranks of the matches outside `window`, in static order. */
async function readRemainingRanks(
  database: CatalogDatabase,
  { expression, candidates }: CandidateWindow,
  offset: number,
  limit: number,
): Promise<number[]> {
  const rows = await (expression === ''
    ? database.getAllAsync<{ rank: number }>(
        'SELECT rank FROM foods ORDER BY rank LIMIT ? OFFSET ?',
        [limit, offset],
      )
    : database.getAllAsync<{ rank: number }>(
        `SELECT rowid AS rank FROM food_index
         WHERE food_index MATCH ? AND rowid NOT IN (SELECT value FROM json_each(?))
         ORDER BY rowid LIMIT ? OFFSET ?`,
        [expression, JSON.stringify(candidates.map(({ rank }) => rank)), limit, offset],
      ));
  return rows.map(({ rank }) => rank);
}

async function readPage(
  database: CatalogDatabase,
  window: CandidateWindow,
  pageIndex: number,
): Promise<Omit<FoodSearchPage, 'correctedQuery'>> {
  const { candidates, terms, vocabulary } = window;
  const start = pageIndex * PAGE_SIZE;
  // One rank beyond the page shows whether another page exists.
  const ranks = rankCandidates(candidates, { ...vocabulary, terms }).slice(
    start,
    start + PAGE_SIZE + 1,
  );
  const isWindowComplete = terms.length > 0 && candidates.length < GENERAL_WINDOW_SIZE;
  if (ranks.length <= PAGE_SIZE && !isWindowComplete) {
    const offset = Math.max(0, start - candidates.length);
    const limit = PAGE_SIZE + 1 - ranks.length;
    ranks.push(...(await readRemainingRanks(database, window, offset, limit)));
  }
  const foods = await readFoods(database, 'rank', ranks.slice(0, PAGE_SIZE));
  return { foods, hasMore: ranks.length > PAGE_SIZE };
}

export async function searchFoods(
  database: CatalogDatabase,
  request: FoodSearchRequest,
): Promise<FoodSearchPage> {
  const { query, pageIndex = 0 } = request;
  const barcode = parseBarcode(query);
  if (barcode.ok) {
    const gtins = pageIndex === 0 ? barcode.gtins.map(Number) : [];
    const foods = await readFoods(database, 'gtin', gtins);
    const distinctFoods = [...new Map(foods.map((food) => [food.id, food])).values()];
    return { foods: distinctFoods, hasMore: false, correctedQuery: null };
  }

  const words = splitQueryWords(query);
  if (words.length === 0 && query.trim() !== '') {
    return { foods: [], hasMore: false, correctedQuery: null };
  }

  const window = await readWindow(database, words, request);
  const matchCount = window.candidates.length;
  if (words.length > 0 && matchCount < GENERAL_WINDOW_SIZE) {
    const correctedWords = await correctSpelling(
      database,
      words,
      window.vocabulary,
      matchCount > 0,
    );
    const corrected = correctedWords && (await readWindow(database, correctedWords, request));
    if (corrected && corrected.candidates.length > matchCount) {
      const page = await readPage(database, corrected, pageIndex);
      return { ...page, correctedQuery: correctedWords.join(' ') };
    }
  }
  return { ...(await readPage(database, window, pageIndex)), correctedQuery: null };
}
