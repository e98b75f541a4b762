import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Card';
import { LIST_DISMISS_MODE } from './keyboard';
import { usePullToRefresh } from './use-pull-to-refresh';

const FROM_THE_TOP = { disabled: true };

export interface CardRows<Item> {
  keyOf: (item: Item, index: number) => string;
  /**
   * A row brings its own vertical padding. Together the rows form one card. Memoise it for a long
   * list, so that a new page does not render the rows on screen again.
   */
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

interface CardRowProps<Item> extends Pick<CardRows<Item>, 'renderRow' | 'apart' | 'columns'> {
  item: Item;
  index: number;
  last: boolean;
}

function PlainCardRow<Item>(props: CardRowProps<Item>): ReactNode {
  const { item, index, last, renderRow, apart, columns } = props;
  const corners = `${index === 0 ? 'rounded-t-2xl' : ''} ${last ? 'rounded-b-2xl' : ''}`;
  return (
    <View className={`bg-card px-4 ${apart ? 'mb-3 rounded-2xl' : corners}`}>
      {index === 0 ? columns : !apart && <Divider />}
      {renderRow(item, index)}
    </View>
  );
}

const CardRow = memo(PlainCardRow) as typeof PlainCardRow;

/** A virtualised list whose rows form one card. */
export function CardList<Item>(props: CardListProps<Item>): ReactNode {
  const { items, keyOf, renderRow, apart, header, columns, footer, whenEmpty, onEndReached } =
    props;
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <CardRow
          {...{ item, index, renderRow, apart }}
          last={index === items.length - 1}
          columns={index === 0 && columns}
        />
      )}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={whenEmpty}
      ListFooterComponent={<View className="py-4">{items.length > 0 && footer}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={FROM_THE_TOP}
      refreshControl={usePullToRefresh(props.onRefresh)}
      keyboardDismissMode={LIST_DISMISS_MODE}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
