import type { Reply, SupportMessage } from '@hecang/domain/support/chat.schema';
import { Injectable } from '@nestjs/common';
import { orNotFound } from '../platform/http/refusal';
import type { StaffActor } from '../staff/staff-actor';
import { ChatWriter } from './chat-writer';
import { lockChat } from './chat.queries';
import { requireServedBy } from './chat.rules';
import { findEarlierSend, markUndelivered } from './message.queries';

@Injectable()
export class AnswerChatUseCase {
  constructor(private readonly writer: ChatWriter) {}

  execute(staff: StaffActor, userId: string, reply: Reply): Promise<SupportMessage> {
    const draft = { ...reply, userId, sender: 'agent', agentId: staff.id } as const;
    return staff.audited({ action: '回复会话', investorId: userId }, async (tx) => {
      const chat = orNotFound(await lockChat(tx, userId), '会话');
      const earlier = await findEarlierSend(tx, draft);
      if (earlier) return earlier;
      requireServedBy(chat, staff.id);
      await markUndelivered(tx, userId);
      return this.writer.say(tx, draft);
    });
  }
}
