import type { Page } from '@hecang/domain/api/page.schema';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reasonOf } from '../core/api/reason-of';
import type { Pages } from '../core/api/use-pages';
import { Divider } from './Card';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Footnote } from './Footnote';
import { useShownAsOf } from './OfflineBanner';
import { QueryView } from './QueryView';
import { Skeleton } from './Skeleton';
import { TextButton } from './TextButton';
import { usePullToRefresh } from './use-pull-to-refresh';

const FROM_THE_TOP = { disabled: true };

interface PagedListProps<Item> {
  pages: Pages<Page<Item>>;
  keyOf: (item: Item) => string;
  /** A row brings its own vertical padding. Together the rows form one card. */
  renderRow: (item: Item, index: number) => ReactNode;
  empty: EmptyStateProps;
  /** Scrolls away above the card. */
  header?: ReactElement;
  /** Column titles, inside the top of the card. */
  columns?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
}

function ListEnd({ pages, footer }: Pick<PagedListProps<unknown>, 'pages' | 'footer'>): ReactNode {
  const { t } = useTranslation();
  if (!pages.hasNextPage) return footer;
  if (!pages.isFetchNextPageError)
    return <Footnote text={t(pages.isPaused ? 'offline.notCached' : 'loading')} />;
  return (
    <>
      <Footnote text={reasonOf(pages.error)} />
      <TextButton label={t('retry')} onPress={() => void pages.fetchNextPage()} />
    </>
  );
}

/** A virtualised list that pages by cursor, with its loading, empty, failed and offline states. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactNode {
  const { pages, keyOf, renderRow, empty, header, columns, footer } = props;
  const items = useMemo(() => pages.data?.pages.flatMap((page) => page.items) ?? [], [pages.data]);
  const refreshControl = usePullToRefresh(pages.refetch);
  useShownAsOf(pages.dataUpdatedAt);

  const cornersOf = (index: number): string =>
    `${index === 0 ? 'rounded-t-2xl' : ''} ${index === items.length - 1 ? 'rounded-b-2xl' : ''}`;

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View className={`bg-card px-4 ${cornersOf(index)}`}>
          {index === 0 ? columns : <Divider />}
          {renderRow(item, index)}
        </View>
      )}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={
        <QueryView query={pages} skeleton={<Skeleton rows={7} />}>
          {() => <EmptyState {...empty} />}
        </QueryView>
      }
      ListFooterComponent={
        <View className="py-4">
          {items.length > 0 && <ListEnd pages={pages} footer={footer} />}
        </View>
      }
      onEndReached={() =>
        pages.hasNextPage && void pages.fetchNextPage({ cancelRefetch: !pages.isFetchingNextPage })
      }
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={FROM_THE_TOP}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
