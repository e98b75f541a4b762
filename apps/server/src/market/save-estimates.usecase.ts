import type { NewEstimate } from '@hecang/domain/fund/quote.schema';
import { Injectable } from '@nestjs/common';
import { Broadcast } from '../platform/database/broadcast';
import { Database } from '../platform/database/database';
import { LiveEvents } from '../platform/live-events';
import { ESTIMATES_TOPIC } from './market-topics';
import { upsertEstimates } from './quote.queries';

@Injectable()
export class SaveEstimatesUseCase {
  constructor(
    private readonly db: Database,
    private readonly broadcast: Broadcast,
    private readonly live: LiveEvents,
  ) {}

  /** Answers with how many were kept. An unknown fund, or a late older estimate, is passed over. */
  execute(estimates: readonly NewEstimate[]): Promise<number> {
    return this.db.transaction(async (tx) => {
      const saved = await upsertEstimates(tx, estimates);
      if (saved > 0) {
        const times = estimates.map(({ estimateAt }) => Date.parse(estimateAt));
        const oldest = times.reduce((a, b) => Math.min(a, b));
        await this.broadcast.send(tx, ESTIMATES_TOPIC, String(oldest));
        await this.live.toEveryone(tx, '/estimates');
      }
      return saved;
    });
  }
}
