import type { HoldingOdds } from '@hecang/domain/backtest/backtest.schema';
import { addMonths, daysBetween } from '@hecang/domain/calendar/business-date';
import {
  growthSeries,
  MAX_GAP_DAYS,
  positionAt,
  toFraction,
  type Point,
} from '@hecang/domain/fund/total-return.rules';
import { redemptionRate } from '@hecang/domain/order/sale.rules';
import type { FundPast } from './fund-past';

const HOLDING_MONTHS = [3, 6, 12, 36];
const FEWEST_PERIODS = 20;
const UNKNOWN = { profitShare: null, averageReturn: null, worstReturn: null };

/** The return, after both fees, of buying on each past day and selling `months` later. */
function netReturns(series: readonly Point[], months: number, past: FundPast): number[] {
  const lastDate = series.at(-1)?.date ?? '';
  const afterBuying = 1 - Number(past.feeRate);
  const returns: number[] = [];
  for (const bought of series) {
    const date = addMonths(bought.date, months);
    if (date > lastDate) break;
    const sold = series[positionAt(series, date)] ?? bought;
    if (daysBetween(sold.date, date) > MAX_GAP_DAYS) continue;
    const rate = redemptionRate(past.fund.redemptionLadder, daysBetween(bought.date, date));
    returns.push(afterBuying * (sold.value / bought.value) * (1 - Number(rate)) - 1);
  }
  return returns;
}

export function holdingOdds(past: FundPast): HoldingOdds[] {
  const published = past.days.map(({ date, value }) => ({ date, value: Number(value) }));
  const series = growthSeries(past.fund.type, published, past.distributions);
  return HOLDING_MONTHS.map((months) => {
    const returns = netReturns(series, months, past);
    const periods = returns.length;
    if (periods < FEWEST_PERIODS) return { months, periods, ...UNKNOWN };
    return {
      months,
      periods,
      profitShare: toFraction(returns.filter((each) => each > 0).length / periods),
      averageReturn: toFraction(returns.reduce((total, each) => total + each) / periods),
      worstReturn: toFraction(Math.min(...returns)),
    };
  });
}
