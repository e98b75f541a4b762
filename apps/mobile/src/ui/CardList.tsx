import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Card';
import { LIST_DISMISS_MODE } from './keyboard';
import { usePullToRefresh } from './use-pull-to-refresh';

const FROM_THE_TOP = { disabled: true };

export interface CardRows<Item> {
  keyOf: (item: Item, index: number) => string;
  /** A row brings its own vertical padding. Together the rows form one card. */
  renderRow: (item: Item, index: number) => ReactNode;
  /** Makes each row a card of its own instead. */
  apart?: boolean;
  /** Scrolls away above the card. */
  header?: ReactElement;
  /** Column titles, inside the top of the card. */
  columns?: ReactNode;
  /** Shown after the last row. */
  footer?: ReactNode;
}

interface CardListProps<Item> extends CardRows<Item> {
  items: readonly Item[];
  whenEmpty?: ReactElement;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** A virtualised list whose rows form one card. */
export function CardList<Item>(props: CardListProps<Item>): ReactNode {
  const { items, keyOf, renderRow, apart, header, columns, footer, whenEmpty, onEndReached } =
    props;
  const cornersOf = (index: number): string =>
    `${index === 0 ? 'rounded-t-2xl' : ''} ${index === items.length - 1 ? 'rounded-b-2xl' : ''}`;
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View className={`bg-card px-4 ${apart ? 'mb-3 rounded-2xl' : cornersOf(index)}`}>
          {index === 0 ? columns : !apart && <Divider />}
          {renderRow(item, index)}
        </View>
      )}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={whenEmpty}
      ListFooterComponent={<View className="py-4">{items.length > 0 && footer}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={FROM_THE_TOP}
      refreshControl={usePullToRefresh(props.onRefresh)}
      keyboardDismissMode={LIST_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
