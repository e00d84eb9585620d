import type { DeviceLocale } from '../locale/device-locale';
import { isSupportedCurrency } from '../money/currencies';
import type { PaperSize } from '../quote/quote-document';

const FALLBACK_CURRENCY = 'USD';
const FALLBACK_TAX_LABEL = 'Tax';

const TAX_LABELS = [
  {
    taxLabel: 'VAT',
    regions: ['GB', 'IE', 'IM', 'MT', 'CY', 'PL', 'ZA', 'NG', 'KE', 'AE', 'SA', 'IL', 'PH', 'TH'],
  },
  { taxLabel: 'GST', regions: ['AU', 'NZ', 'IN', 'SG', 'JE'] },
  { taxLabel: 'GST/HST', regions: ['CA'] },
  { taxLabel: 'Sales tax', regions: ['US'] },
  { taxLabel: 'MwSt.', regions: ['DE', 'CH', 'LI'] },
  { taxLabel: 'USt.', regions: ['AT'] },
  { taxLabel: 'TVA', regions: ['FR', 'LU', 'MC', 'RO', 'MA'] },
  { taxLabel: 'IVA', regions: ['ES', 'IT', 'PT', 'MX', 'AR', 'CL', 'CO'] },
  { taxLabel: 'BTW', regions: ['NL', 'BE'] },
  { taxLabel: 'Moms', regions: ['SE', 'DK'] },
  { taxLabel: 'MVA', regions: ['NO'] },
  { taxLabel: 'ALV', regions: ['FI'] },
  { taxLabel: 'DPH', regions: ['CZ', 'SK'] },
  { taxLabel: 'KDV', regions: ['TR'] },
];

const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PH',
  'PR',
  'BZ',
  'CL',
  'CO',
  'CR',
  'GT',
  'NI',
  'PA',
  'SV',
  'VE',
];

/** The values that prefill business setup. */
export function getRegionDefaults({ regionCode, currencyCode }: DeviceLocale): {
  currency: string;
  taxLabel: string;
} {
  const taxEntry = TAX_LABELS.find(({ regions }) => regions.includes(regionCode ?? ''));
  return {
    currency:
      currencyCode !== null && isSupportedCurrency(currencyCode) ? currencyCode : FALLBACK_CURRENCY,
    taxLabel: taxEntry?.taxLabel ?? FALLBACK_TAX_LABEL,
  };
}

export function getPaperSize({ regionCode }: DeviceLocale): PaperSize {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';
}
