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
import { listOrdersSpanning, saveOrderDates } from '../order/order-dates.queries';
import { TradingScreens } from '../order/trading-screens';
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
    const orders = (await listOrdersSpanning(this.db, newClosures)).filter(
      (order) => unlessUnpublished(() => postponeOrder(calendar, order)) !== null,
    );
    const withdrawals = (await listScheduledWithdrawals(this.db)).filter(
      (withdrawal) => unlessUnpublished(() => postponeWithdrawal(calendar, withdrawal)) !== null,
    );
    return [...new Set([...orders, ...withdrawals].map(({ userId }) => userId))];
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
