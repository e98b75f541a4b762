import {
  addDays,
  dateOf,
  daysBetween,
  instantAt,
  timeOf,
  type BusinessDate,
} from '@hecang/domain/calendar/business-date';
import type { FeedNews } from '@hecang/domain/news/news.schema';
import { lastPublishedDay } from '../../server/market-feed';
import { datesFrom } from '../closures';
import { Dice, mix, nth, words } from '../dice';
import { lastReportedQuarter } from '../market/fund-files';
import type { InventedFund } from '../market/invented-fund';
import type { InventedMarket } from '../market/invented-market';
import { distributionNotice, quarterlyReport, suspension } from './announcements';
import { Desk, type Story } from './desk';
import { companyNews, fundReview, managerInterview, moneyReview } from './fund-stories';
import { headline } from './headlines';
import { lesson, LESSON_COUNT } from './lessons';
import { bondReview, closingReport, indexReview, sectorReview } from './market-stories';

const MINUTE_MS = 60_000;
/** While the server runs there is a story a minute. The past is filled in more thinly. */
const BACKLOG_GAP_MINUTES = 17;
const SOURCES = words('禾仓财经 禾仓研究 澜江财讯 基金观察家 晨钟财经 远望研究院');
const WRITERS = [
  headline,
  companyNews,
  sectorReview,
  managerInterview,
  indexReview,
  bondReview,
  fundReview,
  companyNews,
  indexReview,
  moneyReview,
  sectorReview,
  fundReview,
];

const itemOf = (externalId: string, at: Date, story: Story): FeedNews => ({
  externalId,
  publishedAt: at.toISOString(),
  category: story.category,
  title: story.title,
  source: story.source ?? nth(SOURCES, mix(at.getTime() / MINUTE_MS, 0)),
  body: story.blocks.map((block) => (block.startsWith('<') ? block : `<p>${block}</p>`)).join(''),
  fundCodes: story.funds.map((fund) => fund.code),
});

/** Writes the invented market's news. The same minute always has the same story. */
export class Newsroom {
  private readonly established: InventedFund[];

  constructor(private readonly market: InventedMarket) {
    this.established = market.funds.filter((fund) => fund.type !== 'private' && fund.age > 365);
  }

  /** What came out after `from`, up to `to`. */
  between(from: Date, to: Date): FeedNews[] {
    const days = datesFrom(dateOf(from), daysBetween(dateOf(from), dateOf(to)) + 1);
    return [...days.flatMap((date) => this.scheduledOn(date)), ...this.stories(from, to)].filter(
      ({ publishedAt }) => new Date(publishedAt) > from && new Date(publishedAt) <= to,
    );
  }

  /** What is there from the start: each fund's standing announcements, and the lessons. */
  archive(): FeedNews[] {
    const { funds, origin } = this.market;
    const quarterEnd = lastReportedQuarter(origin);
    const reportedAt = instantAt(addDays(quarterEnd, 22), '08:00');
    const haltedOn = addDays(origin, -12);
    return [
      ...funds
        .filter((fund) => this.market.launchDate(fund) < quarterEnd)
        .map((fund) =>
          itemOf(`report-${fund.code}`, reportedAt, quarterlyReport(fund, quarterEnd)),
        ),
      ...funds
        .filter((fund) => fund.status !== 'open')
        .map((fund) =>
          itemOf(`halt-${fund.code}`, instantAt(haltedOn, '08:00'), suspension(fund, haltedOn)),
        ),
      ...this.distributionNotices(addDays(origin, -365), addDays(origin, -1)),
      ...datesFrom(addDays(origin, -LESSON_COUNT), LESSON_COUNT).map((date, serial) =>
        itemOf(`lesson-${serial}`, instantAt(date, '20:00'), lesson(-1 - serial)),
      ),
    ];
  }

  private scheduledOn(date: BusinessDate): FeedNews[] {
    const { market } = this;
    if (!market.calendar.trading.isTradingDay(date)) return [];
    const desk = new Desk(market, this.established, new Dice(market.stepOn(date)), date);
    const notices = this.distributionNotices(date, date);
    return [...notices, itemOf(`close-${date}`, instantAt(date, '15:10'), closingReport(desk, 0))];
  }

  private distributionNotices(first: BusinessDate, last: BusinessDate): FeedNews[] {
    return this.market.distributingFunds.flatMap((fund) => {
      const { distributions } = this.market.historyOf(fund, last);
      return distributions
        .filter(({ date }) => date >= first)
        .map((event) => {
          const at = instantAt(event.date, '08:00');
          return itemOf(`pay-${fund.code}-${event.date}`, at, distributionNotice(fund, event));
        });
    });
  }

  private *stories(from: Date, to: Date): Generator<FeedNews> {
    const last = Math.floor(to.getTime() / MINUTE_MS);
    for (let minute = Math.floor(from.getTime() / MINUTE_MS) + 1; minute <= last; minute++) {
      const at = new Date(minute * MINUTE_MS);
      if (minute < last && (minute % BACKLOG_GAP_MINUTES !== 0 || timeOf(at) < '06:30')) continue;
      const close = this.market.calendar.trading.onOrBefore(lastPublishedDay(at));
      const desk = new Desk(this.market, this.established, new Dice(minute), close);
      const story = nth(WRITERS, minute)(desk, Math.floor(minute / WRITERS.length));
      yield itemOf(`story-${minute}`, at, story);
    }
  }
}
