import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { lockInvestors } from '../ledger/ledger.queries';
import { ChangeOrdersUseCase } from '../order/change-orders.usecase';
import { startPayout } from '../order/order-change.rules';
import { findPayableOrders, listPayees } from '../order/order.queries';
import { SendTransfersUseCase } from '../payment/send-transfers.usecase';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { InvestorBatches } from '../platform/investor-batches';

/** A chunk's payouts go to the bank all at once. */
const PAYEES_PER_CHUNK = 50;

/** Sends the money of confirmed sales to the bank on their settle date. */
@Injectable()
export class PayRedemptionsUseCase {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly changeOrders: ChangeOrdersUseCase,
    private readonly sendTransfers: SendTransfersUseCase,
  ) {}

  async execute(day: BusinessDate): Promise<void> {
    await this.batches.run(await listPayees(this.db, day), {
      name: 'redemptions',
      chunkSize: PAYEES_PER_CHUNK,
      apply: (tx, userIds) => this.recordPayouts(tx, day, userIds),
      afterCommit: (transferIds) => this.sendTransfers.execute(transferIds),
    });
  }

  private async recordPayouts(
    tx: Transaction,
    day: BusinessDate,
    userIds: string[],
  ): Promise<string[]> {
    await lockInvestors(tx, userIds);
    const orders = await findPayableOrders(tx, day, userIds);
    return this.changeOrders.execute(tx, orders.map(startPayout));
  }
}
