import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { findPlanFunds } from './find-plan-funds';
import { PlanChanges } from './plan-changes';
import { checkResumeRule } from './resume-check.rules';

@Injectable()
export class CheckResumeRulesUseCase {
  constructor(
    private readonly calendar: Calendar,
    private readonly changes: PlanChanges,
  ) {}

  execute(date: BusinessDate): Promise<void> {
    const close = { date, today: this.calendar.today(), calendar: this.calendar.trading };
    return this.changes.applyToDue({ kind: 'resumeCheck', date }, async ({ tx, plans }) => {
      const fundOf = await findPlanFunds(tx, plans, date);
      return plans.flatMap((plan) => checkResumeRule(plan, fundOf(plan), close) ?? []);
    });
  }
}
