import { getListNewsQueryKey, listNews, useCountNewNews } from '@hecang/api-client/news';
import type { Page } from '@hecang/domain/api/page.schema';
import type { NewsCategory } from '@hecang/domain/news/news.rules';
import type { NewsItem, NewsQuery } from '@hecang/domain/news/news.schema';
import { queryClient } from '../core/api/query-client';
import { usePages, type Pages } from '../core/api/use-pages';
import { useSetParams } from '../core/navigation/use-set-params';

export type NewsPages = Pages<Page<NewsItem>>;

export interface NewsFeedState {
  category: NewsCategory | undefined;
  setCategory: (category: NewsCategory | undefined) => void;
  pages: NewsPages;
  topId: string | undefined;
  newCount: number;
  showNew: () => void;
}

export function useNewsPages(filter: NewsQuery): NewsPages {
  return usePages(
    getListNewsQueryKey(filter),
    (cursor, signal) => listNews({ ...filter, cursor }, undefined, signal),
    { keepWhileLoading: filter.q !== undefined },
  );
}

/** The list stays as it is while items arrive. They are counted until the reader asks for them. */
export function useNewsFeed(category: NewsCategory | undefined): NewsFeedState {
  const setParams = useSetParams<{ category?: NewsCategory }>();
  const pages = useNewsPages({ category });
  const topId = pages.data?.pages[0]?.items[0]?.id;
  const arrivals = useCountNewNews(
    { category, after: topId },
    { query: { enabled: pages.isSuccess, gcTime: 0 } },
  );
  return {
    category,
    setCategory: (chosen) => setParams({ category: chosen }),
    pages,
    topId,
    newCount: pages.isSuccess ? (arrivals.data?.count ?? 0) : 0,
    showNew: () => void queryClient.resetQueries({ queryKey: getListNewsQueryKey({ category }) }),
  };
}
