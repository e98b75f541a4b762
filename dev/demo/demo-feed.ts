import { addDays, daysBetween, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { Calendar } from '@hecang/server/calendar/calendar';
import { SaveEstimatesUseCase } from '@hecang/server/market/save-estimates.usecase';
import { SaveIndexQuotesUseCase } from '@hecang/server/market/save-index-quotes.usecase';
import { Broadcast } from '@hecang/server/platform/database/broadcast';
import type { Sandbox } from '../sandbox/sandbox';
import type { DemoSize } from '../server/dev-state.queries';
import { lastPublishedDay, type MarketFeed, type OnProgress } from '../server/market-feed';
import { publishFiles, refreshFigures } from '../server/publish-file';
import { closuresAhead, datesFrom } from './closures';
import { fundsFile, topHoldingsFile } from './market/fund-files';
import { InventedMarket } from './market/invented-market';
import { liveQuotes } from './market/live-quotes';
import { fundPriceFiles, indexClosesFile } from './market/price-files';

/** Publishes the invented market through the use cases that an operator's files and feed use. */
export class DemoFeed implements MarketFeed {
  private readonly calendar: Calendar;
  private readonly market: InventedMarket;

  constructor(
    private readonly sandbox: Sandbox,
    size: DemoSize,
    origin: BusinessDate,
  ) {
    this.calendar = sandbox.app.get(Calendar);
    this.market = new InventedMarket(size, origin, this.calendar);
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
    await publishFiles(sandbox, files, onProgress);
    onProgress?.('Working out returns and ranks');
    await refreshFigures(sandbox);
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
    const quotes = liveQuotes(this.market, clock.now());
    if (!quotes) return;
    await app.get(SaveEstimatesUseCase).execute(quotes.estimates);
    await app.get(SaveIndexQuotesUseCase).execute(quotes.indexQuotes);
  }

  private async extendCalendar(): Promise<void> {
    const closures = closuresAhead(this.calendar.trading.lastKnownDate, this.calendar.today());
    if (closures.length === 0) return;
    const batches = [closures.map(({ date, name }) => [date, name])];
    await publishFiles(this.sandbox, [{ name: 'closures.csv', header: ['date', 'name'], batches }]);
    await this.sandbox.app.get(Broadcast).caughtUp();
  }
}
