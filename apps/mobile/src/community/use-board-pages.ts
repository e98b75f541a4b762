import {
  getListBoardsQueryKey,
  getSearchBoardsQueryKey,
  listBoards,
  searchBoards,
} from '@hecang/api-client/board';
import type { Page } from '@hecang/domain/api/page.schema';
import type { BoardKind } from '@hecang/domain/community/board.rules';
import type { Board } from '@hecang/domain/community/board.schema';
import { usePages, type Pages } from '../core/api/use-pages';

/** The boards that match `q`, or else the busiest of a kind. */
export const useBoardPages = ({ q, kind }: { q?: string; kind?: BoardKind }): Pages<Page<Board>> =>
  usePages(
    q ? getSearchBoardsQueryKey({ q }) : getListBoardsQueryKey({ kind }),
    (cursor, signal) =>
      q
        ? searchBoards({ q, cursor }, undefined, signal)
        : listBoards({ kind, cursor }, undefined, signal),
    { keepWhileLoading: true },
  );
