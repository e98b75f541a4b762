import { Body, Controller, Post, UseGuards } from '@nestjs/common';
import { AccessRule } from '../platform/http/access';
import { Replies } from '../platform/http/route.decorators';
import { FeedTokenGuard } from './feed-token.guard';
import {
  feedBatchSchema,
  feedReceiptSchema,
  type FeedBatch,
  type FeedReceipt,
} from './feed.schema';
import { IngestFeedUseCase } from './ingest-feed.usecase';

@AccessRule('feed')
@UseGuards(FeedTokenGuard)
@Controller('feed')
export class FeedController {
  constructor(private readonly ingest: IngestFeedUseCase) {}

  @Post()
  @Replies(feedReceiptSchema)
  ingestFeed(@Body({ schema: feedBatchSchema }) batch: FeedBatch): Promise<FeedReceipt> {
    return this.ingest.execute(batch);
  }
}
