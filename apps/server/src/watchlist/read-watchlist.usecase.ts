import { watchedIn } from '@hecang/domain/watchlist/merge.rules';
import type { Watchlist } from '@hecang/domain/watchlist/watchlist.schema';
import { Injectable } from '@nestjs/common';
import { Catalogue } from '../catalogue/catalogue';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { visibleEdits } from './visible-edits';
import { listWatchEdits } from './watchlist.queries';

@Injectable()
export class ReadWatchlistUseCase {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
  ) {}

  async execute(userId: string): Promise<Watchlist> {
    const stored = await listWatchEdits(this.db, userId);
    const items = await visibleEdits(this.catalogue, userId, watchedIn(stored));
    return {
      ...wholePage(items.map((item) => ({ ...item, userId }))),
      updatedAt: stored[0]?.updatedAt ?? null,
    };
  }
}
