const FIRST_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Returns the delay after `attemptCount` failures: exponential, capped, and jittered by half. */
export function getRetryDelay(attemptCount: number): number {
  const ceiling = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1));
  return Math.round(ceiling * (0.5 + Math.random() / 2));
}

/** Rejects with `error` unless `promise` settles within `timeoutMs`. */
export function rejectOnTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  error: Error,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(error), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
