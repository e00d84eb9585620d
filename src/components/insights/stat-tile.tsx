import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useTheme } from '@/theme';

import { Text } from '../ui/text';

export function StatTile({ label, value }: { label: string; value: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, maxWidth: '100%', padding: 11, borderRadius: RADII.button },
});
