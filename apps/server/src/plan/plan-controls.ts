import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { reasonNoThreshold, resumeDateFault } from '@hecang/domain/plan/pause.rules';
import type { ResumeRuleRequest } from '@hecang/domain/plan/plan-request.schema';
import { scheduledAfter } from '@hecang/domain/plan/schedule.rules';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Refusal, refuseFault } from '../platform/http/refusal';
import { findPlanFunds } from './find-plan-funds';
import { PlanChanges } from './plan-changes';
import { ended, paused, resumed } from './plan-status.rules';
import { withNextRun } from './stored-plan';

/** What an investor can do to a plan without the trade password. */
@Injectable()
export class PlanControls {
  constructor(
    private readonly calendar: Calendar,
    private readonly changes: PlanChanges,
  ) {}

  skip(userId: string, id: string, date: BusinessDate): Promise<void> {
    return this.changes.applyToOne(userId, id, (plan) => {
      if (withNextRun(this.calendar.trading, plan).nextRun !== date) {
        throw new Refusal('NOT_THE_NEXT_RUN', '只能跳过即将扣款的一期，请查看最新的扣款日', 409);
      }
      const dueOn = scheduledAfter(plan, date);
      return { plan: { ...plan, dueOn }, run: { date, outcome: 'skipped' } };
    });
  }

  /** Also gives a paused plan another rule. */
  pause(userId: string, id: string, resumeRule: ResumeRuleRequest): Promise<void> {
    return this.changes.applyToOne(userId, id, async (before, tx) => {
      const today = this.calendar.today();
      const plan = paused(before, today);
      if (resumeRule.type === 'manual') return { plan };
      if (resumeRule.type === 'date') {
        refuseFault('INVALID_RESUME_RULE', resumeDateFault(resumeRule.value, today));
        return { plan: { ...plan, resumeRule } };
      }
      const fund = (await findPlanFunds(tx, [plan], today))(plan);
      refuseFault('INVALID_RESUME_RULE', reasonNoThreshold(fund));
      return { plan: { ...plan, resumeRule, thresholdAsOf: fund.navDate } };
    });
  }

  resume(userId: string, id: string): Promise<void> {
    return this.changes.applyToOne(userId, id, (plan) => {
      if (plan.status === 'active') return { plan };
      return { plan: resumed(this.calendar.trading, plan, this.calendar.today()) };
    });
  }

  end(userId: string, id: string): Promise<void> {
    return this.changes.applyToOne(userId, id, (plan) => ({ plan: ended(plan) }));
  }
}
