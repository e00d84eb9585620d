import { useState, type ReactElement } from 'react';

import type { Job } from '@/lib/jobs/job';
import { getPendingReminder } from '@/lib/reminders/reminders';
import { selectIsPro } from '@/store/entitlement/entitlement-selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { completeReminder, deleteReminder } from '@/store/reminders/reminder-thunks';

import { useOperation } from '../common/use-operation';
import { Button } from '../ui/button';
import { Columns } from '../ui/columns';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import type { SheetController } from '../ui/use-sheet';

import { ReminderForm } from './reminder-form';

interface ReminderSheetProps {
  controller: SheetController;
  job: Job;
}

function ReminderEditor({ controller, job }: ReminderSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  // The reminder as it was on opening, so that the sheet keeps its height while it closes.
  const [reminder] = useState(getPendingReminder(job));

  const complete = useOperation('Reminder not updated', async () => {
    await dispatch(completeReminder(job.id));
    controller.closeSheet();
  });
  const remove = useOperation('Reminder not deleted', async () => {
    await dispatch(deleteReminder(job.id));
    controller.closeSheet();
  });

  return (
    <>
      {isPro ? (
        <ReminderForm jobId={job.id} reminder={reminder} onSaved={() => controller.closeSheet()} />
      ) : (
        <Text color="textSecondary">
          This reminder still works, but changing its time needs Pro.
        </Text>
      )}
      {reminder && (
        <Columns gap={10}>
          <Button variant="secondary" label="Mark as done" onPress={complete.run} />
          <Button variant="destructive" label="Delete" onPress={remove.run} />
        </Columns>
      )}
    </>
  );
}

export function ReminderSheet(props: ReminderSheetProps): ReactElement {
  return (
    <Sheet controller={props.controller} title="Follow-up reminder">
      <ReminderEditor {...props} />
    </Sheet>
  );
}
