import { z } from 'zod';

import type { ErrorCode, InvalidValue, Schemas } from '@/api/types';

import openApi from '../../server/openapi.json';

const ERRORS = {
  wrong_password: [400, 'That password is not correct.'],
  invalid_reset_code: [400, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  receipt_refused: [400, 'The purchase could not be verified.'],
  invalid_session: [401, 'Your session has ended. Sign in again.'],
  invalid_credentials: [401, 'The e-mail address or password is not correct.'],
  entitlement_required: [403, 'This account does not have the sync add-on.'],
  not_found: [404, 'There is nothing at this address.'],
  email_taken: [409, 'An account with this e-mail address already exists.'],
  receipt_taken: [409, 'This purchase belongs to another account.'],
  cursor_ahead: [409, 'This device is ahead of the server and must sync from the start.'],
  body_too_large: [413, 'The request is larger than 2 MB.'],
  validation_failed: [422, 'Some values are not valid.'],
} satisfies Partial<Record<ErrorCode, [number, string]>>;

/** An error response of the fake server. */
export class FakeHttpError extends Error {
  readonly status: number;
  readonly body: Schemas['ErrorResponse'] & { errors?: InvalidValue[] };

  constructor(code: keyof typeof ERRORS, errors?: InvalidValue[]) {
    const [status, message] = ERRORS[code];
    super(message);
    this.status = status;
    this.body = { code, message, errors };
  }
}

const validators = new Map<string, z.ZodType>();

function createValidator(name: keyof Schemas): z.ZodType {
  const document = JSON.stringify({ $ref: `#/$defs/${name}`, $defs: openApi.components.schemas });
  return z.fromJSONSchema(JSON.parse(document.replaceAll('#/components/schemas/', '#/$defs/')));
}

/** Checks `body` against the schema `name` of the server's OpenAPI file, and throws a 422. */
export function parseBody<Name extends keyof Schemas>(name: Name, body: unknown): Schemas[Name] {
  const validator = validators.get(name) ?? createValidator(name);
  validators.set(name, validator);
  const { error } = validator.safeParse(body);
  if (!error) return body as Schemas[Name];
  throw new FakeHttpError(
    'validation_failed',
    error.issues.map(({ path, message }) => ({
      location: ['body', ...(path as InvalidValue['location'])],
      message,
    })),
  );
}
