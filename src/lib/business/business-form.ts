import type { FieldResult } from '../forms/field-result';
import { combineFields, type FormResult } from '../forms/form-result';
import {
  LABOUR_RATE_RULE,
  MARGIN_RULE,
  parseNumberField,
  QUOTE_NUMBER_RULE,
  TAX_RATE_RULE,
  VALIDITY_DAYS_RULE,
} from '../forms/number-fields';
import {
  createNameRule,
  DESCRIPTION_RULE,
  LONG_TEXT_RULE,
  parseTextField,
} from '../forms/text-fields';
import { MAX_NAME_LENGTH } from '../limits';
import type { DecimalSeparator, DeviceLocale } from '../locale/device-locale';
import { getMinorUnitDigits } from '../money/currencies';
import { formatDecimalInput } from '../numbers/format-number';

import type { BusinessProfile } from './business-profile';
import { getRegionDefaults } from './region-defaults';

export interface BusinessValues extends Omit<BusinessProfile, 'id' | 'logoId' | 'updatedAt'> {
  /** Empty for no logo. */
  logoDataUri: string;
  nextQuoteNumber: number;
}

export type BusinessForm = Record<keyof BusinessValues, string>;

export function getInitialBusinessValues(locale: DeviceLocale): BusinessValues {
  return {
    ...getRegionDefaults(locale),
    name: '',
    contactLines: [],
    logoDataUri: '',
    defaultTaxRate: 0,
    defaultLabourRate: 0,
    defaultMarginPct: 25,
    defaultTerms: 'Payment within 14 days of completion.',
    quoteValidityDays: 30,
    nextQuoteNumber: 1,
  };
}

export function createBusinessForm(
  values: BusinessValues,
  separator: DecimalSeparator,
): BusinessForm {
  const { defaultLabourRate, defaultTaxRate, currency } = values;
  return {
    name: values.name,
    contactLines: values.contactLines.join('\n'),
    logoDataUri: values.logoDataUri,
    currency,
    taxLabel: values.taxLabel,
    defaultTaxRate: defaultTaxRate === 0 ? '' : formatDecimalInput(defaultTaxRate, separator),
    defaultLabourRate:
      defaultLabourRate === 0
        ? ''
        : formatDecimalInput(defaultLabourRate, separator, getMinorUnitDigits(currency)),
    defaultMarginPct: formatDecimalInput(values.defaultMarginPct, separator),
    defaultTerms: values.defaultTerms,
    quoteValidityDays: String(values.quoteValidityDays),
    nextQuoteNumber: String(values.nextQuoteNumber),
  };
}

function parseContactLines(text: string): FieldResult<string[]> {
  const result = parseTextField(text, DESCRIPTION_RULE);
  if ('error' in result) return result;
  const lines = result.value.split('\n').map((line) => line.trim());
  return { value: lines.filter((line) => line !== '') };
}

function parseNextQuoteNumber(
  text: string,
  separator: DecimalSeparator,
  minQuoteNumber: number,
): FieldResult<number> {
  // Saving jobs can take the counter past the limit, and its current value must stay valid.
  const rule = { ...QUOTE_NUMBER_RULE, max: Math.max(QUOTE_NUMBER_RULE.max, minQuoteNumber) };
  const result = parseNumberField(text.replace(/^\s*Q-?/i, ''), rule, separator);
  if ('error' in result || result.value >= minQuoteNumber) return result;
  return { error: `Use ${minQuoteNumber} or higher, so that no number is used twice` };
}

export function parseBusinessForm(
  form: BusinessForm,
  separator: DecimalSeparator,
  minQuoteNumber: number,
): FormResult<BusinessValues> {
  return combineFields<BusinessValues>({
    name: parseTextField(form.name, createNameRule('Enter your business name')),
    contactLines: parseContactLines(form.contactLines),
    logoDataUri: { value: form.logoDataUri },
    currency: { value: form.currency },
    taxLabel: parseTextField(form.taxLabel.trim() || 'Tax', { maxLength: MAX_NAME_LENGTH }),
    defaultTaxRate: parseNumberField(form.defaultTaxRate, TAX_RATE_RULE, separator),
    defaultLabourRate: parseNumberField(form.defaultLabourRate, LABOUR_RATE_RULE, separator),
    defaultMarginPct: parseNumberField(form.defaultMarginPct, MARGIN_RULE, separator),
    defaultTerms: parseTextField(form.defaultTerms, LONG_TEXT_RULE),
    quoteValidityDays: parseNumberField(form.quoteValidityDays, VALIDITY_DAYS_RULE, separator),
    nextQuoteNumber: parseNextQuoteNumber(form.nextQuoteNumber, separator, minQuoteNumber),
  });
}
