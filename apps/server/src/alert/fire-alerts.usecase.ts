import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { listDistributions } from '../catalogue/history.queries';
import { describeDays } from '../catalogue/history.rules';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import { InvestorBatches } from '../platform/investor-batches';
import { LiveEvents } from '../platform/live-events';
import {
  listNavsSinceChecked,
  listOwnersOfUncheckedAlerts,
  lockUncheckedAlerts,
  updateAlerts,
} from './alert.queries';
import { checkAlert } from './alert.rules';
import { findHoldingReturns } from './holding-returns';

/** An alert remembers the last NAV that it saw, so a repeated close fires nothing twice. */
@Injectable()
export class FireAlertsUseCase {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly notify: NotifyUseCase,
    private readonly live: LiveEvents,
  ) {}

  async execute(date: BusinessDate): Promise<void> {
    await this.batches.run(await listOwnersOfUncheckedAlerts(this.db, date), {
      name: 'alerts',
      apply: (tx, userIds) => this.check(tx, date, userIds),
    });
  }

  private async check(tx: Transaction, date: BusinessDate, owners: string[]): Promise<void> {
    const alerts = await lockUncheckedAlerts(tx, date, owners);
    const codeOf = (row: { fundCode: string }): string => row.fundCode;
    const navs = groupBy(await listNavsSinceChecked(tx, alerts, date), codeOf);
    const distributions = groupBy(await listDistributions(tx, [...navs.keys()]), codeOf);
    const targets = alerts.filter((alert) => alert.kind === 'targetReturn');
    const returnOf = await findHoldingReturns(tx, targets, date);

    const results = alerts.map((alert) => {
      const events = distributions.get(alert.fundCode) ?? [];
      const days = describeDays(alert.fundType, navs.get(alert.fundCode) ?? [], events);
      const readings = days.map((day) => ({ ...day, holdingReturn: returnOf(alert) }));
      return checkAlert(alert, readings, events);
    });
    const checked = results.map((result) => result.alert);
    const notices = results.flatMap((result) => result.notice ?? []);
    const userIds = notices.map((notice) => notice.userId);
    await updateAlerts(tx, checked);
    await this.notify.execute(tx, notices);
    await this.live.toInvestors(tx, userIds, '/alerts');
  }
}
