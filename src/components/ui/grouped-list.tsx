import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

import { GroupedListRow } from './grouped-list-row';
import { useScrollEdge } from './use-scroll-edge';

interface GroupedListProps<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  header: ReactElement;
  emptyState: ReactElement;
}

/** The virtualised form of `Group`, for a list of any length. It scrolls with its `header`. */
export function GroupedList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  emptyState,
}: GroupedListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const { edgeLine, onScroll } = useScrollEdge();
  return (
    <>
      {edgeLine}
      <FlashList
        onScroll={onScroll}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <GroupedListRow index={index} rowCount={items.length}>
            {renderRow(item)}
          </GroupedListRow>
        )}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={emptyState}
        contentContainerStyle={{
          paddingHorizontal: SPACING.screen,
          paddingBottom: insets.bottom + SPACING.screen,
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // By default the list scrolls to keep a visible row in position when a filter changes.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 2, paddingBottom: 12 },
});
