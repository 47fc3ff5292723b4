const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Returns `value` without a trailing slash, or null unless it is an HTTPS address. */
export function parseProductionServerUrl(value: string | undefined): string | null {
  const url = value?.trim().replace(/\/+$/, '') ?? '';
  return HTTPS_URL_PATTERN.test(url) ? url : null;
}
