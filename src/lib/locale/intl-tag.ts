import type { DeviceLocale } from './device-locale';

const BASE_TAG_PATTERN = /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2}|-\d{3})?\b/;

/** The language, script and region of `languageTag`, with a request for Latin digits. */
export function getIntlTag({ languageTag }: DeviceLocale): string {
  const baseTag = BASE_TAG_PATTERN.exec(languageTag)?.[0] ?? 'en';
  return `${baseTag}-u-nu-latn`;
}
