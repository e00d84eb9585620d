import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { COST_KIND_LABELS } from '@/lib/jobs/cost-labels';
import { COST_KINDS, type CostKind } from '@/lib/jobs/cost-line';
import {
  changeLineKind,
  toggleLabourUnit,
  formatUnitCostInput,
  isTimedLabour,
  type CostLineForm,
  type CostLineFormContext,
  type CostLineValues,
} from '@/lib/jobs/cost-line-form';
import { LABOUR_RATE_HINT } from '@/lib/notices';
import type { SavedCost } from '@/lib/saved-costs/saved-cost';

import { MoneyField } from '../common/money-field';
import type { FormController } from '../common/use-form';
import { ChipGroup } from '../ui/chip-group';
import { Columns } from '../ui/columns';
import { FieldMessage } from '../ui/field-message';
import { DECIMAL_INPUT_PROPS } from '../ui/input-box';
import { SelectField } from '../ui/select-field';
import { NEXT_FIELD_PROPS, TextField } from '../ui/text-field';

import { CostSuggestions } from './cost-suggestions';

const KIND_OPTIONS = COST_KINDS.map((kind) => ({
  value: kind,
  label: kind === 'other' ? 'Other' : COST_KIND_LABELS[kind].singular,
}));

/** They share one line, and one message beneath it. */
const AMOUNT_FIELDS = ['quantity', 'unit', 'unitCost'] as const;

const DESCRIPTION_EXAMPLES: Record<CostKind, string> = {
  labour: 'Such as “Strip out and fit”',
  material: 'Such as “Copper pipe”',
  overhead: 'Such as “Van and insurance”',
  other: 'Such as “Skip hire”',
};

function getAmountLabels(form: CostLineForm): {
  quantity: string;
  unitCost: string;
  hint?: string;
} {
  if (!isTimedLabour(form)) return { quantity: 'Quantity', unitCost: 'Cost each' };
  return form.unit === 'day'
    ? {
        quantity: 'Days',
        unitCost: 'Day rate',
        hint: 'What a day costs you, your own pay included.',
      }
    : {
        quantity: 'Hours',
        unitCost: 'Hourly rate',
        hint: LABOUR_RATE_HINT,
      };
}

interface CostLineFieldsProps {
  controller: FormController<CostLineForm, CostLineValues>;
  context: CostLineFormContext;
  /** False for an allowance, which belongs to the kind that ran over. */
  canChangeKind: boolean;
  hasSuggestions: boolean;
  onSubmit: () => void;
}

export function CostLineFields({
  controller: { form, setForm, getFieldProps },
  context,
  canChangeKind,
  hasSuggestions,
  onSubmit,
}: CostLineFieldsProps): ReactElement {
  const quantityRef = useRef<TextInput>(null);
  const labels = getAmountLabels(form);
  const amountErrors = AMOUNT_FIELDS.flatMap((name) => getFieldProps(name).error ?? []);

  function applySavedCost({ kind, description, unit, unitCost }: SavedCost): void {
    const unitCostText = formatUnitCostInput(unitCost, context);
    setForm({ ...changeLineKind(form, kind, context), description, unit, unitCost: unitCostText });
    quantityRef.current?.focus();
  }

  return (
    <>
      {canChangeKind && (
        <ChipGroup
          isWrapped
          label="Kind of cost"
          options={KIND_OPTIONS}
          value={form.kind}
          onChange={(kind) => setForm(changeLineKind(form, kind, context))}
        />
      )}
      <TextField
        label="Description"
        placeholder={DESCRIPTION_EXAMPLES[form.kind]}
        autoFocus={hasSuggestions}
        {...NEXT_FIELD_PROPS}
        {...getFieldProps('description')}
      />
      {hasSuggestions && (
        <CostSuggestions
          kind={form.kind}
          description={form.description}
          currency={context.currency}
          onSelect={applySavedCost}
        />
      )}
      <Columns minColumnWidth={72} weights={[1, 1.15, 1.45]} gap={8}>
        <TextField
          ref={quantityRef}
          label={labels.quantity}
          {...DECIMAL_INPUT_PROPS}
          {...NEXT_FIELD_PROPS}
          hidesMessage
          {...getFieldProps('quantity')}
        />
        {isTimedLabour(form) ? (
          <SelectField
            label="Unit"
            icon={ArrowUpDown}
            value={form.unit === 'day' ? 'Days' : 'Hours'}
            onPress={() => setForm(toggleLabourUnit(form, context))}
          />
        ) : (
          <TextField
            label="Unit"
            placeholder="m², kg"
            autoCapitalize="none"
            autoCorrect={false}
            {...NEXT_FIELD_PROPS}
            hidesMessage
            {...getFieldProps('unit')}
          />
        )}
        <MoneyField
          label={labels.unitCost}
          currency={context.currency}
          onSubmitEditing={onSubmit}
          hidesMessage
          {...getFieldProps('unitCost')}
        />
      </Columns>
      <FieldMessage error={amountErrors.join('\n')} hint={labels.hint} />
    </>
  );
}
