import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useTheme } from '@/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  actions?: LabelledAction[];
  dismissAction?: LabelledAction;
}

/** A tinted message inside a screen, with optional actions. */
export function Notice({
  icon,
  message,
  tone = 'warning',
  actions = [],
  dismissAction,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { text, background } = TONE_COLORS[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={text} />
      <View style={styles.content}>
        <Text variant="label" color={text}>
          {message}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={styles.action}>
                <Text variant="button" color={text} style={styles.actionLabel}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
      {dismissAction && (
        <View style={styles.dismiss}>
          <IconButton icon={X} color={text} {...dismissAction} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.group,
  },
  content: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    marginTop: -6,
    marginBottom: -12,
  },
  action: { flexShrink: 1 },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginVertical: -12, marginRight: -12, marginLeft: -8 },
});
