import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import {
  maxDrawdown,
  pointsOfPeriod,
  positionAt,
  returnOver,
  toFraction,
  type Point,
} from '@hecang/domain/fund/total-return.rules';
import type { Portfolio } from '@hecang/domain/portfolio/portfolio.schema';
import type { StoredVersion } from './version.queries';

type Weighting = Pick<StoredVersion, 'components' | 'effectiveDate'>;
type FundSeries = ReadonlyMap<string, readonly Point[]>;

export type PortfolioFigures = Pick<Portfolio, 'yearReturn' | 'totalReturn' | 'maxDrawdown'>;

/** Weights drift with the market between versions. A fund stands still over a day that it skips. */
function growthOf(version: Weighting, funds: FundSeries, date: BusinessDate): number {
  return version.components.reduce((growth, { fundCode, weight }) => {
    const series = funds.get(fundCode) ?? [];
    const [start, end] = [version.effectiveDate, date].map(
      (day) => series[positionAt(series, day)],
    );
    return growth + Number(weight) * (start && end ? end.value / start.value : 1);
  }, 0);
}

/** What 1 grows to when each version takes over all that the one before it ended with. */
export function chainVersions(
  versions: readonly Weighting[],
  funds: FundSeries,
  dates: readonly BusinessDate[],
): Point[] {
  let inherited = 1;
  return versions.flatMap((version, index) => {
    const handedOver = versions[index + 1]?.effectiveDate;
    const points = dates
      .filter((date) => date >= version.effectiveDate && (!handedOver || date < handedOver))
      .map((date) => ({ date, value: inherited * growthOf(version, funds, date) }));
    if (handedOver) inherited *= growthOf(version, funds, handedOver);
    return points;
  });
}

export function figuresOf(series: readonly Point[]): PortfolioFigures {
  const [year, total] = [returnOver(pointsOfPeriod(series, 'year')), returnOver(series)];
  return {
    yearReturn: year === null ? null : toFraction(year),
    totalReturn: total === null ? null : toFraction(total),
    maxDrawdown: total === null ? null : toFraction(maxDrawdown(series)),
  };
}
