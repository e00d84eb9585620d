import type { ReactElement } from 'react';

import { formatUnitCostInput } from '@/lib/jobs/cost-line-form';
import type { SavedCost } from '@/lib/saved-costs/saved-cost';
import { parseSavedCostForm } from '@/lib/saved-costs/saved-cost-form';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/hooks';
import { deleteSavedCost, updateSavedCost } from '@/store/saved-costs/saved-cost-thunks';

import { MoneyField } from '../common/money-field';
import { useForm } from '../common/use-form';
import { useOperation } from '../common/use-operation';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { Columns } from '../ui/columns';
import { FieldMessage } from '../ui/field-message';
import { useSheetDiscardGuard } from '../ui/sheet-context';
import { NEXT_FIELD_PROPS, TextField } from '../ui/text-field';
import { showToast } from '../ui/toast';

export function SavedCostEditor({
  savedCost,
  onDone,
}: {
  savedCost: SavedCost;
  onDone: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { decimalSeparator } = useServices().locale;
  const { description, unit, currency, kind } = savedCost;
  const { getFieldProps, hasChanges, validate } = useForm(
    {
      description,
      unit,
      unitCost: formatUnitCostInput(savedCost.unitCost, { currency, decimalSeparator }),
    },
    (form) => parseSavedCostForm(form, decimalSeparator),
  );
  useSheetDiscardGuard(hasChanges);

  const save = useOperation('Saved cost not changed', async () => {
    const values = validate();
    if (values === null) return;
    await dispatch(updateSavedCost({ ...savedCost, ...values }));
    onDone();
  });
  const undoDeletion = useOperation('Saved cost not restored', () =>
    dispatch(updateSavedCost(savedCost)),
  );
  const remove = useOperation('Saved cost not deleted', async () => {
    await dispatch(deleteSavedCost(savedCost.id));
    onDone();
    showToast({
      type: 'info',
      title: `Deleted ${description}`,
      action: { label: 'Undo', onPress: undoDeletion.run },
    });
  });

  return (
    <>
      <TextField label="Description" {...NEXT_FIELD_PROPS} {...getFieldProps('description')} />
      <Columns>
        {kind !== 'labour' && (
          <TextField
            label="Unit"
            placeholder="m², kg"
            autoCapitalize="none"
            {...NEXT_FIELD_PROPS}
            {...getFieldProps('unit')}
          />
        )}
        <MoneyField
          label={kind === 'labour' ? `Cost per ${unit}` : 'Cost each'}
          currency={currency}
          {...getFieldProps('unitCost')}
        />
      </Columns>
      <FieldMessage hint="Jobs that already use this cost stay as they are." />
      <ButtonRow>
        <Button variant="destructive" label="Delete" onPress={remove.run} />
        <Button label="Save cost" isBusy={save.isPending} onPress={save.run} />
      </ButtonRow>
    </>
  );
}
