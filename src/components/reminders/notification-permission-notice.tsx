import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import type { Reminder } from '@/lib/jobs/job';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { enableNotifications } from '@/store/reminders/notification-thunks';
import { selectNotificationPermission, selectNow } from '@/store/session/session-slice';

import { useOperation } from '../common/use-operation';
import { Notice } from '../ui/notice';

/** Shows while `reminder` is still to come and the app may not send its notification. */
export function NotificationPermissionNotice({
  reminder,
}: {
  reminder: Reminder;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const permission = useAppSelector(selectNotificationPermission);
  const enable = useOperation('Settings did not open', () => dispatch(enableNotifications()), {
    describeError: () => 'Open your phone’s settings and allow notifications for Quotewright.',
  });
  if (permission === null || permission === 'granted' || reminder.fireAt <= now) return null;

  return (
    <Notice
      icon={BellOff}
      message="Notifications are off, so your reminder shows only inside Quotewright. Allow them in your phone’s settings."
      actions={[{ label: 'Turn on notifications', onPress: enable.run }]}
    />
  );
}
