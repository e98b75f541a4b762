import type { Agent } from '@hecang/domain/support/chat.schema';
import { Injectable } from '@nestjs/common';
import { orNotFound, Refusal } from '../platform/http/refusal';
import type { StaffActor } from '../staff/staff-actor';
import { listStaff } from '../staff/staff.queries';
import { ChatWriter } from './chat-writer';
import { lockChat } from './chat.queries';
import { canServe, requireServedBy } from './chat.rules';

/** Who serves a chat. */
@Injectable()
export class ChatAssignments {
  constructor(private readonly writer: ChatWriter) {}

  take(staff: StaffActor, userId: string): Promise<void> {
    return staff.audited({ action: '接入会话', investorId: userId }, async (tx) => {
      const chat = orNotFound(await lockChat(tx, userId), '会话');
      if (chat.status !== 'waiting') throw new Refusal('CHAT_TAKEN', '该会话已不在排队中', 409);
      const text = `客服${staff.session.name}为您服务`;
      await this.writer.move(tx, chat, { status: 'active', agentId: staff.id }, text);
    });
  }

  /** Any agent may do it, so that no chat is stranded when its agent has gone home. */
  async handOver(staff: StaffActor, userId: string, agentId: string): Promise<void> {
    await staff.audited(
      (agent: Agent) => ({ action: '转交会话', investorId: userId, detail: `转给${agent.name}` }),
      async (tx) => {
        const chat = orNotFound(await lockChat(tx, userId), '会话');
        if (chat.status !== 'active') throw new Refusal('CHAT_NOT_ACTIVE', '该会话不在接待中', 409);
        const agents = (await listStaff(tx)).filter(canServe);
        const agent = orNotFound(
          agents.find(({ id }) => id === agentId),
          '客服',
        );
        if (chat.agentId !== agentId) {
          await this.writer.move(tx, chat, { agentId }, `已转由客服${agent.name}为您服务`);
        }
        return agent;
      },
    );
  }

  close(staff: StaffActor, userId: string): Promise<void> {
    return staff.audited({ action: '结束会话', investorId: userId }, async (tx) => {
      const chat = orNotFound(await lockChat(tx, userId), '会话');
      requireServedBy(chat, staff.id);
      await this.writer.close(tx, chat);
    });
  }
}
