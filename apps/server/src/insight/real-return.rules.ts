import { daysBetween, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { toFraction, type Point } from '@hecang/domain/fund/total-return.rules';
import type { ReturnComparison } from '@hecang/domain/insight/real-return.schema';
import { isAnnualised, xirr, YEAR_DAYS, type Flow } from '@hecang/domain/insight/xirr.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import { returnsSince } from '../catalogue/history.rules';
import { withoutPoint } from './fen';
import type { Standing } from './profit.rules';

export interface ReturnRecords {
  /** One for each day, starting with the day before the period. */
  days: readonly Standing[];
  /** The total-return series of each holding's fund, in the order of a standing's holdings. */
  growths: readonly Point[][];
  fees: ReadonlyMap<BusinessDate, Decimal>;
  index: readonly Point[];
}

/** In fen. What is held at the start counts as paid then, and what is held at the end as received. */
function flowsOf(days: readonly Standing[], refunds?: ReturnRecords['fees']): Flow[] {
  return days.flatMap(({ date, fundValue, fundCashFlow }, position) => {
    const before = days[position - 1];
    const moved = before ? fundCashFlow - before.fundCashFlow : -fundValue;
    const left = position === days.length - 1 ? fundValue : 0n;
    const amount = Number(moved + left + withoutPoint(refunds?.get(date) ?? '0'));
    return amount === 0 ? [] : { date, amount };
  });
}

/** Gives a series' change since the date asked before. Dates come in rising order. */
function stepsOf(series: readonly Point[]): (date: BusinessDate) => number {
  let read = 0;
  return (date) => {
    const before = series[read - 1];
    for (let next = series[read]; next && next.date <= date;) next = series[++read];
    const after = series[read - 1];
    return before && after ? after.value / before.value - 1 : 0;
  };
}

/** Each day's move of the funds, weighted by what was held the night before, and compounded. */
function timeWeightedReturn({ days, growths }: ReturnRecords): number {
  const steps = growths.map(stepsOf);
  let growth = 1;
  days.forEach(({ date }, position) => {
    const before = days[position - 1];
    const gain = steps.reduce(
      (total, stepTo, held) => total + stepTo(date) * Number(before?.holdings[held]?.value ?? 0),
      0,
    );
    if (before?.fundValue) growth *= 1 + gain / Number(before.fundValue);
  });
  return growth - 1;
}

/** Everything is measured from the investor's first flow to their last, so that it compares. */
export function compareReturns(records: ReturnRecords): ReturnComparison | null {
  const flows = flowsOf(records.days);
  const [from, to] = [flows[0]?.date, flows.at(-1)?.date];
  if (!from || !to) return null;
  const days = daysBetween(from, to);
  const annualised = isAnnualised(days);
  const perDays = annualised ? YEAR_DAYS : days;
  const investor = xirr(flows, perDays);
  const beforeFees = xirr(flowsOf(records.days, records.fees), perDays);
  if (investor === null || beforeFees === null) return null;

  const scaled = (whole: number): number => (1 + whole) ** (perDays / days) - 1;
  const funds = scaled(timeWeightedReturn(records));
  const index = returnsSince(records.index, from)(to);
  return {
    from,
    to,
    annualised,
    investor: toFraction(investor),
    funds: toFraction(funds),
    timing: toFraction(beforeFees - funds),
    fees: toFraction(investor - beforeFees),
    index: index && toFraction(scaled(Number(index))),
  };
}
