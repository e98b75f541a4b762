import { daysBetween, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { FUND_TYPES, type FundType } from '@hecang/domain/fund/fund-terms.schema';
import { RETURN_PERIODS } from '@hecang/domain/fund/period.rules';
import {
  MAX_GAP_DAYS,
  maxDrawdown,
  pointsOfPeriod,
  returnOver,
  roundedFraction,
  yearlyVolatility,
  type Point,
} from '@hecang/domain/fund/total-return.rules';

/** Five stars down to one end at these shares of the type: 10, 22.5, 35, 22.5 and 10 percent. */
const STAR_BANDS = [0.1, 0.325, 0.675, 0.9, 1];
/** Keeps a money fund with an unvarying income comparable, instead of dividing by zero. */
const MIN_VOLATILITY = 1e-6;
const YEAR = RETURN_PERIODS.indexOf('year');

/** Arrays follow `RETURN_PERIODS`. */
export interface Performance {
  fundCode: string;
  type: FundType;
  isStale: boolean;
  returns: (number | null)[];
  maxDrawdown: number | null;
  volatility: number | null;
}

interface FundFigures extends Performance {
  ranks: (number | null)[];
  rating: number;
}

export interface TypeFigures {
  type: FundType;
  averageReturns: (number | null)[];
  rankedCounts: number[];
  funds: FundFigures[];
}

// Rounding first lets equal returns tie, whatever noise their doubles carry.
const rounded = (value: number | null): number | null =>
  value === null ? null : roundedFraction(value);

export function performanceOf(
  fund: { fundCode: string; type: FundType; series: Point[] },
  today: BusinessDate,
): Performance {
  const { fundCode, type, series } = fund;
  const year = pointsOfPeriod(series, 'year');
  return {
    fundCode,
    type,
    isStale: daysBetween(series.at(-1)?.date ?? today, today) > MAX_GAP_DAYS,
    returns: RETURN_PERIODS.map((period) => rounded(returnOver(pointsOfPeriod(series, period)))),
    maxDrawdown: year.length > 0 ? rounded(maxDrawdown(year)) : null,
    volatility: year.length > 0 ? rounded(yearlyVolatility(year)) : null,
  };
}

interface Standings {
  /** Equal scores share a place. */
  places: Map<Performance, number>;
  average: number | null;
}

function standingsBy(
  funds: readonly Performance[],
  scoreOf: (fund: Performance) => number | null,
): Standings {
  const scored = funds
    .flatMap((fund) => {
      const score = scoreOf(fund);
      return fund.isStale || score === null ? [] : [{ fund, score }];
    })
    .sort((a, b) => b.score - a.score);
  const places = new Map<Performance, number>();
  let [place, total] = [0, 0];
  scored.forEach(({ fund, score }, index) => {
    if (score !== scored[index - 1]?.score) place = index + 1;
    places.set(fund, place);
    total += score;
  });
  return { places, average: scored.length > 0 ? rounded(total / scored.length) : null };
}

function returnPerVolatility({ returns, volatility }: Performance): number | null {
  const yearReturn = returns[YEAR] ?? null;
  return yearReturn === null ? null : yearReturn / Math.max(volatility ?? 0, MIN_VOLATILITY);
}

function starsOf(fund: Performance, { places }: Standings): number {
  const place = places.get(fund);
  if (place === undefined) return 0;
  return STAR_BANDS.filter((share) => (place - 0.5) / places.size <= share).length;
}

/** Ranks, rates and averages each type's funds among themselves. */
export function compareWithinTypes(performances: readonly Performance[]): TypeFigures[] {
  return FUND_TYPES.map((type) => {
    const peers = performances.filter((fund) => fund.type === type);
    const periods = RETURN_PERIODS.map((_period, index) =>
      standingsBy(peers, (fund) => fund.returns[index] ?? null),
    );
    const rated = standingsBy(peers, returnPerVolatility);
    return {
      type,
      averageReturns: periods.map(({ average }) => average),
      rankedCounts: periods.map(({ places }) => places.size),
      funds: peers.map((fund) => ({
        ...fund,
        ranks: periods.map(({ places }) => places.get(fund) ?? null),
        rating: starsOf(fund, rated),
      })),
    };
  });
}
