import { CURRENCIES } from '../money/currencies';

const CURRENCY_SIGN = '[$£¥¢֏؋৳฿៛\u20A0-\u20C1￡￥]';
/** Qualifies a shared sign, as in "US$" or "$ CA". */
const COUNTRY = '(?:US|CA|AU|NZ|HK|SG|MX|NT|EC|RD|CN|JP|GB|A|C|E|R|S)';

/** Omits "K", "L" and "M", which more often mean a multiplier or a unit of measure. */
const ABBREVIATIONS = [
  ...[
    'kr',
    'Kr',
    'zł',
    'Kč',
    'Ft',
    'lei',
    'Fr',
    'KM',
    'Lekë',
    'TL',
    'лв',
    'грн',
    'руб',
    'ден',
    'дин',
  ],
  ...[
    'R',
    'Rs',
    'RM',
    'Rp',
    'Ksh',
    'KSh',
    'TSh',
    'USh',
    'FCFA',
    'F CFA',
    'S/',
    'Bs',
    'Gs',
    '円',
    '元',
  ],
];

/** Regular expression source that matches one currency symbol or ISO 4217 code. */
export const CURRENCY_SYMBOL_PATTERN = [
  `${COUNTRY}?${CURRENCY_SIGN}`,
  `${CURRENCY_SIGN} ?${COUNTRY}`,
  ...CURRENCIES.map(({ code }) => code),
  ...ABBREVIATIONS.map((abbreviation) => `${abbreviation}\\.?`),
].join('|');
