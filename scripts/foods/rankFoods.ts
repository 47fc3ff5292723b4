import { groupBy } from '@/domain/groupBy';
import { parseName } from '@/catalog/parseName';
import { splitWords } from '@/domain/searchText';

import { addCount } from './collections';
import type { SourceFood } from './sourceFood';
import type { VendorProfile } from './vendorProfiles';

export interface RankedFood {
  food: SourceFood;
  vendor: VendorProfile | null;
  /** How likely a user is to mean this food before the query is considered, 0 to 100. */
  prior: number;
}

const EVERYDAY_PRIOR = 100;
const EVERYDAY_PRIOR_STEP = 0.04;
const GENERIC_PRIOR = 60;
const SIGNATURE_ITEM_BONUS = 12;
const MAX_TYPICALITY_BONUS = 8;
const MAX_PACKAGE_BONUS = 6;
const MAX_CATEGORY_BONUS = 4;
const REPEATED_NAME_PENALTY = 4;
const BRAND_POSITION_PENALTY = 0.6;
const STANDARD_SIZE = /\b(medium|regular|grande)\b|\b6"/i;
const GROUP_SIZE = /\b(tray|catering|family|party|gallon|dozen|serves|servings|kids?)\b/i;

function rankGenericFood(food: SourceFood): RankedFood {
  const prior =
    food.everydayIndex === undefined
      ? GENERIC_PRIOR + (food.priorAdjustment ?? 0) - 0.8 * splitWords(food.name).length
      : EVERYDAY_PRIOR - food.everydayIndex * EVERYDAY_PRIOR_STEP;
  return { food, vendor: null, prior };
}

/** Scores how likely a product is to be the one that people mean by its brand. */
function createProductScorer({ name: brand, foods }: VendorProfile): (food: SourceFood) => number {
  const brandWords = splitWords(brand);
  const counts = new Map<string, number>();
  for (const { name } of foods) new Set(splitWords(name)).forEach((word) => addCount(counts, word));

  const categoryGroups = groupBy(foods, ({ category }) => category);

  return ({ name, barcodes, category }) => {
    const words = splitWords(name);
    const ownWords = words.filter((word) => !brandWords.includes(word));
    // A product that is sold in many packages is a popular one.
    const packageBonus = Math.min(MAX_PACKAGE_BONUS, 2 * Math.log2(barcodes?.length || 1));
    // The brand's most used words describe its main product: "chocolate sandwich cookies" for Oreo.
    const useCount = ownWords.reduce((sum, word) => sum + (counts.get(word) ?? 0), 0);
    const typicality = ownWords.length === 0 ? 1 : useCount / ownWords.length / (foods.length + 3);
    // "Ritz crackers" is the main product too, whereas a bare "Sauce" says too little.
    const shortNameBonus = ownWords.length > 1 ? 0 : words.length > ownWords.length ? 3 : -2;
    const categoryShare = (categoryGroups.get(category)?.length ?? 0) / (foods.length + 3);
    return (
      packageBonus +
      MAX_TYPICALITY_BONUS * typicality +
      MAX_CATEGORY_BONUS * categoryShare +
      shortNameBonus
    );
  };
}

/** Scores a chain's best-known items, and its standard size above its other sizes. */
function createMenuScorer({ signatureItems }: VendorProfile): (food: SourceFood) => number {
  const signatures = signatureItems.map((item) => parseName(item).productSignature);
  return ({ name }) => {
    const index = signatures.indexOf(parseName(name).productSignature);
    const signatureBonus = index < 0 ? 0 : SIGNATURE_ITEM_BONUS - 0.3 * index;
    return signatureBonus + (STANDARD_SIZE.test(name) ? 1.5 : 0) + (GROUP_SIZE.test(name) ? -6 : 0);
  };
}

/** Lowers a vendor's repeated names, and its later foods, so that no list opens with one product. */
function demoteRepeats(rankedFoods: RankedFood[], positionPenalty: number): void {
  const nameCounts = new Map<string, number>();
  rankedFoods.sort(
    (first, second) => second.prior - first.prior || second.food.sourceId - first.food.sourceId,
  );
  rankedFoods.forEach((ranked, index) => {
    const { signature } = parseName(ranked.food.name);
    const repeatPenalty = REPEATED_NAME_PENALTY * Math.min(nameCounts.get(signature) ?? 0, 3);
    addCount(nameCounts, signature);
    ranked.prior = Math.max(
      0,
      ranked.prior - repeatPenalty - positionPenalty * Math.log2(index + 1),
    );
  });
}

function rankVendorFoods(vendor: VendorProfile): RankedFood[] {
  const isBrand = vendor.source === 'brand';
  const scoreFood = isBrand ? createProductScorer(vendor) : createMenuScorer(vendor);
  const rankedFoods = vendor.foods.map((food) => {
    const prior =
      vendor.prior +
      scoreFood(food) +
      (food.priorAdjustment ?? 0) -
      0.4 * splitWords(food.name).length;
    return { food, vendor, prior };
  });
  demoteRepeats(rankedFoods, isBrand ? BRAND_POSITION_PENALTY : 0);
  return rankedFoods;
}

/** Returns `foods` in static rank order: everyday foods, plain foods, then vendors by renown. */
export function rankFoods(foods: SourceFood[], vendors: VendorProfile[]): RankedFood[] {
  return [
    ...foods.filter(({ vendor }) => vendor === null).map(rankGenericFood),
    ...vendors.flatMap(rankVendorFoods),
  ].sort((first, second) => second.prior - first.prior);
}
