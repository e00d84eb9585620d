import {
  MAX_CLIENT_TOTAL,
  MAX_LABOUR_QUANTITY,
  MAX_MARGIN_PCT,
  MAX_PERCENT_DECIMALS,
  MAX_QUANTITY,
  MAX_QUANTITY_DECIMALS,
  MAX_QUOTE_NUMBER,
  MAX_QUOTE_VALIDITY_DAYS,
  MAX_TAX_RATE_PCT,
  MAX_UNIT_COST_DECIMALS,
} from '../limits';
import type { DecimalSeparator } from '../locale/device-locale';
import { getMinorUnitDigits } from '../money/currencies';
import { countDecimals } from '../money/decimal';
import { formatLimit } from '../numbers/format-number';
import { parseDecimal } from '../numbers/parse-decimal';

import type { FieldResult } from './field-result';

export interface NumberRule {
  /** The subject of the error messages, such as "Margin". */
  label: string;
  min: number;
  max: number;
  /** Follows `max` in the range message. */
  unit?: string;
  maxDecimals: number;
  /** The result for empty text: a default value or a request for one. */
  emptyResult: FieldResult<number>;
}

export const MARGIN_RULE: NumberRule = {
  label: 'Margin',
  min: 0,
  max: MAX_MARGIN_PCT,
  unit: '%',
  maxDecimals: MAX_PERCENT_DECIMALS,
  emptyResult: { error: 'Enter a margin' },
};

export const TAX_RATE_RULE: NumberRule = {
  label: 'Tax rate',
  min: 0,
  max: MAX_TAX_RATE_PCT,
  unit: '%',
  maxDecimals: MAX_PERCENT_DECIMALS,
  emptyResult: { value: 0 },
};

export const DEPOSIT_RULE: NumberRule = {
  label: 'Deposit',
  min: 0,
  max: 100,
  unit: '%',
  maxDecimals: MAX_PERCENT_DECIMALS,
  emptyResult: { value: 0 },
};

export const QUANTITY_RULE: NumberRule = {
  label: 'Quantity',
  min: 0,
  max: MAX_QUANTITY,
  maxDecimals: MAX_QUANTITY_DECIMALS,
  emptyResult: { error: 'Enter a quantity' },
};

export const LABOUR_QUANTITY_RULE: NumberRule = {
  label: 'Hours or days',
  min: 0,
  max: MAX_LABOUR_QUANTITY,
  maxDecimals: MAX_QUANTITY_DECIMALS,
  emptyResult: { error: 'Enter the hours or days' },
};

export const UNIT_COST_RULE: NumberRule = {
  label: 'Cost',
  min: 0,
  max: MAX_CLIENT_TOTAL,
  maxDecimals: MAX_UNIT_COST_DECIMALS,
  emptyResult: { error: 'Enter a cost' },
};

export const LABOUR_RATE_RULE: NumberRule = {
  ...UNIT_COST_RULE,
  label: 'Rate',
  emptyResult: { value: 0 },
};

export const VALIDITY_DAYS_RULE: NumberRule = {
  label: 'Validity',
  min: 1,
  max: MAX_QUOTE_VALIDITY_DAYS,
  unit: 'days',
  maxDecimals: 0,
  emptyResult: { error: 'Enter a number of days' },
};

export const QUOTE_NUMBER_RULE: NumberRule = {
  label: 'Quote number',
  min: 1,
  max: MAX_QUOTE_NUMBER,
  maxDecimals: 0,
  emptyResult: { error: 'Enter a quote number' },
};

export function createPriceRule(currency: string): NumberRule {
  return {
    label: 'Price',
    min: 0,
    max: MAX_CLIENT_TOTAL,
    maxDecimals: getMinorUnitDigits(currency),
    emptyResult: { error: 'Enter a price' },
  };
}

function describeRange(
  { label, min, max, unit }: NumberRule,
  decimalSeparator: DecimalSeparator,
): string {
  const message = `${label} must be between ${min} and ${formatLimit(max, decimalSeparator)}`;
  return unit === undefined ? message : `${message} ${unit}`;
}

function describeDecimalLimit({ label, maxDecimals }: NumberRule): string {
  if (maxDecimals === 0) return `${label} must be a whole number`;
  return `${label} can have up to ${maxDecimals} decimal places`;
}

/** Offers both readings of `text`, or general advice when its digits are not Latin. */
function describeAmbiguity(text: string): string {
  const match = /(\d+)\.(\d+)/.exec(text);
  if (match === null) return 'Use a comma for decimals, or leave out the dot';
  const [, integerPart, fractionPart] = match;
  return `Do you mean ${integerPart}${fractionPart} or ${integerPart},${fractionPart}?`;
}

export function parseNumberField(
  text: string,
  rule: NumberRule,
  decimalSeparator: DecimalSeparator,
): FieldResult<number> {
  const result = parseDecimal(text, decimalSeparator);
  if ('error' in result) {
    if (result.error === 'empty') return rule.emptyResult;
    if (result.error === 'ambiguous') return { error: describeAmbiguity(text) };
    const example = rule.maxDecimals === 0 ? '30' : `12${decimalSeparator}5`;
    return { error: `Enter a number, such as ${example}` };
  }
  if (result.value < rule.min || result.value > rule.max)
    return { error: describeRange(rule, decimalSeparator) };
  if (countDecimals(result.value) > rule.maxDecimals) return { error: describeDecimalLimit(rule) };
  return result;
}
