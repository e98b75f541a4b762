import type { Page } from '@hecang/domain/api/page.schema';
import type { Board, BoardDetail, BoardQuery } from '@hecang/domain/community/board.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT, pageOf } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';
import type { Reader } from './reader';

export type BoardRow = Omit<BoardDetail, 'heldCompanies'>;

/** Joins the fund or the listed company that a board is about. */
export const subjectOf = (boardId: string): string => `
  LEFT JOIN funds ON funds.code = split_part(${boardId}, 'fund-', 2)
  LEFT JOIN listed_companies AS listed ON listed.code = split_part(${boardId}, 'company-', 2)`;

export const BOARD_NAME = 'coalesce(funds.name, listed.name)';

/** $1 is the reader's hidden types. */
export const BOARD_IS_SHOWN = '(funds.type IS NULL OR funds.type <> ALL($1))';

const BOARD = `shown.id, split_part(shown.id, '-', 1) AS kind, split_part(shown.id, '-', 2) AS code,
  ${BOARD_NAME} AS name, listed.profile, coalesce(post_count, 0) AS post_count`;

/** Those that exist for this reader, in the order asked. */
export function findBoards(sql: Sql, reader: Reader, ids: readonly string[]): Promise<BoardRow[]> {
  return sql.rows(
    `SELECT ${BOARD} FROM unnest($2::text[]) WITH ORDINALITY AS shown (id, place)
     LEFT JOIN boards ON boards.id = shown.id ${subjectOf('shown.id')}
     WHERE ${BOARD_NAME} IS NOT NULL AND ${BOARD_IS_SHOWN} ORDER BY place`,
    [reader.hiddenTypes, ids],
  );
}

export async function findBoard(
  sql: Sql,
  reader: Reader,
  id: string,
): Promise<BoardRow | undefined> {
  return (await findBoards(sql, reader, [id]))[0];
}

export async function listBusiestBoards(
  sql: Sql,
  reader: Reader,
  { kind, cursor }: BoardQuery,
): Promise<Page<Board>> {
  const [count = ABOVE_ALL_IDS, id = ''] = cursor?.split('.') ?? [];
  const rows = await sql.rows<Board>(
    `SELECT ${BOARD} FROM boards AS shown ${subjectOf('shown.id')}
     WHERE (post_count, shown.id) < ($2::bigint, $3) AND starts_with(shown.id, $4)
       AND ${BOARD_IS_SHOWN}
     ORDER BY shown.post_count DESC, shown.id DESC LIMIT ${PAGE_LIMIT}`,
    [reader.hiddenTypes, count, id, kind ?? ''],
  );
  return pageOf(rows, (last) => `${last.postCount}.${last.id}`);
}

export async function openBoard(sql: Sql, id: string): Promise<void> {
  await sql.run('INSERT INTO boards (id) VALUES ($1) ON CONFLICT DO NOTHING', [id]);
}
