import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { IndexClose } from '@hecang/domain/fund/fund-history.schema';
import type { IndexName, IndexQuote } from '@hecang/domain/fund/quote.schema';
import type { Point } from '@hecang/domain/fund/total-return.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Sql } from '../platform/database/sql';

export interface IndexRow extends Pick<IndexQuote, 'code' | 'name' | 'region' | 'quoteAt'> {
  quote: Decimal | null;
  closeDate: BusinessDate | null;
  /** The last two, newest first. */
  closes: Decimal[] | null;
}

export interface Benchmark extends IndexName {
  closes: Point[];
}

export function findBenchmark(sql: Sql, code: string): Promise<Benchmark | undefined> {
  return sql.first(
    `SELECT code, name, (
       SELECT coalesce(json_agg(json_build_object('date', date, 'value', close) ORDER BY date), '[]')
       FROM index_closes WHERE index_code = code
     ) AS closes
     FROM indices WHERE code = $1`,
    [code],
  );
}

export function listIndices(sql: Sql, today: BusinessDate): Promise<IndexRow[]> {
  return sql.rows(
    `SELECT code, name, region, quote, quote_at, latest.* FROM indices, LATERAL (
       SELECT max(date) AS close_date, array_agg(close ORDER BY date DESC) AS closes
       FROM (SELECT date, close FROM index_closes WHERE index_code = code AND date <= $1
             ORDER BY date DESC LIMIT 2) AS last_two
     ) AS latest
     ORDER BY region, code`,
    [today],
  );
}

/** Oldest first, beginning with the last close on or before `from`. */
export function listIndexCloses(
  sql: Sql,
  code: string,
  from: BusinessDate,
  to: BusinessDate,
): Promise<IndexClose[]> {
  return sql.rows(
    `SELECT date, close FROM index_closes
     WHERE index_code = $1 AND date <= $3 AND date >= (
       SELECT coalesce(max(date), $2) FROM index_closes WHERE index_code = $1 AND date <= $2)
     ORDER BY date`,
    [code, from, to],
  );
}
