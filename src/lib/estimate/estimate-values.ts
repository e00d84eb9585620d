import { parseClientForm } from '../clients/client-form';
import { combineFields, type FormErrors } from '../forms/form-result';
import { DEPOSIT_RULE, parseNumberField } from '../forms/number-fields';
import { createNameRule, LONG_TEXT_RULE, parseTextField } from '../forms/text-fields';
import type { Job } from '../jobs/job';
import type { DecimalSeparator } from '../locale/device-locale';

import type { ClientEntry, EstimateForm } from './estimate-form';
import type { FormPricing } from './price-form';

/** A valid estimate: the job fields that the editor sets. */
export interface EstimateValues extends Pick<
  Job,
  | 'id'
  | 'title'
  | 'deadline'
  | 'scope'
  | 'terms'
  | 'costLines'
  | 'currency'
  | 'targetMarginPct'
  | 'chosenPrice'
  | 'isPriceFixed'
  | 'taxLabel'
  | 'taxRatePct'
  | 'depositPct'
> {
  client: ClientEntry;
}

export type EstimateErrors = FormErrors<
  Record<'title' | 'client' | 'scope' | 'terms' | 'deposit', unknown>
>;

/** `pricing` is the result of `parsePriceForm`, which reports its own errors. */
export function parseEstimateForm(
  form: EstimateForm,
  pricing: FormPricing | null,
  separator: DecimalSeparator,
): { values: EstimateValues | null; errors: EstimateErrors } {
  const clientResult = parseClientForm(form.client);
  const { values, errors } = combineFields({
    title: parseTextField(form.title, createNameRule('Give the job a title')),
    client: clientResult.values
      ? { value: { ...clientResult.values, id: form.client.id } }
      : { error: Object.values(clientResult.errors).join('. ') },
    scope: parseTextField(form.scope, LONG_TEXT_RULE),
    terms: parseTextField(form.terms, LONG_TEXT_RULE),
    deposit: parseNumberField(form.depositText, DEPOSIT_RULE, separator),
  });
  if (values === null || pricing === null) return { values: null, errors };

  const { deposit, ...textValues } = values;
  return {
    values: {
      ...textValues,
      id: form.jobId,
      deadline: form.deadline,
      costLines: form.costLines,
      currency: form.currency,
      targetMarginPct: pricing.targetMarginPct,
      chosenPrice: pricing.chosenPrice,
      isPriceFixed: pricing.isPriceFixed,
      taxLabel: form.taxLabel,
      taxRatePct: pricing.taxRatePct,
      depositPct: deposit === 0 ? null : deposit,
    },
    errors,
  };
}
