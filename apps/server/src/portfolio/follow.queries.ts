import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import type { PortfolioFollow } from '@hecang/domain/portfolio/portfolio.schema';
import { columnsOf, type Sql } from '../platform/database/sql';

/** An investor and a portfolio. */
export type StakeKey = Pick<PortfolioFollow, 'userId' | 'portfolioId'>;

export function findFollow(sql: Sql, key: StakeKey): Promise<PortfolioFollow | undefined> {
  return sql.first('SELECT * FROM portfolio_follows WHERE user_id = $1 AND portfolio_id = $2', [
    key.userId,
    key.portfolioId,
  ]);
}

/** Answers with nothing when there is no such portfolio. Without `autoFollow` that choice stays. */
export function startFollowing(
  sql: Sql,
  { userId, portfolioId }: StakeKey,
  autoFollow?: boolean,
): Promise<PortfolioFollow | undefined> {
  return sql.first(
    `INSERT INTO portfolio_follows AS own (user_id, portfolio_id, followed_version, auto_follow)
     SELECT $1, id, version, coalesce($3, false) FROM portfolios WHERE id = $2
     ON CONFLICT (user_id, portfolio_id)
       DO UPDATE SET following = true, auto_follow = coalesce($3, own.auto_follow)
     RETURNING *`,
    [userId, portfolioId, autoFollow],
  );
}

export async function stopFollowing(sql: Sql, { userId, portfolioId }: StakeKey): Promise<void> {
  await sql.run(
    `UPDATE portfolio_follows SET following = false, auto_follow = false
     WHERE user_id = $1 AND portfolio_id = $2`,
    [userId, portfolioId],
  );
}

export async function setFollowedVersions(
  sql: Sql,
  follows: readonly (StakeKey & { version: number })[],
): Promise<void> {
  if (follows.length === 0) return;
  await sql.run(
    `UPDATE portfolio_follows own SET followed_version = new.version, remind_on = NULL
     FROM unnest($1::bigint[], $2::bigint[], $3::int[]) AS new (user_id, portfolio_id, version)
     WHERE (own.user_id, own.portfolio_id) = (new.user_id, new.portfolio_id)`,
    columnsOf(follows, ['userId', 'portfolioId', 'version']),
  );
}

export async function recordConfirmedRisk(
  sql: Sql,
  { userId, portfolioId }: StakeKey,
  level: RiskLevel | undefined,
): Promise<void> {
  await sql.run(
    `UPDATE portfolio_follows SET confirmed_risk_level = greatest(confirmed_risk_level, $3)
     WHERE user_id = $1 AND portfolio_id = $2`,
    [userId, portfolioId, level],
  );
}

export function listFollowers(
  sql: Sql,
  portfolioId: string,
  { after, limit }: { after: string; limit: number },
): Promise<PortfolioFollow[]> {
  return sql.rows(
    `SELECT * FROM portfolio_follows WHERE portfolio_id = $1 AND following AND user_id > $2
     ORDER BY user_id LIMIT $3`,
    [portfolioId, after, limit],
  );
}

export async function deleteFollows(sql: Sql, userId: string): Promise<void> {
  await sql.run('DELETE FROM portfolio_follows WHERE user_id = $1', [userId]);
}
