import type { Page } from '@hecang/domain/api/page.schema';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '../core/api/reason-of';
import type { Pages } from '../core/api/use-pages';
import { CardList, type CardRows } from './CardList';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Footnote } from './Footnote';
import { useShownAsOf } from './OfflineBanner';
import { QueryView } from './QueryView';
import { Skeleton } from './Skeleton';
import { TextButton } from './TextButton';

interface PagedListProps<Item> extends CardRows<Item> {
  pages: Pages<Page<Item>>;
  empty: EmptyStateProps;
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
export function PagedList<Item>({
  pages,
  empty,
  footer,
  ...rows
}: PagedListProps<Item>): ReactNode {
  const items = useMemo(() => pages.data?.pages.flatMap((page) => page.items) ?? [], [pages.data]);
  useShownAsOf(pages.dataUpdatedAt);
  return (
    <CardList
      {...rows}
      items={items}
      whenEmpty={
        <QueryView query={pages} skeleton={<Skeleton rows={7} />}>
          {() => <EmptyState {...empty} />}
        </QueryView>
      }
      footer={<ListEnd pages={pages} footer={footer} />}
      onRefresh={pages.refetch}
      onEndReached={() =>
        pages.hasNextPage && void pages.fetchNextPage({ cancelRefetch: !pages.isFetchingNextPage })
      }
    />
  );
}
