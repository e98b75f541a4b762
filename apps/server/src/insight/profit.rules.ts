import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { valueHolding } from '../holding/valuation.rules';
import {
  fromFen,
  fromScaledNav,
  sumOf,
  valueInFen,
  withoutPoint,
  type Fen,
  type ScaledNav,
} from './fen';
import { MONEY_FIGURES, type History, type HoldingHistory, type MoneyFigure } from './history';

export interface HoldingStanding {
  history: HoldingHistory;
  units: Fen;
  nav: ScaledNav | null;
  value: Fen;
  /** Proceeds and cash dividends so far, less what was paid. */
  cashFlow: Fen;
}

/** Where an investor stood at the end of a day. Every figure runs from their first day. */
export interface Standing extends Record<MoneyFigure, Fen> {
  date: BusinessDate;
  holdings: HoldingStanding[];
  fundValue: Fen;
  fundCashFlow: Fen;
  /** The profit of any day, month or year is the rise in this figure. */
  profit: Fen;
}

/** The end of the day before a span, and the end of its last day. */
export interface Ends {
  opening: Standing;
  closing: Standing;
}

/** A dividend or split that has left the NAV, and is still to be paid, counts as the holder's. */
function valueAt(history: HoldingHistory, units: Fen, priceIndex: number): Fen {
  const { holding, fund, prices, due } = history;
  const nav = prices.navs[priceIndex];
  const navDate = prices.dates[priceIndex];
  if (units === 0n || !nav || !navDate) return 0n;
  if (!due[0] || due[0].date > navDate) return valueInFen(units, nav);
  const valued = valueHolding(
    { ...holding, units: fromFen(units) },
    { ...fund, nav: fromScaledNav(nav), navDate },
    due,
  );
  return withoutPoint(valued.marketValue ?? '0');
}

function replayHolding(history: HoldingHistory): (date: BusinessDate) => HoldingStanding {
  const { days, prices } = history;
  let standing: HoldingStanding = { history, units: 0n, nav: null, value: 0n, cashFlow: 0n };
  let [daysRead, pricesRead] = [0, 0];
  return (date) => {
    const readBefore = daysRead + pricesRead;
    let { units, cashFlow } = standing;
    for (let day = days[daysRead]; day && day.date <= date; day = days[++daysRead]) {
      units += withoutPoint(day.units);
      cashFlow += withoutPoint(day.cashFlow);
    }
    for (let next = prices.dates[pricesRead]; next && next <= date;) {
      next = prices.dates[++pricesRead];
    }
    if (daysRead + pricesRead === readBefore) return standing;
    const nav = prices.navs[pricesRead - 1] ?? null;
    standing = { history, units, nav, value: valueAt(history, units, pricesRead - 1), cashFlow };
    return standing;
  };
}

/** The one place where profit is worked out. What it answers with takes dates in rising order. */
export function replay(history: History): (date: BusinessDate) => Standing {
  const replays = history.holdings.map(replayHolding);
  const { money } = history;
  const totals = { putIn: 0n, takenOut: 0n, cashIncome: 0n, depositInterest: 0n };
  let daysRead = 0;
  return (date) => {
    for (let day = money[daysRead]; day && day.date <= date; day = money[++daysRead]) {
      for (const figure of MONEY_FIGURES) totals[figure] += withoutPoint(day[figure]);
    }
    const holdings = replays.map((advanceTo) => advanceTo(date));
    const fundValue = sumOf(holdings, (held) => held.value);
    const fundCashFlow = sumOf(holdings, (held) => held.cashFlow);
    const profit = fundValue + fundCashFlow + totals.cashIncome + totals.depositInterest;
    return { date, holdings, fundValue, fundCashFlow, profit, ...totals };
  };
}

export const investedAt = ({ putIn, takenOut }: Standing): Fen => putIn - takenOut;

export const assetsAt = (standing: Standing): Fen => investedAt(standing) + standing.profit;

/** The holdings that were held or traded between two standings, as they closed. */
export function holdingProfits({ opening, closing }: Ends): (HoldingStanding & { profit: Fen })[] {
  return closing.holdings.flatMap((held, index) => {
    const { value = 0n, cashFlow = 0n } = opening.holdings[index] ?? {};
    if (value === 0n && held.value === 0n && held.cashFlow === cashFlow) return [];
    return { ...held, profit: held.value + held.cashFlow - value - cashFlow };
  });
}
