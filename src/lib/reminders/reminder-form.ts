import type { Timestamp } from '../field-schemas';
import { combineFields, type FormResult } from '../forms/form-result';
import { DESCRIPTION_RULE, parseTextField } from '../forms/text-fields';
import type { Reminder } from '../jobs/job';

type ReminderValues = Pick<Reminder, 'fireAt' | 'message'>;

export function parseReminderForm(
  { fireAt, message }: ReminderValues,
  now: Timestamp,
): FormResult<ReminderValues> {
  return combineFields<ReminderValues>({
    fireAt: fireAt > now ? { value: fireAt } : { error: 'Choose a time in the future' },
    message: parseTextField(message, DESCRIPTION_RULE),
  });
}
