import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useTheme } from '@/theme';

import { Divider } from './divider';

interface GroupedListRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Gives one row of a virtualised list its part of the rounded surface. */
export function GroupedListRow({ index, rowCount, children }: GroupedListRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        index === 0 && styles.firstRow,
        index === rowCount - 1 && styles.lastRow,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  firstRow: { borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  lastRow: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
});
