import { maskLongNumbers } from '@hecang/domain/account/identity.rules';
import type { SupportMessage } from '@hecang/domain/support/chat.schema';
import { Injectable } from '@nestjs/common';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { LiveEvents } from '../platform/live-events';
import { listFirstInQueue, updateChat, type Chat } from './chat.queries';
import { insertMessage, type NewMessage } from './message.queries';

/** Further back in a queue the app asks for its place, or each move would set everybody reading. */
const TOLD_AT_ONCE = 50;

/** Changes a locked chat, and tells the screens on both sides of it. */
@Injectable()
export class ChatWriter {
  constructor(
    private readonly clock: Clock,
    private readonly live: LiveEvents,
  ) {}

  async say(tx: Transaction, message: NewMessage): Promise<SupportMessage> {
    await this.live.toInvestors(tx, [message.userId], '/support/messages');
    await this.live.toStaff(tx, `/staff/chats/${message.userId}`);
    await this.live.toStaff(tx, '/staff/desk');
    return insertMessage(tx, { ...message, text: maskLongNumbers(message.text) }, this.clock.now());
  }

  /** `text` tells the investor what happened. */
  async move(tx: Transaction, chat: Chat, change: Partial<Chat>, text: string): Promise<void> {
    const { userId } = chat;
    await updateChat(tx, { ...chat, ...change }, this.clock.now());
    await this.say(tx, { userId, sender: 'system', text });
    const movedUp = chat.status === 'waiting' ? await listFirstInQueue(tx, TOLD_AT_ONCE) : [];
    await this.live.toInvestors(tx, [userId, ...movedUp], '/support/chat');
    await this.live.toStaff(tx, '/staff/queues');
  }

  enqueue(tx: Transaction, chat: Chat): Promise<void> {
    const text = '正在转接人工，可以先描述问题';
    return this.move(tx, chat, { status: 'waiting', agentId: null }, text);
  }

  close(tx: Transaction, chat: Chat): Promise<void> {
    const text = chat.status === 'waiting' ? '已取消排队' : '本次人工服务已结束';
    return this.move(tx, chat, { status: 'closed' }, text);
  }
}
