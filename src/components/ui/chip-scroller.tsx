import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// This ScrollView also scrolls inside a bottom sheet, whose pan gesture blocks the core one.
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '@/theme';

/** One line of chips that scrolls from edge to edge of a padded screen or sheet. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  content: { paddingHorizontal: SPACING.screen },
});
