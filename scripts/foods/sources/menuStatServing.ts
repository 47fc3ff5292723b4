import { MEASURE_UNITS } from '@/domain/units';

import { parseAmount, type Row } from '../readTable';
import { createCountServing, createServing } from '../servings';
import type { SourceFood } from '../sourceFood';
import { capitalizeFirstLetter, tidyText } from '../text/casing';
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
  const household = tidyText(row.serving_size_household);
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

/** Warns where a row could be taken for more food than its values cover. */
function createDetail(
  row: ServingRow,
  amount: number | null,
  unit: string,
  label: string | null,
): string | undefined {
  if (row.food_category.startsWith('Toppings')) return 'Topping or ingredient only';
  if (unit === 'servings' && amount && amount > 1) return `One of ${amount} servings in the dish`;
  if (isPizza(row) && label === null) return 'Portion not stated: may be one slice';
  return undefined;
}

/** Interprets MenuStat's serving columns. A row without a weight or volume has the count basis. */
export function parsePortion(row: ServingRow): Portion {
  const amount = parseAmount(row.serving_size);
  const unit = row.serving_size_unit.toLowerCase();
  const label = findHouseholdLabel(row, amount, unit);
  const detail = createDetail(row, amount, unit, label);
  const measure = findMeasure(row, unit);
  if (!amount || !measure) {
    return {
      basis: 'count',
      servings: [createCountServing(label ?? GENERIC_SERVING_LABEL)],
      detail,
    };
  }
  const isFluidOunces = measure === MEASURE_UNITS['fl oz'];
  const measureLabel = isFluidOunces ? `${formatAmount(amount)} fl oz` : GENERIC_SERVING_LABEL;
  const serving = createServing(label ?? measureLabel, amount * measure.metricSize);
  return { basis: measure.dimension, servings: [serving], detail };
}
