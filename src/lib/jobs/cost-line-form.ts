import { combineFields, type FormResult } from '../forms/form-result';
import {
  LABOUR_QUANTITY_RULE,
  parseNumberField,
  QUANTITY_RULE,
  UNIT_COST_RULE,
} from '../forms/number-fields';
import { DESCRIPTION_RULE, parseTextField, UNIT_RULE } from '../forms/text-fields';
import type { DecimalSeparator } from '../locale/device-locale';
import { getMinorUnitDigits } from '../money/currencies';
import { formatDecimalInput } from '../numbers/format-number';
import { calculateLineAmount } from '../pricing/cost-totals';

import { LABOUR_UNITS, type CostKind, type CostLine } from './cost-line';

export type CostLineValues = Pick<
  CostLine,
  'kind' | 'description' | 'quantity' | 'unit' | 'unitCost'
>;

export interface CostLineForm extends Record<keyof CostLineValues, string> {
  kind: CostKind;
}

export type LabourRate = Pick<CostLine, 'unit' | 'unitCost'>;

export interface CostLineFormContext {
  currency: string;
  decimalSeparator: DecimalSeparator;
  /** Prefills a new labour line. */
  labourRate: LabourRate;
}

/** False for a labour allowance, which is a lump sum. */
export function isTimedLabour({ kind, unit }: Pick<CostLine, 'kind' | 'unit'>): boolean {
  return kind === 'labour' && LABOUR_UNITS.some((labourUnit) => labourUnit === unit);
}

/** Returns the rate and unit of the costliest timed labour line in `costLines`, or the hourly default. */
export function getLabourRate(costLines: CostLine[], defaultHourlyRate: number): LabourRate {
  const [line] = costLines
    .filter(isTimedLabour)
    .sort((left, right) => calculateLineAmount(right) - calculateLineAmount(left));
  return { unit: line?.unit ?? 'hour', unitCost: line?.unitCost ?? defaultHourlyRate };
}

export function formatUnitCostInput(
  unitCost: number,
  { currency, decimalSeparator }: Omit<CostLineFormContext, 'labourRate'>,
): string {
  return formatDecimalInput(unitCost, decimalSeparator, getMinorUnitDigits(currency));
}

export function createBlankLineForm(kind: CostKind, context: CostLineFormContext): CostLineForm {
  if (kind !== 'labour') return { kind, description: '', quantity: '1', unit: '', unitCost: '' };
  const { unit, unitCost } = context.labourRate;
  const rateText = unitCost === 0 ? '' : formatUnitCostInput(unitCost, context);
  return { kind, description: '', quantity: '', unit, unitCost: rateText };
}

export function createFormFromLine(line: CostLine, context: CostLineFormContext): CostLineForm {
  return {
    kind: line.kind,
    description: line.description,
    quantity: formatDecimalInput(line.quantity, context.decimalSeparator),
    unit: line.unit,
    unitCost: formatUnitCostInput(line.unitCost, context),
  };
}

/** Keeps what the user typed, and swaps the prefilled values for those of `kind`. */
export function changeLineKind(
  form: CostLineForm,
  kind: CostKind,
  context: CostLineFormContext,
): CostLineForm {
  if ((form.kind === 'labour') === (kind === 'labour')) return { ...form, kind };
  const previousBlank = createBlankLineForm(form.kind, context);
  const nextBlank = createBlankLineForm(kind, context);
  return {
    ...nextBlank,
    description: form.description,
    quantity: form.quantity === previousBlank.quantity ? nextBlank.quantity : form.quantity,
    unitCost: form.unitCost === previousBlank.unitCost ? nextBlank.unitCost : form.unitCost,
  };
}

/** A prefilled rate belongs to one unit, so it is cleared for the other. A typed rate stays. */
export function toggleLabourUnit(form: CostLineForm, context: CostLineFormContext): CostLineForm {
  const unit = form.unit === 'day' ? 'hour' : 'day';
  const prefill = createBlankLineForm('labour', context);
  const isRateTyped = form.unitCost !== '' && form.unitCost !== prefill.unitCost;
  const prefilledRate = unit === prefill.unit ? prefill.unitCost : '';
  return { ...form, unit, unitCost: isRateTyped ? form.unitCost : prefilledRate };
}

export function parseCostLineForm(
  form: CostLineForm,
  separator: DecimalSeparator,
): FormResult<CostLineValues> {
  const quantityRule = form.kind === 'labour' ? LABOUR_QUANTITY_RULE : QUANTITY_RULE;
  return combineFields<CostLineValues>({
    kind: { value: form.kind },
    description: parseTextField(form.description, DESCRIPTION_RULE),
    quantity: parseNumberField(form.quantity, quantityRule, separator),
    unit: parseTextField(form.unit, UNIT_RULE),
    unitCost: parseNumberField(form.unitCost, UNIT_COST_RULE, separator),
  });
}
