import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { TradingCalendar, unlessUnpublished } from '@hecang/domain/calendar/trading-calendar';
import { Injectable } from '@nestjs/common';
import { listClosures } from '../calendar/calendar.queries';
import { withdrawalReference } from '../cash/cash-move.rules';
import { orderReference } from '../cash/earning.rules';
import { prolongEarning } from '../cash/prolong-earning';
import { listScheduledWithdrawals, saveArrivalDates } from '../cash/scheduled-withdrawal.queries';
import { lockInvestors } from '../ledger/ledger.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import {
  listOrdersSpanning,
  listOwnersOfOrdersSpanning,
  saveOrderDates,
} from '../order/order-dates.queries';
import { TradingScreens } from '../order/trading-screens';
import { chunksOf } from '../platform/chunks-of';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { InvestorBatches } from '../platform/investor-batches';
import { forgetNewClosures, listNewClosures } from './new-closure.queries';
import {
  postponedOrderNotice,
  postponedWithdrawalNotice,
  postponeOrder,
  postponeWithdrawal,
} from './postponement.rules';

const OWNERS_PER_READ = 1_000;

interface CalendarChange {
  calendar: TradingCalendar;
  newClosures: BusinessDate[];
}

/** Moves open orders and withdrawals past the closures that were added after they were dated. */
@Injectable()
export class PostponeTradesUseCase {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly notify: NotifyUseCase,
    private readonly screens: TradingScreens,
  ) {}

  async execute(): Promise<void> {
    const newClosures = await listNewClosures(this.db);
    if (newClosures.length === 0) return;
    // This server's own calendar may not have heard of them yet.
    const calendar = new TradingCalendar((await listClosures(this.db)).map(({ date }) => date));
    const change = { calendar, newClosures };
    const affected = await this.listAffected(change);
    if (affected.length === 0) return forgetNewClosures(this.db, newClosures);
    await this.batches.run(affected, {
      name: 'postponements',
      apply: (tx, userIds) => this.postpone(tx, userIds, change),
    });
  }

  /** A date that moves past the calendar's end counts too, which sets its investor aside. */
  private async listAffected({ calendar, newClosures }: CalendarChange): Promise<string[]> {
    const affected = new Set<string>();
    const owners = await listOwnersOfOrdersSpanning(this.db, newClosures);
    for (const userIds of chunksOf(owners, OWNERS_PER_READ)) {
      for (const order of await listOrdersSpanning(this.db, newClosures, userIds)) {
        if (unlessUnpublished(() => postponeOrder(calendar, order)) !== null) {
          affected.add(order.userId);
        }
      }
    }
    for (const withdrawal of await listScheduledWithdrawals(this.db)) {
      if (unlessUnpublished(() => postponeWithdrawal(calendar, withdrawal)) !== null) {
        affected.add(withdrawal.userId);
      }
    }
    return [...affected];
  }

  private async postpone(
    tx: Transaction,
    userIds: string[],
    { calendar, newClosures }: CalendarChange,
  ): Promise<void> {
    await lockInvestors(tx, userIds);
    const orders = (await listOrdersSpanning(tx, newClosures, userIds)).flatMap(
      (order) => postponeOrder(calendar, order) ?? [],
    );
    const withdrawals = (await listScheduledWithdrawals(tx, userIds)).flatMap(
      (withdrawal) => postponeWithdrawal(calendar, withdrawal) ?? [],
    );
    const stops = new Map([
      ...orders.map(({ id, tradeDate }) => [orderReference(id), tradeDate] as const),
      ...withdrawals.map(({ id, arrivalDate }) => [withdrawalReference(id), arrivalDate] as const),
    ]);
    await saveOrderDates(tx, orders);
    await saveArrivalDates(tx, withdrawals);
    await prolongEarning(tx, userIds, stops);
    await this.notify.execute(tx, [
      ...orders.map(postponedOrderNotice),
      ...withdrawals.map(postponedWithdrawalNotice),
    ]);
    await this.screens.refresh(tx, userIds);
  }
}
