import { addDays, dateOf, timeOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { dayText } from '@hecang/domain/calendar/date-text';
import { sum, yuan } from '@hecang/domain/number/decimal';
import { Injectable } from '@nestjs/common';
import type Big from 'big.js';
import { Calendar } from '../calendar/calendar';
import { lockInvestors } from '../ledger/ledger.queries';
import type { NewNotice } from '../notification/notice.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import { InvestorBatches } from '../platform/investor-batches';
import { findDuePlans } from './due-plan.queries';
import { findArrivingCash, listUncheckedInvestors, markCashChecked } from './shortfall.queries';
import { noticeAbout, type StoredPlan } from './stored-plan';

const EVENING = '20:00';

/** One notice for all of an investor's plans, since they draw on the same cash. */
function warningsFor(plans: readonly StoredPlan[], cash: Big, runDay: BusinessDate): NewNotice[] {
  const needed = sum(plans.map((plan) => plan.amount));
  const last = plans.at(-1);
  if (!last || cash.gte(needed)) return [];
  const subject = plans.length > 1 ? `您的 ${plans.length} 个定投` : `${last.fundName}的定投`;
  const body = `${subject}将在 ${dayText(runDay)}早上扣款 ${yuan(needed)}，活钱仓还差 ${yuan(needed.minus(cash))}，请在今晚充值`;
  return [noticeAbout(last, { title: '明天定投，活钱仓余额不足', body })];
}

/** Looks once at each cash plan on the evening before its run, be that a trading day or not. */
@Injectable()
export class WarnOfShortfallsUseCase {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly clock: Clock,
    private readonly calendar: Calendar,
    private readonly notify: NotifyUseCase,
  ) {}

  async execute(): Promise<void> {
    const [now, { trading }] = [this.clock.now(), this.calendar];
    const tomorrow = addDays(dateOf(now), 1);
    const opensTomorrow = tomorrow <= trading.lastKnownDate && trading.isTradingDay(tomorrow);
    if (timeOf(now) < EVENING || !opensTomorrow) return;
    await this.batches.run(await listUncheckedInvestors(this.db, tomorrow), {
      name: 'planShortfalls',
      apply: (tx, userIds) => this.warn(tx, userIds, tomorrow),
    });
  }

  private async warn(tx: Transaction, userIds: string[], date: BusinessDate): Promise<void> {
    const balances = await lockInvestors(tx, userIds);
    const arriving = await findArrivingCash(tx, userIds, date);
    const due = await findDuePlans(tx, { kind: 'run', date }, userIds);
    const fromCash = due.filter((plan) => plan.source === 'cash');
    const planIds = fromCash.map((plan) => plan.id);
    const notices = [...groupBy(fromCash, (plan) => plan.userId)].flatMap(([userId, plans]) =>
      warningsFor(plans, sum([balances.get(userId)?.cash ?? 0, arriving.get(userId) ?? 0]), date),
    );
    await markCashChecked(tx, planIds);
    await this.notify.execute(tx, notices);
  }
}
