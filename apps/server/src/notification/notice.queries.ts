import type { Notice } from '@hecang/domain/notification/notification.schema';
import { columnsOf, type Sql } from '../platform/database/sql';

export type NewNotice = Pick<Notice, 'topic' | 'title' | 'body' | 'link'> & { userId: string };

export async function insertNotices(
  sql: Sql,
  createdAt: Date,
  notices: readonly NewNotice[],
): Promise<void> {
  await sql.run(
    `INSERT INTO notices (user_id, topic, title, body, link, created_at)
     SELECT *, $6 FROM unnest($1::bigint[], $2::text[], $3::text[], $4::text[], $5::text[])`,
    [...columnsOf(notices, ['userId', 'topic', 'title', 'body', 'link']), createdAt],
  );
}
