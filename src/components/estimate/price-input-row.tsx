import type { ReactElement } from 'react';

import { formatPriceInput } from '@/lib/estimate/format-price-input';
import { formatMoney } from '@/lib/money/format-money';
import { useServices } from '@/services/services-context';

import { InlineNumberInput } from '../ui/inline-number-input';
import { InputRow } from '../ui/input-row';
import { Text } from '../ui/text';

export interface PriceInputRowProps {
  label: string;
  /** Undefined while an input is invalid. */
  amount: number | undefined;
  /** Null unless the user set the price by typing into this field. */
  typedText: string | null;
  currency: string;
  error: string | undefined;
  hint?: string;
  onChangeText: (text: string) => void;
}

/** A calculated amount that the user can overwrite. */
export function PriceInputRow({
  label,
  amount,
  typedText,
  currency,
  error,
  hint,
  onChangeText,
}: PriceInputRowProps): ReactElement {
  const { locale } = useServices();
  const calculatedText = amount === undefined ? '' : formatPriceInput(amount, currency, locale);
  return (
    <InputRow error={error} hint={hint}>
      <Text variant="bodyStrong">{label}</Text>
      <InlineNumberInput
        label={label}
        minLength={10}
        placeholder={calculatedText}
        value={typedText ?? calculatedText}
        unfocusedText={amount === undefined ? undefined : formatMoney(amount, currency, locale)}
        isInvalid={error !== undefined}
        onChangeText={onChangeText}
      />
    </InputRow>
  );
}
