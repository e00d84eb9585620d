import { parseQuoteNumber } from '../quote/quote-ref';

import type { Job } from './job';

export function compareJobsNewestFirst(left: Job, right: Job): number {
  if (left.createdAt !== right.createdAt) return left.createdAt < right.createdAt ? 1 : -1;
  return parseQuoteNumber(right.quoteRef) - parseQuoteNumber(left.quoteRef);
}
