import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { MONEY_FUND_NAV } from '@hecang/domain/fund/fund-terms.rules';
import type { Span } from '@hecang/domain/insight/span.rules';
import { findDueDistributions } from '../holding/due-distribution.queries';
import { listHoldings } from '../holding/holding.queries';
import { keyText } from '../holding/holding.rules';
import { findFundTerms } from '../market/fund-terms.queries';
import type { Transaction } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import { orNotFound } from '../platform/http/refusal';
import { withoutPoint } from './fen';
import type { History, NavSeries } from './history';
import { findNavSeries, listMoneyDays, listUnitDays } from './history.queries';
import type { NavCache } from './nav-cache';
import { replay, type Ends, type Standing } from './profit.rules';

const UNPRICED: NavSeries = { dates: [], navs: new BigInt64Array() };
const PAR = BigInt64Array.of(withoutPoint(MONEY_FUND_NAV));

/** All of an investor's money, or only what is in one fund. */
interface Scope {
  userId: string;
  fundCode?: string;
  /** For a long span. */
  navs?: NavCache;
}

export interface Standings {
  /** The end of the day before the span. */
  opening: Standing;
  /** Takes dates within the span, in rising order. */
  advanceTo: (date: BusinessDate) => Standing;
}

async function loadHistory(
  tx: Transaction,
  { userId, fundCode, navs }: Scope,
  span: Span,
): Promise<History> {
  const all = await listHoldings(tx, userId);
  const holdings = all.filter((holding) => !fundCode || holding.fundCode === fundCode);
  const codes = [...new Set(holdings.map((holding) => holding.fundCode))];
  const [funds, dueTo, unitDays, money, series] = await Promise.all([
    findFundTerms(tx, codes, span.to),
    findDueDistributions(tx, holdings, addDays(span.to, 1)),
    listUnitDays(tx, userId, codes, span),
    fundCode ? [] : listMoneyDays(tx, userId, span),
    navs?.find(tx, codes, span) ?? findNavSeries(tx, codes, span),
  ]);
  const days = groupBy(unitDays, keyText);
  const atPar = { dates: [span.from], navs: PAR };
  return {
    money,
    holdings: holdings.map((holding) => {
      const fund = orNotFound(funds.get(holding.fundCode), '基金');
      const prices = fund.type === 'money' ? atPar : (series.get(fund.code) ?? UNPRICED);
      return { holding, fund, prices, days: days.get(keyText(holding)) ?? [], due: dueTo(holding) };
    }),
  };
}

/** Call it inside a snapshot, so that the records agree with each other. */
export async function loadStandings(tx: Transaction, scope: Scope, span: Span): Promise<Standings> {
  const eve = addDays(span.from, -1);
  const advanceTo = replay(await loadHistory(tx, scope, { from: eve, to: span.to }));
  return { opening: advanceTo(eve), advanceTo };
}

/** It reads two days, however long the span is. */
export async function loadEnds(tx: Transaction, userId: string, span: Span): Promise<Ends> {
  const standingOn = async (date: BusinessDate): Promise<Standing> =>
    replay(await loadHistory(tx, { userId }, { from: date, to: date }))(date);
  const eve = addDays(span.from, -1);
  const [opening, closing] = await Promise.all([standingOn(eve), standingOn(span.to)]);
  return { opening, closing };
}
