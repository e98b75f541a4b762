import { dateOf } from '@hecang/domain/calendar/business-date';
import type { EditPlanRequest } from '@hecang/domain/plan/plan-request.schema';
import { isSameSchedule, scheduledAfter } from '@hecang/domain/plan/schedule.rules';
import { Injectable } from '@nestjs/common';
import { findAccount } from '../account/account.queries';
import { requireOpen } from '../account/account.rules';
import { CheckTradeProofUseCase } from '../account/check-trade-proof.usecase';
import { Calendar } from '../calendar/calendar';
import { Clock } from '../platform/clock.port';
import { acceptTerms } from './accept-terms';
import { PlanChanges } from './plan-changes';
import { deleteSkipsAfter } from './plan-run.queries';

/** The next run keeps its date, unless the schedule changes: that starts afresh from tomorrow. */
@Injectable()
export class EditPlanUseCase {
  constructor(
    private readonly clock: Clock,
    private readonly calendar: Calendar,
    private readonly checkProof: CheckTradeProofUseCase,
    private readonly changes: PlanChanges,
  ) {}

  async execute(userId: string, id: string, request: EditPlanRequest): Promise<void> {
    const { tradePassword, ...wanted } = request;
    await this.checkProof.execute(userId, { tradePassword });
    await this.changes.applyToOne(userId, id, async (plan, tx) => {
      const account = requireOpen(await findAccount(tx, userId));
      const known = { account, now: this.clock.now(), calendar: this.calendar.trading };
      const terms = await acceptTerms(tx, { ...wanted, fundCode: plan.fundCode }, known);
      if (isSameSchedule(plan, terms)) return { plan: { ...plan, ...terms } };
      const today = dateOf(known.now);
      await deleteSkipsAfter(tx, id, today);
      return { plan: { ...plan, ...terms, dueOn: scheduledAfter(terms, today) } };
    });
  }
}
