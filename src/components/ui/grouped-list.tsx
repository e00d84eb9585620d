import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './divider';

import { RADII, SPACING, useTheme } from '@/theme';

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
  const { colors } = useTheme();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            { backgroundColor: colors.surface },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default the list scrolls to keep a visible row in position when a filter changes.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: 40 },
  header: { gap: 12, paddingBottom: 12 },
  firstRow: { borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  lastRow: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
});
