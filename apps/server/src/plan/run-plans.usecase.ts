import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { findAccounts } from '../account/account.queries';
import { Calendar } from '../calendar/calendar';
import type { OrderInstruction } from '../order/fund-order';
import { PlaceOrdersUseCase } from '../order/place-orders.usecase';
import { ChaseTransfersUseCase } from '../payment/chase-transfers.usecase';
import { Clock } from '../platform/clock.port';
import { PlanChanges } from './plan-changes';
import { afterRun } from './run-outcome.rules';
import type { StoredPlan } from './stored-plan';

const instructionFor = (plan: StoredPlan): OrderInstruction => ({
  kind: 'buy',
  parent: { kind: 'plan', id: plan.id },
  userId: plan.userId,
  fundCode: plan.fundCode,
  amount: plan.amount,
  source: plan.source,
  cardId: plan.cardId ?? undefined,
  riskConfirmed: plan.riskConfirmed,
});

/** Places one ordinary order for each plan that is due. */
@Injectable()
export class RunPlansUseCase {
  constructor(
    private readonly clock: Clock,
    private readonly calendar: Calendar,
    private readonly changes: PlanChanges,
    private readonly placeOrders: PlaceOrdersUseCase,
    private readonly chaseTransfers: ChaseTransfersUseCase,
  ) {}

  async execute(date: BusinessDate): Promise<void> {
    const { trading } = this.calendar;
    // A missed run waits for today's morning, by when the missed days' money has arrived.
    if (date !== this.calendar.today() || !trading.isTradingDay(date)) return;

    let debits = 0;
    await this.changes.applyToDue({ kind: 'run', date }, async ({ tx, plans, balances }) => {
      const investors = { balances, accounts: await findAccounts(tx, [...balances.keys()]) };
      const days = { today: date, tradeDate: trading.tradeDateAt(this.clock.now()) };
      const placed = await this.placeOrders.execute(tx, plans.map(instructionFor), investors);
      debits += placed.transferIds.length;
      return placed.results.map((result, at) => afterRun(plans[at] as StoredPlan, result, days));
    });
    if (debits > 0) await this.chaseTransfers.execute('all');
  }
}
