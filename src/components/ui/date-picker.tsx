import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/native-views';
import { useServices } from '@/services/services-context';
import { FONTS, useTheme } from '@/theme';

/** The platform's date or time picker in the app's colours. */
export function DatePicker(props: Omit<DatePickerProps, 'appearance'>): ReactElement {
  const { views } = useServices();
  const { colors, colorScheme } = useTheme();
  const appearance = {
    colorScheme,
    accentColor: colors.successText,
    textColor: colors.textPrimary,
    backgroundColor: colors.surface,
    fontFamily: FONTS.semiBold,
  };
  return <views.DatePicker appearance={appearance} {...props} />;
}
