import type { ReactElement } from 'react';

import { formatDateTime, formatWeekdayDate } from '@/lib/dates/format-date';
import type { CalendarDate } from '@/lib/field-schemas';
import { describeDeadline, isOverdue } from '@/lib/jobs/deadline';
import type { Job } from '@/lib/jobs/job';
import { getPendingReminder } from '@/lib/reminders/reminders';
import { useServices } from '@/services/services-context';
import { selectIsPro } from '@/store/entitlement/entitlement-selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateJobDetails } from '@/store/jobs/job-thunks';
import { selectToday } from '@/store/session/session-slice';

import { DeadlineSheet } from '../common/deadline-sheet';
import { useOperation } from '../common/use-operation';
import { useProGate } from '../paywall/use-pro-gate';
import { NotificationPermissionNotice } from '../reminders/notification-permission-notice';
import { ReminderSheet } from '../reminders/reminder-sheet';
import { Group } from '../ui/group';
import { useSheet } from '../ui/use-sheet';
import { ValueRow } from '../ui/value-row';

import { NotesSheet } from './notes-sheet';

/** The deadline, the reminder and the notes, each edited in a sheet. */
export function JobDetails({ job, isLocked }: { job: Job; isLocked: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const { locale } = useServices();
  const today = useAppSelector(selectToday);
  const isPro = useAppSelector(selectIsPro);
  const deadlineSheet = useSheet();
  const reminderSheet = useSheet();
  const notesSheet = useSheet();
  const openReminderWithPro = useProGate('reminders', reminderSheet.openSheet);

  const saveDeadline = useOperation('Deadline not saved', async (deadline: CalendarDate | null) => {
    await dispatch(updateJobDetails(job.id, { deadline }));
    deadlineSheet.closeSheet();
  });

  const isLate = isOverdue(job, today);
  const deadlineDate = job.deadline ? formatWeekdayDate(job.deadline, today, locale) : '';
  const reminder = getPendingReminder(job);
  const openReminder = reminder ? reminderSheet.openSheet : openReminderWithPro;
  const reminderPrompt = isPro ? 'Set a reminder' : 'Set a reminder with Pro';

  return (
    <>
      {reminder && job.declinedAt === null && <NotificationPermissionNotice reminder={reminder} />}
      <Group>
        <ValueRow
          label="Deadline"
          value={isLate ? `${deadlineDate}, ${describeDeadline(job, today, locale)}` : deadlineDate}
          valueColor={isLate ? 'errorText' : 'textPrimary'}
          placeholder={isLocked ? 'None' : 'Set a deadline'}
          onPress={isLocked ? undefined : deadlineSheet.openSheet}
        />
        {job.declinedAt === null && (
          <ValueRow
            label="Reminder"
            value={reminder ? formatDateTime(reminder.fireAt, today, locale) : ''}
            placeholder={isLocked ? 'None' : reminderPrompt}
            onPress={isLocked ? undefined : openReminder}
          />
        )}
        <ValueRow
          label="Notes"
          isLongText
          value={job.notes}
          placeholder={isLocked ? 'None' : 'Add notes'}
          onPress={isLocked && job.notes === '' ? undefined : notesSheet.openSheet}
        />
      </Group>
      <DeadlineSheet
        controller={deadlineSheet}
        deadline={job.deadline}
        onSubmit={saveDeadline.run}
      />
      <ReminderSheet controller={reminderSheet} job={job} />
      <NotesSheet controller={notesSheet} job={job} isLocked={isLocked} />
    </>
  );
}
