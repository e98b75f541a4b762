import type { NewIndexQuote } from '@hecang/domain/fund/quote.schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { LiveEvents } from '../platform/live-events';
import { updateIndexQuotes } from './quote.queries';

@Injectable()
export class SaveIndexQuotesUseCase {
  constructor(
    private readonly db: Database,
    private readonly live: LiveEvents,
  ) {}

  /** Answers with how many were kept. An unknown index, or a late older quote, is passed over. */
  execute(quotes: readonly NewIndexQuote[]): Promise<number> {
    return this.db.transaction(async (tx) => {
      const saved = await updateIndexQuotes(tx, quotes);
      if (saved > 0) await this.live.toEveryone(tx, '/indices/quotes');
      return saved;
    });
  }
}
