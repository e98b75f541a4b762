import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  noticeQuerySchema,
  noticeSchema,
  unreadCountSchema,
  type Notice,
  type NoticeQuery,
  type UnreadCount,
} from '@hecang/domain/notification/notification.schema';
import { Controller, Get, Post, Query } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import { LiveEvents } from '../platform/live-events';
import { countUnread, listNotices, markAllRead, markRead } from './notice.queries';

@SignedIn()
@Controller('notifications')
export class InboxController {
  constructor(
    private readonly db: Database,
    private readonly live: LiveEvents,
  ) {}

  @Get()
  @Replies(pageSchema(noticeSchema))
  listNotices(
    @UserId() userId: string,
    @Query({ schema: noticeQuerySchema }) query: NoticeQuery,
  ): Promise<Page<Notice>> {
    return listNotices(this.db, userId, query);
  }

  @Get('unread')
  @Replies(unreadCountSchema)
  countUnreadNotices(@UserId() userId: string): Promise<UnreadCount> {
    return countUnread(this.db, userId);
  }

  @Post(':id/read')
  @RepliesNothing()
  async markNoticeRead(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    orNotFound(await markRead(this.db, { userId, id }), '消息');
    await this.live.toInvestors(this.db, [userId], '/notifications');
  }

  @Post('read')
  @RepliesNothing()
  async markAllNoticesRead(@UserId() userId: string): Promise<void> {
    await markAllRead(this.db, userId);
    await this.live.toInvestors(this.db, [userId], '/notifications');
  }
}
