import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useTheme } from '@/theme';

import { Icon } from './icon';
import { Text } from './text';
import { TONE_COLORS, type Tone } from './tones';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={text} size={12} />}
      <Text variant="caption" color={text} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
});
