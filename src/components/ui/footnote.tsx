import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

export function Footnote({ icon, children }: { icon: LucideIcon; children: string }): ReactElement {
  return (
    <View style={styles.footnote}>
      <Icon icon={icon} color="textSecondary" size={18} />
      <Text variant="secondary" color="textSecondary">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: 10 },
});
