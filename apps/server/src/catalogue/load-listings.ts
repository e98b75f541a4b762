import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import {
  DEFAULT_LADDERS,
  oldestFreshNavDate,
  reasonNotBuyable,
} from '@hecang/domain/fund/fund-terms.rules';
import type { FundType } from '@hecang/domain/fund/fund-terms.schema';
import type { Fund, FundDetail } from '@hecang/domain/fund/fund.schema';
import { byPeriod, type ByPeriod } from '@hecang/domain/fund/period.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Sql } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import { mapInTurns } from '../platform/in-turns';
import { listDistributions } from './history.queries';
import { describeDays, type DescribedDay } from './history.rules';
import {
  listLatestDays,
  listListings,
  listTypeStandings,
  type ListingRow,
  type TypeStanding,
} from './listing.queries';

/** A fund as the catalogue keeps it. `EstimateBoard` fills in its estimate for each reply. */
export interface Listing extends Fund, Pick<FundDetail, 'ranks' | 'rankedCounts' | 'typeAverages'> {
  trackedIndexCode: string | null;
  /** What today's estimate is measured against. */
  previousTradingDayNav: Decimal | null;
}

type Peers = Pick<Listing, 'rankedCounts' | 'typeAverages'>;

interface Context {
  freshSince: BusinessDate;
  previousTradingDay: BusinessDate;
  peers: Map<FundType, Peers>;
}

const NONE = byPeriod(() => null);

const periodsOf = <Value>(values?: (Value | null)[] | null): ByPeriod<Value | null> =>
  values ? byPeriod((_period, index) => values[index] ?? null) : NONE;

const peersOf = (standing?: TypeStanding): Peers => ({
  rankedCounts: byPeriod((_period, index) => standing?.rankedCounts[index] ?? 0),
  typeAverages: periodsOf(standing?.averageReturns),
});

function byFund<Row extends { fundCode: string }>(rows: Row[]): (code: string) => Row[] {
  const groups = groupBy(rows, (row) => row.fundCode);
  return (code) => groups.get(code) ?? [];
}

export async function loadListings(
  sql: Sql,
  calendar: TradingCalendar,
  today: BusinessDate,
): Promise<Listing[]> {
  const rows = await listListings(sql);
  const codes = rows.map((row) => row.code);
  const daysOf = byFund(await listLatestDays(sql, today));
  const distributionsOf = byFund(await listDistributions(sql, codes));
  const standings = await listTypeStandings(sql);
  // Browsing goes on when the calendar has run out, though trading does not.
  const knownDay = today < calendar.lastKnownDate ? today : calendar.lastKnownDate;
  const context = {
    freshSince: oldestFreshNavDate(calendar, knownDay),
    previousTradingDay: calendar.addTradingDays(knownDay, -1),
    peers: new Map(standings.map((standing) => [standing.type, peersOf(standing)])),
  };
  return mapInTurns(rows, (row) =>
    listingOf(row, describeDays(row.type, daysOf(row.code), distributionsOf(row.code)), context),
  );
}

function listingOf(row: ListingRow, days: DescribedDay[], context: Context): Listing {
  const latest = days.at(-1);
  const peers = context.peers.get(row.type) ?? peersOf();
  const ranks = periodsOf(row.ranks);
  // With the spread first, V8 gives every listing a shape of its own, and reading them is slow.
  const listing: Listing = {
    nav: latest?.nav ?? null,
    navDate: latest?.date ?? null,
    dayChange: latest?.dayChange ?? null,
    incomePer10k: latest?.incomePer10k ?? null,
    sevenDayYield: latest?.sevenDayYield ?? null,
    previousTradingDayNav:
      days.find(({ date }) => date === context.previousTradingDay)?.nav ?? null,
    rank: ranks.year,
    rankedCount: peers.rankedCounts.year,
    rankedCounts: peers.rankedCounts,
    typeAverages: peers.typeAverages,
    estimate: null,
    estimateAt: null,
    estimateChange: null,
    reasonNotBuyable: null,
    ...row,
    redemptionLadder: row.redemptionLadder ?? DEFAULT_LADDERS[row.type],
    returns: periodsOf(row.returns),
    ranks,
  };
  listing.reasonNotBuyable = reasonNotBuyable(listing, context.freshSince);
  return listing;
}
