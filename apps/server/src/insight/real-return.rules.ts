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
  days: Iterable<Standing>;
  /** The total-return series of each holding's fund, in the order of a standing's holdings. */
  growths: readonly Point[][];
  fees: ReadonlyMap<BusinessDate, Decimal>;
  index: readonly Point[];
}

type FundDay = Pick<Standing, 'date' | 'fundValue' | 'fundCashFlow'>;

/** In fen. What is held at the start counts as paid then, and what is held at the end as received. */
function flowsOf(days: readonly FundDay[], refunds?: ReturnRecords['fees']): Flow[] {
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

/** `growth` compounds each day's move of the funds, weighted by what was held the night before. */
function followFunds({ days, growths }: ReturnRecords): { totals: FundDay[]; growth: number } {
  const steps = growths.map(stepsOf);
  const totals: FundDay[] = [];
  let growth = 1;
  let before: Standing | undefined;
  for (const day of days) {
    const { date, fundValue, fundCashFlow } = day;
    const gain = steps.reduce((total, stepTo, held) => {
      const step = stepTo(date);
      return step === 0 ? total : total + step * Number(before?.holdings[held]?.value ?? 0);
    }, 0);
    if (before?.fundValue) growth *= 1 + gain / Number(before.fundValue);
    totals.push({ date, fundValue, fundCashFlow });
    before = day;
  }
  return { totals, growth };
}

/** Everything is measured from the investor's first flow to their last, so that it compares. */
export function compareReturns(records: ReturnRecords): ReturnComparison | null {
  const { totals, growth } = followFunds(records);
  const flows = flowsOf(totals);
  const [from, to] = [flows[0]?.date, flows.at(-1)?.date];
  if (!from || !to) return null;
  const days = daysBetween(from, to);
  const annualised = isAnnualised(days);
  const perDays = annualised ? YEAR_DAYS : days;
  const investor = xirr(flows, perDays);
  const beforeFees = xirr(flowsOf(totals, records.fees), perDays);
  if (investor === null || beforeFees === null) return null;

  const scaled = (whole: number): number => (1 + whole) ** (perDays / days) - 1;
  const funds = scaled(growth - 1);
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
