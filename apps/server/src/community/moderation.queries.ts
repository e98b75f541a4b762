import type { Page } from '@hecang/domain/api/page.schema';
import type {
  ModeratedPost,
  ModerationQuery,
  ModerationQueue,
} from '@hecang/domain/community/moderation.schema';
import type { Report } from '@hecang/domain/community/post.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT, pageById } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';
import { POST_FACTS, POST_SOURCES } from './post-page.queries';

const IN_QUEUE: Record<ModerationQueue, string> = {
  hidden: "posts.status = 'hidden'",
  reported: `posts.status = 'visible'
    AND posts.id IN (SELECT post_id FROM post_reports WHERE NOT reviewed)`,
  visible: "posts.status = 'visible'",
  removed: "posts.status = 'removed'",
};

export async function listQueue(
  sql: Sql,
  { queue, cursor = ABOVE_ALL_IDS }: ModerationQuery,
): Promise<Page<ModeratedPost>> {
  const rows = await sql.rows<ModeratedPost>(
    `SELECT ${POST_FACTS},
       (SELECT text FROM posts AS answered WHERE answered.id = posts.reply_to) AS answered_text,
       (SELECT coalesce(json_agg(tally ORDER BY count DESC, reason), '[]') FROM (
          SELECT reason, count(*) FROM post_reports
          WHERE post_id = posts.id AND NOT reviewed GROUP BY reason
        ) AS tally) AS reports
     FROM ${POST_SOURCES} WHERE ${IN_QUEUE[queue]} AND posts.id < $1
     ORDER BY posts.id DESC LIMIT ${PAGE_LIMIT}`,
    [cursor],
  );
  return pageById(rows);
}

/** False when this person has reported the post before. */
export async function insertReport(
  sql: Sql,
  { postId, userId, reason }: Report & { postId: string; userId: string },
): Promise<boolean> {
  const inserted = await sql.run(
    'INSERT INTO post_reports (post_id, user_id, reason) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [postId, userId, reason],
  );
  return inserted === 1;
}

/** By the accounts' present state, so that closing one and opening another gains no second say. */
export async function countInvestorReports(sql: Sql, postId: string): Promise<number> {
  // Not a join, whose kept plan is a merge that walks through all accounts.
  const { count } = await sql.one<{ count: number }>(
    `SELECT count(*)::integer FROM post_reports WHERE post_id = $1 AND NOT reviewed
       AND (SELECT status FROM accounts WHERE user_id = post_reports.user_id) = 'open'`,
    [postId],
  );
  return count;
}

export async function closeReports(sql: Sql, postId: string): Promise<void> {
  await sql.run('UPDATE post_reports SET reviewed = true WHERE post_id = $1 AND NOT reviewed', [
    postId,
  ]);
}
