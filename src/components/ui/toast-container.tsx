import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { RADII, SPACING, useTheme } from '@/theme';

import { Icon } from './icon';
import { Text } from './text';
import type { ToastOptions } from './toast';
import { Touchable } from './touchable';

const TOAST_ICONS = { success: CircleCheck, info: Info, error: CircleAlert };
/** Clears a screen's header. */
const TOP_OFFSET = 56;
/** Clears the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 92;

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
  // Until the first toast, the library renders its own empty card of this type.
  success: () => null,
};

export function ToastContainer(): ReactElement {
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
