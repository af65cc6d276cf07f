import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, useWindowDimensions, View } from 'react-native';
import { LIST_ROW } from './theme';

/** The window's height for each card that it shows, once the header has taken its share. */
const WINDOW_HEIGHT_PER_CARD = 170;
/** The visible screen, and two on either side. */
const RENDERED_SCREEN_COUNT = 5;

interface CardListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the list. */
  header?: ReactElement;
}

/** A virtualized list. Its first render fills the screen, and the other cards follow in batches. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>) {
  const { renderItem, header, ...listProps } = props;
  const visibleCardCount = Math.ceil(useWindowDimensions().height / WINDOW_HEIGHT_PER_CARD);
  return (
    // FlashList would recycle rows out of order for screen readers and the Tab key.
    <FlatList
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
      initialNumToRender={visibleCardCount}
      maxToRenderPerBatch={visibleCardCount}
      windowSize={RENDERED_SCREEN_COUNT}
      // A search field's keyboard would otherwise cover the last rows.
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: LIST_ROW,
});
