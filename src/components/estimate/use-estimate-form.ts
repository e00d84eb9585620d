import { useMemo, useState } from 'react';

import type { EstimateForm } from '@/lib/estimate/estimate-form';
import {
  parseEstimateForm,
  type EstimateErrors,
  type EstimateValues,
} from '@/lib/estimate/estimate-values';
import { parsePriceForm, type PriceFormResult } from '@/lib/estimate/price-form';
import { isSameValue } from '@/lib/is-same-value';
import { getCostLineTitle } from '@/lib/jobs/cost-labels';
import { upsertCostLine, type CostLine } from '@/lib/jobs/cost-line';
import { requireCostLineLimit } from '@/lib/jobs/cost-line-limit';
import { useServices } from '@/services/services-context';

import { showToast } from '../ui/toast';

interface EstimateFormController {
  form: EstimateForm;
  hasChanges: boolean;
  priceResult: PriceFormResult;
  /** The errors to show; a missing title or client is reported only after `validate`. */
  errors: EstimateErrors;
  validate: () => { values: EstimateValues | null; hasDetailsError: boolean };
  updateForm: (changes: Partial<EstimateForm>) => void;
  saveLine: (line: CostLine) => Promise<void>;
  removeLine: (line: CostLine) => void;
}

/** `baselineForm` is what discarding returns to. `initialForm` differs when continuing an estimate. */
export function useEstimateForm(
  baselineForm: EstimateForm,
  initialForm: EstimateForm,
): EstimateFormController {
  const { decimalSeparator } = useServices().locale;
  const [form, setForm] = useState(initialForm);
  const [isValidated, setIsValidated] = useState(false);

  const { costLines, currency, marginText, priceEntry, taxRateText } = form;
  const priceResult = useMemo(
    () =>
      parsePriceForm(
        { costLines, currency, marginText, priceEntry, taxRateText },
        decimalSeparator,
      ),
    [costLines, currency, marginText, priceEntry, taxRateText, decimalSeparator],
  );
  const { values, errors } = parseEstimateForm(form, priceResult.pricing, decimalSeparator);
  const fieldNames = Object.keys(form) as (keyof EstimateForm)[];

  function updateLines(update: (lines: CostLine[]) => CostLine[]): void {
    setForm((currentForm) => ({ ...currentForm, costLines: update(currentForm.costLines) }));
  }

  function removeLine(line: CostLine): void {
    const index = costLines.findIndex(({ id }) => id === line.id);
    const omitLine = (lines: CostLine[]): CostLine[] => lines.filter(({ id }) => id !== line.id);
    updateLines(omitLine);
    showToast({
      type: 'info',
      title: `Removed ${getCostLineTitle(line)}`,
      action: {
        label: 'Undo',
        onPress: () => updateLines((lines) => omitLine(lines).toSpliced(index, 0, line)),
      },
    });
  }

  return {
    form,
    hasChanges: fieldNames.some((name) => !isSameValue(form[name], baselineForm[name])),
    priceResult,
    errors: {
      ...errors,
      title: isValidated || form.title.trim() !== '' ? errors.title : undefined,
      client: isValidated || form.client.name.trim() !== '' ? errors.client : undefined,
    },
    validate: () => {
      setIsValidated(true);
      const hasDetailsError = Object.keys(errors).some((name) => name !== 'deposit');
      return { values, hasDetailsError };
    },
    updateForm: (changes) => setForm((currentForm) => ({ ...currentForm, ...changes })),
    saveLine: async (line) => {
      requireCostLineLimit(upsertCostLine(costLines, line));
      updateLines((lines) => upsertCostLine(lines, line));
    },
    removeLine,
  };
}
