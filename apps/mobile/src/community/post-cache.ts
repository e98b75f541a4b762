import type { Page } from '@hecang/domain/api/page.schema';
import type { BoardPost } from '@hecang/domain/community/post.schema';
import type { InfiniteData, QueryFilters } from '@tanstack/react-query';
import { queryClient, refresh } from '../core/api/query-client';

const HOLDING_POSTS: QueryFilters = {
  predicate: ({ queryKey }) => String(queryKey[0]).includes('/posts'),
};

export async function refreshCommunity(): Promise<void> {
  await Promise.all([refresh('/posts'), refresh('/boards')]);
}

/** Changes a post wherever it is shown. Reading the lists again would reorder the popular ones. */
export function showChanged(id: string, changes: Partial<BoardPost>): void {
  const change = (post: BoardPost): BoardPost => (post.id === id ? { ...post, ...changes } : post);
  for (const query of queryClient.getQueryCache().findAll(HOLDING_POSTS)) {
    const held = query.state.data as BoardPost | InfiniteData<Page<BoardPost>> | undefined;
    if (!held) continue;
    const data =
      'pages' in held
        ? { ...held, pages: held.pages.map((page) => ({ ...page, items: page.items.map(change) })) }
        : change(held);
    // The rest of it is no fresher than it was.
    queryClient.setQueryData(query.queryKey, data, { updatedAt: query.state.dataUpdatedAt });
  }
  void queryClient.invalidateQueries({ ...HOLDING_POSTS, refetchType: 'none' });
}
