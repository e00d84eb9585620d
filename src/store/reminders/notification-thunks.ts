import type { JobReminder } from '@/lib/reminders/reminders';
import type { ScheduledNotification } from '@/services/notifications';

import { selectJobClient } from '../clients/client-selectors';
import { setNotificationPermission } from '../session/session-slice';
import type { AppThunk, RootState } from '../store-types';

import { selectPendingReminders } from './reminder-selectors';

/** iOS keeps 64 pending notifications. Later ones are scheduled as earlier ones fire. */
const MAX_SCHEDULED_COUNT = 60;

export function buildNotification(
  state: RootState,
  { job, reminder }: JobReminder,
): ScheduledNotification {
  return {
    id: reminder.id,
    jobId: job.id,
    title: `Follow up ${selectJobClient(state, job).name}`,
    body: reminder.message || `${job.quoteRef}, ${job.title}`,
    fireAt: reminder.fireAt,
  };
}

function isSameNotification(left: ScheduledNotification, right: ScheduledNotification): boolean {
  return (
    left.id === right.id &&
    left.fireAt === right.fireAt &&
    left.title === right.title &&
    left.body === right.body
  );
}

/** Makes the system's scheduled notifications match the stored reminders. Failures are logged. */
export function reconcileNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications, clock, logger }) => {
    try {
      const permission = await notifications.getPermission();
      dispatch(setNotificationPermission(permission));
      const scheduled = await notifications.getScheduledNotifications();

      const state = getState();
      const now = clock.getCurrentTime().toISOString();
      const pendingReminders = selectPendingReminders(state);
      // A due reminder keeps its notification, because Android may deliver it late.
      const dueReminders = pendingReminders
        .map(({ reminder }) => reminder)
        .filter(({ fireAt }) => fireAt <= now);
      const expected = pendingReminders
        .slice(dueReminders.length, dueReminders.length + MAX_SCHEDULED_COUNT)
        .map((jobReminder) => buildNotification(state, jobReminder));
      const fireAtById = new Map(
        [...dueReminders, ...expected].map(({ id, fireAt }) => [id, fireAt]),
      );

      for (const { id, fireAt } of scheduled) {
        if (fireAtById.get(id) !== fireAt) await notifications.cancelNotification(id);
      }
      if (permission !== 'granted') return;
      for (const notification of expected) {
        const isScheduled = scheduled.some((other) => isSameNotification(notification, other));
        if (!isScheduled) await notifications.scheduleNotification(notification);
      }
    } catch (error) {
      logger.logError('reconcileNotifications', error);
    }
  };
}

/** Shows the system prompt if it is still available, and otherwise opens the system settings. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications, application }) => {
    if ((await notifications.getPermission()) === 'denied') return application.openSystemSettings();
    await notifications.requestPermission();
    await dispatch(reconcileNotifications());
  };
}
