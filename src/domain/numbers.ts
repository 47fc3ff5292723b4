/** Floating-point error below this size is removed before rounding or comparing. */
const NOISE_DECIMALS = 9;

/** Removes floating-point error, so that 0.1 + 0.2 becomes 0.3. */
export function removeFloatNoise(value: number): number {
  return Number(value.toFixed(NOISE_DECIMALS));
}

/** Sums `values` without floating-point error. */
export function sumValues(values: number[]): number {
  return removeFloatNoise(values.reduce((sum, value) => sum + value, 0));
}

/** Rounds half up to `decimals` digits. Never returns -0. */
export function roundHalfUp(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  return Math.round(removeFloatNoise(value * factor)) / factor + 0;
}

export const UNKNOWN_VALUE = '–';

/** Formats a nutrient amount with one decimal and no unit. */
export function formatNutrient(grams: number | null): string {
  return grams === null ? UNKNOWN_VALUE : roundHalfUp(grams, 1).toFixed(1);
}

/** Formats a nutrient amount with one decimal and its unit: "25.1 g". */
export function formatGrams(grams: number | null): string {
  return grams === null ? UNKNOWN_VALUE : `${formatNutrient(grams)} g`;
}

export function formatCalories(kcal: number | null): string {
  return kcal === null ? UNKNOWN_VALUE : String(roundHalfUp(kcal, 0));
}

/** Formats `value` with at most `maxDecimals` digits and no trailing zeros. */
export function formatDecimal(value: number, maxDecimals = 2): string {
  return String(roundHalfUp(value, maxDecimals));
}

/** Formats a count with its noun: "1 entry", "1,200 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
