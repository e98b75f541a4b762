import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import {
  chatStateSchema,
  questionSchema,
  supportMessageSchema,
  type ChatState,
  type Question,
  type SupportMessage,
} from '@hecang/domain/support/chat.schema';
import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { Replies } from '../platform/http/route.decorators';
import { RateLimiter, type RateLimit } from '../platform/rate-limiter';
import { AskSupportUseCase } from './ask-support.usecase';
import { ChatWriter } from './chat-writer';
import { lockOwnChat, readChatState } from './chat.queries';
import { isWithStaff } from './chat.rules';
import { listMessages, markDelivered } from './message.queries';

const SENDING: RateLimit = {
  name: 'support-messages',
  times: 30,
  seconds: 60,
  reason: '发送太频繁，请稍后再试',
};

/** Open to frozen accounts and to users with none, who need help most. */
@Controller('support')
@SignedIn()
export class SupportController {
  constructor(
    private readonly db: Database,
    private readonly limiter: RateLimiter,
    private readonly writer: ChatWriter,
    private readonly ask: AskSupportUseCase,
  ) {}

  @Get('messages')
  @Replies(pageSchema(supportMessageSchema))
  async listSupportMessages(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<SupportMessage>> {
    if (!cursor) await markDelivered(this.db, userId);
    return listMessages(this.db, userId, cursor);
  }

  @Post('messages')
  @Replies(supportMessageSchema)
  async askSupport(
    @UserId() userId: string,
    @Body({ schema: questionSchema }) question: Question,
  ): Promise<SupportMessage> {
    await this.limiter.consume(SENDING, userId);
    return this.ask.execute(userId, question);
  }

  @Get('chat')
  @Replies(chatStateSchema)
  getChatState(@UserId() userId: string): Promise<ChatState> {
    return readChatState(this.db, userId);
  }

  @Post('agent')
  @Replies(chatStateSchema)
  async requestAgent(@UserId() userId: string): Promise<ChatState> {
    await this.limiter.consume(SENDING, userId);
    return this.db.transaction(async (tx) => {
      const chat = await lockOwnChat(tx, userId);
      if (!isWithStaff(chat)) await this.writer.enqueue(tx, chat);
      return readChatState(tx, userId);
    });
  }

  @Delete('agent')
  @Replies(chatStateSchema)
  leaveAgent(@UserId() userId: string): Promise<ChatState> {
    return this.db.transaction(async (tx) => {
      const chat = await lockOwnChat(tx, userId);
      if (isWithStaff(chat)) await this.writer.close(tx, chat);
      return readChatState(tx, userId);
    });
  }
}
