import { Injectable } from '@nestjs/common';
import type { Transfer, TransferPurpose } from '../payment/transfer.queries';
import { TransfersResolvedEvent } from '../payment/transfers-resolved.event';
import type { Transaction } from '../platform/database/sql';
import { ChangeOrdersUseCase } from './change-orders.usecase';
import { applyBankAnswer } from './order-change.rules';
import { findFundOrders } from './order.queries';

const ORDER_PURPOSES: readonly TransferPurpose[] = ['buy', 'refund', 'redemption'];

/** Moves orders on when the bank answers, within their request or long after it. */
@Injectable()
export class ApplyBankAnswersUseCase {
  constructor(
    private readonly changeOrders: ChangeOrdersUseCase,
    transfersResolved: TransfersResolvedEvent,
  ) {
    transfersResolved.listen((tx, transfers) => this.execute(tx, transfers));
  }

  async execute(tx: Transaction, transfers: readonly Transfer[]): Promise<void> {
    const ours = transfers.filter(({ purpose }) => ORDER_PURPOSES.includes(purpose));
    if (ours.length === 0) return;
    const answers = new Map(ours.map((transfer) => [transfer.subjectId, transfer]));
    const orders = await findFundOrders(tx, [...answers.keys()]);
    const changes = orders.map((order) =>
      applyBankAnswer(order, answers.get(order.id) as Transfer),
    );
    await this.changeOrders.execute(tx, changes);
  }
}
