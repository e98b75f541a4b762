import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { CatalogueModule } from '../catalogue/catalogue.module';
import { AccountClosingListener } from './account-closing.listener';
import { MergeWatchlistUseCase } from './merge-watchlist.usecase';
import { ReadWatchlistUseCase } from './read-watchlist.usecase';
import { WatchlistController } from './watchlist.controller';

@Module({
  imports: [AccountModule, CatalogueModule],
  controllers: [WatchlistController],
  providers: [ReadWatchlistUseCase, MergeWatchlistUseCase, AccountClosingListener],
})
export class WatchlistModule {}
