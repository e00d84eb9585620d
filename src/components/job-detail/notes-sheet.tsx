import type { ReactElement } from 'react';

import { combineFields } from '@/lib/forms/form-result';
import { LONG_TEXT_RULE, parseTextField } from '@/lib/forms/text-fields';
import type { Job } from '@/lib/jobs/job';
import { useAppDispatch } from '@/store/hooks';
import { updateJobDetails } from '@/store/jobs/job-thunks';

import { LongTextInput } from '../common/long-text-sheet';
import { useForm } from '../common/use-form';
import { useOperation } from '../common/use-operation';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { useSheetDiscardGuard } from '../ui/sheet-context';
import { Text } from '../ui/text';
import type { SheetController } from '../ui/use-sheet';

interface NotesSheetProps {
  controller: SheetController;
  job: Job;
}

function NotesForm({ controller, job }: NotesSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { getFieldProps, hasChanges, validate } = useForm({ notes: job.notes }, ({ notes }) =>
    combineFields({ notes: parseTextField(notes, LONG_TEXT_RULE) }),
  );
  useSheetDiscardGuard(hasChanges);

  const save = useOperation('Notes not saved', async () => {
    const values = validate();
    if (values === null) return;
    await dispatch(updateJobDetails(job.id, values));
    controller.closeSheet();
  });

  return (
    <>
      <LongTextInput
        label="Notes"
        hint="Only you see these. They are never on the quote."
        {...getFieldProps('notes')}
      />
      <Button label="Save notes" isBusy={save.isPending} onPress={save.run} />
    </>
  );
}

export function NotesSheet({
  isLocked,
  ...props
}: NotesSheetProps & { isLocked: boolean }): ReactElement {
  return (
    <Sheet controller={props.controller} title="Notes">
      {isLocked ? <Text selectable>{props.job.notes}</Text> : <NotesForm {...props} />}
    </Sheet>
  );
}
