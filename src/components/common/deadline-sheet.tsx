import { useState, type ReactElement } from 'react';

import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/lib/dates/calendar-date';
import { formatWeekdayDate } from '@/lib/dates/format-date';
import type { CalendarDate } from '@/lib/field-schemas';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/session/session-slice';

import { Button } from '../ui/button';
import { ChipGroup } from '../ui/chip-group';
import { DatePicker } from '../ui/date-picker';
import { Sheet } from '../ui/sheet';
import type { SheetController } from '../ui/use-sheet';

const PRESETS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In a week', dayCount: 7 },
  { label: 'In 2 weeks', dayCount: 14 },
  { label: 'In 4 weeks', dayCount: 28 },
];

interface DeadlineFormProps {
  deadline: CalendarDate | null;
  onSubmit: (deadline: CalendarDate | null) => void;
}

function DeadlineForm({ deadline, onSubmit }: DeadlineFormProps): ReactElement {
  const { locale } = useServices();
  const today = useAppSelector(selectToday);
  const [date, setDate] = useState(deadline ?? addCalendarDays(today, 7));
  const dateText = formatWeekdayDate(date, today, locale);

  return (
    <>
      <ChipGroup
        label="Common deadlines"
        options={PRESETS.map(({ label, dayCount }) => ({
          label,
          value: addCalendarDays(today, dayCount),
        }))}
        value={date}
        onChange={setDate}
      />
      <DatePicker
        mode="date"
        label="Deadline date"
        value={parseCalendarDate(date)}
        valueText={dateText}
        onChange={(pickedDate) => setDate(toCalendarDate(pickedDate))}
      />
      <Button label={`Set for ${dateText}`} onPress={() => onSubmit(date)} />
      {deadline !== null && (
        <Button variant="secondary" label="Remove deadline" onPress={() => onSubmit(null)} />
      )}
    </>
  );
}

export function DeadlineSheet({
  controller,
  ...formProps
}: DeadlineFormProps & { controller: SheetController }): ReactElement {
  return (
    <Sheet controller={controller} title="Deadline">
      <DeadlineForm {...formProps} />
    </Sheet>
  );
}
