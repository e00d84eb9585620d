import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { ControlButton } from './control-button';
import { CONTROL_COLORS } from './control-colors';

interface ControlSectionProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function ControlSection({ title, hint, children }: ControlSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {hint !== undefined && <Text style={styles.hint}>{hint}</Text>}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

interface OptionSectionProps<Value extends string> {
  title: string;
  hint?: string;
  labels: Record<Value, string>;
  /** Without it, each option is an action rather than a setting. */
  value?: Value;
  onSelect: (value: Value) => void;
}

export function OptionSection<Value extends string>({
  title,
  hint,
  labels,
  value,
  onSelect,
}: OptionSectionProps<Value>): ReactNode {
  return (
    <ControlSection title={title} hint={hint}>
      {(Object.keys(labels) as Value[]).map((option) => (
        <ControlButton
          key={option}
          label={labels[option]}
          isSelected={value === undefined ? undefined : option === value}
          onPress={() => onSelect(option)}
        />
      ))}
    </ControlSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { fontSize: 15, fontWeight: '600', color: CONTROL_COLORS.text },
  hint: { fontSize: 13, lineHeight: 18, color: CONTROL_COLORS.secondaryText },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
