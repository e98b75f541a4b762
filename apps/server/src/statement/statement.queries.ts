import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Span } from '@hecang/domain/insight/span.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { OrderKind } from '@hecang/domain/order/order.schema';
import type { UnitEntry } from '../holding/holding.rules';
import { KIND_OF_TRADE } from '../insight/fee.queries';
import { ENTRY_DATE } from '../insight/history.queries';
import type { EntryKind } from '../ledger/ledger.rules';
import type { Sql } from '../platform/database/sql';

export interface FundLine extends Pick<
  UnitEntry,
  'date' | 'kind' | 'portfolioId' | 'units' | 'cashFlow'
> {
  code: string;
  name: string;
  /** These are null for a dividend, a split or a day's income. */
  orderId: string | null;
  orderKind: OrderKind | null;
  nav: Decimal | null;
  fee: Decimal | null;
}

/** Money that pays for funds, or comes from them, is among the fund lines. */
const MONEY_LINE_KINDS = [
  'cardDebit',
  'cardCredit',
  'cashIncome',
  'depositOpened',
  'depositMatured',
  'depositInterest',
] as const satisfies EntryKind[];

export interface MoneyLine {
  date: BusinessDate;
  kind: (typeof MONEY_LINE_KINDS)[number];
  amount: Decimal;
  memo: string | null;
}

export function listFundLines(sql: Sql, userId: string, { from, to }: Span): Promise<FundLine[]> {
  return sql.rows(
    `SELECT own.date, own.kind, own.portfolio_id, own.units, own.cash_flow, code, name,
       own.order_id, ${KIND_OF_TRADE} AS order_kind, orders.nav, orders.fee
     FROM unit_entries own
     JOIN funds ON code = own.fund_code LEFT JOIN orders ON orders.id = own.order_id
     WHERE own.user_id = $1 AND own.date BETWEEN $2 AND $3 ORDER BY own.date, own.id`,
    [userId, from, to],
  );
}

export function listMoneyLines(sql: Sql, userId: string, { from, to }: Span): Promise<MoneyLine[]> {
  return sql.rows(
    `SELECT ${ENTRY_DATE} AS date, kind, amount, memo FROM ledger_entries
     WHERE user_id = $1 AND ${ENTRY_DATE} BETWEEN $2 AND $3 AND kind = ANY($4) ORDER BY 1, id`,
    [userId, from, to, MONEY_LINE_KINDS],
  );
}

export function findHolder(sql: Sql, userId: string): Promise<{ realName: string } | undefined> {
  return sql.first('SELECT real_name FROM accounts WHERE user_id = $1', [userId]);
}
