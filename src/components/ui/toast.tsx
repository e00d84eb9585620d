import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { RADII, SPACING, useTheme } from '@/theme';

import { Icon } from './icon';
import type { LabelledAction } from './notice';
import { Text } from './text';
import { Touchable } from './touchable';

const TOAST_ICONS = { success: CircleCheck, info: Info, error: CircleAlert };
const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;
/** Clears a screen's header. */
const TOP_OFFSET = 56;
/** Clears the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 92;

interface ToastOptions {
  type: keyof typeof TOAST_ICONS;
  title: string;
  message?: string;
  action?: LabelledAction;
}

let latestToast: ToastOptions | null = null;

export function showToast(options: ToastOptions): void {
  const { title, message, action } = options;
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  latestToast = options;
  Toast.show({
    type: 'card',
    props: options,
    // An explanation must not cover the button to press again; an action must be within reach.
    position: message && !action ? 'top' : 'bottom',
    visibilityTime: message || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

/** Undo and Retry belong to the screen that offered them. */
export function hideActionToast(): void {
  if (latestToast?.action) Toast.hide();
}

export function hideToastWithTitle(title: string): void {
  if (latestToast?.title === title) Toast.hide();
}

function ToastCard({ type, title, message, action }: ToastOptions): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="alert" style={[styles.card, { backgroundColor: colors.textPrimary }]}>
      <Icon icon={TOAST_ICONS[type]} color="screenBackground" />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="screenBackground" numberOfLines={2}>
          {title}
        </Text>
        {message && (
          <Text variant="secondary" color="screenBackground">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="button" color="screenBackground" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where a screen reader would still reach it.
  card: ({ isVisible, props }) => (
    <View aria-hidden={!isVisible} style={styles.container}>
      <ToastCard {...props} />
    </View>
  ),
  success: () => null,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The toast library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_OFFSET}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
      avoidKeyboard={false}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', paddingHorizontal: SPACING.screen },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.rowHorizontal,
    borderRadius: RADII.group,
  },
  text: { flex: 1, paddingVertical: 14 },
  actionLabel: { textDecorationLine: 'underline' },
});
