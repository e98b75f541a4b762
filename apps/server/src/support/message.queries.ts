import type { Page } from '@hecang/domain/api/page.schema';
import type { Question, SupportMessage } from '@hecang/domain/support/chat.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT, pageById } from '../platform/database/page';
import type { Sql, Transaction } from '../platform/database/sql';

/** An open chat screen fetches a reply well within this. */
const DELIVERY_WAIT = '3 seconds';

export interface NewMessage extends Question {
  userId: string;
  sender: SupportMessage['sender'];
  agentId?: string;
}

const COLUMNS = `id, client_id, sender, text, order_id, created_at,
  (SELECT name FROM staff WHERE staff.id = agent_id) AS agent_name`;

export function insertMessage(
  tx: Transaction,
  { userId, sender, agentId, clientId, text, orderId }: NewMessage,
  at: Date,
): Promise<SupportMessage> {
  return tx.one(
    `INSERT INTO support_messages (user_id, sender, agent_id, client_id, text, order_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${COLUMNS}`,
    [userId, sender, agentId, clientId, text, orderId, at],
  );
}

export function findEarlierSend(
  tx: Transaction,
  { userId, sender, clientId }: NewMessage,
): Promise<SupportMessage | undefined> {
  return tx.first(
    `SELECT ${COLUMNS} FROM support_messages WHERE user_id = $1 AND sender = $2 AND client_id = $3`,
    [userId, sender, clientId],
  );
}

export async function listMessages(
  sql: Sql,
  userId: string,
  cursor = ABOVE_ALL_IDS,
): Promise<Page<SupportMessage>> {
  const rows = await sql.rows<SupportMessage>(
    `SELECT ${COLUMNS} FROM support_messages WHERE user_id = $1 AND id < $2
     ORDER BY id DESC LIMIT $3`,
    [userId, cursor, PAGE_LIMIT],
  );
  return pageById(rows);
}

export async function markUndelivered(tx: Transaction, userId: string): Promise<void> {
  await tx.run(
    'UPDATE support_chats SET undelivered_since = coalesce(undelivered_since, now()) WHERE user_id = $1',
    [userId],
  );
}

export async function markDelivered(sql: Sql, userId: string): Promise<void> {
  await sql.run(
    `UPDATE support_chats SET undelivered_since = NULL
     WHERE user_id = $1 AND undelivered_since IS NOT NULL`,
    [userId],
  );
}

/** The latest reply of each chat that no app has fetched in time. Each is handed out once. */
export function takeMissedReplies(tx: Transaction): Promise<{ userId: string; text: string }[]> {
  return tx.rows(
    `UPDATE support_chats chat SET undelivered_since = NULL
     WHERE undelivered_since < now() - $1::interval
     RETURNING user_id, (
       SELECT text FROM support_messages
       WHERE user_id = chat.user_id AND sender = 'agent' ORDER BY id DESC LIMIT 1
     )`,
    [DELIVERY_WAIT],
  );
}
