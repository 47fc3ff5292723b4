import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@dev/testing/propertyOptions';

import { computeCheckDigit, parseBarcode } from '../barcode';

const upcCodes = fc
  .stringMatching(/^[0-9]{11}$/)
  .map((digits) => digits + computeCheckDigit(digits));

test.each(['04252614', '042100005264', '0042100005264', '00042100005264', ' 0 42100-00526 4 '])(
  'reads %s as one GTIN',
  (text) => {
    expect(parseBarcode(text)).toEqual({ ok: true, gtins: ['00042100005264'] });
  },
);

test.each([
  ['01234505', '012000003455'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('expands the UPC-E code %s to %s', (code, upcA) => {
  expect(parseBarcode(code, 'upc_e')).toEqual({ ok: true, gtins: [`00${upcA}`] });
});

test('reads an EAN-8 code', () => {
  expect(parseBarcode('96385074')).toEqual({ ok: true, gtins: ['00000096385074'] });
});

test('returns both readings of typed digits that are valid as UPC-E and EAN-8', () => {
  expect(parseBarcode('01234565')).toEqual({
    ok: true,
    gtins: ['00012345000065', '00000001234565'],
  });
});

test('returns one reading when the scanner names the symbology', () => {
  expect(parseBarcode('01234565', 'ean8')).toEqual({ ok: true, gtins: ['00000001234565'] });
});

test.each([
  ['', 'Enter the digits'],
  ['04210000526x', 'only digits'],
  ['4210000526', 'this has 10'],
  ['042100005265', 'Check each digit'],
])('explains why %j is not a barcode', (text, message) => {
  expect(parseBarcode(text)).toEqual({ ok: false, message: expect.stringContaining(message) });
});

test('gives a UPC-A code and its EAN-13 form the same GTIN', () => {
  fc.assert(
    fc.property(upcCodes, (code) => {
      expect(parseBarcode(`0${code}`)).toEqual({ ok: true, gtins: [`00${code}`] });
      expect(parseBarcode(code)).toEqual({ ok: true, gtins: [`00${code}`] });
    }),
    PROPERTY_OPTIONS,
  );
});

test('rejects every code with one wrong digit', () => {
  fc.assert(
    fc.property(upcCodes, fc.nat(11), fc.integer({ min: 1, max: 9 }), (code, index, offset) => {
      const wrongDigit = (Number(code[index]) + offset) % 10;
      expect(parseBarcode(`${code.slice(0, index)}${wrongDigit}${code.slice(index + 1)}`).ok).toBe(
        false,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
