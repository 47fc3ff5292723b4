import { z } from 'zod';

/** Returns a schema for one line of text, trimmed, with runs of white space as one space. */
export function createTextField(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s\u0000-\u001f]+/g, ' ').trim())
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createNameField(maxLength: number): z.ZodString {
  return createTextField(maxLength).min(1, 'Enter a name.');
}
