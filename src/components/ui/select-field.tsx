import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, useTheme } from '@/theme';

import { Field } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field whose value changes when it is pressed. */
export function SelectField({
  label,
  value,
  icon = ChevronDown,
  onPress,
}: SelectFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Field label={label}>
      <Touchable
        aria-label={`${label}, ${value}`}
        onPress={onPress}
        style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.inputBorder }]}
      >
        <Text>{value}</Text>
        <Icon icon={icon} size={16} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 13,
    paddingRight: 9,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
});
