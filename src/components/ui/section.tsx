import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from './amount';
import { Text } from './text';

interface SectionProps {
  title: string;
  amount?: string;
  children: ReactNode;
}

export function Section({ title, amount, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {amount !== undefined && <Amount>{amount}</Amount>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: 4 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
});
