import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useTheme } from '@/theme';

import { useScrollEdge } from './use-scroll-edge';

const MAX_PINNED_FOOTER_FONT_SCALE = 1.5;
const MIN_PINNED_FOOTER_WINDOW_HEIGHT = 480;
/** Leaves room for the message beneath a focused field. */
const FOCUSED_FIELD_MARGIN = 44;

export type ScreenScrollView = KeyboardAwareScrollViewRef;

interface ScreenBodyProps {
  children: ReactNode;
  /** Pinned above the home indicator or the keyboard, unless that would leave too little room. */
  footer?: ReactNode;
  scrollRef?: Ref<ScreenScrollView>;
}

/** The scrolling content of a screen. It keeps the focused field clear of the keyboard. */
export function ScreenBody({ children, footer, scrollRef }: ScreenBodyProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale, height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const { edgeLine, onScroll } = useScrollEdge();
  const isFooterPinned =
    Boolean(footer) &&
    fontScale < MAX_PINNED_FOOTER_FONT_SCALE &&
    height >= MIN_PINNED_FOOTER_WINDOW_HEIGHT;

  return (
    <>
      {edgeLine}
      <KeyboardAwareScrollView
        onScroll={onScroll}
        scrollEventThrottle={64}
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.screen + (isFooterPinned ? 0 : insets.bottom) },
        ]}
      >
        {children}
        {!isFooterPinned && footer}
      </KeyboardAwareScrollView>
      {isFooterPinned && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height - insets.bottom)
            }
            style={[
              styles.footer,
              {
                backgroundColor: colors.screenBackground,
                borderTopColor: colors.divider,
                paddingBottom: insets.bottom + 14,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: 14, paddingTop: 2, paddingHorizontal: SPACING.screen },
  footer: { gap: 6, paddingTop: 12, paddingHorizontal: SPACING.screen, borderTopWidth: 1 },
});
