import { MAX_UNREAD_COUNT } from '@hecang/domain/api/limits';
import type { Page } from '@hecang/domain/api/page.schema';
import type {
  Notice,
  NoticeQuery,
  UnreadCount,
} from '@hecang/domain/notification/notification.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT, pageById } from '../platform/database/page';
import { columnsOf, type Sql } from '../platform/database/sql';

export type NewNotice = Pick<Notice, 'topic' | 'title' | 'body' | 'link'> & { userId: string };

export interface NoticeKey {
  userId: string;
  id: string;
}

export function insertNotices(
  sql: Sql,
  createdAt: Date,
  notices: readonly NewNotice[],
): Promise<NoticeKey[]> {
  return sql.rows(
    `INSERT INTO notices (user_id, topic, title, body, link, created_at)
     SELECT *, $6 FROM unnest($1::bigint[], $2::text[], $3::text[], $4::text[], $5::text[])
     RETURNING user_id, id`,
    [...columnsOf(notices, ['userId', 'topic', 'title', 'body', 'link']), createdAt],
  );
}

export async function listNotices(
  sql: Sql,
  userId: string,
  { topic, cursor = ABOVE_ALL_IDS }: NoticeQuery,
): Promise<Page<Notice>> {
  const notices = await sql.rows<Notice>(
    `SELECT id, topic, title, body, link, read, created_at FROM notices
     WHERE user_id = $1 AND id < $2 AND topic = coalesce($3, topic) ORDER BY id DESC LIMIT $4`,
    [userId, cursor, topic, PAGE_LIMIT],
  );
  return pageById(notices);
}

export function countUnread(sql: Sql, userId: string): Promise<UnreadCount> {
  return sql.one(
    `SELECT count(*)::int AS count
     FROM (SELECT FROM notices WHERE user_id = $1 AND NOT read LIMIT $2) AS unread`,
    [userId, MAX_UNREAD_COUNT],
  );
}

export function markRead(sql: Sql, { userId, id }: NoticeKey): Promise<NoticeKey | undefined> {
  return sql.first(
    'UPDATE notices SET read = true WHERE user_id = $1 AND id = $2 RETURNING user_id, id',
    [userId, id],
  );
}

export async function markAllRead(sql: Sql, userId: string): Promise<void> {
  await sql.run('UPDATE notices SET read = true WHERE user_id = $1 AND NOT read', [userId]);
}
