import type { PortfolioTerms } from '@hecang/domain/portfolio/portfolio.schema';
import type { Sql } from '../platform/database/sql';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { findPortfolio } from './portfolio.queries';

/** A trade states `seenVersion`, so that nobody gets funds that they were not shown. */
export async function requirePortfolio(
  sql: Sql,
  id: string,
  seenVersion?: number,
): Promise<PortfolioTerms> {
  const portfolio = orNotFound(await findPortfolio(sql, id), '组合');
  if (seenVersion !== undefined && seenVersion !== portfolio.version) {
    throw new Refusal('PORTFOLIO_CHANGED', '该组合刚刚调仓，请查看最新配置后再确认', 409);
  }
  return portfolio;
}
