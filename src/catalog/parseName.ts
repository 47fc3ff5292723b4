import { splitStems } from '@/domain/searchText';

export interface ParsedName {
  stems: string[];
  /** The number of stems before the first comma, parenthesis or "with". */
  headLength: number;
  /** Equal for names that differ only in word order, punctuation or plurals. */
  signature: string;
  /** Like `signature`, but equal for all sizes of one product too. */
  productSignature: string;
}

const SIZE_STEM =
  /^(\d+|oz|fl|ml|inch|ct|count|pc|piece|small|medium|large|regular|kid|short|tall|grande|venti|trenta|footlong)$/;
const MAX_CACHED_NAME_COUNT = 5000;

/** Consecutive keystrokes share most candidates, and parsing is most of the cost of ranking. */
const parsedNames = new Map<string, ParsedName>();

export function isSizeStem(stem: string): boolean {
  return SIZE_STEM.test(stem);
}

export function parseName(name: string): ParsedName {
  const cached = parsedNames.get(name);
  if (cached) return cached;

  const headEnd = name.search(/[,(]| with /);
  const head = splitStems(headEnd < 0 ? name : name.slice(0, headEnd));
  const stems = headEnd < 0 ? head : head.concat(splitStems(name.slice(headEnd)));
  // USDA's "Apple, raw" is the everyday table's "Apple".
  const sortedStems = stems.filter((stem) => stem !== 'raw').sort();
  const parsed = {
    stems,
    headLength: head.length,
    signature: sortedStems.join(' '),
    productSignature: sortedStems.filter((stem) => !isSizeStem(stem)).join(' '),
  };

  if (parsedNames.size >= MAX_CACHED_NAME_COUNT) parsedNames.clear();
  parsedNames.set(name, parsed);
  return parsed;
}
