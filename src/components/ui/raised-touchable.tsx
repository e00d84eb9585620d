import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET, RADII, useTheme, type ColorName } from '@/theme';

const SHADOW_OFFSET = [{ translateX: 2 }, { translateY: 3 }];

interface RaisedTouchableProps extends Omit<PressableProps, 'style'> {
  backgroundColor: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The outline and hard shadow that mark the next thing to press. Use one per screen. */
export function RaisedTouchable({
  backgroundColor,
  style,
  ...props
}: RaisedTouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      {/* A view, because Android draws box shadows only from API level 28. */}
      <View style={[styles.shadow, { backgroundColor: colors.shadowColor }]} />
      <Pressable
        role="button"
        style={({ pressed }) => [
          styles.face,
          { backgroundColor: colors[backgroundColor], borderColor: colors.outline },
          style,
          pressed && styles.pressed,
        ]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { position: 'absolute', inset: 0, borderRadius: RADII.button, transform: SHADOW_OFFSET },
  face: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    borderRadius: RADII.button,
    borderWidth: 2,
  },
  pressed: { transform: SHADOW_OFFSET },
});
