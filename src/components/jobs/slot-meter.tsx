import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_JOB_LIMIT } from '@/lib/entitlement/free-plan';
import { useTheme } from '@/theme';

import { Text } from '../ui/text';

export function SlotMeter({ jobCount }: { jobCount: number }): ReactElement {
  const { colors } = useTheme();
  const usedCount = Math.min(jobCount, FREE_JOB_LIMIT);
  return (
    <View style={styles.meter}>
      {Array.from({ length: FREE_JOB_LIMIT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.slot,
            { backgroundColor: index < usedCount ? colors.profitFill : colors.divider },
          ]}
        />
      ))}
      <Text variant="secondary" color="textSecondary" style={styles.label}>
        {`${usedCount} of ${FREE_JOB_LIMIT} editable`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  slot: { width: 14, height: 8, borderRadius: 4 },
  label: { marginLeft: 5 },
});
