import type { NoticeSetting } from '@hecang/domain/notification/notice-settings.schema';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import type { NewNotice, NoticeKey } from './notice.queries';

export interface AddressedNotice extends NewNotice, NoticeKey {
  mobile: string;
  pushTokens: string[];
  chosen: NoticeSetting[];
}

/** A leaver's choices lapse, since their number may be somebody else's by now. */
export function addressNotices(sql: Sql, keys: readonly NoticeKey[]): Promise<AddressedNotice[]> {
  return sql.rows(
    `SELECT user_id, notices.id, topic, title, body, link, mobile,
       ARRAY(
         SELECT token FROM devices JOIN push_tokens ON device_id = devices.id
         WHERE devices.user_id = users.id
       ) AS push_tokens,
       (SELECT coalesce(json_agg(own), '[]') FROM notice_settings own
        WHERE own.user_id = users.id AND retired_at IS NULL) AS chosen
     FROM unnest($1::bigint[], $2::bigint[]) AS wanted (user_id, id)
     JOIN notices USING (user_id, id)
     JOIN users ON users.id = user_id
     ORDER BY notices.id`,
    columnsOf(keys, ['userId', 'id']),
  );
}

export function listChosenSettings(sql: Sql, userId: string): Promise<NoticeSetting[]> {
  return sql.rows('SELECT topic, channel, enabled FROM notice_settings WHERE user_id = $1', [
    userId,
  ]);
}

export async function saveSetting(sql: Sql, userId: string, setting: NoticeSetting): Promise<void> {
  await sql.run(
    `INSERT INTO notice_settings (user_id, topic, channel, enabled) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, topic, channel) DO UPDATE SET enabled = excluded.enabled`,
    [userId, setting.topic, setting.channel, setting.enabled],
  );
}

/** A token has one holder, so a phone never gets the notices of whoever used it before. */
export async function savePushToken(
  tx: Transaction,
  deviceId: string,
  token: string,
): Promise<void> {
  // The device is locked first, as a sign-out does it.
  if (!(await tx.run('SELECT FROM devices WHERE id = $1 FOR NO KEY UPDATE', [deviceId]))) return;
  await tx.run('DELETE FROM push_tokens WHERE device_id = $1', [deviceId]);
  await tx.run(
    `INSERT INTO push_tokens (device_id, token) VALUES ($1, $2)
     ON CONFLICT (token) DO UPDATE SET device_id = excluded.device_id`,
    [deviceId, token],
  );
}
