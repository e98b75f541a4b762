import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { Distribution } from '@hecang/domain/fund/fund-history.schema';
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
import { listDistributions, type PublishedDay } from './history.queries';
import { describeDays } from './history.rules';
import {
  listLatestDays,
  listListings,
  listTypeStandings,
  type ListingRow,
  type TypeStanding,
} from './listing.queries';

/** What each reply works out for itself, since it depends on the moment or the period asked for. */
export const QUOTE_FIELDS = {
  estimate: true,
  estimateAt: true,
  estimateChange: true,
  rank: true,
  rankedCount: true,
} as const;
export type Quote = Pick<Fund, keyof typeof QUOTE_FIELDS>;

/** A fund as the catalogue keeps it. */
export interface Listing
  extends Omit<Fund, keyof Quote>, Pick<FundDetail, 'ranks' | 'rankedCounts' | 'typeAverages'> {
  trackedIndexCode: string | null;
  distributions: Distribution[];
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
    listingOf(row, daysOf(row.code), distributionsOf(row.code), context),
  );
}

function listingOf(
  row: ListingRow,
  published: PublishedDay[],
  distributions: Distribution[],
  context: Context,
): Listing {
  const days = describeDays(row.type, published, distributions);
  const latest = days.at(-1);
  const peers = context.peers.get(row.type) ?? peersOf();
  // With the spread first, V8 gives every listing a shape of its own, and reading them is slow.
  const listing: Listing = {
    nav: latest?.nav ?? null,
    navDate: latest?.date ?? null,
    dayChange: latest?.dayChange ?? null,
    incomePer10k: latest?.incomePer10k ?? null,
    sevenDayYield: latest?.sevenDayYield ?? null,
    previousTradingDayNav:
      days.find(({ date }) => date === context.previousTradingDay)?.nav ?? null,
    rankedCounts: peers.rankedCounts,
    typeAverages: peers.typeAverages,
    distributions,
    reasonNotBuyable: null,
    ...row,
    redemptionLadder: row.redemptionLadder ?? DEFAULT_LADDERS[row.type],
    returns: periodsOf(row.returns),
    ranks: periodsOf(row.ranks),
  };
  listing.reasonNotBuyable = reasonNotBuyable(listing, context.freshSince);
  return listing;
}
