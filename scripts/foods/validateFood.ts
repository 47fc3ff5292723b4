import type { SourceFood, SourceNutrients } from './sourceFood';

const MAX_NAME_LENGTH = 300;
const MAX_VENDOR_LENGTH = 200;
const MAX_SERVING_SIZE = 5000;

const FIBER_TOLERANCE = 0.1;
const SUGARS_TOLERANCE = 1;
const MAX_CARBS_PER_100_GRAMS = 100;
const MAX_MACRONUTRIENTS_PER_100_GRAMS = 105;
/** Syrups weigh up to this many g per ml. */
const MAX_DENSITY = 1.5;
const MAX_GRAMS_PER_SERVING = 500;

/** Energy may miss the range that the macronutrients explain by the larger of these. */
const ENERGY_TOLERANCE = { kcal: 40, ratio: 0.3 };

function checkShape({ name, vendor, servings }: SourceFood): string | null {
  if (!/[\p{L}\d]/u.test(name) || name.length > MAX_NAME_LENGTH) return 'unusable name';
  if (vendor && vendor.name.length > MAX_VENDOR_LENGTH) return 'unusable vendor name';
  const hasValidServings = servings.every(({ grams }) => grams > 0);
  const isDefaultPlausible = vendor === null || (servings[0]?.grams ?? 0) <= MAX_SERVING_SIZE;
  return hasValidServings && isDefaultPlausible ? null : 'implausible serving size';
}

function checkLimits(food: SourceFood, carbs: number): string | null {
  const { basis, isPerServing, servings, nutrients } = food;
  const [protein, fat] = [nutrients.protein ?? 0, nutrients.fat ?? 0];
  if (
    (isPerServing || basis === 'count') &&
    Math.max(carbs, protein, fat) > MAX_GRAMS_PER_SERVING
  ) {
    return 'over 500 g of a nutrient per serving';
  }
  if (basis === 'count') return null;

  const referenceSize = isPerServing ? (servings[0]?.grams ?? 0) : 100;
  const scale = (referenceSize / 100) * (basis === 'volume' ? MAX_DENSITY : 1);
  if (carbs > MAX_CARBS_PER_100_GRAMS * scale) return 'carbs exceed the weight';
  const isOverweight = carbs + protein + fat > MAX_MACRONUTRIENTS_PER_100_GRAMS * scale;
  return isOverweight ? 'macronutrients exceed the weight' : null;
}

/** Checks energy against 4/4/9, allowing for fiber, sugar alcohols and alcohol. */
function hasPlausibleEnergy(food: SourceFood, carbs: number): boolean {
  const { kcal, protein, fat, fiber, sugarAlcohol } = food.nutrients;
  // USDA computes the energy of its own analyses with factors specific to each food.
  const isFromLabel = food.dataset === 'fdc' || food.dataset === 'menustat';
  if (!isFromLabel || kcal === null || protein === null || fat === null) return true;

  const digestibleCarbs = food.hasUnlistedSugarAlcohols
    ? 0
    : Math.max(0, carbs - (fiber ?? 0) - (sugarAlcohol ?? 0));
  const minKcal = 4 * (digestibleCarbs + protein) + 9 * fat;
  const maxKcal = food.mayContainAlcohol ? Infinity : 4 * (carbs + protein) + 9 * fat;
  const tolerance = Math.max(ENERGY_TOLERANCE.kcal, kcal * ENERGY_TOLERANCE.ratio);
  return kcal >= minKcal - tolerance && kcal <= maxKcal + tolerance;
}

function checkParts(
  { fiber, sugars, sugarAlcohol }: SourceNutrients,
  carbs: number,
): string | null {
  if ((fiber ?? 0) > carbs + FIBER_TOLERANCE) return 'fiber exceeds carbs';
  if ((sugarAlcohol ?? 0) > carbs + SUGARS_TOLERANCE) return 'sugar alcohols exceed carbs';
  return (sugars ?? 0) > carbs + SUGARS_TOLERANCE ? 'sugars exceed carbs' : null;
}

/** Returns why `food` must not enter the catalog, or null when it is plausible. */
export function findRejectionReason(food: SourceFood): string | null {
  const { nutrients } = food;
  const { carbs } = nutrients;
  if (carbs === null) return 'no carbs';
  if (Object.values(nutrients).some((amount) => amount !== null && amount < 0))
    return 'negative amount';
  return (
    checkShape(food) ??
    checkParts(nutrients, carbs) ??
    checkLimits(food, carbs) ??
    (hasPlausibleEnergy(food, carbs) ? null : 'energy contradicts macronutrients')
  );
}
