import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { parsePriceForm } from '@/lib/estimate/price-form';
import { getFieldError } from '@/lib/forms/form-result';
import { parseNumberField, UNIT_COST_RULE } from '@/lib/forms/number-fields';
import { parsePriceParams, type PriceParams } from '@/lib/links/link-params';
import { formatDecimalInput } from '@/lib/numbers/format-number';
import { useServices } from '@/services/services-context';
import { selectBusiness } from '@/store/business/business-selectors';
import { useAppSelector } from '@/store/hooks';

import { LinkErrorNotice } from '../common/link-error-notice';
import { MoneyField } from '../common/money-field';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { MarginCard } from '../estimate/margin-card';
import { PercentRow } from '../estimate/percent-row';
import { ProfitRow } from '../estimate/profit-row';
import { AmountRow } from '../ui/amount-row';
import { Button } from '../ui/button';
import { Group } from '../ui/group';
import { ScreenBody } from '../ui/screen-body';
import { StackScreenLayout } from '../ui/stack-screen-layout';

const COST_RULE = { ...UNIT_COST_RULE, emptyResult: { value: 0 } };

/** Prices one cost figure. It stores nothing and takes no slot. */
export function PriceCalculatorScreen({ params }: { params: PriceParams }): ReactElement {
  const { decimalSeparator } = useServices().locale;
  const { currency, taxLabel, defaultMarginPct, defaultTaxRate } = useAppSelector(selectBusiness);
  const formatAmount = useMoneyFormatter(currency);

  const link = parsePriceParams(params);
  const toText = (value: number | undefined): string =>
    value === undefined ? '' : formatDecimalInput(value, decimalSeparator);
  const [costText, setCostText] = useState(toText(link.values?.cost));
  const [marginText, setMarginText] = useState(toText(link.values?.margin ?? defaultMarginPct));
  const [taxRateText, setTaxRateText] = useState(toText(link.values?.tax ?? defaultTaxRate));

  const costResult = parseNumberField(costText, COST_RULE, decimalSeparator);
  const unitCost = 'value' in costResult ? costResult.value : 0;
  const costLines = [{ kind: 'other', phase: 'estimate', quantity: 1, unitCost }] as const;
  const priceResult = parsePriceForm(
    { costLines, currency, marginText, taxRateText, priceEntry: { source: 'suggested' } },
    decimalSeparator,
  );
  const pricing = 'value' in costResult ? priceResult.pricing : null;

  function startJob(): void {
    if (pricing === null) return;
    router.replace(
      `/jobs/new?cost=${unitCost}&margin=${pricing.targetMarginPct}&tax=${pricing.taxRatePct}`,
    );
  }

  return (
    <StackScreenLayout title="Price calculator">
      <ScreenBody
        footer={
          <Button label="Start a job from this" isDisabled={pricing === null} onPress={startJob} />
        }
      >
        {link.values === null && costText === '' && (
          <LinkErrorNotice reasons={Object.values(link.errors)} />
        )}
        <MoneyField
          label="What the job costs you"
          currency={currency}
          autoFocus={costText === ''}
          value={costText}
          error={getFieldError(costResult) ?? priceResult.errors.clientTotal}
          onChangeText={setCostText}
        />
        <MarginCard
          marginText={marginText}
          onMarginChange={setMarginText}
          suggestedPrice={formatAmount(pricing?.suggestedPrice)}
        />
        <Group>
          <ProfitRow estimate={pricing} currency={currency} />
          <PercentRow
            label={taxLabel}
            inputLabel="Tax rate"
            amount={formatAmount(pricing?.tax)}
            value={taxRateText}
            error={priceResult.errors.taxRate}
            onChangeText={setTaxRateText}
          />
          <AmountRow label="Client total" amount={formatAmount(pricing?.clientTotal)} />
        </Group>
      </ScreenBody>
    </StackScreenLayout>
  );
}
