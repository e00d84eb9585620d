export const DISCLAIMER =
  'Quotewright is an estimating and record-keeping tool, not tax, legal or accounting advice. Check figures and terms before sending.';

export const ANALYTICS_NOTICE =
  'Your jobs stay on this phone. We count which features get used, never names or prices. You can turn that off in Settings.';

export const LABOUR_RATE_HINT = 'What an hour costs you, your own pay included.';
