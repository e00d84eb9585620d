import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { RADII, useTheme } from '@/theme';

// The library's own versions are announced as adjustable controls that a screen reader cannot use.

export function SheetBackdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));
  return (
    <Animated.View style={[style, { backgroundColor: colors.scrim }, fadeStyle]}>
      <Pressable aria-hidden focusable={false} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.screenBackground }]} />;
}

export function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 2 },
  handle: { width: 36, height: 4, borderRadius: 2 },
});
