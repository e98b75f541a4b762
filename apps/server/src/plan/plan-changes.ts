import { Injectable } from '@nestjs/common';
import { lockInvestor, lockInvestors } from '../ledger/ledger.queries';
import type { Balances } from '../ledger/ledger.rules';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { InvestorBatches } from '../platform/investor-batches';
import { LiveEvents } from '../platform/live-events';
import { findDuePlans, listInvestorsDue, type DueWork } from './due-plan.queries';
import { insertRuns } from './plan-run.queries';
import { findPlan, updatePlans } from './plan.queries';
import { noticeAbout, type PlanChange, type StoredPlan } from './stored-plan';

export interface DueChunk {
  tx: Transaction;
  plans: StoredPlan[];
  balances: Map<string, Balances>;
}

/** Every change to a plan is decided and written here, under its investor's lock. */
@Injectable()
export class PlanChanges {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly notify: NotifyUseCase,
    private readonly live: LiveEvents,
  ) {}

  /** For a plan's own investor. */
  applyToOne(
    userId: string,
    id: string,
    decide: (plan: StoredPlan, tx: Transaction) => PlanChange | Promise<PlanChange>,
  ): Promise<void> {
    return this.db.transaction(async (tx) => {
      await lockInvestor(tx, userId);
      const plan = orNotFound(await findPlan(tx, userId, id), '定投计划');
      if (plan.status === 'ended') throw new Refusal('PLAN_ENDED', '该定投计划已终止', 409);
      await this.save(tx, [await decide(plan, tx)]);
    });
  }

  /** Each chunk commits whole, so the work can be repeated, or killed and begun again. */
  async applyToDue(
    work: DueWork,
    decide: (chunk: DueChunk) => Promise<PlanChange[]>,
  ): Promise<void> {
    await this.batches.run(await listInvestorsDue(this.db, work), {
      name: 'plans',
      apply: async (tx, userIds) => {
        const balances = await lockInvestors(tx, userIds);
        const plans = await findDuePlans(tx, work, userIds);
        await this.save(tx, await decide({ tx, plans, balances }));
      },
    });
  }

  /** For a caller that holds the locks. */
  async save(tx: Transaction, changes: readonly PlanChange[]): Promise<void> {
    if (changes.length === 0) return;
    const plans = changes.map(({ plan }) => plan);
    const userIds = plans.map((plan) => plan.userId);
    const runs = changes.flatMap(({ plan, run }) =>
      run ? { planId: plan.id, amount: plan.amount, ...run } : [],
    );
    const told = changes.flatMap(({ plan, notices = [] }) =>
      notices.map((words) => noticeAbout(plan, words)),
    );
    await updatePlans(tx, plans);
    await insertRuns(tx, runs);
    await this.notify.execute(tx, told);
    await this.refreshScreens(tx, userIds);
  }

  refreshScreens(tx: Transaction, userIds: readonly string[]): Promise<void> {
    return this.live.toInvestors(tx, userIds, '/plans');
  }
}
