import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { CONTROL_COLORS } from './control-colors';

interface ControlButtonProps {
  label: string;
  /** Makes the button a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function ControlButton({ label, isSelected, onPress }: ControlButtonProps): ReactNode {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selectedButton,
        pressed && styles.pressedButton,
      ]}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 10,
    backgroundColor: CONTROL_COLORS.surface,
  },
  selectedButton: { backgroundColor: CONTROL_COLORS.selectedBackground },
  pressedButton: { opacity: 0.7 },
  label: { fontSize: 14, color: CONTROL_COLORS.text },
  selectedLabel: { color: CONTROL_COLORS.selectedText },
});
