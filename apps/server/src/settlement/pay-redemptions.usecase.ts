import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { lockInvestors } from '../ledger/ledger.queries';
import { ChangeOrdersUseCase } from '../order/change-orders.usecase';
import { startPayout } from '../order/order-change.rules';
import { findPayableOrders } from '../order/order.queries';
import { SendTransfersUseCase } from '../payment/send-transfers.usecase';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';

const PAYOUTS_AT_ONCE = 100;

/** Sends the money of confirmed sales to the bank on their settle date. */
@Injectable()
export class PayRedemptionsUseCase {
  constructor(
    private readonly db: Database,
    private readonly changeOrders: ChangeOrdersUseCase,
    private readonly sendTransfers: SendTransfersUseCase,
  ) {}

  async execute(day: BusinessDate): Promise<void> {
    let transferIds: string[];
    do {
      transferIds = await this.db.transaction((tx) => this.recordPayouts(tx, day));
      await this.sendTransfers.execute(transferIds);
    } while (transferIds.length === PAYOUTS_AT_ONCE);
  }

  private async recordPayouts(tx: Transaction, day: BusinessDate): Promise<string[]> {
    const orders = await findPayableOrders(tx, day, PAYOUTS_AT_ONCE);
    const userIds = orders.map((order) => order.userId);
    await lockInvestors(tx, userIds);
    return this.changeOrders.execute(tx, orders.map(startPayout));
  }
}
