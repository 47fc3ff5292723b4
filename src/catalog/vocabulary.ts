import {
  createVendorKey,
  createVendorToken,
  KNOWN_WORD_WEIGHT,
  MAX_INDEXED_PREFIX_LENGTH,
} from './format';
import type { CatalogDatabase } from './types';

const MAX_VENDOR_WORD_COUNT = 5;

/** What the catalog's vocabulary holds for the words of one query. */
export interface VocabularyMatches {
  /** For each word too long for the prefix index: the words that start with it. */
  completions: Map<string, { words: string[]; weight: number }>;
  /** The index tokens of the brands and chains that consecutive query words name. */
  vendorTokens: string[];
  /** For each word that is part of such a name: that vendor's tokens. */
  vendorTokensByWord: Map<string, string[]>;
  /** The whole query is the name of a brand or chain. */
  isVendorOnly: boolean;
}

/** Returns the tokens of a vendor called `words`, which users also type in the plural: "oreos". */
function listVendorTokens(words: string[]): string[] {
  const key = createVendorKey(words);
  return [key, key.replace(/s$/, '')].map(createVendorToken);
}

/** Returns every run of consecutive `words` that is short enough to name a vendor. */
export function listPhrases(words: string[]): string[][] {
  return words.flatMap((_, start) => {
    const longest = words.slice(start, start + MAX_VENDOR_WORD_COUNT);
    return longest.map((_word, index) => longest.slice(0, index + 1));
  });
}

/**
 * Looks up the completions of `words` and the vendors that they name. FTS5 reads every match of
 * an unindexed prefix before it returns the first, whereas a list of whole words stops at LIMIT.
 */
export async function readVocabulary(
  database: CatalogDatabase,
  words: string[],
): Promise<VocabularyMatches> {
  const prefixRanges = words
    .filter((word) => word.length > MAX_INDEXED_PREFIX_LENGTH)
    .map((word) => [word, `${word}\uffff`]);
  const phrases = listPhrases(words).map((phrase) => ({
    phrase,
    tokens: listVendorTokens(phrase),
  }));
  const possibleTokens = new Set(phrases.flatMap(({ tokens }) => tokens));
  const exactRanges = [...possibleTokens].map((token) => [token, token]);
  const rows = await database.getAllAsync<{ start: string; words: string; weight: number }>(
    `SELECT value ->> 0 AS start, group_concat(word, ' ') AS words, sum(weight) AS weight
     FROM json_each(?) AS ranges CROSS JOIN words ON word BETWEEN value ->> 0 AND value ->> 1
     GROUP BY ranges.key`,
    [JSON.stringify([...prefixRanges, ...exactRanges])],
  );

  const vendorTokens = rows.map(({ start }) => start).filter((start) => possibleTokens.has(start));
  const vendorTokensByWord = new Map<string, string[]>();
  for (const { phrase, tokens } of phrases) {
    for (const token of tokens.filter((candidate) => vendorTokens.includes(candidate))) {
      for (const word of phrase) {
        vendorTokensByWord.set(word, [...(vendorTokensByWord.get(word) ?? []), token]);
      }
    }
  }
  return {
    vendorTokensByWord,
    completions: new Map(
      rows.map((row) => [row.start, { words: row.words.split(' '), weight: row.weight }]),
    ),
    vendorTokens,
    isVendorOnly: listVendorTokens(words).some((token) => vendorTokens.includes(token)),
  };
}

/** Returns the weights of those `words` that exist, and of the known words with one of `prefixes`. */
export async function readWeights(
  database: CatalogDatabase,
  words: string[],
  prefixes: string[],
): Promise<Map<string, number>> {
  const rows = await database.getAllAsync<{ word: string; weight: number }>(
    `SELECT word, weight FROM json_each(?) CROSS JOIN words ON word = value
     UNION ALL
     SELECT word, weight FROM json_each(?) CROSS JOIN words ON word BETWEEN value AND value || '~'
     WHERE weight >= ${KNOWN_WORD_WEIGHT}`,
    [JSON.stringify(words), JSON.stringify(prefixes)],
  );
  return new Map(rows.map(({ word, weight }) => [word, weight]));
}
