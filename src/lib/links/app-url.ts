const APP_URL_PREFIX = /^quotewright:\/\/\/?/;

/** Returns the route of a `quotewright://` URL, or null for any other URL. */
export function convertAppUrlToPath(url: string): string | null {
  return APP_URL_PREFIX.test(url) ? url.replace(APP_URL_PREFIX, '/') : null;
}
