import type { ReactElement } from 'react';

import type { EstimateForm } from '@/lib/estimate/estimate-form';
import { formatPriceInput } from '@/lib/estimate/format-price-input';
import type { PriceFormResult } from '@/lib/estimate/price-form';
import { getFieldError } from '@/lib/forms/form-result';
import { DEPOSIT_RULE, parseNumberField } from '@/lib/forms/number-fields';
import { calculateDeposit } from '@/lib/pricing/estimate';
import { useServices } from '@/services/services-context';

import { useMoneyFormatter } from '../common/use-money-formatter';
import { AmountRow } from '../ui/amount-row';
import { Button } from '../ui/button';
import { Group } from '../ui/group';
import { InlineNumberInput } from '../ui/inline-number-input';
import { InputRow } from '../ui/input-row';
import { Text } from '../ui/text';

import { PercentRow } from './percent-row';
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

  function renderAmountInput(
    source: 'price' | 'clientTotal',
    label: string,
    amount: number | undefined,
    hint?: string,
  ): ReactElement {
    const calculatedText = amount === undefined ? '' : formatPriceInput(amount, currency, locale);
    const isTyped = priceEntry.source === source;

    function formatTypedText(): void {
      if (!isTyped || pricing === null || pricing.isTotalAdjusted) return;
      onChange({
        priceEntry: pricing.isPriceFixed
          ? { source, text: calculatedText }
          : { source: 'suggested' },
      });
    }

    return (
      <InputRow error={errors[source]} hint={hint}>
        <Text variant="bodyStrong">{label}</Text>
        <InlineNumberInput
          label={label}
          minLength={10}
          placeholder={calculatedText}
          value={isTyped ? priceEntry.text : calculatedText}
          isInvalid={errors[source] !== undefined}
          onChangeText={(text) => onChange({ priceEntry: { source, text } })}
          onBlur={formatTypedText}
        />
      </InputRow>
    );
  }

  return (
    <Group>
      <AmountRow label="Estimated cost" amount={formatAmount(estimatedCost)} />
      {renderAmountInput('price', 'Your price', pricing?.chosenPrice)}
      {pricing && pricing.chosenPrice !== pricing.suggestedPrice && (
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
      {renderAmountInput(
        'clientTotal',
        'Client total',
        pricing?.clientTotal,
        pricing?.isTotalAdjusted
          ? `No price gives exactly that once ${form.taxLabel} is rounded, so the total is ${formatAmount(pricing.clientTotal)}.`
          : undefined,
      )}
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
