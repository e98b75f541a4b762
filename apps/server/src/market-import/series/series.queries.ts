import { finished } from 'node:stream/promises';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';
import { from as copyFrom } from 'pg-copy-streams';
import { columnsOf, type Transaction } from '../../platform/database/sql';

/** A day's figures, in the order of the table's `columns`. */
export type Figures = (Decimal | null | undefined)[];

export interface Point {
  code: string;
  date: BusinessDate;
  figures: Figures;
}

interface SeriesTable {
  code: string;
  /** Each figure's column, with what it holds when the figure is not stated. */
  columns: Record<string, number | null>;
}

/** The tables that hold figures by code and date. Only these constants enter the SQL below. */
const TABLES = {
  navs: { code: 'fund_code', columns: { nav: null, accumulated_nav: null } },
  money_yields: { code: 'fund_code', columns: { income_per_10k: null, seven_day_yield: null } },
  distributions: { code: 'fund_code', columns: { cash_per_unit: 0, split_ratio: 1 } },
  index_closes: { code: 'index_code', columns: { close: null } },
} satisfies Record<string, SeriesTable>;

export type Series = keyof typeof TABLES;

export function listLatestDates(
  tx: Transaction,
  series: Series,
  codes: string[],
): Promise<{ code: string; date: BusinessDate | null }[]> {
  return tx.rows(
    `SELECT code, (SELECT max(date) FROM ${series} WHERE ${TABLES[series].code} = code) AS date
     FROM unnest($1::text[]) AS code`,
    [codes],
  );
}

export function findPoints(tx: Transaction, series: Series, days: Point[]): Promise<Point[]> {
  const { code, columns } = TABLES[series];
  const figures = Object.entries(columns).map(([column, blank]) => `nullif(${column}, ${blank})`);
  return tx.rows(
    `SELECT given.code, given.date, stored.figures
     FROM unnest($1::text[], $2::date[]) AS given (code, date), LATERAL (
       SELECT to_json(ARRAY[${figures}]::text[]) AS figures FROM ${series}
       WHERE ${code} = given.code AND date = given.date LIMIT 1
     ) AS stored`,
    columnsOf(days, ['code', 'date']),
  );
}

/** For days that the table does not have. Codes, dates and figures need no escaping. */
export function copyPoints(
  tx: Transaction,
  series: Series,
  points: Point[],
): { sent: Promise<unknown>; stored: Promise<void> } {
  const table = TABLES[series];
  const blanks = Object.values(table.columns).map((blank) => blank ?? '\\N');
  let text = '';
  for (const { code, date, figures } of points) {
    text += `${code}\t${date}`;
    blanks.forEach((blank, index) => (text += `\t${figures[index] ?? blank}`));
    text += '\n';
  }
  const copy = `COPY ${series} (${table.code}, date, ${Object.keys(table.columns)}) FROM STDIN`;
  const stream = tx.connection.query(copyFrom(copy));
  const stored = finished(stream);
  const sent = new Promise((resolve) => stream.write(text, resolve));
  stream.end();
  return { sent: Promise.race([sent, stored]), stored };
}

/** A figure that is not stated keeps its stored value. */
export async function updatePoints(
  tx: Transaction,
  series: Series,
  points: Point[],
): Promise<void> {
  if (points.length === 0) return;
  const { code, columns } = TABLES[series];
  const assignments = Object.keys(columns).map(
    (column, index) => `${column} = coalesce(figures[${index + 1}], ${column})`,
  );
  await tx.run(
    `UPDATE ${series} SET ${assignments}
     FROM json_to_recordset($1) AS given (code text, date date, figures numeric[])
     WHERE ${code} = given.code AND ${series}.date = given.date`,
    [JSON.stringify(points, ['code', 'date', 'figures'])],
  );
}
