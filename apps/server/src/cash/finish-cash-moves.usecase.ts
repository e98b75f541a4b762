import { Injectable } from '@nestjs/common';
import { postEntries } from '../ledger/ledger.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import type { Transfer } from '../payment/transfer.queries';
import { TransfersResolvedEvent } from '../payment/transfers-resolved.event';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { LiveEvents } from '../platform/live-events';
import { finishMoves } from './cash-move.queries';
import { entriesOnFinish, noticeOnFinish } from './cash-move.rules';

/** Ends top-ups and withdrawals when the bank answers, within their request or long after it. */
@Injectable()
export class FinishCashMovesUseCase {
  constructor(
    private readonly clock: Clock,
    private readonly notify: NotifyUseCase,
    private readonly live: LiveEvents,
    transfersResolved: TransfersResolvedEvent,
  ) {
    transfersResolved.listen((tx, transfers) => this.execute(tx, transfers));
  }

  async execute(tx: Transaction, transfers: readonly Transfer[]): Promise<void> {
    const ours = transfers.filter(({ purpose }) => purpose === 'topUp' || purpose === 'withdrawal');
    if (ours.length === 0) return;
    const now = this.clock.now();
    const moves = await finishMoves(
      tx,
      now,
      ours.map(({ subjectId, status, reason }) => ({
        id: subjectId,
        status: status === 'succeeded' ? 'succeeded' : 'failed',
        reason,
      })),
    );
    const userIds = moves.map((move) => move.userId);
    await postEntries(tx, now, moves.flatMap(entriesOnFinish));
    await this.notify.execute(tx, moves.map(noticeOnFinish));
    await this.live.toInvestors(tx, userIds, '/cash');
  }
}
