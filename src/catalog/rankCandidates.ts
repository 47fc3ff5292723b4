import type { QueryTerm } from '@/domain/searchText';

import { ALIAS_SEPARATOR } from './format';
import { isSizeStem, parseName, type ParsedName } from './parseName';
import type { VocabularyMatches } from './vocabulary';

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

export interface RankingQuery extends Pick<
  VocabularyMatches,
  'isVendorOnly' | 'vendorTokensByWord'
> {
  terms: QueryTerm[];
}

/** Points added to a candidate's prior. */
const WEIGHTS = {
  namedVendor: 45,
  unnamedVendor: -10,
  /** Every word of the name, sizes aside, is in the query. */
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
  /** The term matches the vendor's name, although the query does not name that vendor. */
  vendorTerm: -9,
  /** The term matches only a keyword that is not displayed. */
  hiddenTerm: -30,
  omittedOptionalTerm: -12,
  /** These apply once for each better candidate with the same ... */
  sameVendorAndName: -24,
  sameVendorAndProduct: -2,
  sameProduct: -5,
  sameVendor: -2,
};

/** Returns the members of `stems` that `term` matches as whole words, or null when it does not. */
function findWholeMatch(term: QueryTerm, stems: string[]): string[] | null {
  if (stems.includes(term.stem)) return [term.stem];
  for (const synonym of term.synonyms) {
    if (synonym.every((stem) => stems.includes(stem))) return synonym;
  }
  for (let index = 1; index < stems.length; index++) {
    const first = stems[index - 1] ?? '';
    if (term.stem.startsWith(first) && first + stems[index] === term.stem) {
      return stems.slice(index - 1, index + 1);
    }
  }
  return null;
}

function findPrefixMatch(term: QueryTerm, stems: string[]): string | undefined {
  return stems.find((stem) => stem.startsWith(term.word));
}

interface NameMatch {
  score: number;
  /** The query covers every word of the name. */
  isComplete: boolean;
}

/** Scores how closely `name`, which is the candidate's name or an alias, corresponds to `terms`. */
function matchName(
  name: ParsedName,
  { terms, vendorTokensByWord }: RankingQuery,
  candidate: Candidate,
): NameMatch {
  const vendorStems = candidate.vendor === null ? [] : parseName(candidate.vendor).stems;
  const matchedStems = candidate.isVendorNamed ? [...vendorStems] : [];
  let score = 0;
  let hasPrefixMatch = false;

  for (const term of terms) {
    const wholeMatch = findWholeMatch(term, name.stems);
    if (wholeMatch) {
      matchedStems.push(...wholeMatch);
      continue;
    }
    if (candidate.isVendorNamed && vendorTokensByWord.has(term.word)) continue;
    const prefixMatch = findPrefixMatch(term, name.stems);
    if (prefixMatch !== undefined) {
      matchedStems.push(prefixMatch);
      hasPrefixMatch = true;
      score +=
        term === terms[terms.length - 1] ? WEIGHTS.lastTermPrefix : WEIGHTS.earlierTermPrefix;
    } else if (term.isOptional) {
      score += WEIGHTS.omittedOptionalTerm;
    } else {
      const matchesVendor = findWholeMatch(term, vendorStems) ?? findPrefixMatch(term, vendorStems);
      score += matchesVendor ? WEIGHTS.vendorTerm : WEIGHTS.hiddenTerm;
    }
  }

  let extraHeadCount = 0;
  let extraQualifierCount = 0;
  name.stems.forEach((stem, index) => {
    if (matchedStems.includes(stem) || isSizeStem(stem)) return;
    if (index < name.headLength) extraHeadCount++;
    else extraQualifierCount++;
  });
  score +=
    extraHeadCount * WEIGHTS.extraHeadWord + extraQualifierCount * WEIGHTS.extraQualifierWord;

  // "apple" is all of "Applesauce" only as a prefix, which earns no bonus.
  const isComplete = extraHeadCount + extraQualifierCount === 0;
  if (!hasPrefixMatch) {
    // USDA ends a name with the specific kind: "Wine, table, white, Chardonnay".
    const nouns = [
      name.stems[name.headLength - 1],
      candidate.vendor === null ? name.stems[name.stems.length - 1] : undefined,
    ];
    if (matchedStems.some((stem) => nouns.includes(stem))) score += WEIGHTS.headNoun;
    if (extraHeadCount === 0) score += WEIGHTS.wholeHead;
    if (isComplete) score += WEIGHTS.wholeName;
  }
  return { score, isComplete };
}

function scoreCandidate(candidate: Candidate, query: RankingQuery): number {
  const { name, aliases, vendor, prior, isVendorNamed } = candidate;
  let nameScore = matchName(parseName(name), query, candidate).score;
  for (const alias of aliases?.split(ALIAS_SEPARATOR) ?? []) {
    const { score, isComplete } = matchName(parseName(alias), query, candidate);
    if (isComplete) nameScore = Math.max(nameScore, score + WEIGHTS.alias);
  }
  if (!isVendorNamed) return prior + nameScore + (vendor === null ? 0 : WEIGHTS.unnamedVendor);
  // A vendor's name alone says little about the product, so popularity decides.
  return WEIGHTS.namedVendor + (query.isVendorOnly ? 2 * prior + nameScore / 4 : prior + nameScore);
}

interface ScoredCandidate {
  candidate: Candidate;
  score: number;
}

function compareScores(first: ScoredCandidate, second: ScoredCandidate): number {
  return second.score - first.score || first.candidate.rank - second.candidate.rank;
}

/** Lowers each score once for every better candidate that is a near-duplicate. */
function penalizeRepeats(sorted: ScoredCandidate[], isVendorOnly: boolean): void {
  const counts = new Map<string, number>();
  const countEarlier = (key: string): number => {
    const count = counts.get(key) ?? 0;
    counts.set(key, count + 1);
    return count;
  };
  // A query for one of a vendor's products lists its sizes together; an overview does not.
  const sizeWeight = isVendorOnly ? WEIGHTS.sameVendorAndName : WEIGHTS.sameVendorAndProduct;
  for (const scored of sorted) {
    const { name, vendor, isVendorNamed } = scored.candidate;
    const { signature, productSignature } = parseName(name);
    scored.score += countEarlier(`name|${vendor}|${signature}`) * WEIGHTS.sameVendorAndName;
    scored.score += countEarlier(`size|${vendor}|${productSignature}`) * sizeWeight;
    if (vendor !== null && !isVendorNamed) {
      scored.score += countEarlier(`product|${productSignature}`) * WEIGHTS.sameProduct;
      scored.score += countEarlier(`vendor|${vendor}`) * WEIGHTS.sameVendor;
    }
  }
}

/** Returns the `rank` of each of `candidates`, best match for `query` first. */
export function rankCandidates(candidates: Candidate[], query: RankingQuery): number[] {
  const scored = candidates
    .map((candidate) => ({ candidate, score: scoreCandidate(candidate, query) }))
    .sort(compareScores);
  penalizeRepeats(scored, query.isVendorOnly);
  return scored.sort(compareScores).map(({ candidate }) => candidate.rank);
}
