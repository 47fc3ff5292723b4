import type { FoodAmount, Portion } from './diary';
import { getVendorName, type Basis } from './food';
import { formatDecimal } from './numbers';
import { parseNumber } from './parseNumber';
import type { ServingOption } from './servings';
import { formatMeasure, isMeasureUnit, MEASURE_UNITS, type UnitSystem } from './units';

const MEASURE_LABEL = /^(.*?)\s*(g|fl oz|oz|ml)$/;
/** Matches the "1 " of "1 medium", and not that of "1 1/2 cups". */
const LEADING_ONE = /^1 (?![\d¼-¾⅐-⅞])/;

/** Formats a portion whose label is only a measure ("g", "100 g", "12 fl oz"), or returns null. */
function formatMeasurePortion(portion: Portion, basis: Basis, units: UnitSystem): string | null {
  const [, amountText = '', unit = ''] = MEASURE_LABEL.exec(portion.servingLabel) ?? [];
  const labelAmount = parseNumber(amountText || '1');
  if (basis === 'count' || !isMeasureUnit(unit) || !labelAmount.ok) return null;

  // A label of "8 fl oz" often weighs a rounded 240 ml; US mode shows it as the label prints it.
  const { dimension, metricSize } = MEASURE_UNITS[unit];
  const usesLabelSize = dimension !== basis || (units === 'us' && metricSize !== 1);
  const size = usesLabelSize ? labelAmount.value * metricSize : portion.grams;
  return formatMeasure(size * portion.quantity, dimension, units);
}

/** Formats the weight or volume of `portion`, or returns null for a `count` food. */
export function formatPortionSize(
  portion: Portion,
  basis: Basis,
  units: UnitSystem,
): string | null {
  return basis === 'count' ? null : formatMeasure(portion.grams * portion.quantity, basis, units);
}

/** Formats `portion` as "1 medium · 182 g", "2 × medium · 364 g" or "85 g". */
export function formatPortion(portion: Portion, basis: Basis, units: UnitSystem): string {
  const measure = formatMeasurePortion(portion, basis, units);
  if (measure !== null) return measure;

  const { servingLabel, quantity } = portion;
  const servings =
    quantity === 1
      ? servingLabel
      : `${formatDecimal(quantity)} × ${servingLabel.replace(LEADING_ONE, '')}`;
  const size = formatPortionSize(portion, basis, units);
  return size === null ? servings : `${servings} · ${size}`;
}

/** Formats the brand or restaurant of `amount`, if any, and its portion. */
export function formatAmount(amount: FoodAmount, units: UnitSystem): string {
  const vendorName = getVendorName(amount.foodSnapshot);
  const portion = formatPortion(amount, amount.foodSnapshot.basis, units);
  return vendorName === null ? portion : `${vendorName} · ${portion}`;
}

/** Formats `option` for the serving selector: "1 medium (182 g)" or "Grams (g)". */
export function formatServingOption(
  option: ServingOption,
  basis: Basis,
  units: UnitSystem,
): string {
  if (isMeasureUnit(option.label)) return `${MEASURE_UNITS[option.label].name} (${option.label})`;
  const portion = { servingLabel: option.label, grams: option.grams, quantity: 1 };
  const size =
    formatMeasurePortion(portion, basis, units) ?? formatPortionSize(portion, basis, units);
  return size === null || size === option.label ? option.label : `${option.label} (${size})`;
}
