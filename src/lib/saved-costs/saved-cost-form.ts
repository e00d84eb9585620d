import { combineFields, type FormResult } from '../forms/form-result';
import { parseNumberField, UNIT_COST_RULE } from '../forms/number-fields';
import { DESCRIPTION_RULE, parseTextField, UNIT_RULE } from '../forms/text-fields';
import type { DecimalSeparator } from '../locale/device-locale';

import type { SavedCost } from './saved-cost';

type SavedCostValues = Pick<SavedCost, 'description' | 'unit' | 'unitCost'>;

export function parseSavedCostForm(
  form: Record<keyof SavedCostValues, string>,
  separator: DecimalSeparator,
): FormResult<SavedCostValues> {
  const descriptionRule = { ...DESCRIPTION_RULE, requiredMessage: 'Enter a description' };
  return combineFields<SavedCostValues>({
    description: parseTextField(form.description, descriptionRule),
    unit: parseTextField(form.unit, UNIT_RULE),
    unitCost: parseNumberField(form.unitCost, UNIT_COST_RULE, separator),
  });
}
