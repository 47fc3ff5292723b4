import { createVendorKey } from '@/catalog/format';
import { splitStems, splitWords } from '@/domain/searchText';

import { keepFirstByKey } from '../collections';
import { normalizeText, toSentenceCase } from './casing';

const SIZE =
  /\(?(?<![\w.])(?:\d+ ?[-/x] ?)*\d*\.?\d+[ -]?(?:fl\.? ?oz|fluid ounces?|fo|oz|onz|oza|ounces?|lbs?|pounds?|ct|count|pk|pack|ml|liters?|litres?|ltr|l|gal|gallons?|quarts?|qt|kg|grm|ea|g(?!,? (?:of )?(?:protein|net|sugar|fiber|total|fat)))\b\.?\)?/gi;
const PACKAGING =
  /\b(net wt\.?|plastic|glass|aluminum|bottles?|cans?|box(es)?|bags?|packs?|packages?|cartons?|jars?|jugs?|tubs?|trays?|pouch(es)?|canisters?|case|each|per|total|fridge|\d+x?)\b/gi;
const TRAILING_PACKAGING =
  /(?<=\S) ((plastic|glass) )?(bottles?|cans?|fridge pack|(family|large|giant|mega|party|value) size|\d+x\d*)$/i;

/** Removes package sizes, and the packaging words that follow the first of them. */
function removePackageSize(text: string): string {
  const sizeIndex = text.search(SIZE);
  if (sizeIndex < 0) return text;
  const start = normalizeText(text.slice(0, sizeIndex)).replace(TRAILING_PACKAGING, '');
  const end = text.slice(sizeIndex).replace(SIZE, '');
  return `${start} ${start === '' ? end : end.replace(PACKAGING, '')}`;
}

/** Drops each segment whose words all occur in earlier segments. */
function removeRepeatedSegments(segments: string[]): string[] {
  const seenStems = new Set<string>();
  return segments.filter((segment) => {
    const stems = splitStems(segment);
    const isNew = stems.some((stem) => !seenStems.has(stem));
    stems.forEach((stem) => seenStems.add(stem));
    return isNew;
  });
}

const MAX_BRAND_WORD_COUNT = 5;

/** Lists the ways to split `text` after its first few words, longest start first. */
export function listLeadingPhrases(text: string): { key: string; rest: string }[] {
  const words = text.split(' ');
  const phrases = words.slice(0, MAX_BRAND_WORD_COUNT).map((_, index) => ({
    key: createVendorKey(splitWords(words.slice(0, index + 1).join(' '))),
    rest: words.slice(index + 1).join(' '),
  }));
  return keepFirstByKey(phrases, ({ key }) => key).reverse();
}

/** Removes a leading brand, unless that leaves less than a name: "Cheerios cereal" stays. */
export function removeLeadingBrand(segments: string[], brandKeys: string[]): string[] {
  const [first = '', ...others] = segments;
  const rest = listLeadingPhrases(first).find(({ key }) => brandKeys.includes(key))?.rest;
  if (rest === '' && others.length > 0) return removeLeadingBrand(others, brandKeys);
  const isWholeName = rest !== undefined && rest.includes(' ') && !/^(&|and|with|of)\b/i.test(rest);
  return isWholeName ? [rest, ...others] : segments;
}

/**
 * Returns a package's `description` in sentence case, without repeated flavors, package sizes or
 * a leading brand. `brandKeys` are the vendor keys of the brand's spellings.
 */
export function createProductName(description: string, brandKeys: string[]): string {
  const text = normalizeText(description);
  const segments = normalizeText(removePackageSize(text).replace(TRAILING_PACKAGING, '')).split(
    ', ',
  );
  const name = removeRepeatedSegments(removeLeadingBrand(segments, brandKeys)).join(', ');
  return toSentenceCase(normalizeText(name) || text);
}

const VAGUE_NAME =
  /^(bars?|bites|candy|candies|(breakfast )?cereal|chips|classic|cookies|crackers|drink|beverage|minis?|original|regular|snacks?|soda|thins|fun size|king size)$/i;

/** Puts `brand` before a name that says too little ("Bars"), and gives a leading brand its casing. */
export function includeBrand(name: string, brand: string): string {
  if (VAGUE_NAME.test(name)) return `${brand} ${name.toLowerCase()}`;
  const startsWithBrand = `${name} `.toLowerCase().startsWith(`${brand.toLowerCase()} `);
  return startsWithBrand ? brand + name.slice(brand.length) : name;
}
