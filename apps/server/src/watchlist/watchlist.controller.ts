import {
  watchEditsSchema,
  watchlistSchema,
  type WatchEdits,
  type Watchlist,
} from '@hecang/domain/watchlist/watchlist.schema';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Replies } from '../platform/http/route.decorators';
import { MergeWatchlistUseCase } from './merge-watchlist.usecase';
import { ReadWatchlistUseCase } from './read-watchlist.usecase';

@SignedIn()
@Controller('watchlist')
export class WatchlistController {
  constructor(
    private readonly read: ReadWatchlistUseCase,
    private readonly merge: MergeWatchlistUseCase,
  ) {}

  @Get()
  @Replies(watchlistSchema)
  getWatchlist(@UserId() userId: string): Promise<Watchlist> {
    return this.read.execute(userId);
  }

  @Put()
  @Replies(watchlistSchema)
  async mergeWatchlist(
    @UserId() userId: string,
    @Body({ schema: watchEditsSchema }) { items }: WatchEdits,
  ): Promise<Watchlist> {
    await this.merge.execute(userId, items);
    return this.read.execute(userId);
  }
}
