import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import {
  agentSchema,
  deskChatSchema,
  deskQuerySchema,
  handOverSchema,
  replySchema,
  supportMessageSchema,
  type Agent,
  type DeskChat,
  type DeskQuery,
  type HandOver,
  type Reply,
  type SupportMessage,
} from '@hecang/domain/support/chat.schema';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { orNotFound } from '../platform/http/refusal';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { listStaff } from '../staff/staff.queries';
import { AnswerChatUseCase } from './answer-chat.usecase';
import { ChatAssignments } from './chat-assignments';
import { findDeskChat, listDeskChats } from './chat.queries';
import { canServe } from './chat.rules';
import { listMessages } from './message.queries';

/** A chat goes by its user's id. */
@Controller('staff')
@Staff('agent')
export class DeskController {
  constructor(
    private readonly db: Database,
    private readonly assignments: ChatAssignments,
    private readonly answer: AnswerChatUseCase,
  ) {}

  @Get('desk')
  @Replies(pageSchema(deskChatSchema))
  listDeskChats(@Query({ schema: deskQuerySchema }) query: DeskQuery): Promise<Page<DeskChat>> {
    return listDeskChats(this.db, query);
  }

  @Get('agents')
  @Replies(pageSchema(agentSchema))
  async listAgents(): Promise<Page<Agent>> {
    return wholePage((await listStaff(this.db)).filter(canServe));
  }

  @Get('chats/:id')
  @Replies(deskChatSchema)
  async getDeskChat(@IdParam() userId: string): Promise<DeskChat> {
    return orNotFound(await findDeskChat(this.db, userId), '会话');
  }

  @Get('chats/:id/messages')
  @Replies(pageSchema(supportMessageSchema))
  listChatMessages(
    @CurrentStaff() staff: StaffActor,
    @IdParam() userId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<SupportMessage>> {
    const note = { action: '查看会话', investorId: userId };
    return staff.audited(note, (tx) => listMessages(tx, userId, cursor));
  }

  @Post('chats/:id/messages')
  @Replies(supportMessageSchema)
  answerChat(
    @CurrentStaff() staff: StaffActor,
    @IdParam() userId: string,
    @Body({ schema: replySchema }) reply: Reply,
  ): Promise<SupportMessage> {
    return this.answer.execute(staff, userId, reply);
  }

  @Post('chats/:id/take')
  @RepliesNothing()
  takeChat(@CurrentStaff() staff: StaffActor, @IdParam() userId: string): Promise<void> {
    return this.assignments.take(staff, userId);
  }

  @Post('chats/:id/hand-over')
  @RepliesNothing()
  handOverChat(
    @CurrentStaff() staff: StaffActor,
    @IdParam() userId: string,
    @Body({ schema: handOverSchema }) { agentId }: HandOver,
  ): Promise<void> {
    return this.assignments.handOver(staff, userId, agentId);
  }

  @Post('chats/:id/close')
  @RepliesNothing()
  closeChat(@CurrentStaff() staff: StaffActor, @IdParam() userId: string): Promise<void> {
    return this.assignments.close(staff, userId);
  }
}
