import type { Page } from '@hecang/domain/api/page.schema';
import type { ChatState, DeskChat, DeskQuery } from '@hecang/domain/support/chat.schema';
import { pageOf } from '../platform/database/page';
import { pageOrder } from '../platform/database/page-order';
import type { Sql, Transaction } from '../platform/database/sql';

export type Chat = Pick<DeskChat, 'userId' | 'status' | 'agentId'>;

/** Names are subqueries, which run for the rows of a page and not for the whole queue. */
const DESK_CHATS = `
  SELECT user_id, status, agent_id, status_since, ticket,
    (SELECT nickname FROM users WHERE id = user_id),
    (SELECT name FROM staff WHERE id = agent_id) AS agent_name,
    (SELECT sender FROM support_messages WHERE user_id = chat.user_id ORDER BY id DESC LIMIT 1)
      IS DISTINCT FROM 'agent' AS awaits_reply
  FROM support_chats chat`;

/** Starts the user's chat on first use. Its lock puts their messages in a single line. */
export function lockOwnChat(tx: Transaction, userId: string): Promise<Chat> {
  return tx.one(
    `INSERT INTO support_chats (user_id) VALUES ($1)
     ON CONFLICT (user_id) DO UPDATE SET status = support_chats.status
     RETURNING user_id, status, agent_id`,
    [userId],
  );
}

export function lockChat(tx: Transaction, userId: string): Promise<Chat | undefined> {
  return tx.first(
    'SELECT user_id, status, agent_id FROM support_chats WHERE user_id = $1 FOR NO KEY UPDATE',
    [userId],
  );
}

export async function updateChat(tx: Transaction, chat: Chat, at: Date): Promise<void> {
  await tx.run(
    `UPDATE support_chats SET status = $2, agent_id = $3, status_since = $4, ticket = DEFAULT
     WHERE user_id = $1`,
    [chat.userId, chat.status, chat.agentId, at],
  );
}

export async function readChatState(sql: Sql, userId: string): Promise<ChatState> {
  const state = await sql.first<ChatState>(
    `SELECT status, staff.name AS agent_name, CASE WHEN status = 'waiting' THEN (
         SELECT count(*)::int FROM support_chats ahead
         WHERE ahead.status = 'waiting' AND ahead.ticket <= chat.ticket
       ) END AS position
     FROM support_chats chat LEFT JOIN staff ON staff.id = agent_id AND status = 'active'
     WHERE user_id = $1`,
    [userId],
  );
  return state ?? { status: 'auto', position: null, agentName: null };
}

export async function listFirstInQueue(sql: Sql, count: number): Promise<string[]> {
  const rows = await sql.rows<Chat>(
    "SELECT user_id FROM support_chats WHERE status = 'waiting' ORDER BY ticket LIMIT $1",
    [count],
  );
  return rows.map((row) => row.userId);
}

export function findDeskChat(sql: Sql, userId: string): Promise<DeskChat | undefined> {
  return sql.first(`${DESK_CHATS} WHERE user_id = $1`, [userId]);
}

/** The queue runs oldest first, and the other lists newest first. */
export async function listDeskChats(
  sql: Sql,
  { status, agentId, cursor }: DeskQuery,
): Promise<Page<DeskChat>> {
  const { onward, firstCursor } = pageOrder('ticket', '$3', status === 'waiting');
  const rows = await sql.rows<DeskChat & { ticket: string }>(
    `${DESK_CHATS} WHERE status = $1
       AND ${agentId ? 'agent_id = $2' : '$2::bigint IS NULL'} AND ${onward}`,
    [status, agentId, cursor ?? firstCursor],
  );
  return pageOf(rows, (last) => last.ticket);
}
