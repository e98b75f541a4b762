import { REPORTS_TO_HIDE } from '@hecang/domain/community/post.rules';
import type { Report } from '@hecang/domain/community/post.schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { RateLimiter } from '../platform/rate-limiter';
import { REPORTING_LIMIT } from './community-limits';
import { Moderation } from './moderation';
import { countInvestorReports, insertReport } from './moderation.queries';
import { lockPost } from './post.queries';
import { participantOf } from './reader';
import { requireVisiblePost } from './require-visible-post';

@Injectable()
export class ReportPostUseCase {
  constructor(
    private readonly db: Database,
    private readonly limiter: RateLimiter,
    private readonly moderation: Moderation,
  ) {}

  async execute(userId: string, postId: string, { reason }: Report): Promise<void> {
    const reader = await participantOf(this.db, userId);
    await this.limiter.consume(REPORTING_LIMIT, userId);
    await this.db.transaction(async (tx) => {
      const post = orNotFound(await lockPost(tx, postId), '帖子');
      await requireVisiblePost(tx, reader, postId);
      if (post.authorId === userId) throw new Refusal('OWN_POST', '不能举报自己的发言');
      if (!(await insertReport(tx, { postId, userId, reason }))) return;
      const enough = (await countInvestorReports(tx, postId)) >= REPORTS_TO_HIDE;
      await (enough ? this.moderation.hide(tx, post) : this.moderation.refreshQueues(tx));
    });
  }
}
