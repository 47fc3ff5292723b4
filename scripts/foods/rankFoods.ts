import { parseName } from '@/catalog/parseName';
import { splitWords } from '@/domain/searchText';

import { addCount } from './collections';
import type { SourceFood } from './sourceFood';
import { includeBrand } from './text/productName';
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
const STANDARD_SIZE = /\b(medium|regular|grande)\b|\b6"/i;
const GROUP_SIZE = /\b(tray|catering|family|party|gallon|dozen|serves|servings|kids?)\b/i;

function rankGenericFood(food: SourceFood): RankedFood {
  const prior =
    food.everydayIndex === undefined
      ? GENERIC_PRIOR + (food.priorAdjustment ?? 0) - 0.8 * splitWords(food.name).length
      : EVERYDAY_PRIOR - food.everydayIndex * EVERYDAY_PRIOR_STEP;
  return { food, vendor: null, prior };
}

/** Scores 1 for a name of the vendor's most used words: "chocolate sandwich cookies" for Oreo. */
function createTypicalityScorer(foods: SourceFood[]): (words: string[]) => number {
  const counts = new Map<string, number>();
  for (const { name } of foods) new Set(splitWords(name)).forEach((word) => addCount(counts, word));
  return (words) =>
    words.reduce((sum, word) => sum + (counts.get(word) ?? 0), 0) /
    (words.length || 1) /
    (foods.length + 3);
}

/** Scores a chain's best-known items, and its standard size above its other sizes. */
function createMenuScorer({ signatureItems }: VendorProfile): (name: string) => number {
  const signatures = signatureItems.map((item) => parseName(item).productSignature);
  return (name) => {
    const index = signatures.indexOf(parseName(name).productSignature);
    const signatureBonus = index < 0 ? 0 : SIGNATURE_ITEM_BONUS - 0.3 * index;
    return signatureBonus + (STANDARD_SIZE.test(name) ? 1.5 : 0) + (GROUP_SIZE.test(name) ? -6 : 0);
  };
}

function rankVendorFoods(vendor: VendorProfile): RankedFood[] {
  const scoreTypicality = createTypicalityScorer(vendor.foods);
  const scoreMenuItem = createMenuScorer(vendor);
  return vendor.foods.map((food) => {
    const words = splitWords(food.name);
    // A product that is sold in many packages is a popular one.
    const packageBonus = Math.min(MAX_PACKAGE_BONUS, 2 * Math.log2(food.barcodes?.length || 1));
    const itemBonus =
      vendor.source === 'brand'
        ? packageBonus + MAX_TYPICALITY_BONUS * scoreTypicality(words)
        : scoreMenuItem(food.name);
    const prior = vendor.prior + itemBonus + (food.priorAdjustment ?? 0) - 0.4 * words.length;
    return { food: { ...food, name: includeBrand(food.name, vendor.name) }, vendor, prior };
  });
}

/** Returns `foods` in static rank order: everyday foods, plain foods, then vendors by renown. */
export function rankFoods(foods: SourceFood[], vendors: VendorProfile[]): RankedFood[] {
  return [
    ...foods.filter(({ vendor }) => vendor === null).map(rankGenericFood),
    ...vendors.flatMap(rankVendorFoods),
  ]
    .map((ranked) => ({ ...ranked, prior: Math.max(0, ranked.prior) }))
    .sort((first, second) => second.prior - first.prior);
}
