import { groupBy } from '@/domain/groupBy';
import { isStopWord, splitWords } from '@/domain/searchText';

import { addCount } from './collections';
import type { SourceFood, Vendor } from './sourceFood';
import { toTitleCase } from './text/casing';
import { findWellKnownVendor, getVendorKey } from './vendorNames';

/** A brand or chain with its spellings unified. */
export interface VendorProfile extends Vendor {
  aliases: string[];
  /** The vendor keys by which a query names it. Empty when its name is an ordinary food phrase. */
  keys: string[];
  /** The starting `prior` of its foods. */
  prior: number;
  isWellKnown: boolean;
  signatureItems: string[];
  foods: SourceFood[];
}

const MAX_PHRASE_WORD_COUNT = 4;
/** How many occurrences a phrase counts for: "Whopper" at Burger King outweighs Whoppers. */
const OCCURRENCE_WEIGHTS = { generic: 30, wellKnownChain: 10, otherVendor: 1 };
/** A key names a vendor when it has at least this many foods per occurrence in other names. */
const MIN_FOODS_PER_OCCURRENCE = 0.5;

const DESCRIPTIVE_ENDING =
  /( (&|and|american|asian|bagels?|bakery|bar|brewery|burgers?|cafe|co\.?|coffee|company|creamery|deli|diner|eatery|farms?|foods?|fresh|frozen|custard|steakburgers|grille?|house|ice cream|italian|kitchen|market|mexican|organics?|pizza|pizzeria|restaurants?|sandwiches|steakhouse|subs|tavern|yogurt|philly steaks))+$/i;

/** Prefers the most frequent spelling, and a mixed-case one over title case made from capitals. */
function chooseSpelling(foods: SourceFood[]): string {
  const spellings = [...groupBy(foods, ({ vendor }) => vendor?.name ?? '')]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([spelling]) => spelling);
  const [mostFrequent = ''] = spellings;
  const mixedCase = spellings.find(
    (spelling) =>
      spelling.toUpperCase() === mostFrequent.toUpperCase() && /^\P{Ll}.*\p{Ll}/u.test(spelling),
  );
  return mixedCase ?? toTitleCase(mostFrequent);
}

function createProfile(source: Vendor['source'], foods: SourceFood[]): VendorProfile {
  const publishedName = foods[0]?.vendor?.name ?? '';
  const wellKnown = findWellKnownVendor(source, getVendorKey(publishedName));
  const name = wellKnown?.name ?? (source === 'brand' ? chooseSpelling(foods) : publishedName);
  const { aliases = [], signatureItems = [] } = wellKnown ?? {};
  const shortNames = wellKnown ? aliases : [name.replace(DESCRIPTIVE_ENDING, '')];
  const keys = [name, ...shortNames]
    .map(getVendorKey)
    .flatMap((key) => [key, key.replace(/s$/, '')]);
  const minorPrior = source === 'restaurant' ? 16 : 10 + 3.5 * Math.log10(foods.length);
  const prior = wellKnown ? 30 + 8 * wellKnown.popularity : minorPrior;
  return {
    source,
    name,
    aliases,
    keys: [...new Set(keys)],
    prior,
    isWellKnown: wellKnown !== undefined,
    signatureItems,
    foods,
  };
}

function getOccurrenceWeight(vendor: Vendor | null): number {
  if (!vendor) return OCCURRENCE_WEIGHTS.generic;
  const isWellKnownChain =
    vendor.source === 'restaurant' && findWellKnownVendor('restaurant', getVendorKey(vendor.name));
  return isWellKnownChain ? OCCURRENCE_WEIGHTS.wellKnownChain : OCCURRENCE_WEIGHTS.otherVendor;
}

/** Counts how often each of `keys` occurs as a phrase in the name of another vendor's food. */
function countOccurrences(foods: SourceFood[], keys: Set<string>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { name, vendor } of foods) {
    const ownKey = vendor ? getVendorKey(vendor.name) : '';
    const words = splitWords(name).filter((word) => !isStopWord(word));
    for (let start = 0; start < words.length; start++) {
      let phrase = '';
      for (const word of words.slice(start, start + MAX_PHRASE_WORD_COUNT)) {
        phrase += word;
        if (keys.has(phrase) && !ownKey.startsWith(phrase)) {
          addCount(counts, phrase, getOccurrenceWeight(vendor));
        }
      }
    }
  }
  return counts;
}

/** Lists what a user types on the way to a plain food's word. "ch" must not go to C&H. */
function listGenericPrefixes(foods: SourceFood[]): Set<string> {
  const words = new Set(foods.flatMap(({ name, vendor }) => (vendor ? [] : splitWords(name))));
  return new Set([...words].flatMap((word) => [...word].map((_, length) => word.slice(0, length))));
}

/** Returns the vendors of `foods`, best known first. */
export function createVendorProfiles(foods: SourceFood[]): VendorProfile[] {
  const profiles = (['restaurant', 'brand'] as const).flatMap((source) => {
    const sourceFoods = foods.filter(({ vendor }) => vendor?.source === source);
    const groups = groupBy(sourceFoods, ({ vendor }) => getVendorKey(vendor?.name ?? ''));
    return [...groups.values()].map((group) => createProfile(source, group));
  });

  const occurrences = countOccurrences(foods, new Set(profiles.flatMap(({ keys }) => keys)));
  const genericPrefixes = listGenericPrefixes(foods);
  for (const profile of profiles) {
    const curatedKeys = findWellKnownVendor(profile.source, getVendorKey(profile.name))?.keys ?? [];
    const isDistinctive = (key: string): boolean =>
      !genericPrefixes.has(key) &&
      profile.foods.length >= (occurrences.get(key) ?? 0) * MIN_FOODS_PER_OCCURRENCE;
    profile.keys = profile.keys.filter((key) => curatedKeys.includes(key) || isDistinctive(key));
  }
  return profiles.sort(
    (first, second) => second.prior - first.prior || first.name.localeCompare(second.name, 'en'),
  );
}
