import { Inject, Injectable } from '@nestjs/common';
import { lockInvestor } from '../ledger/ledger.queries';
import { NoticeDelivery } from '../notification/notice-delivery';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { LiveEvents } from '../platform/live-events';
import { SETTINGS, type Settings } from '../platform/settings';
import { findAccount } from './account.queries';
import { requireOpen } from './account.rules';

export const CARDS_LINK = '/profile/cards';

export interface SecurityNews {
  title: string;
  /** What happened, as a sentence without its full stop. */
  what: string;
  link?: string;
  /** The number that the account has just left, which is told as well. */
  formerMobile?: string;
}

/** Changes that a thief would make. The investor hears of each one, whatever their settings. */
@Injectable()
export class SecurityChanges {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveEvents,
    private readonly notify: NotifyUseCase,
    private readonly delivery: NoticeDelivery,
  ) {}

  /** Runs `change` on an open account, under the investor's lock. */
  apply(
    userId: string,
    change: (tx: Transaction, now: Date) => Promise<SecurityNews>,
  ): Promise<void> {
    return this.db.transaction(async (tx) => {
      await lockInvestor(tx, userId);
      requireOpen(await findAccount(tx, userId));
      await this.tell(tx, userId, await change(tx, this.clock.now()));
    });
  }

  async tell(tx: Transaction, userId: string, news: SecurityNews): Promise<void> {
    const { title, what, link = '/profile/security', formerMobile } = news;
    const body = `${what}。如非本人操作，请立即致电 ${this.settings.HOTLINE}。`;
    await this.notify.execute(tx, [{ userId, topic: 'account', title, body, link }]);
    if (formerMobile) await this.delivery.sendTexts(tx, [{ mobile: formerMobile, title, body }]);
    await this.live.toInvestors(tx, [userId], '/');
  }
}
