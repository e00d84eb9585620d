import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';

import { getCurrencySymbol } from '@/lib/money/format-money';
import { LABOUR_RATE_HINT } from '@/lib/notices';
import { useServices } from '@/services/services-context';

import { LongTextSheet } from '../common/long-text-sheet';
import { MoneyField } from '../common/money-field';
import { Columns } from '../ui/columns';
import { FieldMessage } from '../ui/field-message';
import { Group } from '../ui/group';
import { DECIMAL_INPUT_PROPS } from '../ui/input-box';
import { LinkRow } from '../ui/link-row';
import { SelectField } from '../ui/select-field';
import { NEXT_FIELD_PROPS, TextField } from '../ui/text-field';
import { useSheet } from '../ui/use-sheet';
import { VerticalStack } from '../ui/vertical-stack';

import { CurrencySheet } from './currency-sheet';
import type { BusinessFormController } from './use-business-form';

interface FieldsProps {
  controller: BusinessFormController;
}

export function LabourRateField({
  controller,
  hint,
}: FieldsProps & { hint?: string }): ReactElement {
  return (
    <MoneyField
      label="Labour rate"
      currency={controller.form.currency}
      suffix="/ h"
      hint={hint}
      {...NEXT_FIELD_PROPS}
      {...controller.getFieldProps('defaultLabourRate')}
    />
  );
}

export function TaxRateField({ controller }: FieldsProps): ReactElement {
  return (
    <TextField
      label="Tax rate"
      suffix="%"
      placeholder="0"
      {...DECIMAL_INPUT_PROPS}
      {...controller.getFieldProps('defaultTaxRate')}
    />
  );
}

export function DefaultTermsField({ controller }: FieldsProps): ReactElement {
  const sheet = useSheet();
  const fieldProps = controller.getFieldProps('defaultTerms');
  return (
    <VerticalStack gap={6}>
      <Group>
        <LinkRow
          icon={ScrollText}
          title="Default terms"
          subtitle={fieldProps.value || 'None'}
          onPress={sheet.openSheet}
        />
      </Group>
      <FieldMessage error={fieldProps.error} />
      <LongTextSheet
        controller={sheet}
        label="Default terms"
        hint="Printed on each new quote. You can change them for one job."
        {...fieldProps}
      />
    </VerticalStack>
  );
}

/** The fields of business setup, which Settings reopens. */
export function BusinessFields({ controller }: FieldsProps): ReactElement {
  const { locale } = useServices();
  const currencySheet = useSheet();
  const { form, getFieldProps } = controller;
  const symbol = getCurrencySymbol(form.currency, locale);

  return (
    <>
      <TextField
        label="Business name"
        autoCapitalize="words"
        autoComplete="organization"
        {...NEXT_FIELD_PROPS}
        {...getFieldProps('name')}
      />
      <TextField
        label="Contact lines"
        placeholder="Address, phone, email"
        multiline
        {...getFieldProps('contactLines')}
      />
      <VerticalStack gap={6}>
        <Columns>
          <SelectField
            label="Currency"
            value={symbol === form.currency ? symbol : `${form.currency} ${symbol}`}
            onPress={currencySheet.openSheet}
          />
          <LabourRateField controller={controller} />
        </Columns>
        <FieldMessage hint={LABOUR_RATE_HINT} />
      </VerticalStack>
      <Columns>
        <TextField
          label="Tax label"
          placeholder="Tax"
          autoCorrect={false}
          {...NEXT_FIELD_PROPS}
          {...getFieldProps('taxLabel')}
        />
        <TaxRateField controller={controller} />
      </Columns>
      <DefaultTermsField controller={controller} />
      <CurrencySheet
        controller={currencySheet}
        currency={form.currency}
        onSelect={getFieldProps('currency').onChangeText}
      />
    </>
  );
}
