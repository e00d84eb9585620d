import type { ReactElement } from 'react';

import { LABOUR_RATE_HINT } from '@/lib/notices';

import { Columns } from '../ui/columns';
import { DECIMAL_INPUT_PROPS } from '../ui/input-box';
import { Text } from '../ui/text';
import { NEXT_FIELD_PROPS, TextField } from '../ui/text-field';

import { DefaultTermsField, LabourRateField, TaxRateField } from './business-fields';
import { BusinessFormScreen } from './business-form-screen';
import { useBusinessForm } from './use-business-form';

const INTEGER_INPUT_PROPS = { ...DECIMAL_INPUT_PROPS, inputMode: 'numeric' } as const;

export function DefaultsScreen(): ReactElement {
  const controller = useBusinessForm();
  const { getFieldProps } = controller;
  return (
    <BusinessFormScreen title="Defaults" controller={controller}>
      <Text color="textSecondary">Each new job starts with these.</Text>
      <LabourRateField controller={controller} hint={LABOUR_RATE_HINT} />
      <Columns>
        <TextField
          label="Target margin"
          suffix="%"
          {...DECIMAL_INPUT_PROPS}
          {...NEXT_FIELD_PROPS}
          {...getFieldProps('defaultMarginPct')}
        />
        <TaxRateField controller={controller} />
      </Columns>
      <TextField
        label="Quotes are valid for"
        suffix="days"
        {...INTEGER_INPUT_PROPS}
        {...getFieldProps('quoteValidityDays')}
      />
      <TextField
        label="Next quote number"
        prefix="Q-"
        hint="Raise it to carry on from numbers you used elsewhere."
        {...INTEGER_INPUT_PROPS}
        {...getFieldProps('nextQuoteNumber')}
      />
      <DefaultTermsField controller={controller} />
    </BusinessFormScreen>
  );
}
