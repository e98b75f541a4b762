import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { lockInvestors } from '../ledger/ledger.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { InvestorBatches } from '../platform/investor-batches';
import {
  findDueFollows,
  listDueFollowerIds,
  recordWarnings,
  type DueFollow,
} from './auto-follow.queries';
import { setFollowedVersions } from './follow.queries';
import { heldUpNotice } from './portfolio-notice.rules';
import { rebalanceDraft } from './rebalance-standing.rules';
import { Rebalances } from './rebalances';

const INVESTORS_PER_CHUNK = 200;

/** Follows the versions published before `day`. One that is held up is tried again the next day. */
@Injectable()
export class AutoFollowUseCase {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly rebalances: Rebalances,
    private readonly notify: NotifyUseCase,
  ) {}

  async execute(day: BusinessDate): Promise<void> {
    await this.batches.run(await listDueFollowerIds(this.db, day), {
      name: 'autoFollow',
      chunkSize: INVESTORS_PER_CHUNK,
      apply: (tx, userIds) => this.follow(tx, day, userIds),
    });
  }

  private async follow(tx: Transaction, day: BusinessDate, userIds: string[]): Promise<void> {
    await lockInvestors(tx, userIds);
    const follows = await findDueFollows(tx, day, userIds);
    const standingOf = await this.rebalances.plan(tx, follows);
    const plans = follows.map((follow) => ({ ...follow, ...standingOf(follow), automatic: true }));
    const drafts = plans
      .filter(({ state }) => state === 'due')
      .map((plan) => rebalanceDraft(plan, plan.confirmedRiskLevel ?? undefined));
    const { refused } = await this.rebalances.place(tx, drafts);

    const withNoUnits = plans.filter(({ state }) => state === 'notHeld');
    await setFollowedVersions(tx, withNoUnits);
    await this.warn(tx, [
      ...plans.flatMap((plan) => (plan.waitsFor ? [{ ...plan, reason: plan.waitsFor }] : [])),
      ...[...refused].map(([draft, { message }]) => ({ ...draft, reason: message })),
    ]);
  }

  private async warn(tx: Transaction, heldUp: (DueFollow & { reason: string })[]): Promise<void> {
    const warnings = heldUp
      .map((follow) => ({ ...follow, ...heldUpNotice(follow, follow.reason) }))
      .filter(({ body, lastWarning }) => body !== lastWarning);
    await recordWarnings(tx, warnings);
    await this.notify.execute(tx, warnings);
  }
}
