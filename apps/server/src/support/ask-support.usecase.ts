import type { Question, SupportMessage } from '@hecang/domain/support/chat.schema';
import { Injectable } from '@nestjs/common';
import { findOrder } from '../order/order-history.queries';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { orNotFound } from '../platform/http/refusal';
import { ChatWriter } from './chat-writer';
import { lockOwnChat, type Chat } from './chat.queries';
import { asksForAgent, automaticAnswer, isWithStaff } from './chat.rules';
import { listFaqs } from './faq.queries';
import { findEarlierSend } from './message.queries';

@Injectable()
export class AskSupportUseCase {
  constructor(
    private readonly db: Database,
    private readonly writer: ChatWriter,
  ) {}

  execute(userId: string, question: Question): Promise<SupportMessage> {
    const draft = { ...question, userId, sender: 'investor' } as const;
    return this.db.transaction(async (tx) => {
      const chat = await lockOwnChat(tx, userId);
      const earlier = await findEarlierSend(tx, draft);
      if (earlier) return earlier;
      if (question.orderId) orNotFound(await findOrder(tx, userId, question.orderId), '订单');
      const message = await this.writer.say(tx, draft);
      if (!isWithStaff(chat)) await this.answer(tx, chat, question.text);
      return message;
    });
  }

  private async answer(tx: Transaction, chat: Chat, asked: string): Promise<void> {
    if (asksForAgent(asked)) return this.writer.enqueue(tx, chat);
    const text = automaticAnswer(await listFaqs(tx), asked);
    await this.writer.say(tx, { userId: chat.userId, sender: 'auto', text });
  }
}
