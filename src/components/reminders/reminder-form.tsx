import { useState, type ReactElement } from 'react';

import { toCalendarDate } from '@/lib/dates/calendar-date';
import { formatDateTime, formatTime, formatWeekdayDate } from '@/lib/dates/format-date';
import type { Reminder } from '@/lib/jobs/job';
import { parseReminderForm } from '@/lib/reminders/reminder-form';
import { getDefaultReminderTime } from '@/lib/reminders/reminders';
import { useServices } from '@/services/services-context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setReminder } from '@/store/reminders/reminder-thunks';
import { selectNow, selectToday } from '@/store/session/session-slice';

import { useForm } from '../common/use-form';
import { useOperation } from '../common/use-operation';
import { Button } from '../ui/button';
import { ChipGroup } from '../ui/chip-group';
import { DatePicker } from '../ui/date-picker';
import { FieldMessage } from '../ui/field-message';
import { useSheetDiscardGuard } from '../ui/sheet-context';
import { TextField } from '../ui/text-field';

const PRESETS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
];

interface ReminderFormProps {
  jobId: string;
  /** The reminder to replace. */
  reminder: Reminder | undefined;
  onSaved: () => void;
}

export function ReminderForm({ jobId, reminder, onSaved }: ReminderFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { locale, haptics } = useServices();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const futureTime = reminder && reminder.fireAt > now ? reminder.fireAt : undefined;
  const [isCustom, setIsCustom] = useState(futureTime !== undefined);

  const { form, getFieldProps, hasChanges, validate } = useForm(
    {
      fireAt: futureTime ?? getDefaultReminderTime(new Date(now), 1).toISOString(),
      message: reminder?.message ?? '',
    },
    (reminderForm) => parseReminderForm(reminderForm, now),
  );
  // A preset is one tap to choose again, so only a picked time or a message is guarded.
  useSheetDiscardGuard(hasChanges && (isCustom || form.message !== ''));

  const save = useOperation('Reminder not saved', async () => {
    const values = validate();
    if (values === null) return;
    await dispatch(setReminder(jobId, values));
    haptics.playFeedback('success');
    onSaved();
  });

  const { error: timeError, onChangeText: setFireAt } = getFieldProps('fireAt');
  const fireDate = new Date(form.fireAt);
  const pickerProps = { value: fireDate, onChange: (date: Date) => setFireAt(date.toISOString()) };
  const presetOptions = PRESETS.map(({ label, dayCount }) => ({
    label,
    value: getDefaultReminderTime(new Date(now), dayCount).toISOString(),
  }));

  return (
    <>
      <ChipGroup
        isWrapped
        label="When"
        options={[...presetOptions, { label: 'Pick a date and time', value: 'custom' }]}
        value={isCustom ? 'custom' : form.fireAt}
        onChange={(value) => {
          setIsCustom(value === 'custom');
          if (value !== 'custom') setFireAt(value);
        }}
      />
      {isCustom && (
        <>
          <DatePicker
            mode="date"
            label="Reminder date"
            minimumDate={new Date(now)}
            valueText={formatWeekdayDate(toCalendarDate(fireDate), today, locale)}
            {...pickerProps}
          />
          <DatePicker
            mode="time"
            label="Reminder time"
            valueText={formatTime(fireDate, locale)}
            {...pickerProps}
          />
        </>
      )}
      <FieldMessage error={timeError} />
      <TextField
        label="Message"
        placeholder="Optional"
        returnKeyType="done"
        {...getFieldProps('message')}
      />
      <Button
        label={`Remind me ${formatDateTime(form.fireAt, today, locale)}`}
        isBusy={save.isPending}
        onPress={save.run}
      />
    </>
  );
}
