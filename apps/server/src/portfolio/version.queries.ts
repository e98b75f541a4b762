import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Component } from '@hecang/domain/portfolio/portfolio.schema';
import type { NewVersion } from '@hecang/domain/portfolio/publishing.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';

export interface StoredVersion extends NewVersion {
  riskLevel: RiskLevel;
  publishedOn: BusinessDate;
  effectiveDate: BusinessDate;
}

/** Answers false, and stores nothing, unless it follows the portfolio's latest version. */
export async function appendVersion(
  sql: Sql,
  portfolioId: string,
  { version, components, riskLevel, reason, publishedOn, effectiveDate }: StoredVersion,
): Promise<boolean> {
  const weights = JSON.stringify(components);
  const stored = await sql.run(
    `WITH raised AS (
       UPDATE portfolios SET version = version + 1 WHERE id = $1 AND version + 1 = $2::bigint
       RETURNING id, version
     )
     INSERT INTO portfolio_versions
       (portfolio_id, version, components, risk_level, reason, published_on, effective_date)
     SELECT id, version, $3, $4, $5, $6, $7 FROM raised`,
    [portfolioId, version, weights, riskLevel, reason, publishedOn, effectiveDate],
  );
  return stored > 0;
}

/** Oldest first. */
export function findAllVersions(sql: Sql, portfolioId: string): Promise<StoredVersion[]> {
  return sql.rows('SELECT * FROM portfolio_versions WHERE portfolio_id = $1 ORDER BY version', [
    portfolioId,
  ]);
}

export function listVersions(
  sql: Sql,
  portfolioId: string,
  before = ABOVE_ALL_IDS,
): Promise<(StoredVersion & { previous: Component[] })[]> {
  return sql.rows(
    `SELECT own.*, coalesce(earlier.components, '[]') AS previous FROM portfolio_versions own
     LEFT JOIN portfolio_versions earlier
       ON earlier.portfolio_id = own.portfolio_id AND earlier.version = own.version - 1
     WHERE own.portfolio_id = $1 AND own.version < $2::bigint ORDER BY own.version DESC LIMIT $3`,
    [portfolioId, before, PAGE_LIMIT],
  );
}
