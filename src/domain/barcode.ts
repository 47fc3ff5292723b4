export type BarcodeSymbology = 'upc_a' | 'upc_e' | 'ean8' | 'ean13';

export type BarcodeResult = { ok: true; gtins: string[] } | { ok: false; message: string };

const GTIN_LENGTH = 14;
const BARCODE_LENGTHS = [8, 12, 13, 14];

/** Returns the GS1 check digit that follows `digits`. */
export function computeCheckDigit(digits: string): string {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (sum % 10)) % 10);
}

function hasValidCheckDigit(code: string): boolean {
  return computeCheckDigit(code.slice(0, -1)) === code.slice(-1);
}

/** Restores the zeros that UPC-E omits from the 10 digits between number system and check digit. */
function restoreOmittedZeros(body: string): string {
  const mode = body.slice(5);
  if (mode <= '2') return `${body.slice(0, 2)}${mode}0000${body.slice(2, 5)}`;
  if (mode === '3') return `${body.slice(0, 3)}00000${body.slice(3, 5)}`;
  if (mode === '4') return `${body.slice(0, 4)}00000${body.slice(4, 5)}`;
  return `${body.slice(0, 5)}0000${mode}`;
}

/** Returns the full-length codes that `digits` can stand for. Only 8 digits are ambiguous. */
function listReadings(digits: string, symbology: BarcodeSymbology | undefined): string[] {
  if (digits.length !== 8 || symbology === 'ean8') return [digits];
  const upcReadings = /^[01]/.test(digits)
    ? [`${digits.slice(0, 1)}${restoreOmittedZeros(digits.slice(1, 7))}${digits.slice(7)}`]
    : [];
  return symbology === 'upc_e' ? upcReadings : [...upcReadings, digits];
}

/**
 * Parses a UPC-A, UPC-E, EAN-8, EAN-13 or GTIN-14 code into its 14-digit form. Without a
 * `symbology`, 8 digits that are valid as both UPC-E and EAN-8 give two forms, UPC-E first.
 */
export function parseBarcode(text: string, symbology?: BarcodeSymbology): BarcodeResult {
  const digits = text.replace(/[\s-]/g, '');
  if (digits === '') return { ok: false, message: 'Enter the digits under the barcode.' };
  if (!/^\d+$/.test(digits)) return { ok: false, message: 'A barcode has only digits.' };
  if (!BARCODE_LENGTHS.includes(digits.length)) {
    return {
      ok: false,
      message: `A barcode has 8, 12, 13 or 14 digits, and this has ${digits.length}. Include the small digits at each end.`,
    };
  }

  const gtins = listReadings(digits, symbology)
    .filter(hasValidCheckDigit)
    .map((code) => code.padStart(GTIN_LENGTH, '0'));
  if (gtins.length === 0) {
    return { ok: false, message: 'That isn’t a valid barcode. Check each digit and try again.' };
  }
  return { ok: true, gtins: [...new Set(gtins)] };
}
