import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { SPACING, useTheme } from '@/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the platform's switch is below the minimum target size. */
export function SwitchRow({
  icon,
  title,
  subtitle,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={`${title}, ${subtitle}`}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon icon={icon} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.paper}
          trackColor={{ true: colors.profitFill, false: colors.inputBorder }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.rowHorizontal,
    paddingVertical: SPACING.rowVertical,
  },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
