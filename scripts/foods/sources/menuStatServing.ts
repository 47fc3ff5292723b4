import { MEASURE_UNITS } from '@/domain/units';

import { parseAmount, type Row } from '../readTable';
import { createCountServing, createServing } from '../servings';
import type { SourceFood } from '../sourceFood';
import { capitalizeFirstLetter, normalizeText } from '../text/casing';
import { GENERIC_SERVING_LABEL, createServingLabel, formatAmount } from '../text/servingLabel';

export const SERVING_COLUMNS = [
  'food_category',
  'item_name',
  'serving_size',
  'serving_size_unit',
  'serving_size_household',
] as const;
type ServingRow = Row<(typeof SERVING_COLUMNS)[number]>;

type Portion = Pick<SourceFood, 'basis' | 'servings' | 'detail'>;

const LITER = { dimension: 'volume', metricSize: 1000 } as const;
const COUNT_UNITS =
  /^(pizza|slice|tbsp|tsp|cups?|wing|pcs?|pieces?|order|meal|salad|pouch|filet|tub|sandwich|tenders?|bites|potato|stick|cookies|crackers|skewers?|bottle|roll|rings|cakes|packet|egg)$/;
const SIZE_NAME =
  /^(x-? ?|extra )?(small|medium|large)$|^(mini|regular|kids?|cup|bowl|bottle|family)$/i;

function isPizza(row: ServingRow): boolean {
  return row.food_category === 'Pizza';
}

/** Returns the label for the published count or household measure, or null when it has none. */
function findHouseholdLabel(row: ServingRow, amount: number | null, unit: string): string | null {
  const household = normalizeText(row.serving_size_household);
  // "12 servings" is what the whole order feeds, and the values are for all of it.
  if (/\d servings$/i.test(household)) return '1 order';
  // On a pizza, "8 slices" is how it is cut, and the values are for one of them.
  if (unit === 'slices') return isPizza(row) ? '1 slice' : null;
  if (amount && COUNT_UNITS.test(unit)) return createServingLabel(`${amount} ${unit}`);
  if (/^(full|whole) pizza$/i.test(household)) return '1 pizza';
  const label = createServingLabel(/\((\d\/\d+ pizza)\)/.exec(household)?.[1] ?? household);
  if (label) return label;
  // "Large" on a pizza is the size that the slice was cut from.
  if (isPizza(row)) return /\bslice\b/i.test(row.item_name) ? '1 slice' : null;
  const isSizeName = SIZE_NAME.test(household) && !row.food_category.startsWith('Toppings');
  return isSizeName ? capitalizeFirstLetter(household.toLowerCase()) : null;
}

function findMeasure(
  row: ServingRow,
  unit: string,
): { dimension: 'mass' | 'volume'; metricSize: number } | null {
  if (unit === 'oz' && row.food_category === 'Beverages') return MEASURE_UNITS['fl oz'];
  if (unit === 'liter' || unit === 'liters') return LITER;
  return Object.entries(MEASURE_UNITS).find(([name]) => name === unit)?.[1] ?? null;
}

/**
 * Returns the label of a row without a household measure. Where the row could be taken for more
 * food than its values cover, the label says so, because every list and entry shows the label.
 */
function createFallbackLabel(row: ServingRow, amount: number | null, unit: string): string {
  if (row.food_category.startsWith('Toppings')) return '1 serving (topping only)';
  if (unit === 'servings' && amount && amount > 1) return `1 serving (dish has ${amount})`;
  return isPizza(row) ? '1 serving (may be one slice)' : GENERIC_SERVING_LABEL;
}

/** Interprets MenuStat's serving columns. A row without a weight or volume has the count basis. */
export function parsePortion(row: ServingRow): Portion {
  const amount = parseAmount(row.serving_size);
  const unit = row.serving_size_unit.toLowerCase();
  const label = findHouseholdLabel(row, amount, unit);
  const fallbackLabel = createFallbackLabel(row, amount, unit);
  const detail = row.food_category.startsWith('Toppings')
    ? 'Topping or ingredient only'
    : undefined;
  const measure = findMeasure(row, unit);
  if (!amount || !measure) {
    return { basis: 'count', servings: [createCountServing(label ?? fallbackLabel)], detail };
  }
  const isFluidOunces = measure === MEASURE_UNITS['fl oz'];
  const measureLabel = isFluidOunces ? `${formatAmount(amount)} fl oz` : fallbackLabel;
  const serving = createServing(label ?? measureLabel, amount * measure.metricSize);
  return { basis: measure.dimension, servings: [serving], detail };
}
