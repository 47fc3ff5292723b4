import type { RejectRow, SourceFood } from './sourceFood';
import { getVendorKey } from './vendorNames';

/**
 * The serving size is part of the key: a scanned king-size bar must not open with the regular
 * bar's "1 bar".
 */
function getDuplicateKey({ vendor, name, basis, servings, nutrients }: SourceFood): string {
  const { carbs, fiber, sugarAlcohol, kcal, protein, fat } = nutrients;
  const vendorKey = vendor && getVendorKey(vendor.name);
  const size = Math.round(servings[0]?.grams ?? 0);
  return [vendorKey, name, basis, size, carbs, fiber, sugarAlcohol, kcal, protein, fat].join('|');
}

/**
 * Merges a vendor's foods of equal name, serving size and nutrients. The lowest source id
 * survives, so that a later duplicate does not change the id, and it takes all barcodes.
 */
export function mergeDuplicates(foods: SourceFood[], rejectRow: RejectRow): SourceFood[] {
  const survivors = new Map<string, SourceFood>();
  return [...foods]
    .sort((first, second) => first.sourceId - second.sourceId)
    .filter((food) => {
      if (!food.vendor) return true;
      const key = getDuplicateKey(food);
      const survivor = survivors.get(key);
      if (!survivor) {
        survivors.set(key, food);
        return true;
      }
      rejectRow('merged duplicate');
      survivor.barcodes?.push(...(food.barcodes ?? []));
      survivor.hasUnlistedSugarAlcohols ||= food.hasUnlistedSugarAlcohols;
      return false;
    });
}
