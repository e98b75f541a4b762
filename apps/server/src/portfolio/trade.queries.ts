import type { Order } from '@hecang/domain/order/order.schema';
import type { PortfolioTrade } from '@hecang/domain/portfolio/portfolio-trade.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import type { StakeKey } from './follow.queries';

export interface StoredTrade
  extends StakeKey, Omit<PortfolioTrade, 'status' | 'amount' | 'fee' | 'legs'> {
  fromVersion: number | null;
}

export type NewTrade = StakeKey &
  Pick<StoredTrade, 'kind' | 'version'> &
  Partial<Pick<StoredTrade, 'fromVersion' | 'ratio' | 'automatic' | 'note'>>;

export type LegFigures = Pick<
  Order,
  'parentId' | 'side' | 'status' | 'amount' | 'estimatedAmount' | 'fee'
>;

const TRADES = `SELECT *, (SELECT name FROM portfolios WHERE id = portfolio_id)
  FROM portfolio_trades`;

export async function insertTrades<Trade extends NewTrade>(
  tx: Transaction,
  createdAt: Date,
  trades: readonly Trade[],
): Promise<Map<Trade, string>> {
  const rows = await tx.rows<{ id: string }>(
    `INSERT INTO portfolio_trades
       (user_id, portfolio_id, kind, version, from_version, ratio, note, automatic, created_at)
     SELECT *, $9 FROM unnest($1::bigint[], $2::bigint[], $3::text[], $4::int[], $5::int[],
       $6::numeric[], $7::text[], $8::boolean[])
     RETURNING id`,
    [
      ...columnsOf(trades, ['userId', 'portfolioId', 'kind', 'version']),
      ...columnsOf(trades, ['fromVersion', 'ratio', 'note']),
      trades.map((trade) => trade.automatic ?? false),
      createdAt,
    ],
  );
  return new Map(rows.map(({ id }, index) => [trades[index] as Trade, id]));
}

export function findTrades(sql: Sql, ids: readonly string[]): Promise<StoredTrade[]> {
  return sql.rows(`${TRADES} WHERE id = ANY($1) ORDER BY id`, [ids]);
}

export function listTrades(
  sql: Sql,
  { userId, portfolioId }: StakeKey,
  before = ABOVE_ALL_IDS,
): Promise<StoredTrade[]> {
  return sql.rows(
    `${TRADES} WHERE user_id = $1 AND portfolio_id = $2 AND id < $3 ORDER BY id DESC LIMIT $4`,
    [userId, portfolioId, before, PAGE_LIMIT],
  );
}

export function findLatestRebalance(
  sql: Sql,
  { userId, portfolioId, version }: StakeKey & { version: number },
): Promise<{ id: string } | undefined> {
  return sql.first(
    `SELECT id FROM portfolio_trades
     WHERE user_id = $1 AND portfolio_id = $2 AND kind = 'rebalance' AND version = $3
     ORDER BY id DESC LIMIT 1`,
    [userId, portfolioId, version],
  );
}

export function findLegFigures(sql: Sql, tradeIds: readonly string[]): Promise<LegFigures[]> {
  return sql.rows(
    `SELECT parent_id, side, status, amount, estimated_amount, fee FROM orders
     WHERE kind = 'portfolio' AND parent_id = ANY($1)`,
    [tradeIds],
  );
}

/** Answers with a function that takes the transaction back to this point. */
export async function setSavepoint(tx: Transaction): Promise<() => Promise<unknown>> {
  await tx.run('SAVEPOINT before_trades');
  return () => tx.run('ROLLBACK TO before_trades');
}
