import { type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADII, SPACING, TRANSITION_MS, useTheme } from '@/theme';

import { Button } from './button';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useBackHandler } from './use-back-handler';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

/** A view and not a `Modal`, because iOS cannot open the share sheet while a `Modal` closes. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useTheme();
  useBackHandler(true, () => onAnswer(false));
  useAnnouncement(title);

  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_MS)}
      collapsable={false}
      style={[styles.overlay, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={() => onAnswer(false)}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={() => onAnswer(false)}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.screen,
  },
  dialog: { width: '100%', maxWidth: 380, maxHeight: '85%', borderRadius: RADII.sheet },
  content: { padding: 22, gap: 8 },
  actions: { gap: 12, marginTop: 14 },
});
