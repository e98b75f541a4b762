import type { PlanDetail } from '@hecang/domain/plan/plan.schema';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { findPlanFunds } from './find-plan-funds';
import { findPaidRuns } from './plan-run.queries';
import { planTotals } from './plan-totals.rules';
import { findPlan } from './plan.queries';
import { withNextRun } from './stored-plan';

@Injectable()
export class ReadPlanUseCase {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
  ) {}

  async execute(userId: string, id: string): Promise<PlanDetail> {
    const plan = orNotFound(await findPlan(this.db, userId, id), '定投计划');
    const fund = (await findPlanFunds(this.db, [plan], this.calendar.today()))(plan);
    const totals = planTotals(await findPaidRuns(this.db, id), fund.splits);
    return { ...withNextRun(this.calendar.trading, plan), ...totals, fund };
  }
}
