import { alertFault, hasNavToWatch, isAmong } from '@hecang/domain/alert/alert.rules';
import { MAX_ALERTED_FUNDS, type AlertSetting } from '@hecang/domain/alert/alert.schema';
import { Injectable } from '@nestjs/common';
import { lockUser } from '../auth/user.queries';
import { Catalogue } from '../catalogue/catalogue';
import { Database } from '../platform/database/database';
import { Refusal, refuseFault } from '../platform/http/refusal';
import { groupBy } from '../platform/group-by';
import { LiveEvents } from '../platform/live-events';
import { listOwnAlerts, replaceAlerts, type OwnFund } from './alert.queries';
import { findHoldingReturns } from './holding-returns';

/** Replaces an investor's alerts on one fund. An empty list removes them. */
@Injectable()
export class SetAlertsUseCase {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
    private readonly live: LiveEvents,
  ) {}

  async execute(own: OwnFund, wanted: readonly AlertSetting[]): Promise<void> {
    const { userId, fundCode } = own;
    const fund = await this.catalogue.require(userId, fundCode);
    if (!hasNavToWatch(fund))
      throw new Refusal('NO_NAV_TO_WATCH', '货币基金和尚无净值的基金不能设置提醒');
    const { nav, navDate, dayChange } = fund;

    await this.db.transaction(async (tx) => {
      await lockUser(tx, userId);
      const byFund = groupBy(await listOwnAlerts(tx, userId), (alert) => alert.fundCode);
      if (wanted.length > 0 && !byFund.has(fundCode) && byFund.size >= MAX_ALERTED_FUNDS) {
        throw new Refusal('TOO_MANY_ALERTS', `最多为 ${MAX_ALERTED_FUNDS} 只基金设置提醒`);
      }
      const kept = wanted.filter((alert) => isAmong(byFund.get(fundCode) ?? [], alert));
      const added = wanted.filter((alert) => !kept.includes(alert));
      const returnOf = await findHoldingReturns(tx, [own], navDate);
      const reading = { nav, dayChange, holdingReturn: returnOf(own) };
      for (const alert of added) refuseFault('INVALID_THRESHOLD', alertFault(alert, reading));
      await replaceAlerts(tx, own, { kept, added }, navDate);
      await this.live.toInvestors(tx, [userId], '/alerts');
    });
  }
}
