import type {
  PortfolioFollow,
  PortfoliosQuery,
  PortfolioTerms,
} from '@hecang/domain/portfolio/portfolio.schema';
import type {
  ManagedPortfolio,
  NewPortfolio,
  PortfolioSettings,
} from '@hecang/domain/portfolio/publishing.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import type { Sql, Transaction } from '../platform/database/sql';

const TERMS = `portfolio.*, institution.name AS institution,
  latest.components, latest.risk_level, latest.published_on`;

const PORTFOLIOS = `portfolios portfolio
  JOIN institutions institution ON institution.id = portfolio.institution_id
  JOIN portfolio_versions latest
    ON latest.portfolio_id = portfolio.id AND latest.version = portfolio.version`;

const MANAGED = `SELECT ${TERMS}, (
    SELECT count(*)::int FROM portfolio_follows WHERE portfolio_id = portfolio.id AND following
  ) AS followers FROM ${PORTFOLIOS}`;

export function findPortfolio(sql: Sql, id: string): Promise<PortfolioTerms | undefined> {
  return sql.first(`SELECT ${TERMS} FROM ${PORTFOLIOS} WHERE portfolio.id = $1`, [id]);
}

export function listPortfoliosOnSale(
  sql: Sql,
  { cursor = ABOVE_ALL_IDS, risk, institutionId }: PortfoliosQuery,
): Promise<PortfolioTerms[]> {
  return sql.rows(
    `SELECT ${TERMS} FROM ${PORTFOLIOS}
     WHERE portfolio.id < $1 AND on_sale AND ($2::text IS NULL OR risk_level = $2)
       AND ($3::bigint IS NULL OR institution_id = $3)
     ORDER BY portfolio.id DESC LIMIT $4`,
    [cursor, risk, institutionId, PAGE_LIMIT],
  );
}

export function listOwnPortfolios(
  sql: Sql,
  userId: string,
): Promise<(PortfolioTerms & PortfolioFollow & { held: boolean })[]> {
  return sql.rows(
    `SELECT ${TERMS}, follow.*, EXISTS (
       SELECT FROM holdings WHERE user_id = $1 AND portfolio_id = portfolio.id AND units > 0
     ) AS held
     FROM ${PORTFOLIOS} JOIN portfolio_follows follow ON follow.portfolio_id = portfolio.id
     WHERE follow.user_id = $1 ORDER BY held DESC, portfolio.id DESC`,
    [userId],
  );
}

export function listManagedPortfolios(
  sql: Sql,
  before = ABOVE_ALL_IDS,
): Promise<ManagedPortfolio[]> {
  return sql.rows(`${MANAGED} WHERE portfolio.id < $1 ORDER BY portfolio.id DESC LIMIT $2`, [
    before,
    PAGE_LIMIT,
  ]);
}

export function findManagedPortfolio(sql: Sql, id: string): Promise<ManagedPortfolio | undefined> {
  return sql.first(`${MANAGED} WHERE portfolio.id = $1`, [id]);
}

/** No version comes out before the transaction ends, so a new buyer cannot miss its notice. */
export async function holdVersion(tx: Transaction, id: string): Promise<void> {
  await tx.run('SELECT FROM portfolios WHERE id = $1 FOR SHARE', [id]);
}

export async function insertPortfolio(tx: Transaction, portfolio: NewPortfolio): Promise<string> {
  const { institutionId, name, description, minAmount, onSale } = portfolio;
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO portfolios (institution_id, name, description, min_amount, on_sale)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [institutionId, name, description, minAmount, onSale],
  );
  return id;
}

export async function updatePortfolio(
  sql: Sql,
  id: string,
  { name, description, minAmount, onSale }: PortfolioSettings,
): Promise<void> {
  await sql.run(
    'UPDATE portfolios SET name = $2, description = $3, min_amount = $4, on_sale = $5 WHERE id = $1',
    [id, name, description, minAmount, onSale],
  );
}
