import type { Page } from '@hecang/domain/api/page.schema';
import type { BoardPost, ReplyQuery, ThreadQuery } from '@hecang/domain/community/post.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT, pageById, pageOf } from '../platform/database/page';
import { pageOrder } from '../platform/database/page-order';
import type { Sql } from '../platform/database/sql';
import { BOARD_IS_SHOWN, BOARD_NAME, subjectOf } from './board.queries';
import type { Reader } from './reader';

type PostPage = Promise<Page<BoardPost>>;

const authorNameOf = (post: string): string => `(
  SELECT CASE WHEN retired_at IS NULL THEN nickname ELSE '已注销用户' END
  FROM users WHERE users.id = ${post}.author_id)`;

export const POST_FACTS = `posts.id, board_id, ${BOARD_NAME} AS board_name, author_id,
  ${authorNameOf('posts')} AS author_name, employer.name AS company_name, text, posts.status,
  posts.created_at`;

export const POST_SOURCES = `posts ${subjectOf('board_id')}
  LEFT JOIN company_accounts ON company_accounts.user_id = author_id
  LEFT JOIN listed_companies AS employer ON employer.code = company_code`;

// In every statement here, $1 and $2 are the reader.
const SELECT_POSTS = `
  SELECT ${POST_FACTS}, likes, replies, reply_to, heat,
    employer.code IS NOT NULL AS verified_company,
    coalesce(opening_id, posts.id) AS thread_id,
    (SELECT ${authorNameOf('answered')} FROM posts AS answered WHERE answered.id = posts.reply_to)
      AS reply_to_name,
    EXISTS (SELECT FROM post_likes WHERE post_id = posts.id AND user_id = $2) AS liked
  FROM ${POST_SOURCES} WHERE ${BOARD_IS_SHOWN}`;

const isShown = (post: string): string =>
  `(${post}.status = 'visible' OR ${post}.status = 'hidden' AND ${post}.author_id = $2)`;

/** A reply goes out of sight with the post that opened its thread. */
const IS_READABLE = `${isShown('posts')} AND (opening_id IS NULL OR (
  SELECT ${isShown('opening')} FROM posts AS opening WHERE opening.id = posts.opening_id))`;

const valuesOf = ({ hiddenTypes, userId }: Reader): unknown[] => [hiddenTypes, userId];

export function findPost(sql: Sql, reader: Reader, id: string): Promise<BoardPost | undefined> {
  return sql.first(`${SELECT_POSTS} AND posts.id = $3 AND ${IS_READABLE}`, [
    ...valuesOf(reader),
    id,
  ]);
}

/** Of one board, or of them all. */
export async function listThreads(
  sql: Sql,
  reader: Reader,
  { boardId, sort, cursor }: ThreadQuery & { boardId?: string },
): PostPage {
  const [id = ABOVE_ALL_IDS, heat = ABOVE_ALL_IDS] = cursor?.split('.') ?? [];
  const values = [...valuesOf(reader), boardId, id];
  const threads = `${SELECT_POSTS} AND opening_id IS NULL AND posts.status = 'visible'
    AND ${boardId ? 'board_id = $3' : '$3::text IS NULL'}`;
  if (sort !== 'popular') {
    const newest = `${threads} AND posts.id < $4 ORDER BY posts.id DESC LIMIT ${PAGE_LIMIT}`;
    return pageById(await sql.rows<BoardPost>(newest, values));
  }
  const rows = await sql.rows<BoardPost & { heat: string }>(
    `${threads} AND (heat, posts.id) < ($5, $4)
     ORDER BY heat DESC, posts.id DESC LIMIT ${PAGE_LIMIT}`,
    [...values, heat],
  );
  return pageOf(rows, (last) => `${last.id}.${last.heat}`);
}

export async function listReplies(
  sql: Sql,
  reader: Reader,
  { threadId, sort, cursor }: ReplyQuery & { threadId: string },
): PostPage {
  const { onward, firstCursor } = pageOrder('posts.id', '$4', sort !== 'new');
  const rows = await sql.rows<BoardPost>(
    `${SELECT_POSTS} AND opening_id = $3 AND posts.status = 'visible' AND ${onward}`,
    [...valuesOf(reader), threadId, cursor ?? firstCursor],
  );
  return pageById(rows);
}

export async function listOwnPosts(sql: Sql, reader: Reader, cursor = ABOVE_ALL_IDS): PostPage {
  const rows = await sql.rows<BoardPost>(
    `${SELECT_POSTS} AND author_id = $2 AND posts.id < $3 AND ${IS_READABLE}
     ORDER BY posts.id DESC LIMIT ${PAGE_LIMIT}`,
    [...valuesOf(reader), cursor],
  );
  return pageById(rows);
}
