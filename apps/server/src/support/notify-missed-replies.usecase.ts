import { Injectable } from '@nestjs/common';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Database } from '../platform/database/database';
import { takeMissedReplies } from './message.queries';

/** A reply that an open chat screen did not fetch arrives as a notice instead. */
@Injectable()
export class NotifyMissedRepliesUseCase {
  constructor(
    private readonly db: Database,
    private readonly notify: NotifyUseCase,
  ) {}

  execute(): Promise<void> {
    const notice = { topic: 'support', title: '客服回复了您', link: '/help/chat' } as const;
    return this.db.transaction(async (tx) => {
      const missed = await takeMissedReplies(tx);
      const notices = missed.map(({ userId, text }) => ({ ...notice, userId, body: text }));
      await this.notify.execute(tx, notices);
    });
  }
}
