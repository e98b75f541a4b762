import type { NewEstimate, NewIndexQuote } from '@hecang/domain/fund/quote.schema';
import { columnsOf, type Sql } from '../platform/database/sql';

/** Keeps the newest for each known fund, and answers with how many funds changed. */
export function upsertEstimates(sql: Sql, estimates: readonly NewEstimate[]): Promise<number> {
  return sql.run(
    `INSERT INTO estimates (fund_code, estimate, estimate_at)
     SELECT DISTINCT ON (funds.code) funds.code, sent.estimate, sent.at
     FROM unnest($1::text[], $2::numeric[], $3::timestamptz[]) AS sent (code, estimate, at)
     JOIN funds ON funds.code = sent.code AND funds.type <> 'money'
     ORDER BY funds.code, sent.at DESC
     ON CONFLICT (fund_code) DO UPDATE
     SET estimate = excluded.estimate, estimate_at = excluded.estimate_at
     WHERE excluded.estimate_at >= estimates.estimate_at`,
    columnsOf(estimates, ['fundCode', 'estimate', 'estimateAt']),
  );
}

export function listEstimatesSince(sql: Sql, since: Date): Promise<NewEstimate[]> {
  return sql.rows(
    'SELECT fund_code, estimate, estimate_at FROM estimates WHERE estimate_at >= $1',
    [since],
  );
}

/** Keeps the newest for each known index, and answers with how many indices changed. */
export function updateIndexQuotes(sql: Sql, quotes: readonly NewIndexQuote[]): Promise<number> {
  return sql.run(
    `UPDATE indices SET quote = newest.quote, quote_at = newest.at
     FROM (
       SELECT DISTINCT ON (code) *
       FROM unnest($1::text[], $2::numeric[], $3::timestamptz[]) AS sent (code, quote, at)
       ORDER BY code, at DESC
     ) AS newest
     WHERE indices.code = newest.code AND newest.at >= coalesce(quote_at, '-infinity')`,
    columnsOf(quotes, ['indexCode', 'quote', 'quoteAt']),
  );
}
