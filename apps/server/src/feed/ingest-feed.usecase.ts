import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import Papa from 'papaparse';
import { ImportMarketFileUseCase } from '../market-import/import-market-file.usecase';
import { SaveEstimatesUseCase } from '../market/save-estimates.usecase';
import { SaveIndexQuotesUseCase } from '../market/save-index-quotes.usecase';
import { SaveNewsUseCase } from '../news/save-news.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import type { FeedBatch, FeedReceipt } from './feed.schema';

const ALLOWED_SKEW_MS = 60_000;

/** Each kind commits by itself. A repeat changes nothing, so a failed batch is simply sent again. */
@Injectable()
export class IngestFeedUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly importFile: ImportMarketFileUseCase,
    private readonly saveEstimates: SaveEstimatesUseCase,
    private readonly saveIndexQuotes: SaveIndexQuotesUseCase,
    private readonly saveNews: SaveNewsUseCase,
  ) {}

  async execute(batch: FeedBatch): Promise<FeedReceipt> {
    const { navs, news, estimates, indexQuotes } = batch;
    this.refuseFutureTimes(batch);
    return {
      navs: navs.length && (await this.importNavs(navs)),
      news:
        news.length && (await this.db.transaction((tx) => this.saveNews.execute(tx, news))).length,
      estimates: estimates.length && (await this.saveEstimates.execute(estimates)),
      indexQuotes: indexQuotes.length && (await this.saveIndexQuotes.execute(indexQuotes)),
    };
  }

  /** The newest wins, so a stamp from the future would shut out everything until then. */
  private refuseFutureTimes({ estimates, indexQuotes, news }: FeedBatch): void {
    const latest = this.clock.now().getTime() + ALLOWED_SKEW_MS;
    const ahead = [
      ...estimates.map((estimate) => estimate.estimateAt),
      ...indexQuotes.map((quote) => quote.quoteAt),
      ...news.map((item) => item.publishedAt),
    ].find((time) => Date.parse(time) > latest);
    if (ahead) throw new Refusal('FUTURE_TIME', `${ahead} 晚于当前时间`);
  }

  /** As a file, so that they meet every check that imported NAVs do. */
  private async importNavs(navs: FeedBatch['navs']): Promise<number> {
    const csv = Papa.unparse({
      fields: ['code', 'date', 'nav', 'accumulated_nav'],
      data: navs.map((row) => [row.fundCode, row.date, row.nav, row.accumulatedNav]),
    });
    const open = (): Readable => Readable.from([Buffer.from(csv)]);
    const { added, changed } = await this.importFile.execute({ name: 'navs', open });
    return added + changed;
  }
}
