import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useTheme } from '@/theme';

export function Card({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.group, padding: SPACING.rowHorizontal, gap: 12 },
});
