import { addDays, daysBetween, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { FeedNews } from '@hecang/domain/news/news.schema';
import { Calendar } from '@hecang/server/calendar/calendar';
import { SaveEstimatesUseCase } from '@hecang/server/market/save-estimates.usecase';
import { SaveIndexQuotesUseCase } from '@hecang/server/market/save-index-quotes.usecase';
import { SaveNewsUseCase } from '@hecang/server/news/save-news.usecase';
import { Broadcast } from '@hecang/server/platform/database/broadcast';
import type { Sandbox } from '../sandbox/sandbox';
import type { DemoSize } from '../server/dev-state.queries';
import { lastPublishedDay, type MarketFeed, type OnProgress } from '../server/market-feed';
import { publishFiles, settleHistory } from '../server/publish-file';
import { closuresAhead, datesFrom } from './closures';
import { fundsFile, topHoldingsFile } from './market/fund-files';
import { InventedMarket } from './market/invented-market';
import { liveQuotes } from './market/live-quotes';
import { fundPriceFiles, indexClosesFile } from './market/price-files';
import { Newsroom } from './news/newsroom';

const DAY_MS = 86_400_000;
const DAYS_OF_NEWS = { full: 35, small: 3, afterJump: 3 };

/** Publishes the invented market through the use cases that an operator's files and feed use. */
export class DemoFeed implements MarketFeed {
  private readonly calendar: Calendar;
  private readonly market: InventedMarket;
  private readonly newsroom: Newsroom;
  private newsThrough: number;

  constructor(
    private readonly sandbox: Sandbox,
    private readonly size: DemoSize,
    origin: BusinessDate,
  ) {
    this.calendar = sandbox.app.get(Calendar);
    this.market = new InventedMarket(size, origin, this.calendar);
    this.newsroom = new Newsroom(this.market);
    this.newsThrough = sandbox.clock.now().getTime();
  }

  async publishHistory(onProgress?: OnProgress): Promise<void> {
    const { sandbox, market } = this;
    await this.extendCalendar();
    const first = addDays(market.origin, -Math.max(...market.funds.map((fund) => fund.age + 14)));
    const days = datesFrom(first, daysBetween(first, lastPublishedDay(sandbox.clock.now())) + 1);
    const files = [
      indexClosesFile(market, days),
      fundsFile(market),
      ...fundPriceFiles(market, days),
      topHoldingsFile(market),
    ];
    const since = new Date(this.newsThrough - DAYS_OF_NEWS[this.size] * DAY_MS);
    const news = [...this.newsroom.archive(), ...this.newsroom.between(since, sandbox.clock.now())];
    await publishFiles(sandbox, files, onProgress);
    onProgress?.('Writing the news');
    await this.saveNews(news);
    onProgress?.('Working out returns and ranks');
    await settleHistory(sandbox);
  }

  async publishDay(date: BusinessDate): Promise<void> {
    const { sandbox, market } = this;
    await this.extendCalendar();
    await publishFiles(sandbox, [
      indexClosesFile(market, [date]),
      ...fundPriceFiles(market, [date]),
    ]);
  }

  async publishLive(): Promise<void> {
    const { app, clock } = this.sandbox;
    const now = clock.now();
    const since = Math.max(this.newsThrough, now.getTime() - DAYS_OF_NEWS.afterJump * DAY_MS);
    await this.saveNews(this.newsroom.between(new Date(since), now));
    this.newsThrough = now.getTime();

    const quotes = liveQuotes(this.market, now);
    if (!quotes) return;
    await app.get(SaveEstimatesUseCase).execute(quotes.estimates);
    await app.get(SaveIndexQuotesUseCase).execute(quotes.indexQuotes);
  }

  private async saveNews(news: FeedNews[]): Promise<void> {
    const { app, db } = this.sandbox;
    await db.transaction((tx) => app.get(SaveNewsUseCase).execute(tx, news));
  }

  private async extendCalendar(): Promise<void> {
    const closures = closuresAhead(this.calendar.trading.lastKnownDate, this.calendar.today());
    if (closures.length === 0) return;
    const batches = [closures.map(({ date, name }) => [date, name])];
    await publishFiles(this.sandbox, [{ name: 'closures.csv', header: ['date', 'name'], batches }]);
    await this.sandbox.app.get(Broadcast).caughtUp();
  }
}
