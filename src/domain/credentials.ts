import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
export const RESET_CODE_LENGTH = 8;

/** Rejects a malformed address before the request. The server decides whether an address is valid. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail address.')
  .regex(EMAIL_PATTERN, 'Enter an address like name@example.com.');

const passwordSchema = z.string().min(1, 'Enter your password.');

/** Counts as the server does: code points and UTF-8 bytes of the composed form. */
export const newPasswordSchema = z
  .string()
  .refine(
    (password) => [...password.normalize('NFC')].length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(
    (password) => new TextEncoder().encode(password.normalize('NFC')).length <= MAX_PASSWORD_BYTES,
    `Use at most ${MAX_PASSWORD_BYTES} characters. Accented letters and emoji count as several.`,
  );

const resetCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
    `Enter the ${RESET_CODE_LENGTH} digits from the e-mail.`,
  );

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmationSchema = z.object({
  code: resetCodeSchema,
  password: newPasswordSchema,
});
export const accountDeletionSchema = z.object({ password: passwordSchema });
