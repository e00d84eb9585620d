import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import { useOperation } from '../common/use-operation';
import { Notice } from '../ui/notice';

import type { Job } from '@/lib/jobs/job';
import { getPendingReminder } from '@/lib/reminders/reminders';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { enableNotifications } from '@/store/reminders/notification-thunks';
import { completeReminder } from '@/store/reminders/reminder-thunks';
import { selectNotificationPermission, selectNow } from '@/store/session/session-slice';

/** Shows the job's reminder once it is due, and before that whether it can notify. */
export function ReminderNotices({
  job,
  isLocked,
}: {
  job: Job;
  isLocked: boolean;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const reminder = getPendingReminder(job);
  const isDue = useAppSelector(
    (state) => reminder !== undefined && reminder.fireAt <= selectNow(state),
  );
  const permission = useAppSelector(selectNotificationPermission);
  const complete = useOperation('Reminder not updated', () => dispatch(completeReminder(job.id)));
  const enable = useOperation('Settings did not open', () => dispatch(enableNotifications()), {
    describeError: () => 'Open your phone’s settings and allow notifications for Quotewright.',
  });
  if (!reminder || job.declinedAt !== null) return null;

  if (isDue) {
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
  if (permission === null || permission === 'granted') return null;
  return (
    <Notice
      icon={BellOff}
      message="Notifications are off, so this reminder shows only inside Quotewright. Allow them in your phone’s settings."
      actions={[{ label: 'Turn on notifications', onPress: enable.run }]}
    />
  );
}
