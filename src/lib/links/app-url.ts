/** Matches both variants' schemes, but not the URL with which a development build finds its server. */
const APP_URL_PREFIX = /^quotewright(-dev)?:\/\/\/?(?!expo-development-client)/;

/** Returns the route of a `quotewright://` URL, or null for any other URL. */
export function convertAppUrlToPath(url: string): string | null {
  return APP_URL_PREFIX.test(url) ? url.replace(APP_URL_PREFIX, '/') : null;
}
