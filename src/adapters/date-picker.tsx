import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import type { DatePickerProps } from '@/services/native-views';

import { consoleLogger } from './logger';

export function DatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'ios' ? <InlinePicker {...props} /> : <DialogButton {...props} />;
}

function InlinePicker({
  mode,
  value,
  minimumDate,
  label,
  appearance,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'compact'}
      value={value}
      minimumDate={minimumDate}
      accessibilityLabel={label}
      accentColor={appearance.accentColor}
      themeVariant={appearance.colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      style={mode === 'date' ? styles.calendar : styles.compactPicker}
    />
  );
}

/** Android has no inline picker. */
function DialogButton({
  mode,
  value,
  minimumDate,
  label,
  valueText,
  appearance: { accentColor, backgroundColor, fontFamily, textColor },
  onChange,
}: DatePickerProps): ReactNode {
  const Icon = mode === 'date' ? CalendarIcon : ClockIcon;

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => onChange(date),
      // Without this handler, the library discards a failure to open the dialog.
      onError: (error) => consoleLogger.logError('openDatePicker', error),
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={`${label}, ${valueText}`}
      onPress={openDialog}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor, borderColor: accentColor },
        pressed && styles.pressedButton,
      ]}
    >
      <Text style={[styles.valueText, { color: textColor, fontFamily }]}>{valueText}</Text>
      <Icon color={accentColor} size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
  compactPicker: { alignSelf: 'flex-start' },
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: 12,
  },
  pressedButton: { opacity: 0.6 },
  valueText: { flex: 1, fontSize: 16, lineHeight: 22 },
});
