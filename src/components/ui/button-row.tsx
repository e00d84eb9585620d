import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons side by side, which wrap when they do not fit. The last takes most of the spare width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View key={index} style={[styles.cell, index === buttons.length - 1 && styles.lastCell]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, maxWidth: '100%' },
  lastCell: { flexGrow: 8 },
});
