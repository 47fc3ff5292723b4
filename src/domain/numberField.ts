import { z } from 'zod';

import { parseNumberInRange, type NumberRange } from './parseNumber';

function parseField(text: string, range: NumberRange, context: z.RefinementCtx): number {
  const result = parseNumberInRange(text, range);
  if (result.ok) return result.value;
  context.addIssue({ code: 'custom', message: result.message });
  return z.NEVER;
}

/** Returns the schema of a form field whose text is a number within `range`. */
export function createNumberField(range: NumberRange): z.ZodType<number, string> {
  return z.string().transform((text, context) => parseField(text, range, context));
}

/** Returns a schema like that of `createNumberField`, in which blank text gives null. */
export function createOptionalNumberField(range: NumberRange): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : parseField(text, range, context)));
}
