import { NOMINAL_SERVING_SIZE, type Basis, type Serving } from '@/domain/food';
import { roundHalfUp } from '@/domain/numbers';
import { parseNumber } from '@/domain/parseNumber';
import { GRAMS_PER_OUNCE, parseVolumeLabel } from '@/domain/units';

import { keepFirstByKey } from './collections';
import { isDrink, type SourceFood } from './sourceFood';
import { GENERIC_SERVING_LABEL } from './text/servingLabel';

/** The densities in g/ml between oil and honey, with a margin for rounded labels. */
const LIQUID_DENSITY = { min: 0.85, max: 1.5 };
/** How far an "oz" or "fl oz" label may be from the published metric size. */
const MAX_MEASURE_DEVIATION = 0.15;

const LIQUID_NAME =
  /^[^,]*\b(oil|syrup|honey|vinegar|broth|juice|soy sauce|half and half|heavy cream|milk)(,|$)/i;
const NOT_LIQUID_NAME = /\b(dry|dried|powder(ed)?|mix|instant|ice|frozen|whipped|spray|ground)\b/i;
const RECONSTITUTED_NAME = /\b(prepared with|from (frozen )?concentrate|(?<!not )reconstituted)\b/i;

export function createServing(label: string, grams: number): Serving {
  return { label, grams: roundHalfUp(grams, 2), isVolume: false };
}

/** Returns the only serving of a restaurant food of unknown weight. */
export function createCountServing(label: string): Serving {
  return createServing(label, NOMINAL_SERVING_SIZE);
}

/**
 * Returns the serving of a package whose label prints `label` beside `size` g or ml. A measure
 * that contradicts the size, such as the "8 fl oz" that a powder makes, is not shown.
 */
export function createLabelServing(label: string | null, size: number, basis: Basis): Serving {
  const [, amountText, unit] = /^(\S+) (oz|fl oz)\b/.exec(label ?? '') ?? [];
  if (label === null || amountText === undefined) {
    return createServing(label ?? GENERIC_SERVING_LABEL, size);
  }
  const amount = parseNumber(amountText);
  const ratio = amount.ok ? size / (amount.value * GRAMS_PER_OUNCE) : 0;
  if (Math.abs(ratio - 1) > MAX_MEASURE_DEVIATION)
    return createServing(GENERIC_SERVING_LABEL, size);
  return createServing(
    basis === 'volume' && unit === 'oz' ? label.replace('oz', 'fl oz') : label,
    size,
  );
}

function isLiquid(food: SourceFood): boolean {
  if (NOT_LIQUID_NAME.test(food.name) && !RECONSTITUTED_NAME.test(food.name)) return false;
  const isLiquidCategory = ['condiment', 'oil', 'dairy', 'soup'].includes(food.category);
  return isDrink(food) || (isLiquidCategory && LIQUID_NAME.test(food.name));
}

function givesDensity({ label, grams }: Serving, food: SourceFood): boolean {
  const milliliters = parseVolumeLabel(label);
  if (milliliters === null || /\b(with ice|makes|yields?|dry)\b/.test(label)) return false;
  const minDensity =
    food.category === 'alcohol' || food.category === 'oil' ? LIQUID_DENSITY.min : 0.95;
  return grams / milliliters >= minDensity && grams / milliliters <= LIQUID_DENSITY.max;
}

/** Returns the servings of `food` with unique labels, and with `isVolume` set for a liquid. */
export function finalizeServings(food: SourceFood): Serving[] {
  const servings =
    food.servings.length > 1 ? keepFirstByKey(food.servings, ({ label }) => label) : food.servings;
  if (food.basis !== 'mass' || !isLiquid(food)) return servings;
  return servings.map((serving) => ({ ...serving, isVolume: givesDensity(serving, food) }));
}
