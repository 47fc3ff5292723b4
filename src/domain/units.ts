import type { Basis } from './food';
import { formatDecimal } from './numbers';
import { parseNumber } from './parseNumber';

export type UnitSystem = 'metric' | 'us';

export const GRAMS_PER_OUNCE = 28.35;
const MILLILITERS_PER_FLUID_OUNCE = 29.57;

export type MeasureUnit = 'g' | 'oz' | 'ml' | 'fl oz';

interface MeasureUnitDefinition {
  dimension: Exclude<Basis, 'count'>;
  /** The size of one unit in g or ml. */
  metricSize: number;
  name: string;
}

export const MEASURE_UNITS: Record<MeasureUnit, MeasureUnitDefinition> = {
  g: { dimension: 'mass', metricSize: 1, name: 'Grams' },
  oz: { dimension: 'mass', metricSize: GRAMS_PER_OUNCE, name: 'Ounces' },
  ml: { dimension: 'volume', metricSize: 1, name: 'Milliliters' },
  'fl oz': { dimension: 'volume', metricSize: MILLILITERS_PER_FLUID_OUNCE, name: 'Fluid ounces' },
};

export function isMeasureUnit(label: string): label is MeasureUnit {
  return Object.keys(MEASURE_UNITS).includes(label);
}

export function isMetricUnit(label: string): boolean {
  return label === 'g' || label === 'ml';
}

/** Returns the unit in which `unitSystem` displays a `dimension`. */
export function getDisplayUnit(dimension: 'mass' | 'volume', unitSystem: UnitSystem): MeasureUnit {
  if (dimension === 'mass') return unitSystem === 'us' ? 'oz' : 'g';
  return unitSystem === 'us' ? 'fl oz' : 'ml';
}

/** Formats `metricAmount` (g or ml) in the unit of `unitSystem`: "100 g" or "3.5 oz". */
export function formatMeasure(
  metricAmount: number,
  dimension: 'mass' | 'volume',
  unitSystem: UnitSystem,
): string {
  const unit = getDisplayUnit(dimension, unitSystem);
  const amount = metricAmount / MEASURE_UNITS[unit].metricSize;
  return `${formatDecimal(amount, amount < 0.95 ? 2 : 1)} ${unit}`;
}

const MILLILITERS_BY_VOLUME_WORD: Record<string, number> = {
  ml: 1,
  'fl oz': MILLILITERS_PER_FLUID_OUNCE,
  cup: 8 * MILLILITERS_PER_FLUID_OUNCE,
  tbsp: MILLILITERS_PER_FLUID_OUNCE / 2,
  tsp: MILLILITERS_PER_FLUID_OUNCE / 6,
};
const VOLUME_LABEL = /^(.+?)\s*(ml|fl oz|cup|tbsp|tsp)s?\b/;

/** Returns the volume in ml that a label such as "½ cup" starts with, or null when it names none. */
export function parseVolumeLabel(label: string): number | null {
  const [, amountText = '', word = ''] = VOLUME_LABEL.exec(label) ?? [];
  const amount = parseNumber(amountText);
  const unitSize = MILLILITERS_BY_VOLUME_WORD[word];
  return amount.ok && amount.value > 0 && unitSize !== undefined ? amount.value * unitSize : null;
}
