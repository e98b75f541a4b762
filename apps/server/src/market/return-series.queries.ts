import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Distribution } from '@hecang/domain/fund/fund-history.schema';
import type { FundType } from '@hecang/domain/fund/fund-terms.schema';
import { growthSeries, type Point } from '@hecang/domain/fund/total-return.rules';
import type { Sql } from '../platform/database/sql';

export interface ReturnSeries {
  fundCode: string;
  type: FundType;
  series: Point[];
}

interface SeriesRow extends Omit<ReturnSeries, 'series'> {
  /** `2026-01-051.2345,…`: one text for a fund costs a fraction of one row for each day. */
  days: string | null;
  distributions: Distribution[] | null;
}

export async function listFundCodes(sql: Sql): Promise<string[]> {
  const rows = await sql.rows<{ code: string }>('SELECT code FROM funds ORDER BY code');
  return rows.map((row) => row.code);
}

/** Each fund's total-return series over the `days` up to its own latest date on or before `end`. */
export async function listReturnSeries(
  sql: Sql,
  codes: readonly string[],
  { end, days }: { end: BusinessDate; days: number },
): Promise<ReturnSeries[]> {
  const rows = await sql.rows<SeriesRow>(
    `SELECT code AS fund_code, type,
       CASE WHEN type = 'money' THEN (
         SELECT string_agg(date::text || income_per_10k, ',' ORDER BY date) FROM money_yields
         WHERE fund_code = code AND date <= $2 AND date >= (
           SELECT max(date) - $3::int FROM money_yields WHERE fund_code = code AND date <= $2)
       ) ELSE (
         SELECT string_agg(date::text || nav, ',' ORDER BY date) FROM navs
         WHERE fund_code = code AND NOT flagged AND date <= $2 AND date >= (
           SELECT max(date) - $3::int FROM navs WHERE fund_code = code AND date <= $2)
       ) END AS days,
       (SELECT json_agg(json_build_object('date', date, 'cashPerUnit', cash_per_unit::text,
          'splitRatio', split_ratio::text) ORDER BY date)
        FROM distributions WHERE fund_code = code) AS distributions
     FROM funds WHERE code = ANY($1)`,
    [codes, end, days],
  );
  return rows.map(seriesOf);
}

function seriesOf({ fundCode, type, days, distributions }: SeriesRow): ReturnSeries {
  const points = (days?.split(',') ?? []).map((day) => ({
    date: day.slice(0, 10),
    value: Number(day.slice(10)),
  }));
  return { fundCode, type, series: growthSeries(type, points, distributions ?? []) };
}
