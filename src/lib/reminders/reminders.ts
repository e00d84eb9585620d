import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { Job, Reminder } from '../jobs/job';

const DEFAULT_REMINDER_TIME = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

export interface JobReminder {
  job: Job;
  reminder: Reminder;
}

/** A job has at most one reminder that is not done. */
export function getPendingReminder(job: Job): Reminder | undefined {
  return job.reminders.find((reminder) => !reminder.done);
}

/** Earliest first. The reminder of a declined job is suspended until the job is reopened. */
export function listPendingReminders(jobs: readonly Job[]): JobReminder[] {
  const jobReminders: JobReminder[] = [];
  for (const job of jobs) {
    const reminder = getPendingReminder(job);
    if (reminder && job.declinedAt === null) jobReminders.push({ job, reminder });
  }
  return jobReminders.sort(
    (left, right) => Date.parse(left.reminder.fireAt) - Date.parse(right.reminder.fireAt),
  );
}

/** Returns 09:00 local time, `dayCount` days after `now`. */
export function getDefaultReminderTime(now: Date, dayCount: number): Date {
  return set(addDays(now, dayCount), DEFAULT_REMINDER_TIME);
}
