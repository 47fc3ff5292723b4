import type { FoodAmount, Portion } from './diary';
import { createSnapshot, type Food, type FoodSnapshot, type Serving } from './food';
import { removeFloatNoise } from './numbers';
import type { NumberRange } from './parseNumber';
import {
  isMeasureUnit,
  isMetricUnit,
  MEASURE_UNITS,
  parseVolumeLabel,
  type MeasureUnit,
} from './units';

/** A serving or a unit that a quantity can count. */
export type ServingOption = Pick<Serving, 'label' | 'grams'>;

const HUNDRED_GRAMS: ServingOption = { label: '100 g', grams: 100 };

/** Returns g per ml from the first volume serving of `food`, or null when it has none. */
function getDensity(food: FoodSnapshot): number | null {
  for (const serving of food.servings) {
    const milliliters = serving.isVolume ? parseVolumeLabel(serving.label) : null;
    if (milliliters !== null) return serving.grams / milliliters;
  }
  return null;
}

function createUnitOptions(units: MeasureUnit[], density = 1): ServingOption[] {
  return units.map((unit) => ({ label: unit, grams: MEASURE_UNITS[unit].metricSize * density }));
}

function listUnitOptions(food: FoodSnapshot): ServingOption[] {
  if (food.basis === 'count') return [];
  if (food.basis === 'volume') return createUnitOptions(['ml', 'fl oz']);
  const density = getDensity(food);
  const volumeOptions = density === null ? [] : createUnitOptions(['ml', 'fl oz'], density);
  return [HUNDRED_GRAMS, ...createUnitOptions(['g', 'oz']), ...volumeOptions];
}

/** Lists the servings of `food`, then the units that its basis allows. */
export function listServingOptions(food: FoodSnapshot): ServingOption[] {
  const servingLabels = new Set(food.servings.map((serving) => serving.label));
  const unitOptions = listUnitOptions(food).filter((option) => !servingLabels.has(option.label));
  return [...food.servings, ...unitOptions];
}

export function findServingOption(food: FoodSnapshot, label: string): ServingOption | undefined {
  return listServingOptions(food).find((option) => option.label === label);
}

/** Returns one of the first serving of `food`, or 100 g or ml when it has no serving. */
export function getDefaultPortion(food: FoodSnapshot): Portion {
  const [serving] = food.servings;
  if (serving) return { servingLabel: serving.label, grams: serving.grams, quantity: 1 };
  return { servingLabel: food.basis === 'volume' ? 'ml' : 'g', grams: 1, quantity: 100 };
}

export function getQuantityRange(servingLabel: string): NumberRange {
  return { min: 0.1, max: isMetricUnit(servingLabel) ? 5000 : 99 };
}

/** Switches `portion` to `option`. A unit keeps the amount; a serving resets the quantity to 1. */
export function changeServing(portion: Portion, option: ServingOption): Portion {
  const amount = portion.grams * portion.quantity;
  const quantity = isMeasureUnit(option.label) ? amount / option.grams : 1;
  return { servingLabel: option.label, grams: option.grams, quantity };
}

/** Returns the next quantity on the unit's step grid, within its range. `direction` is 1 or -1. */
export function stepQuantity({ servingLabel, quantity }: Portion, direction: 1 | -1): number {
  const { min, max } = getQuantityRange(servingLabel);
  const step = isMetricUnit(servingLabel) ? 5 : 0.5;
  const stepCount = direction === 1 ? Math.floor(quantity / step) : Math.ceil(quantity / step);
  const nextQuantity = (stepCount + direction) * step;
  return nextQuantity < min ? quantity : Math.min(nextQuantity, max);
}

export function createFoodAmount(food: Food, portion: Portion): FoodAmount {
  const { servingLabel, grams, quantity } = portion;
  return { foodId: food.id, foodSnapshot: createSnapshot(food), servingLabel, grams, quantity };
}

/** Expresses the portion of `saved` in terms of `food`, or returns null when that is impossible. */
function carryOverPortion(saved: FoodAmount, food: FoodSnapshot): Portion | null {
  const { servingLabel, grams, quantity, foodSnapshot } = saved;
  const option = findServingOption(food, servingLabel);
  if (option) return { servingLabel, grams: option.grams, quantity };

  const hasSameMeasure = food.basis === foodSnapshot.basis && food.basis !== 'count';
  if (hasSameMeasure) return { servingLabel, grams, quantity };

  // A serving that both versions list, such as "1 piece", converts between them.
  for (const savedServing of foodSnapshot.servings) {
    const serving = food.servings.find(({ label }) => label === savedServing.label);
    if (!serving) continue;
    const servingCount = removeFloatNoise((grams * quantity) / savedServing.grams);
    if (servingCount > getQuantityRange(serving.label).max) continue;
    return { servingLabel: serving.label, grams: serving.grams, quantity: servingCount };
  }

  const isRenamedPiece = [food, foodSnapshot].every(
    ({ basis, servings }) => basis === 'count' && servings.length === 1,
  );
  return isRenamedPiece ? { ...getDefaultPortion(food), quantity } : null;
}

/** Applies the current version of a `food` to a `saved` amount. Without one, the snapshot stays. */
export function refreshAmount(saved: FoodAmount, food: Food | undefined): FoodAmount {
  if (!food) return saved;
  const portion = carryOverPortion(saved, food);
  return portion ? createFoodAmount(food, portion) : { ...saved, needsNewPortion: true };
}

/** Returns the portion to offer for `food`: the one of `lastAmount`, or else the default. */
export function getSuggestedPortion(food: Food, lastAmount: FoodAmount | undefined): Portion {
  return (lastAmount && carryOverPortion(lastAmount, food)) ?? getDefaultPortion(food);
}
