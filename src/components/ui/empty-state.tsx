import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useTheme } from '@/theme';

import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors.surfaceVariant }]}>
          <Icon icon={icon} size={30} />
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.section,
    paddingVertical: 24,
  },
  iconCircle: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { gap: 6, maxWidth: 300 },
  actions: { gap: 10, minWidth: 140, maxWidth: '100%', marginTop: 4 },
});
