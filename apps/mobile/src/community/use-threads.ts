import { getListBoardPostsQueryKey, listBoardPosts } from '@hecang/api-client/board';
import { getListPostsQueryKey, listPosts } from '@hecang/api-client/post';
import type { Page } from '@hecang/domain/api/page.schema';
import type { BoardPost, ThreadSort } from '@hecang/domain/community/post.schema';
import { usePages, type Pages } from '../core/api/use-pages';
import { useSetParams } from '../core/navigation/use-set-params';

export interface Threads {
  /** Undefined for the threads of every board. */
  boardId?: string;
  sort: ThreadSort;
  setSort: (sort: ThreadSort) => void;
  pages: Pages<Page<BoardPost>>;
}

/** `asked` is the `sort` parameter of the screen. */
export function useThreads(asked: ThreadSort | undefined, boardId?: string): Threads {
  const sort = asked === 'popular' ? asked : 'new';
  const setParams = useSetParams<{ sort: ThreadSort }>();
  const pages = usePages(
    boardId ? getListBoardPostsQueryKey(boardId, { sort }) : getListPostsQueryKey({ sort }),
    (cursor, signal): Promise<Page<BoardPost>> =>
      boardId
        ? listBoardPosts(boardId, { sort, cursor }, undefined, signal)
        : listPosts({ sort, cursor }, undefined, signal),
  );
  return { boardId, sort, setSort: (chosen) => setParams({ sort: chosen }), pages };
}
