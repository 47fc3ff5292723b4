import { stemWord } from '@/domain/searchText';

import { KNOWN_WORD_WEIGHT } from './format';
import type { CatalogDatabase } from './types';
import { readWeights, type VocabularyMatches } from './vocabulary';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const CORRECTABLE_WORD = /^[a-z]{4,20}$/;
const MAX_CORRECTED_WORD_COUNT = 5;
const MIN_SPLIT_PART_LENGTH = 3;
const MIN_SOUNDALIKE_LENGTH = 7;

/** How many times heavier than a word its correction must be. */
const MIN_WEIGHT_RATIOS = { withResults: 40, withoutResults: 2 };

interface Correction {
  index: number;
  /** The number of query words that `text` replaces. */
  wordCount: number;
  text: string;
  weight: number;
  /** The weight of the replaced word, including the words that it is a prefix of. */
  originalWeight: number;
}

/** Lists the texts one deletion, swap, substitution, insertion or space away from `word`. */
function listEdits(word: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= word.length; index++) {
    const start = word.slice(0, index);
    const end = word.slice(index);
    const rest = end.slice(1);
    edits.push(start + rest, start + rest.slice(0, 1) + end.slice(0, 1) + rest.slice(1));
    for (const letter of ALPHABET) edits.push(start + letter + rest, start + letter + end);
    if (Math.min(start.length, end.length) >= MIN_SPLIT_PART_LENGTH) edits.push(`${start} ${end}`);
  }
  return edits;
}

/** Returns the consonants that misspellings by ear keep: "cntlp" for "cantelope" and "cantaloupe". */
function getConsonants(word: string): string {
  return word.replace(/[aeiouyhw]/g, '').replace(/(.)\1/g, '$1');
}

/** Returns the likeliest replacement of `word`. Unlikely kinds of typo count for less. */
function findReplacement(
  word: string,
  edits: string[],
  weights: Map<string, number>,
): Pick<Correction, 'text' | 'weight'> {
  let best = { text: word, weight: 0 };
  const consider = (text: string, weight: number): void => {
    if (weight > best.weight && stemWord(text) !== stemWord(word)) best = { text, weight };
  };
  const getWeight = (text: string): number => weights.get(text) ?? 0;

  for (const edit of edits) {
    if (edit.includes(' ')) consider(edit, Math.min(...edit.split(' ').map(getWeight)) / 50);
    else consider(edit, getWeight(edit) / (edit[0] === word[0] ? 1 : 10));
  }
  if (word.length >= MIN_SOUNDALIKE_LENGTH) {
    const consonants = getConsonants(word);
    weights.forEach((weight, text) => {
      if (getConsonants(text) === consonants) consider(text, weight / 20);
    });
  }
  return best;
}

async function listCorrections(
  database: CatalogDatabase,
  words: string[],
  { completions, vendorTokensByWord }: VocabularyMatches,
  hasResults: boolean,
): Promise<Correction[]> {
  const suspects = words
    .map((word, index) => ({ word, index, originalWeight: completions.get(word)?.weight ?? 0 }))
    .filter(({ word, originalWeight }) => {
      const isKnown = originalWeight >= KNOWN_WORD_WEIGHT || vendorTokensByWord.has(word);
      return CORRECTABLE_WORD.test(word) && !(hasResults && isKnown);
    })
    .slice(0, MAX_CORRECTED_WORD_COUNT)
    .map((suspect) => ({ ...suspect, edits: listEdits(suspect.word) }));
  const joinedWords = hasResults ? [] : words.slice(1).map((word, index) => words[index] + word);
  if (suspects.length + joinedWords.length === 0) return [];

  const weights = await readWeights(
    database,
    [...suspects.flatMap(({ edits }) => edits.join(' ').split(' ')), ...joinedWords],
    suspects
      .filter(({ word }) => word.length >= MIN_SOUNDALIKE_LENGTH)
      .map(({ word }) => word.slice(0, 2)),
  );
  const joins = joinedWords.map((text, index) => {
    return { index, wordCount: 2, text, weight: weights.get(text) ?? 0, originalWeight: 1 };
  });
  const replacements = suspects.map(({ word, index, originalWeight, edits }) => {
    return { index, wordCount: 1, originalWeight, ...findReplacement(word, edits, weights) };
  });
  const minRatio = hasResults ? MIN_WEIGHT_RATIOS.withResults : MIN_WEIGHT_RATIOS.withoutResults;
  return [...joins, ...replacements].filter(
    ({ weight, originalWeight }) => weight > originalWeight * minRatio,
  );
}

/**
 * Returns `words` with likely typos replaced, or null when there is none. When the query
 * `hasResults`, only rare words are suspect. Every unknown word is replaced; if all words are
 * known, only the most likely correction is applied.
 */
export async function correctSpelling(
  database: CatalogDatabase,
  words: string[],
  vocabulary: VocabularyMatches,
  hasResults: boolean,
): Promise<string[] | null> {
  const corrections = await listCorrections(database, words, vocabulary, hasResults);
  if (corrections.length === 0) return null;

  const getLikelihood = ({ weight, originalWeight }: Correction): number =>
    weight / (originalWeight + 1);
  corrections.sort((first, second) => getLikelihood(second) - getLikelihood(first));
  const correctedWords = [...words];
  corrections.forEach(({ index, wordCount, text, originalWeight }, order) => {
    const isApplicable =
      order === 0 || (originalWeight === 0 && correctedWords[index] === words[index]);
    if (!isApplicable) return;
    correctedWords.fill('', index, index + wordCount);
    correctedWords[index] = text;
  });
  return correctedWords.join(' ').split(' ').filter(Boolean);
}
