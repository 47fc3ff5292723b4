import type { ErrorCode, InvalidValue, Schemas } from './types';

/** The request got no response: no network, a timeout or a cancellation. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
  readonly isTimeout: boolean;

  constructor(message: string, { isTimeout = false } = {}) {
    super(message);
    this.isTimeout = isTimeout;
  }
}

/** The response was an error, or was not from this API. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  /** Null when the body is not this API's error, as when a proxy answers. */
  readonly code: ErrorCode | null;
  readonly invalidValues: InvalidValue[];
  readonly retryAfterMs: number;

  constructor(status: number, body: unknown, retryAfterHeader?: unknown) {
    const { code, message, errors } = Object(body) as Partial<Schemas['ValidationErrorResponse']>;
    super(message ?? `Unexpected response with status ${status}.`);
    this.status = status;
    this.code = code ?? null;
    this.invalidValues = errors ?? [];
    this.retryAfterMs = (Number(retryAfterHeader) || 0) * 1000;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** Returns a sentence for the user. The API writes its own messages in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof ConnectionError) {
    return 'Couldn’t reach Crumbtrail. Check your connection and try again.';
  }
  if (!(error instanceof ApiError)) {
    return 'Couldn’t save. Check that your phone has free space and try again.';
  }
  if (error.code === null) return 'Crumbtrail’s server is having trouble. Try again in a moment.';
  return error.invalidValues[0]?.message ?? error.message;
}
