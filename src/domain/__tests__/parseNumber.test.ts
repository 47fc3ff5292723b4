import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@dev/testing/propertyOptions';

import { formatDecimal } from '../numbers';
import { parseNumber, parseNumberInRange } from '../parseNumber';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['1,51', 1.51],
  ['.5', 0.5],
  [',5', 0.5],
  ['5.', 5],
  ['0,125', 0.125],
  ['1.250', 1.25],
  ['1/3', 1 / 3],
  ['1 1/2', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1 ¾', 1.75],
  [' 2\u00a0', 2],
  ['１２', 12],
  ['١٫٥', 1.5],
])('reads %j as %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ ok: true, value });
});

test.each([
  ['', 'Enter a number.'],
  ['1,250', 'could mean 1250 or 1.25'],
  ['-3', 'negative'],
  ['1/0', 'divide by 0'],
  ['abc', 'isn’t a number'],
  ['1e3', 'isn’t a number'],
  ['1.2.3', 'isn’t a number'],
  ['1 2', 'isn’t a number'],
  ['2²', 'isn’t a number'],
  ['Infinity', 'isn’t a number'],
  ['9'.repeat(400), 'too long'],
])('refuses %j and names the cause', (text, cause) => {
  expect(parseNumber(text)).toEqual({ ok: false, message: expect.stringContaining(cause) });
});

test('names the range of a number outside it', () => {
  expect(parseNumberInRange('100', { min: 0.1, max: 99 })).toEqual({
    ok: false,
    message: 'Enter a number from 0.1 to 99.',
  });
});

test('reads a formatted number back, with either decimal separator', () => {
  fc.assert(
    fc.property(fc.nat(500_000), fc.constantFrom('.', ','), (hundredths, separator) => {
      const value = hundredths / 100;
      const text = formatDecimal(value).replace('.', separator);
      expect(parseNumber(text)).toEqual({ ok: true, value });
    }),
    PROPERTY_OPTIONS,
  );
});

test('never returns a negative or non-finite value', () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(...'0123456789.,/ -½e') });
  fc.assert(
    fc.property(numberLikeText, (text) => {
      const result = parseNumber(text);
      return !result.ok || (Number.isFinite(result.value) && result.value >= 0);
    }),
    PROPERTY_OPTIONS,
  );
});
