export const UK_LOCALE = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  currencyCode: 'GBP',
  decimalSeparator: '.',
};

export const US_LOCALE = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
};

export const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
};
