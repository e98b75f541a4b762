import type { Page } from '@hecang/domain/api/page.schema';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useLastWhileLoading } from './use-last-while-loading';

export type Pages<Reply> = UseInfiniteQueryResult<InfiniteData<Reply>>;

/** A list that pages by cursor. `queryKey` is the generated key of its first page. */
export function usePages<Reply extends Page<unknown>>(
  queryKey: QueryKey,
  readPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Reply>,
  options: { enabled?: boolean; keepWhileLoading?: boolean } = {},
): Pages<Reply> {
  const last = useLastWhileLoading();
  return useInfiniteQuery({
    queryKey: [...queryKey, 'pages'],
    queryFn: ({ pageParam, signal }) => readPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: options.enabled,
    placeholderData: options.keepWhileLoading ? last : undefined,
  });
}
