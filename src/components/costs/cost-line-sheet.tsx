import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';

import { isSameValue } from '@/lib/is-same-value';
import { getCostLineTitle } from '@/lib/jobs/cost-labels';
import type { CostLine, CostPhase } from '@/lib/jobs/cost-line';
import {
  createBlankLineForm,
  createFormFromLine,
  isTimedLabour,
  parseCostLineForm,
  type LabourRate,
} from '@/lib/jobs/cost-line-form';
import { calculateLineAmount } from '@/lib/pricing/cost-totals';
import { useServices } from '@/services/services-context';

import { useForm } from '../common/use-form';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { useOperation } from '../common/use-operation';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { Footnote } from '../ui/footnote';
import { Sheet } from '../ui/sheet';
import { useSheetDiscardGuard } from '../ui/sheet-context';

import { CostLineFields } from './cost-line-fields';
import type { CostLineSheetController } from './use-cost-line-sheet';

interface CostLineSheetProps {
  controller: CostLineSheetController;
  phase: CostPhase;
  currency: string;
  labourRate: LabourRate;
  /** A rejection keeps the sheet open with its values. */
  onSave: (line: CostLine) => Promise<void>;
  onRemove: (line: CostLine) => void;
}

function CostLineEditor({
  controller,
  phase,
  currency,
  labourRate: initialLabourRate,
  onSave,
  onRemove,
}: CostLineSheetProps): ReactElement {
  const { locale, createId, haptics } = useServices();
  const formatAmount = useMoneyFormatter(currency);
  const { line, kind, closeSheet } = controller;
  const [labourRate, setLabourRate] = useState(initialLabourRate);
  const context = { currency, labourRate, decimalSeparator: locale.decimalSeparator };
  const formController = useForm(
    line ? createFormFromLine(line, context) : createBlankLineForm(kind, context),
    (form) => parseCostLineForm(form, locale.decimalSeparator),
  );
  const [lastAddedLine, setLastAddedLine] = useState<CostLine | null>(null);
  const { form, values, hasChanges, validate, resetForm } = formController;
  const isBlank = isSameValue(form, createBlankLineForm(form.kind, context));
  useSheetDiscardGuard(hasChanges && !isBlank);

  const save = useOperation('Cost not saved', async (staysOpen: boolean) => {
    const validValues = validate();
    if (validValues === null) return;
    const savedLine = {
      ...(line ?? { id: createId(), phase, isContingency: false }),
      ...validValues,
    };
    await onSave(savedLine);
    haptics.playFeedback('success');
    if (!staysOpen) return closeSheet();
    setLastAddedLine(savedLine);
    const nextLabourRate = isTimedLabour(savedLine) ? savedLine : labourRate;
    setLabourRate(nextLabourRate);
    resetForm(createBlankLineForm(form.kind, { ...context, labourRate: nextLabourRate }));
  });

  const verb = line ? 'Save' : 'Add';
  const saveLabel = values
    ? `${verb} ${formatAmount(calculateLineAmount(values))}`
    : `${verb} cost`;
  return (
    <>
      {lastAddedLine && (
        <Footnote icon={Check}>
          {`Added ${getCostLineTitle(lastAddedLine)}, ${formatAmount(calculateLineAmount(lastAddedLine))}`}
        </Footnote>
      )}
      <CostLineFields
        key={lastAddedLine?.id}
        controller={formController}
        context={context}
        canChangeKind={!line?.isContingency}
        hasSuggestions={line === null}
        onSubmit={() => save.run(false)}
      />
      <ButtonRow>
        {line ? (
          <Button
            variant="destructive"
            label="Remove"
            onPress={() => closeSheet(() => onRemove(line))}
          />
        ) : (
          <Button variant="secondary" label="Add another" onPress={() => save.run(true)} />
        )}
        {lastAddedLine && isBlank ? (
          <Button label="Done" onPress={() => closeSheet()} />
        ) : (
          <Button label={saveLabel} onPress={() => save.run(false)} />
        )}
      </ButtonRow>
    </>
  );
}

/** Adds or edits one line of an estimate or of the actuals. */
export function CostLineSheet(props: CostLineSheetProps): ReactElement {
  const { controller, phase } = props;
  const addTitle = phase === 'actual' ? 'Record a cost' : 'Add a cost';
  return (
    <Sheet controller={controller} title={controller.line ? 'Edit cost' : addTitle}>
      <CostLineEditor {...props} />
    </Sheet>
  );
}
