import type { ReactElement } from 'react';

import { getCurrencySymbol } from '@/lib/money/format-money';
import { useServices } from '@/services/services-context';

import type { FieldProps } from '../ui/field';
import { DECIMAL_INPUT_PROPS, type InputBoxProps } from '../ui/input-box';
import { TextField } from '../ui/text-field';

export function MoneyField({
  currency,
  ...fieldProps
}: FieldProps & InputBoxProps & { currency: string }): ReactElement {
  const { locale } = useServices();
  return (
    <TextField
      {...DECIMAL_INPUT_PROPS}
      prefix={getCurrencySymbol(currency, locale)}
      placeholder="0"
      {...fieldProps}
    />
  );
}
