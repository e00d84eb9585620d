import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useRef, type ChangeEvent, type ReactNode } from 'react';

import type { DatePickerProps } from '@/services/native-views';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  label,
  valueText,
  appearance,
  onChange,
}: DatePickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const inputText = lightFormat(value, INPUT_FORMATS[mode]);

  // A controlled input would discard a partly typed date, which the browser reports as empty.
  useEffect(() => {
    const input = inputRef.current;
    if (input !== null && input.value !== inputText) input.value = inputText;
  }, [inputText]);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const dateText = mode === 'date' ? target.value : lightFormat(value, INPUT_FORMATS.date);
    const timeText = mode === 'time' ? target.value : lightFormat(value, INPUT_FORMATS.time);
    const date = new Date(`${dateText}T${timeText}`);
    if (target.validity.valid && isValid(date)) onChange(date);
  }

  return (
    <div
      className="date-picker"
      style={{
        color: appearance.textColor,
        colorScheme: appearance.colorScheme,
        backgroundColor: appearance.backgroundColor,
        borderColor: appearance.accentColor,
        fontFamily: appearance.fontFamily,
      }}
    >
      <input
        ref={inputRef}
        type={mode}
        aria-label={label}
        min={mode === 'date' ? lightFormat(minimumDate ?? 0, INPUT_FORMATS.date) : undefined}
        onChange={handleChange}
      />
      <span aria-hidden>{valueText}</span>
    </div>
  );
}
