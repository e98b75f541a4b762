import { Injectable } from '@nestjs/common';
import { findAccrualDifferences, findCashMoveDifferences } from '../cash/cash-difference.queries';
import { findDepositDifferences } from '../deposit/deposit.queries';
import { findQuotaDifferences } from '../deposit/fixed-income.queries';
import { findHoldingDifferences } from '../holding/holding.queries';
import { findBalanceDifferences } from '../ledger/ledger.queries';
import type { Difference } from '../ledger/ledger.rules';
import { findFrozenUnitDifferences, findOrderDifferences } from '../order/order-difference.queries';
import { findTransferDifferences } from '../payment/transfer.queries';
import { Database } from '../platform/database/database';
import { findHeldMoneyDifferences } from './held-money.queries';

const CHECKS = [
  findBalanceDifferences,
  findTransferDifferences,
  findCashMoveDifferences,
  findAccrualDifferences,
  findHoldingDifferences,
  findFrozenUnitDifferences,
  findOrderDifferences,
  findHeldMoneyDifferences,
  findDepositDifferences,
  findQuotaDifferences,
];

/** Recomputes everything that is stored as a total from the append-only records behind it. */
@Injectable()
export class ReconcileUseCase {
  constructor(private readonly db: Database) {}

  execute(): Promise<Difference[]> {
    return this.db.snapshot(async (tx) => {
      const found: Difference[][] = [];
      for (const check of CHECKS) found.push(await check(tx));
      return found.flat();
    });
  }
}
