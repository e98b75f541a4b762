import { Module } from '@nestjs/common';
import { MarketImportModule } from '../market-import/market-import.module';
import { MarketModule } from '../market/market.module';
import { NewsModule } from '../news/news.module';
import { FeedController } from './feed.controller';
import { IngestFeedUseCase } from './ingest-feed.usecase';

@Module({
  imports: [MarketModule, MarketImportModule, NewsModule],
  controllers: [FeedController],
  providers: [IngestFeedUseCase],
})
export class FeedModule {}
