import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

import { GroupedListRow } from './grouped-list-row';

interface SheetListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState?: ReactElement;
}

/** The virtualised list of a sheet that has `hasList`. */
export function SheetList<Item>({
  items,
  getKey,
  renderRow,
  emptyState,
}: SheetListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }: { item: Item; index: number }) => (
        <GroupedListRow index={index} rowCount={items.length}>
          {renderRow(item)}
        </GroupedListRow>
      )}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.screen }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
