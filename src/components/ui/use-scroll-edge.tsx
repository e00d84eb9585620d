import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useTheme } from '@/theme';

const SCROLL_THRESHOLD = 4;

interface ScrollEdge {
  /** A line beneath the header, visible while content is scrolled under it. */
  edgeLine: ReactElement;
  onScroll: NonNullable<ScrollViewProps['onScroll']>;
}

export function useScrollEdge(): ScrollEdge {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    edgeLine: <View style={[styles.line, isScrolled && { backgroundColor: colors.divider }]} />,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLL_THRESHOLD),
  };
}

const styles = StyleSheet.create({
  line: { height: 1 },
});
