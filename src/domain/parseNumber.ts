export type ParseResult = { ok: true; value: number } | { ok: false; message: string };

export interface NumberRange {
  min: number;
  max: number;
}

const MAX_INPUT_LENGTH = 24;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*\/\s*(\d+)$/;
const COMMA_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2},\d{3}$/;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
/** Arabic, Persian and full-width digits. The low four bits of each code point are its value. */
const LOCALIZED_DIGIT = /[٠-٩۰-۹０-９]/g;

/** Rewrites "1½" as "1 1/2", and what a localized keypad types as ASCII. */
function normalizeNumberText(text: string): string {
  return text
    .replace(VULGAR_FRACTION, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(LOCALIZED_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[٫．]/g, '.')
    .replace(/⁄/g, '/')
    .trim();
}

function createFailure(message: string): ParseResult {
  return { ok: false, message };
}

/** Parses a non-negative decimal or fraction as people type it: `1.5`, `1,5`, `.5`, `1 1/2`, `½`. */
export function parseNumber(input: string): ParseResult {
  const text = normalizeNumberText(input);
  if (text === '') return createFailure('Enter a number.');
  if (text.length > MAX_INPUT_LENGTH) return createFailure('That number is too long.');
  if (/^[-−]/.test(text)) return createFailure('The number can’t be negative.');

  if (COMMA_BEFORE_THREE_DIGITS.test(text)) {
    const withoutComma = text.replace(',', '');
    const withPoint = String(Number(text.replace(',', '.')));
    return createFailure(
      `“${text}” could mean ${withoutComma} or ${withPoint}. Type one of those.`,
    );
  }
  if (DECIMAL.test(text)) return { ok: true, value: Number(text.replace(',', '.')) };

  const fraction = FRACTION.exec(text);
  if (!fraction) return createFailure(`“${text}” isn’t a number. Try 1.5 or 1/2.`);
  const [, whole = '0', numerator, denominator] = fraction;
  if (Number(denominator) === 0) return createFailure('A fraction can’t divide by 0.');
  return { ok: true, value: Number(whole) + Number(numerator) / Number(denominator) };
}

/** Turns a `result` whose value lies outside `range`, which is inclusive, into a failure. */
export function requireRange(result: ParseResult, range: NumberRange): ParseResult {
  if (result.ok && (result.value < range.min || result.value > range.max)) {
    return createFailure(`Enter a number from ${range.min} to ${range.max}.`);
  }
  return result;
}

export function parseNumberInRange(input: string, range: NumberRange): ParseResult {
  return requireRange(parseNumber(input), range);
}
