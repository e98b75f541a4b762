import Big from 'big.js';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import { MOVES, type Balances, type Difference, type Entry } from './ledger.rules';

const NO_MONEY: Balances = { cash: '0.00', frozen: '0.00', transit: '0.00', deposit: '0.00' };

export async function openBalances(sql: Sql, userId: string): Promise<void> {
  await sql.run('INSERT INTO balances (user_id) VALUES ($1)', [userId]);
}

export async function findBalances(sql: Sql, userId: string): Promise<Balances> {
  const balances = await sql.first<Balances>(
    'SELECT cash, frozen, transit, deposit FROM balances WHERE user_id = $1',
    [userId],
  );
  return balances ?? NO_MONEY;
}

/**
 * The first step of every transaction that changes investors' money, units or orders. It puts each
 * investor's changes in a single line, and its fixed order rules out deadlock.
 */
export async function lockInvestors(
  tx: Transaction,
  userIds: readonly string[],
): Promise<Map<string, Balances>> {
  const rows = await tx.rows<Balances & { userId: string }>(
    `SELECT user_id, cash, frozen, transit, deposit FROM balances
     WHERE user_id = ANY($1) ORDER BY user_id FOR NO KEY UPDATE`,
    [userIds],
  );
  return new Map(rows.map((row) => [row.userId, row]));
}

export async function lockInvestor(tx: Transaction, userId: string): Promise<Balances> {
  return (await lockInvestors(tx, [userId])).get(userId) ?? NO_MONEY;
}

/** The only way that money moves. Entries of zero are left out, and a trigger keeps balances. */
export async function postEntries(
  tx: Transaction,
  postedAt: Date,
  entries: readonly Entry[],
): Promise<void> {
  const moving = entries.filter((entry) => !Big(entry.amount).eq(0));
  if (moving.length === 0) return;
  await tx.run(
    `INSERT INTO ledger_entries
       (user_id, kind, reference, amount, memo, value_date, from_account, to_account, posted_at)
     SELECT *, $9 FROM unnest($1::bigint[], $2::text[], $3::text[], $4::numeric[], $5::text[],
       $6::date[], $7::ledger_account[], $8::ledger_account[])`,
    [
      ...columnsOf(moving, ['userId', 'kind', 'reference', 'amount', 'memo', 'valueDate']),
      moving.map((entry) => MOVES[entry.kind][0]),
      moving.map((entry) => MOVES[entry.kind][1]),
      postedAt,
    ],
  );
}

export function findBalanceDifferences(sql: Sql): Promise<Difference[]> {
  return sql.rows(
    `WITH recomputed AS (
       SELECT user_id, side.account::text, sum(side.amount) AS amount
       FROM ledger_entries,
         LATERAL (VALUES (to_account, amount), (from_account, -amount)) AS side (account, amount)
       GROUP BY user_id, side.account
     )
     SELECT user_id, account || ' balance' AS subject, stored.amount AS stored,
       coalesce(recomputed.amount, 0.00) AS recomputed
     FROM balances
     CROSS JOIN LATERAL (
       VALUES ('cash', cash), ('frozen', frozen), ('transit', transit), ('deposit', deposit)
     ) AS stored (account, amount)
     LEFT JOIN recomputed USING (user_id, account)
     WHERE stored.amount <> coalesce(recomputed.amount, 0)`,
  );
}
