import type { ReactElement, ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { useScrollContentStyle } from './scroll-inset-context';
import { RowGroupItem } from '../ui/row-group';

export interface ScreenListSlots {
  header?: ReactElement;
  emptyState?: ReactElement;
}

interface ScreenListProps<Item> extends ScreenListSlots {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
}

/** A virtualized list that fills the screen and draws its rows as one card. */
export function ScreenList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  emptyState,
}: ScreenListProps<Item>): ReactNode {
  const contentStyle = useScrollContentStyle();
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentStyle}
      initialNumToRender={12}
      windowSize={3}

      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, marginBottom: SPACING.smallGap },
});
