const QUOTE_REF_PREFIX = 'Q-';
const MIN_DIGIT_COUNT = 4;

export function formatQuoteRef(quoteNumber: number): string {
  return QUOTE_REF_PREFIX + String(quoteNumber).padStart(MIN_DIGIT_COUNT, '0');
}

export function parseQuoteNumber(quoteRef: string): number {
  return Number(quoteRef.slice(QUOTE_REF_PREFIX.length));
}
