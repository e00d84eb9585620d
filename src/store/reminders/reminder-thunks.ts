import type { Reminder } from '@/lib/jobs/job';
import { OperationError } from '@/lib/operation-error';
import { getPendingReminder } from '@/lib/reminders/reminders';

import { trackEvent } from '../analytics/track-event';
import { selectIsPro } from '../entitlement/entitlement-selectors';
import { requireEditableJob } from '../jobs/job-guards';
import { updateJob } from '../jobs/job-thunks';
import { setNotificationPermission } from '../session/session-slice';
import type { AppThunk } from '../store-types';

import { buildNotification, reconcileNotifications } from './notification-thunks';

/** Sets or replaces the job's pending reminder. It is saved even when notifications are denied. */
export function setReminder(
  jobId: string,
  values: Pick<Reminder, 'fireAt' | 'message'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications, createId }) => {
    if (!selectIsPro(getState())) throw new OperationError('proRequired', 'setReminder');
    const job = requireEditableJob(getState(), jobId);
    const reminder = { ...values, id: getPendingReminder(job)?.id ?? createId(), done: false };

    try {
      const permission = await notifications.requestPermission();
      dispatch(setNotificationPermission(permission));
      if (permission === 'granted') {
        await notifications.scheduleNotification(buildNotification(getState(), { job, reminder }));
      }
    } catch (cause) {
      throw new OperationError('notificationFailed', `reminder ${reminder.id}`, { cause });
    }

    try {
      await dispatch(
        updateJob(jobId, ({ reminders }) => ({
          reminders: [...reminders.filter(({ done }) => done), reminder],
        })),
      );
    } catch (error) {
      await dispatch(reconcileNotifications());
      throw error;
    }
    dispatch(trackEvent('reminderSet', {}));
  };
}

export function completeReminder(jobId: string): AppThunk<Promise<void>> {
  return updateJob(jobId, ({ reminders }) => ({
    reminders: reminders.map((reminder) => ({ ...reminder, done: true })),
  }));
}

export function deleteReminder(jobId: string): AppThunk<Promise<void>> {
  return updateJob(jobId, ({ reminders }) => ({ reminders: reminders.filter(({ done }) => done) }));
}
