import { formatDecimal } from '@/domain/numbers';
import { parseNumber } from '@/domain/parseNumber';

import { normalizeText } from './casing';

export const GENERIC_SERVING_LABEL = '1 serving';

const MAX_LABEL_LENGTH = 60;
const LEADING_AMOUNT =
  /^(\d+[ -]\d+\/\d+|\d+ ?\/ ?\d+|\d* ?[¼-¾⅐-⅞]|\d*\.\d+|\d+)(?![\d/]|\.\d| ?- ?\d)\s*(.*)$/;
const METRIC_AMOUNT = /(?:\bapprox\.? |\babout )?\d*\.?\d+ ?(?:g|ml)\b\.?(?: ?(?:\/|or\b|,) ?)?/g;

const FRACTION_GLYPHS: Record<string, string> = {
  '1/2': '½',
  '1/3': '⅓',
  '2/3': '⅔',
  '1/4': '¼',
  '3/4': '¾',
  '1/8': '⅛',
};

/** GS1 unit codes and other spellings, each with its standard form. */
const SPELLINGS: [RegExp, string][] = [
  [/(\d)(?=[a-z]{2})(?!th\b|rd\b)/g, '$1 '],
  [/\b(oza|fl\.? ?(oz|onz|ounces?)|fluid (oz|ounces?))\b\.?/g, 'fl oz'],
  [/\b(onz|ounces?|oz)\b\.?/g, 'oz'],
  [/\b(grm|gr|gm|grams?)\b\.?/g, 'g'],
  [/\b(mlt|milliliters?)\b/g, 'ml'],
  [/\b(tablespoons?|tbsps?|tbs|tbl|tblsp)\b\.?/g, 'tbsp'],
  [/\b(teaspoons?|tsps?)\b\.?/g, 'tsp'],
  [/\bpcs\b\.?/g, 'pieces'],
  [/\b(pc|ea)\b\.?/g, 'piece'],
  [/\bpkg\b\.?/g, 'package'],
  [/^(per|about|approx\w*\.?|abt\.?) |\|.*$|\b(about|per serving|per container)$/g, ''],
  [/^1 serving,? \(? ?(?=[\d.])(?![\d.]+ (g|ml)\b)|, (1 )?serving$/g, ''],
  [/, ?(?=\(|or )|(?<=inch), /g, ' '],
  [/^[\d.]+ pt\b.*/, ''],
  [/^one\b/, '1'],
  [/^two\b/, '2'],
];

/** Formats `amount` as people write portions: "1½", "1/12" or "2.3". */
export function formatAmount(amount: number): string {
  const whole = Math.floor(amount);
  for (const [fraction, glyph] of Object.entries(FRACTION_GLYPHS)) {
    const [numerator = 0, denominator = 1] = fraction.split('/').map(Number);
    if (Math.abs(amount - whole - numerator / denominator) < 0.008) return `${whole || ''}${glyph}`;
  }
  const denominator = Math.round(1 / amount);
  const isUnitFraction = denominator > 4 && Math.abs(amount * denominator - 1) < 0.02;
  return isUnitFraction ? `1/${denominator}` : formatDecimal(amount, 2);
}

function removeUnclosedParenthesis(text: string): string {
  return text.replace(/\([^)]*$/, '').replace(/^([^(]*)\)/, '$1');
}

/**
 * Rewrites a published portion, such as "0.25 CUP (30g)", as a serving label: "¼ cup". Returns
 * null when `text` does not name an amount of something, or gives only a metric weight.
 */
export function createServingLabel(text: string): string | null {
  const standardText = SPELLINGS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeText(text).toLowerCase(),
  );
  const [, amountText = '', rest = ''] =
    LEADING_AMOUNT.exec(standardText.replace(METRIC_AMOUNT, '').trim()) ?? [];
  const amount = parseNumber(amountText.replace('-', ' '));
  const unit = normalizeText(
    removeUnclosedParenthesis(rest)
      .replace(/\( +/g, '(')
      .replace(/[ /,]+\)/g, ')'),
  )
    .replace(/\.$/, '')
    .replace(/^cup\b/, amount.ok && amount.value > 1 ? 'cups' : 'cup')
    .replace(/^(?:th|rd)\b ?/, '')
    .replace(/(\S)\(/g, '$1 (');
  if (!amount.ok || amount.value <= 0 || !/^["\d(]*.*[a-z]{2}/.test(unit) || unit.startsWith('('))
    return null;

  const isDimension = /^("|inch\b|in\b)/.test(unit);
  const label = isDimension
    ? `${formatAmount(amount.value)}${unit.startsWith('"') ? '' : ' '}${unit}`
    : `${formatAmount(amount.value)} ${unit}`;
  const shortLabel = label.length > MAX_LABEL_LENGTH ? label.replace(/ ?\(.*$/, '') : label;
  return shortLabel.length > MAX_LABEL_LENGTH ? null : shortLabel;
}
