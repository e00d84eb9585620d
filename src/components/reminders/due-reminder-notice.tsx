import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import type { Job } from '@/lib/jobs/job';
import { getPendingReminder } from '@/lib/reminders/reminders';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { completeReminder } from '@/store/reminders/reminder-thunks';
import { selectNow } from '@/store/session/session-slice';

import { useOperation } from '../common/use-operation';
import { Notice } from '../ui/notice';

export function DueReminderNotice({
  job,
  isLocked,
}: {
  job: Job;
  isLocked: boolean;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const complete = useOperation('Reminder not updated', () => dispatch(completeReminder(job.id)));
  const reminder = getPendingReminder(job);
  if (!reminder || reminder.fireAt > now || job.declinedAt !== null) return null;

  return (
    <Notice
      icon={BellRing}
      message={
        reminder.message ? `Reminder: ${reminder.message}` : 'It is time to follow up this job.'
      }
      actions={isLocked ? [] : [{ label: 'Mark as done', onPress: complete.run }]}
    />
  );
}
