import { isStopWord, splitWords, stemWord, type QueryTerm } from '@/domain/searchText';

import { ALIAS_SEPARATOR } from './format';

export interface Candidate {
  rank: number;
  name: string;
  aliases: string | null;
  vendor: string | null;
  /** The query-independent score from the build, 0 to 100. */
  prior: number;
  /** 1 when the query names the food's brand or chain. */
  isVendorNamed: 0 | 1;
}

/** Points added to a candidate's prior. */
const WEIGHTS = {
  namedVendor: 45,
  /** Every word of the name is in the query. */
  wholeName: 16,
  /** Every word before the name's first comma is in the query. */
  wholeHead: 8,
  /** The last word before the first comma, usually the noun, is in the query. */
  headNoun: 6,
  alias: -5,
  extraHeadWord: -4,
  extraQualifierWord: -1.5,
  /** The last term is only the start of a word; it may still be being typed. */
  lastTermPrefix: -9,
  earlierTermPrefix: -14,
  /** The term matches only a hidden keyword or a vendor that the query does not name. */
  indirectTerm: -18,
  repeatedProduct: -14,
  repeatedName: -5,
  repeatedVendor: -2,
};

interface ParsedName {
  stems: string[];
  /** The number of stems before the first comma or parenthesis. */
  headLength: number;
  /** Equal for names that differ only in word order, numbers or size. */
  signature: string;
}

const SIZE_STEM =
  /^(\d+|oz|fl|ml|inch|ct|pc|piec|piece|small|medium|large|regular|kid|short|tall|grande|venti|trenta)$/;
const MAX_CACHED_NAME_COUNT = 5000;

/** Consecutive keystrokes share most candidates, and parsing is most of the cost of ranking. */
const parsedNames = new Map<string, ParsedName>();

function splitStems(text: string): string[] {
  return splitWords(text)
    .filter((word) => !isStopWord(word))
    .map(stemWord);
}

function parseName(name: string): ParsedName {
  const cached = parsedNames.get(name);
  if (cached) return cached;

  const headEnd = name.search(/[,(]| with | w\/ /);
  const head = splitStems(headEnd < 0 ? name : name.slice(0, headEnd));
  const stems = headEnd < 0 ? head : head.concat(splitStems(name.slice(headEnd)));
  const signature = stems
    .filter((stem) => !SIZE_STEM.test(stem))
    .sort()
    .join(' ');
  const parsed = { stems, headLength: head.length, signature };

  if (parsedNames.size >= MAX_CACHED_NAME_COUNT) parsedNames.clear();
  parsedNames.set(name, parsed);
  return parsed;
}

/** Returns the members of `stems` that `term` matches as whole words, or null when it does not. */
function findWholeMatch(term: QueryTerm, stems: string[]): string[] | null {
  if (stems.includes(term.stem)) return [term.stem];
  for (const synonym of term.synonyms) {
    if (synonym.every((stem) => stems.includes(stem))) return synonym;
  }
  const index = stems.findIndex((stem, start) => stem + stems[start + 1] === term.stem);
  return index < 0 ? null : stems.slice(index, index + 2);
}

/** Scores how closely `name` corresponds to `terms`. `vendorStems` are those of a named vendor. */
function scoreName(name: ParsedName, terms: QueryTerm[], vendorStems: string[] | null): number {
  const matchedStems = vendorStems ? [...vendorStems] : [];
  let score = 0;

  terms.forEach((term, index) => {
    const wholeMatch = findWholeMatch(term, name.stems);
    if (wholeMatch) {
      matchedStems.push(...wholeMatch);
      return;
    }
    if (vendorStems && findWholeMatch(term, vendorStems)) return;
    const prefixMatch = name.stems.find((stem) => stem.startsWith(term.word));
    if (prefixMatch === undefined) {
      score += vendorStems ? WEIGHTS.lastTermPrefix : WEIGHTS.indirectTerm;
      return;
    }
    matchedStems.push(prefixMatch);
    score += index === terms.length - 1 ? WEIGHTS.lastTermPrefix : WEIGHTS.earlierTermPrefix;
  });

  let extraHeadCount = 0;
  let extraQualifierCount = 0;
  name.stems.forEach((stem, index) => {
    if (matchedStems.includes(stem)) {
      if (index === name.headLength - 1) score += WEIGHTS.headNoun;
    } else if (index < name.headLength) extraHeadCount++;
    else extraQualifierCount++;
  });

  if (extraHeadCount === 0) score += WEIGHTS.wholeHead;
  if (extraHeadCount + extraQualifierCount === 0) score += WEIGHTS.wholeName;
  return (
    score +
    extraHeadCount * WEIGHTS.extraHeadWord +
    extraQualifierCount * WEIGHTS.extraQualifierWord
  );
}

function scoreCandidate(candidate: Candidate, terms: QueryTerm[]): number {
  const vendorStems =
    candidate.isVendorNamed && candidate.vendor !== null ? parseName(candidate.vendor).stems : null;
  let nameScore = scoreName(parseName(candidate.name), terms, vendorStems);
  for (const alias of candidate.aliases?.split(ALIAS_SEPARATOR) ?? []) {
    const aliasScore = scoreName(parseName(alias), terms, vendorStems) + WEIGHTS.alias;
    nameScore = Math.max(nameScore, aliasScore);
  }
  return candidate.prior + nameScore + (vendorStems ? WEIGHTS.namedVendor : 0);
}

interface ScoredCandidate {
  candidate: Candidate;
  score: number;
}

function compareScores(first: ScoredCandidate, second: ScoredCandidate): number {
  return second.score - first.score || first.candidate.rank - second.candidate.rank;
}

/** Increments the count of `key` and returns its previous value. */
function countOccurrence(counts: Map<string, number>, key: string): number {
  const count = counts.get(key) ?? 0;
  counts.set(key, count + 1);
  return count;
}

/** Lowers each score once for every better candidate that is a near-duplicate. */
function penalizeRepeats(sorted: ScoredCandidate[]): void {
  const counts = new Map<string, number>();
  for (const scored of sorted) {
    const { name, vendor, isVendorNamed } = scored.candidate;
    const { signature } = parseName(name);
    scored.score += countOccurrence(counts, `${vendor}|${signature}`) * WEIGHTS.repeatedProduct;
    if (vendor !== null && !isVendorNamed) {
      scored.score += countOccurrence(counts, `|${signature}`) * WEIGHTS.repeatedName;
      scored.score += countOccurrence(counts, vendor) * WEIGHTS.repeatedVendor;
    }
  }
}

/** Returns the `rank` of each of `candidates`, best match for `terms` first. */
export function rankCandidates(candidates: Candidate[], terms: QueryTerm[]): number[] {
  const scored = candidates
    .map((candidate) => ({ candidate, score: scoreCandidate(candidate, terms) }))
    .sort(compareScores);
  penalizeRepeats(scored);
  return scored.sort(compareScores).map(({ candidate }) => candidate.rank);
}
