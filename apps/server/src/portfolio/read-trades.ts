import type { PortfolioTrade } from '@hecang/domain/portfolio/portfolio-trade.schema';
import { listPortfolioLegs } from '../order/order-history.queries';
import type { Sql } from '../platform/database/sql';
import { orNotFound } from '../platform/http/refusal';
import { findTrades, type StoredTrade } from './trade.queries';
import { withLegs } from './trade.rules';

export async function readLegsOf(
  sql: Sql,
  userId: string,
  trades: readonly StoredTrade[],
): Promise<PortfolioTrade[]> {
  const ids = trades.map((trade) => trade.id);
  return withLegs(trades, await listPortfolioLegs(sql, userId, ids));
}

export async function readTrade(sql: Sql, userId: string, id: string): Promise<PortfolioTrade> {
  const own = (await findTrades(sql, [id])).filter((trade) => trade.userId === userId);
  return orNotFound((await readLegsOf(sql, userId, own))[0], '组合交易');
}
