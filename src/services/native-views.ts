import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  /** The accessible name, such as "Deadline". */
  label: string;
  /** The formatted `value`, for a platform that shows a button and picks in a system dialog. */
  valueText: string;
  appearance: {
    colorScheme: 'light' | 'dark';
    accentColor: string;
    textColor: string;
    backgroundColor: string;
    fontFamily: string;
  };
  onChange: (value: Date) => void;
}

export interface HtmlViewProps {
  /** A complete document. Its viewport width is scaled to the width of the view. */
  html: string;
  /** The accessible name. */
  label: string;
}

export interface NativeViews {
  /** An inline control that edits the date or the time part of `value`. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent and shows `html` with scripts and navigation disabled. */
  HtmlView: ComponentType<HtmlViewProps>;
}
