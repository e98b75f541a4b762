import type { CreatePlanRequest } from '@hecang/domain/plan/plan-request.schema';
import { scheduledAfter } from '@hecang/domain/plan/schedule.rules';
import { Injectable } from '@nestjs/common';
import { RunTradeUseCase, type TradeCall } from '../account/run-trade.usecase';
import { Calendar } from '../calendar/calendar';
import { Refusal } from '../platform/http/refusal';
import { acceptTerms } from './accept-terms';
import { PlanChanges } from './plan-changes';
import { findUnendedPlans, insertPlan } from './plan.queries';

const MAX_PLANS = 100;

@Injectable()
export class CreatePlanUseCase {
  constructor(
    private readonly calendar: Calendar,
    private readonly runTrade: RunTradeUseCase,
    private readonly changes: PlanChanges,
  ) {}

  execute(call: TradeCall<CreatePlanRequest>): Promise<string> {
    const { userId, body } = call;
    return this.runTrade.execute('plan', call, async ({ tx, account, now, today }) => {
      if ((await findUnendedPlans(tx, userId)).length >= MAX_PLANS) {
        throw new Refusal('TOO_MANY_PLANS', `最多保留 ${MAX_PLANS} 个定投计划，请先终止不用的`);
      }
      const terms = await acceptTerms(tx, body, { account, now, calendar: this.calendar.trading });
      const dueOn = scheduledAfter(terms, today);
      await this.changes.refreshScreens(tx, [userId]);
      return insertPlan(tx, now, { ...terms, userId, fundCode: body.fundCode, dueOn });
    });
  }
}
