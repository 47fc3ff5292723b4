import { OPEN_COMPOUNDS, SYNONYM_EXPANSIONS, SYNONYM_GROUPS } from './searchTextSynonyms';

/** One word of a query. */
export interface QueryTerm {
  /** The normalized word. It matches every token that starts with it. */
  word: string;
  /** The word's stem. It matches an equal token. */
  stem: string;
  /** Other wordings. Each matches when all of its stems are tokens. */
  synonyms: string[][];
  /** A leading amount or filler, as in "2 large eggs". Everyday foods match without it. */
  isOptional: boolean;
}

export const MAX_QUERY_LENGTH = 120;
const MAX_QUERY_WORD_COUNT = 12;
const STOP_WORDS = new Set(['a', 'an', 'and', 'in', 'n', 'of', 'on', 'or', 'the', 'w', 'with']);

const OPTIONAL_WORD =
  /^(\d+|one|two|three|g|oz|ml|tbsp|tsp|(gram|cup|slice|piece|bowl|can|bottle|serving)s?|glass|small|medium|large|fresh|plain|organic|homemade|regular|sliced|chopped|diced|shredded)$/;

const PLAIN_TEXT = /^[a-z ,-]*$/;
const WORD = /[a-z\u00df-\u1fff\u2c00-\ud7ff][a-z0-9\u00df-\u1fff\u2c00-\ud7ff]*|\d+%?/g;

const OPEN_COMPOUNDS_BY_JOINED_FORM = new Map(
  OPEN_COMPOUNDS.map((compound) => [compound.replace(' ', ''), compound]),
);
const JOINED_COMPOUND = new RegExp(
  `\\b(?:${[...OPEN_COMPOUNDS_BY_JOINED_FORM.keys()].join('|')})`,
  'g',
);
const COMPOUND = new RegExp(
  `[^\\s,-]+(?:-[^\\s,-]+)+|\\b(?:${OPEN_COMPOUNDS.join('|').replace(/ /g, ' ?')})`,
  'gi',
);

/** Removes accents and rewrites punctuation that belongs to a word. `text` is in lower case. */
function normalizePunctuation(text: string): string {
  return text
    .replace(/[®™©'’‘`´ʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/(\d) ?["”“]/g, '$1 inch ')
    .replace(/(\d) ?(?:%|percent\b)/g, '$1% ')
    .replace(/\b([a-z])\.(?=[a-z0-9]s?\b)/g, '$1')
    .replace(/\b([a-z]) ?& ?([a-z]s?)\b/g, '$1$2');
}

/**
 * Splits `text` into lower-case words without accents or apostrophes. "M&M's" is one word and
 * "hotdog" is two.
 */
export function splitWords(text: string): string[] {
  const lowerCaseText = text.toLowerCase();
  const plainText = PLAIN_TEXT.test(lowerCaseText)
    ? lowerCaseText
    : normalizePunctuation(lowerCaseText);
  return (
    plainText
      .replace(JOINED_COMPOUND, (joined) => OPEN_COMPOUNDS_BY_JOINED_FORM.get(joined) ?? joined)
      .match(WORD) ?? []
  );
}

/** Returns the form that a word's singular and plural share: "berri" for "berry" and "berries". */
export function stemWord(word: string): string {
  if (word.length <= 2) return word;
  const singular = word.endsWith('s') && !/[su]s$/.test(word) ? word.slice(0, -1) : word;
  if (singular.length <= 3) return singular;
  if (singular.endsWith('y')) return `${singular.slice(0, -1)}i`;
  const hasPluralVowel = singular.endsWith('e') && /(?:[iox]|[cs]h|ss)e$/.test(singular);
  return hasPluralVowel ? singular.slice(0, -1) : singular;
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Returns the stems of `text` in order, without stop words. */
export function splitStems(text: string): string[] {
  return splitWords(text)
    .filter((word) => !isStopWord(word))
    .map(stemWord);
}

/** Returns the words of `text`, then its compounds joined: "Chick-fil-A" adds "chickfila". */
export function listSearchableWords(text: string): string[] {
  const compounds = (text.match(COMPOUND) ?? [])
    .map((compound) => splitWords(compound).join(''))
    .filter((compound) => /^[a-z]+$/.test(compound));
  return [...splitWords(text), ...compounds];
}

/** Returns the distinct tokens by which a food with the label `text` is found. */
export function createSearchTokens(text: string): string[] {
  return [...new Set(listSearchableWords(text).map(stemWord))];
}

function createSynonymIndex(): Map<string, string[][]> {
  const index = new Map<string, string[][]>();
  const addSynonyms = (word: string, phrases: string[]): void => {
    const stem = stemWord(word);
    const synonyms = phrases.map((phrase) => splitWords(phrase).map(stemWord));
    index.set(stem, [...(index.get(stem) ?? []), ...synonyms]);
  };
  for (const group of SYNONYM_GROUPS) {
    for (const word of group) {
      addSynonyms(
        word,
        group.filter((other) => other !== word),
      );
    }
  }
  for (const [word, phrases] of Object.entries(SYNONYM_EXPANSIONS)) addSynonyms(word, phrases);
  return index;
}

const SYNONYMS_BY_STEM = createSynonymIndex();

/** Returns the words of `query`, stop words included. Text beyond the length limits is ignored. */
export function splitQueryWords(query: string): string[] {
  return splitWords(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORD_COUNT);
}

/** Returns the terms that a food must match. Stop words count only when there is no other word. */
export function createQueryTerms(words: string[]): QueryTerm[] {
  const contentWords = words.filter((word) => !isStopWord(word));
  const termWords = [...new Set(contentWords.length > 0 ? contentWords : words)];
  const firstRequiredIndex = termWords.findIndex((word) => !OPTIONAL_WORD.test(word));
  return termWords.map((word, index) => {
    const stem = stemWord(word);
    return {
      word,
      stem,
      synonyms: SYNONYMS_BY_STEM.get(stem) ?? [],
      isOptional: index < firstRequiredIndex,
    };
  });
}

function matchesTerm(term: QueryTerm, tokens: string[]): boolean {
  return (
    tokens.some((token) => token === term.stem || token.startsWith(term.word)) ||
    term.synonyms.some((stems) => stems.every((stem) => tokens.includes(stem)))
  );
}

/**
 * Returns a predicate over the output of `createSearchTokens` that matches words as the catalog's
 * index does, except that every term is required. A blank query matches everything;
 * a query of only symbols matches nothing.
 */
export function createQueryMatcher(query: string): (tokens: string[]) => boolean {
  if (query.trim() === '') return () => true;
  const terms = createQueryTerms(splitQueryWords(query));
  return (tokens) => terms.length > 0 && terms.every((term) => matchesTerm(term, tokens));
}
