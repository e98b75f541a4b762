import type { BoardPost } from '@hecang/domain/community/post.schema';
import type { Sql } from '../platform/database/sql';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { findPost } from './post-page.queries';
import type { Reader } from './reader';

/** A post that this reader can answer, like or report. */
export async function requireVisiblePost(sql: Sql, reader: Reader, id: string): Promise<BoardPost> {
  const post = orNotFound(await findPost(sql, reader, id), '帖子');
  if (post.status === 'hidden') throw new Refusal('POST_HIDDEN', '帖子正在审核，暂不能互动', 409);
  return post;
}
