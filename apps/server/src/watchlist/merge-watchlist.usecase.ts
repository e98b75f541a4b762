import {
  clampStamps,
  lengthFault,
  mergeEdits,
  watchedIn,
} from '@hecang/domain/watchlist/merge.rules';
import type { WatchEdit } from '@hecang/domain/watchlist/watchlist.schema';
import { Injectable } from '@nestjs/common';
import { Catalogue } from '../catalogue/catalogue';
import { Database } from '../platform/database/database';
import { refuseFault } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import { visibleEdits } from './visible-edits';
import { listWatchEdits, lockWatchlist, saveWatchEdits } from './watchlist.queries';

@Injectable()
export class MergeWatchlistUseCase {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
    private readonly live: LiveEvents,
  ) {}

  async execute(userId: string, edits: readonly WatchEdit[]): Promise<void> {
    const incoming = await visibleEdits(this.catalogue, userId, edits);
    await this.db.transaction(async (tx) => {
      await lockWatchlist(tx, userId);
      const stored = new Set(await listWatchEdits(tx, userId));
      // Devices stamp their edits in real time, so business time has no say here.
      const merged = mergeEdits([...stored], clampStamps(incoming, Date.now()));
      refuseFault('WATCHLIST_FULL', lengthFault(watchedIn(merged).length));

      const winners = merged.filter((edit) => !stored.has(edit));
      if (winners.length === 0) return;
      await saveWatchEdits(tx, userId, winners);
      await this.live.toInvestors(tx, [userId], '/watchlist');
    });
  }
}
