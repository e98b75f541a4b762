import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { PortfolioFollow, PortfolioTerms } from '@hecang/domain/portfolio/portfolio.schema';
import { columnsOf, type Sql } from '../platform/database/sql';
import type { StakeKey } from './follow.queries';

export interface DueFollow
  extends PortfolioFollow, Pick<PortfolioTerms, 'name' | 'version' | 'components'> {
  confirmedRiskLevel: RiskLevel | null;
  lastWarning: string | null;
}

/** A rebalance that was cancelled or failed counts as tried: only the investor starts it again. */
const DUE_FOLLOWS = `portfolios portfolio
  JOIN portfolio_versions latest
    ON latest.portfolio_id = portfolio.id AND latest.version = portfolio.version
  JOIN portfolio_follows follow ON follow.portfolio_id = portfolio.id
    AND follow.auto_follow AND follow.followed_version < portfolio.version
  WHERE latest.published_on < $1 AND NOT EXISTS (
    SELECT FROM portfolio_trades tried
    WHERE tried.user_id = follow.user_id AND tried.portfolio_id = portfolio.id
      AND tried.kind = 'rebalance' AND tried.version = portfolio.version
    OFFSET 0 -- As a join, a plan made before the first chunk would read every trade for each.
  )`;

export async function listDueFollowerIds(sql: Sql, day: BusinessDate): Promise<string[]> {
  const rows = await sql.rows<{ userId: string }>(
    `SELECT DISTINCT follow.user_id FROM ${DUE_FOLLOWS} ORDER BY 1`,
    [day],
  );
  return rows.map((row) => row.userId);
}

export function findDueFollows(
  sql: Sql,
  day: BusinessDate,
  userIds: readonly string[],
): Promise<DueFollow[]> {
  return sql.rows(
    `SELECT follow.*, portfolio.name, portfolio.version, latest.components
     FROM ${DUE_FOLLOWS} AND follow.user_id = ANY($2) ORDER BY follow.user_id, portfolio.id`,
    [day, userIds],
  );
}

export async function recordWarnings(
  sql: Sql,
  warnings: readonly (StakeKey & { body: string })[],
): Promise<void> {
  await sql.run(
    `UPDATE portfolio_follows own SET last_warning = new.body
     FROM unnest($1::bigint[], $2::bigint[], $3::text[]) AS new (user_id, portfolio_id, body)
     WHERE (own.user_id, own.portfolio_id) = (new.user_id, new.portfolio_id)`,
    columnsOf(warnings, ['userId', 'portfolioId', 'body']),
  );
}
