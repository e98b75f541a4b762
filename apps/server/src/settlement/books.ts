import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { MONEY_FUND_NAV } from '@hecang/domain/fund/fund-terms.rules';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { unitsIn } from '@hecang/domain/holding/lot.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import {
  findDueDistributions,
  findDueIncomes,
  type DailyIncome,
  type Distribution,
  type Due,
} from '../holding/due-distribution.queries';
import { keyText, type StoredHolding } from '../holding/holding.rules';
import type { Position } from '../holding/position';
import { Positions } from '../holding/positions';
import { findTradesSince } from '../holding/unit-entry.queries';
import type { NavKey } from '../market-import/nav-flag.queries';
import { findFundTerms } from '../market/fund-terms.queries';
import type { FundOrder } from '../order/fund-order';
import { findSubmittedOrders } from '../order/order.queries';
import type { Transaction } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import { orNotFound } from '../platform/http/refusal';
import { findHoldingsDue, findNavs } from './settlement.queries';

export interface RunDate {
  day: BusinessDate;
  isTradingDay: boolean;
  calendar: TradingCalendar;
}

interface Prices {
  fundOf: (code: string) => FundTerms;
  navOf: (key: NavKey) => Decimal | undefined;
}

/** All that settling some investors reads. Its market data is dated before `day`. */
export interface Books extends RunDate, Prices {
  orders: FundOrder[];
  positions: Positions;
  distributionsDue: Due<Distribution>;
  incomesDue: Due<DailyIncome>;
  /** A position's units without its trades of `date` or later, which late data can find there. */
  unitsBefore: (position: Position, date: BusinessDate) => Big;
}

async function readPrices(
  tx: Transaction,
  day: BusinessDate,
  holdings: readonly StoredHolding[],
  wanted: readonly NavKey[],
): Promise<Prices> {
  const codes = new Set(holdings.map((holding) => holding.fundCode));
  const funds = await findFundTerms(tx, [...codes], addDays(day, -1));
  const past = wanted.filter(({ date }) => date < day);
  const navs = new Map((await findNavs(tx, past)).map((row) => [row.fundCode + row.date, row.nav]));
  const fundOf: Prices['fundOf'] = (code) => orNotFound(funds.get(code), '基金');
  return {
    fundOf,
    navOf: ({ fundCode, date }) =>
      fundOf(fundCode).type === 'money' ? MONEY_FUND_NAV : navs.get(fundCode + date),
  };
}

async function readUnitHistory(
  tx: Transaction,
  calendar: TradingCalendar,
  holdings: readonly StoredHolding[],
  dueTo: Due<NavKey>,
): Promise<Books['unitsBefore']> {
  const [earliest] = holdings
    .flatMap(dueTo)
    .map(({ date }) => date)
    .sort();
  const trades = earliest ? await findTradesSince(tx, holdings, calendar.onOrBefore(earliest)) : [];
  const byHolding = groupBy(trades, keyText);
  return ({ holding }, date) => {
    const later = byHolding.get(keyText(holding))?.filter((trade) => trade.date >= date) ?? [];
    return Big(holding.units).minus(unitsIn(later));
  };
}

/** The investors must be locked. */
export async function readBooks(
  tx: Transaction,
  run: RunDate,
  userIds: readonly string[],
): Promise<Books> {
  const orders = await findSubmittedOrders(tx, userIds);
  const keys = [...orders, ...(await findHoldingsDue(tx, run.day, userIds))];
  const positions = await Positions.load(tx, keys);
  for (const order of orders) positions.of(order);

  const holdings = positions.all().map((position) => position.holding);
  const distributionsDue = await findDueDistributions(tx, holdings, run.day);
  const incomesDue = await findDueIncomes(tx, holdings, run.day);
  const dueTo: Due<NavKey> = (holding) => [...distributionsDue(holding), ...incomesDue(holding)];
  const receiving = holdings.filter((holding) => dueTo(holding).length > 0);
  await positions.loadLots(tx, [...receiving, ...orders.filter(({ side }) => side === 'sell')]);

  const prices = await readPrices(tx, run.day, holdings, [
    ...orders.map(({ fundCode, tradeDate }) => ({ fundCode, date: tradeDate })),
    ...receiving.flatMap(distributionsDue),
  ]);
  const unitsBefore = await readUnitHistory(tx, run.calendar, receiving, dueTo);
  return { ...run, ...prices, orders, positions, distributionsDue, incomesDue, unitsBefore };
}
