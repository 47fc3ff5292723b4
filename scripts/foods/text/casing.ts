import { readCurationTable } from '../readTable';

const MINOR_WORDS = new Set(['a', 'and', 'by', 'de', 'for', 'in', 'of', 'on', 'the', 'to', 'with']);

const PROPER_SPELLINGS = new Map(
  readCurationTable('properNames.csv', ['spelling']).flatMap(({ spelling }) => {
    const key = spelling.toLowerCase();
    return [key, key.replace(/'/g, '')].map((variant) => [variant, spelling] as const);
  }),
);
const PROPER_NAME = new RegExp(
  `\\b(?:${[...PROPER_SPELLINGS.keys()]
    .sort((first, second) => second.length - first.length)
    .map((key) => key.replace(/\./g, '\\.'))
    .join('|')})(?![\\p{L}\\d])`,
  'gu',
);

/** Collapses spaces, unifies quotes and removes trademark signs and stray separators. */
export function normalizeText(text: string): string {
  return text
    .replace(/[®™©*†\p{C}\uFFFD]/gu, (character) => (/\s/.test(character) ? ' ' : ''))
    .replace(/[’‘`´]/g, "'")
    .replace(/[“”]|""/g, '"')
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?(?:(?<!\d),|,(?!\d))[ ,]*/g, ', ')
    .replace(/^[\s,;:|/-]+|[\s,;:|/&(-]+$/g, '');
}

export function capitalizeFirstLetter(text: string): string {
  return text.replace(/^[("'!¡]?\p{Ll}/u, (start) => start.toUpperCase());
}

function capitalizeAfterMc(text: string): string {
  return text.replace(
    /\bmc([a-z])(?=[a-z]{2})/gi,
    (_, letter: string) => `Mc${letter.toUpperCase()}`,
  );
}

/** Gives the lower-case words of `text` the spellings in `curation/properNames.csv`. */
export function capitalizeProperNames(text: string): string {
  const withProperNames = text
    .replace(PROPER_NAME, (match) => PROPER_SPELLINGS.get(match) ?? match)
    .replace(/\b(?:[a-z]\.)+[a-z]\b/g, (initials) => initials.toUpperCase());
  return capitalizeFirstLetter(capitalizeAfterMc(withProperNames));
}

export function toSentenceCase(text: string): string {
  return capitalizeProperNames(text.toLowerCase());
}

/** Converts a company name to title case. Short words without a vowel count as initials. */
export function toTitleCase(text: string): string {
  const titleCase = text.toLowerCase().replace(/[\p{L}']+/gu, (word: string, offset: number) => {
    if (offset > 0 && MINOR_WORDS.has(word) && text[offset - 1] === ' ') return word;
    if (/^(?!(mrs?|dr|st|mt|ms)$)[b-df-hj-np-tv-xz]{2,4}$/.test(word)) return word.toUpperCase();
    return capitalizeFirstLetter(word).replace(
      /^[OD]'\p{Ll}{2}/u,
      (start) => start.slice(0, 3).toUpperCase() + start.slice(3),
    );
  });
  return capitalizeAfterMc(titleCase);
}
