import { unparse } from 'papaparse';

import type { Entry } from './diary';
import { getVendorName } from './food';
import { MEAL_LABELS, MEALS } from './meals';
import { formatCalories, formatDecimal, formatNutrient } from './numbers';
import { getNutrition } from './nutrition';
import { formatServingOption } from './portionText';
import { isMeasureUnit } from './units';

const COLUMNS = [
  'date',
  'meal',
  'food',
  'serving',
  'quantity',
  'carbs_g',
  'fiber_g',
  'net_carbs_g',
  'kcal',
];
/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const QUANTITY_DECIMALS = 3;

const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@])/;
/** The words that a spreadsheet accepts within a date, a time or a number. */
const VALUE_WORD =
  /jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?|[ap]m|e/gi;
const DIGITS_AND_SEPARATORS = /^[\d\s/.,:%$()+-]+$/;

/**
 * Puts an apostrophe before text that a spreadsheet would run as a formula, or convert to a date or
 * number ("1/2", "May 5"). Papa Parse's `escapeFormulae` cannot be limited to the text columns.
 */
function guardText(text: string): string {
  const isValue = /\d/.test(text) && DIGITS_AND_SEPARATORS.test(text.replace(VALUE_WORD, ''));
  return isValue || FORMULA_START.test(text) ? `'${text}` : text;
}

function formatFood({ foodSnapshot }: Entry): string {
  const vendorName = getVendorName(foodSnapshot);
  return vendorName === null ? foodSnapshot.name : `${foodSnapshot.name} (${vendorName})`;
}

/** Formats the one serving that the quantity multiplies: "1 medium (182 g)" or "1 g". */
function formatServing({ servingLabel, grams, foodSnapshot }: Entry): string {
  if (isMeasureUnit(servingLabel)) return `1 ${servingLabel}`;
  return formatServingOption({ label: servingLabel, grams }, foodSnapshot.basis, 'metric');
}

function createRow(entry: Entry): string[] {
  const { carbs, fiber, netCarbs, kcal } = getNutrition(entry);
  return [
    entry.date,
    MEAL_LABELS[entry.meal],
    guardText(formatFood(entry)),
    guardText(formatServing(entry)),
    formatDecimal(entry.quantity, QUANTITY_DECIMALS),
    formatNutrient(carbs),
    fiber === null ? '' : formatNutrient(fiber),
    formatNutrient(netCarbs),
    kcal === null ? '' : formatCalories(kcal),
  ];
}

function compareEntries(left: Entry, right: Entry): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  return MEALS.indexOf(left.meal) - MEALS.indexOf(right.meal) || left.createdAt - right.createdAt;
}

function formatLines(rows: string[][]): string {
  return rows.length === 0 ? '' : unparse(rows, { newline: LINE_BREAK }) + LINE_BREAK;
}

/** Formats one record per entry, ordered by date, meal and time of logging. */
export function formatCsvRecords(entries: Entry[]): string {
  return formatLines([...entries].sort(compareEntries).map(createRow));
}

/** Builds the file from consecutive results of `formatCsvRecords`. */
export function createCsvFile(recordBatches: string[]): string {
  return BYTE_ORDER_MARK + formatLines([COLUMNS]) + recordBatches.join('');
}
