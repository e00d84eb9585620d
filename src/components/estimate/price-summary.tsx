import type { ReactElement } from 'react';

import type { EstimateForm } from '@/lib/estimate/estimate-form';
import type { PriceFormResult } from '@/lib/estimate/price-form';
import { getFieldError } from '@/lib/forms/form-result';
import { DEPOSIT_RULE, parseNumberField } from '@/lib/forms/number-fields';
import { calculateDeposit } from '@/lib/pricing/estimate';
import { useServices } from '@/services/services-context';

import { useMoneyFormatter } from '../common/use-money-formatter';
import { AmountRow } from '../ui/amount-row';
import { Button } from '../ui/button';
import { Group } from '../ui/group';

import { PercentRow } from './percent-row';
import { PriceInputRow, type PriceInputRowProps } from './price-input-row';
import { ProfitRow } from './profit-row';

interface PriceSummaryProps extends PriceFormResult {
  form: EstimateForm;
  estimatedCost: number;
  onChange: (changes: Partial<EstimateForm>) => void;
}

/** The live figures. The user can type either the price or the client total. */
export function PriceSummary({
  form,
  pricing,
  errors,
  estimatedCost,
  onChange,
}: PriceSummaryProps): ReactElement {
  const { locale } = useServices();
  const formatAmount = useMoneyFormatter(form.currency);
  const { priceEntry, currency } = form;
  const depositResult = parseNumberField(form.depositText, DEPOSIT_RULE, locale.decimalSeparator);
  const deposit =
    pricing && 'value' in depositResult
      ? calculateDeposit(pricing.clientTotal, depositResult.value, currency)
      : undefined;

  function getEntryProps(
    source: 'price' | 'clientTotal',
  ): Pick<PriceInputRowProps, 'typedText' | 'currency' | 'error' | 'onChangeText'> {
    return {
      typedText: priceEntry.source === source ? priceEntry.text : null,
      currency,
      error: errors[source],
      onChangeText: (text) => onChange({ priceEntry: { source, text } }),
    };
  }

  return (
    <Group>
      <AmountRow label="Estimated cost" amount={formatAmount(estimatedCost)} />
      <PriceInputRow label="Your price" amount={pricing?.chosenPrice} {...getEntryProps('price')} />
      {pricing && pricing.suggestedPrice > 0 && pricing.chosenPrice !== pricing.suggestedPrice && (
        <Button
          variant="link"
          label="Use suggested price"
          onPress={() => onChange({ priceEntry: { source: 'suggested' } })}
        />
      )}
      <ProfitRow estimate={pricing} currency={currency} />
      <PercentRow
        label={form.taxLabel}
        inputLabel="Tax rate"
        amount={formatAmount(pricing?.tax)}
        value={form.taxRateText}
        error={errors.taxRate}
        onChangeText={(taxRateText) => onChange({ taxRateText })}
      />
      <PriceInputRow
        label="Client total"
        amount={pricing?.clientTotal}
        hint={
          pricing?.isTotalAdjusted
            ? `No price gives the total you typed once ${form.taxLabel} is rounded, so the total is ${formatAmount(pricing.clientTotal)}.`
            : undefined
        }
        {...getEntryProps('clientTotal')}
      />
      <PercentRow
        label="Deposit"
        inputLabel="Deposit"
        amount={deposit?.amount === 0 ? 'None' : formatAmount(deposit?.amount)}
        value={form.depositText}
        error={getFieldError(depositResult)}
        onChangeText={(depositText) => onChange({ depositText })}
      />
    </Group>
  );
}
