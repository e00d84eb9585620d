import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme';

import { Touchable } from './touchable';

interface RowProps {
  children: ReactNode;
  /** The sentence that a screen reader reads. Omit it for a row that contains a control. */
  label?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The padded frame of a row in a `Group`. */
export function Row({ children, label, onPress, style }: RowProps): ReactElement {
  if (onPress) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={[styles.row, style]}>
        {children}
      </Touchable>
    );
  }
  return (
    <View accessible={label !== undefined} aria-label={label} style={[styles.row, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: SPACING.rowHorizontal,
    paddingVertical: SPACING.rowVertical,
  },
});
