import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  moderatedPostSchema,
  moderationQuerySchema,
  type ModeratedPost,
  type ModerationQuery,
} from '@hecang/domain/community/moderation.schema';
import { reasonSchema, type Reason } from '@hecang/domain/staff/audit.schema';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import type { AuditNote } from '../staff/audit.queries';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { Moderation } from './moderation';
import { listQueue } from './moderation.queries';
import type { StoredPost } from './post.queries';

const noteOn = (post: StoredPost, action: string, detail?: string): AuditNote => ({
  action,
  subject: `帖子 ${post.id}`,
  detail,
  investorId: post.authorId,
});

@Staff('moderator')
@Controller('staff/posts')
export class ModerationController {
  constructor(
    private readonly db: Database,
    private readonly moderation: Moderation,
  ) {}

  @Get()
  @Replies(pageSchema(moderatedPostSchema))
  listModeratedPosts(
    @Query({ schema: moderationQuerySchema }) query: ModerationQuery,
  ): Promise<Page<ModeratedPost>> {
    return listQueue(this.db, query);
  }

  @Post(':id/remove')
  @RepliesNothing()
  async removePost(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: reasonSchema }) { reason }: Reason,
  ): Promise<void> {
    await staff.audited<StoredPost>(
      (post) => noteOn(post, '移除帖子', reason),
      (tx) => this.moderation.remove(tx, id, reason),
    );
  }

  @Post(':id/restore')
  @RepliesNothing()
  async restorePost(@CurrentStaff() staff: StaffActor, @IdParam() id: string): Promise<void> {
    await staff.audited<StoredPost>(
      (post) => noteOn(post, post.status === 'visible' ? '驳回举报' : '恢复帖子'),
      (tx) => this.moderation.restore(tx, id),
    );
  }
}
