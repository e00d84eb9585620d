export type DecimalSeparator = '.' | ',';

export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** An ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
  /** The region's ISO 4217 code. */
  currencyCode: string | null;
  decimalSeparator: DecimalSeparator;
}
