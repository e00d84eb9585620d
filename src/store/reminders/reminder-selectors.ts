import { createSelector } from '@reduxjs/toolkit';

import { listPendingReminders, type JobReminder } from '@/lib/reminders/reminders';

import { selectIsJobLocked } from '../entitlement/entitlement-selectors';
import { selectJobsNewestFirst } from '../jobs/job-selectors';
import { selectNow } from '../session/session-slice';
import type { RootState } from '../store-types';

/** The reminder of a locked job cannot be marked done, so it stops being due after this time. */
const LOCKED_REMINDER_DUE_MS = 7 * 24 * 60 * 60 * 1000;

export const selectPendingReminders = createSelector([selectJobsNewestFirst], listPendingReminders);

/** Returns a new array on each call; compare it shallowly. */
export function selectDueReminders(state: RootState): JobReminder[] {
  const now = Date.parse(selectNow(state));
  return selectPendingReminders(state).filter(({ job, reminder }) => {
    const overdueMs = now - Date.parse(reminder.fireAt);
    return (
      overdueMs >= 0 && (overdueMs <= LOCKED_REMINDER_DUE_MS || !selectIsJobLocked(state, job.id))
    );
  });
}
