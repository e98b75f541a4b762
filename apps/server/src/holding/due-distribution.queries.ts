import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';
import { columnsOf, type Sql } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import type { StoredHolding } from './holding.rules';

interface FundDay {
  fundCode: string;
  date: BusinessDate;
}

export interface Distribution extends FundDay {
  cashPerUnit: Decimal;
  splitRatio: Decimal;
}

export interface DailyIncome extends FundDay {
  incomePer10k: Decimal;
}

/** Gives what a holding has yet to receive, oldest first. */
export type Due<Event> = (holding: StoredHolding) => Event[];

const SINCE_EARLIEST = `JOIN (
    SELECT fund_code, min(through) AS through
    FROM unnest($1::text[], $2::date[]) AS holding (fund_code, through) GROUP BY fund_code
  ) AS earliest USING (fund_code)
  WHERE date > through AND date < $3 ORDER BY date`;

const dueFrom =
  <Event extends FundDay>(source: string) =>
  async (
    sql: Sql,
    holdings: readonly StoredHolding[],
    before: BusinessDate,
  ): Promise<Due<Event>> => {
    const values = [...columnsOf(holdings, ['fundCode', 'distributedThrough']), before];
    const events = await sql.rows<Event>(`${source} ${SINCE_EARLIEST}`, values);
    const byFund = groupBy(events, (event) => event.fundCode);
    return ({ fundCode, distributedThrough }) =>
      byFund.get(fundCode)?.filter((event) => event.date > distributedThrough) ?? [];
  };

export const findDueDistributions = dueFrom<Distribution>(
  'SELECT fund_code, date, cash_per_unit, split_ratio FROM distributions',
);

export const findDueIncomes = dueFrom<DailyIncome>(
  'SELECT fund_code, date, income_per_10k FROM money_yields',
);
