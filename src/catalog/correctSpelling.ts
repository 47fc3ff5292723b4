import { stemWord } from '@/domain/searchText';

import { KNOWN_WORD_WEIGHT } from './format';
import type { CatalogDatabase } from './types';
import { readWeights, type VocabularyMatches } from './vocabulary';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const CORRECTABLE_WORD = /^[a-z]{4,20}$/;
const MAX_CORRECTED_WORD_COUNT = 5;
const MIN_SPLIT_PART_LENGTH = 3;

/** How many times heavier than a rare word its correction must be. */
const MIN_WEIGHT_RATIO = 40;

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

/** Returns the weight of `edit` as a replacement for `word`, discounted for unlikely typos. */
function weighEdit(word: string, edit: string, weights: Map<string, number>): number {
  const parts = edit.split(' ');
  const weight = Math.min(...parts.map((part) => weights.get(part) ?? 0));
  if (weight === 0 || stemWord(edit) === stemWord(word)) return 0;
  if (parts.length > 1) return weight / 50;
  return edit[0] === word[0] ? weight : weight / 10;
}

async function listCorrections(
  database: CatalogDatabase,
  words: string[],
  { completions }: VocabularyMatches,
  hasResults: boolean,
): Promise<Correction[]> {
  const suspects = words
    .map((word, index) => ({ word, index, originalWeight: completions.get(word)?.weight ?? 0 }))
    .filter(({ word }) => CORRECTABLE_WORD.test(word))
    .filter(({ originalWeight }) => !hasResults || originalWeight < KNOWN_WORD_WEIGHT)
    .slice(0, MAX_CORRECTED_WORD_COUNT)
    .map((suspect) => ({ ...suspect, edits: listEdits(suspect.word) }));
  const joinedWords = hasResults ? [] : words.slice(1).map((word, index) => words[index] + word);
  if (suspects.length + joinedWords.length === 0) return [];

  const editedWords = suspects.flatMap(({ edits }) => edits.join(' ').split(' '));
  const weights = await readWeights(database, [...editedWords, ...joinedWords]);

  const joins = joinedWords.map((text, index) => {
    return { index, wordCount: 2, text, weight: weights.get(text) ?? 0, originalWeight: 1 };
  });
  const replacements = suspects.map(({ word, index, originalWeight, edits }) => {
    const best = { index, wordCount: 1, text: word, weight: 0, originalWeight };
    for (const text of edits) {
      if (!weights.has(text) && !text.includes(' ')) continue;
      const weight = weighEdit(word, text, weights);
      if (weight > best.weight) Object.assign(best, { text, weight });
    }
    return best;
  });
  return [...joins, ...replacements].filter(
    ({ weight, originalWeight }) => weight > originalWeight * MIN_WEIGHT_RATIO,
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
