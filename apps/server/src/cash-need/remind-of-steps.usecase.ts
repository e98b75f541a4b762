import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { monthDay } from '@hecang/domain/calendar/date-text';
import type { CashPlan } from '@hecang/domain/cash-need/cash-need.schema';
import { yuan } from '@hecang/domain/number/decimal';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import type { NewNotice } from '../notification/notice.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { InvestorBatches } from '../platform/investor-batches';
import { claimNearNeeds, listOwnersOfNearNeeds, type NoticeSpan } from './cash-need.queries';
import { PlanCashUseCase } from './plan-cash.usecase';

const CHUNK_SIZE = 50;
/** Longer than any holiday with a sale before it. */
const NOTICE_DAYS = 14;

function noticesOf(userId: string, plan: CashPlan, today: BusinessDate): NewNotice[] {
  const actions = plan.steps.filter((step) => 'isDue' in step).filter(({ date }) => date === today);
  if (actions.length === 0) return [];
  const cutOff = actions.find((action) => action.before)?.before;
  const when = cutOff ? `，请在 ${cutOff} 前完成` : '';
  const body = `您计划 ${monthDay(plan.date)}用钱 ${yuan(plan.amount)}，今天有 ${actions.length} 步可以办理${when}。`;
  return [{ userId, topic: 'alert', title: '用钱规划待办', body, link: '/cash-need' }];
}

/** Tells those who follow a plan that one of its steps falls today. */
@Injectable()
export class RemindOfStepsUseCase {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly calendar: Calendar,
    private readonly planCash: PlanCashUseCase,
    private readonly notify: NotifyUseCase,
  ) {}

  async execute(today: BusinessDate): Promise<void> {
    // A morning that is being caught up is too late to act on.
    if (today !== this.calendar.today()) return;
    const span = { today, until: addDays(today, NOTICE_DAYS) };
    await this.batches.run(await listOwnersOfNearNeeds(this.db, span), {
      name: 'cashNeeds',
      chunkSize: CHUNK_SIZE,
      apply: (tx, userIds) => this.remind(tx, span, userIds),
    });
  }

  private async remind(tx: Transaction, span: NoticeSpan, userIds: string[]): Promise<void> {
    const needs = await claimNearNeeds(tx, span, userIds);
    const notices: NewNotice[] = [];
    for (const need of needs) {
      notices.push(...noticesOf(need.userId, await this.planCash.execute(tx, need), span.today));
    }
    await this.notify.execute(tx, notices);
  }
}
