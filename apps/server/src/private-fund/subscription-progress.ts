import type { Subscription } from '@hecang/domain/private-fund/subscription.schema';
import { Injectable } from '@nestjs/common';
import { lockInvestor, postEntries } from '../ledger/ledger.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { TradingScreens } from '../order/trading-screens';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { orNotFound } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import { progressNotices } from './notice.rules';
import { findSubscription, markFinished } from './subscription.queries';
import { cashEntry, type Ending } from './subscription.rules';

/** What every change to a subscription request shares. */
@Injectable()
export class SubscriptionProgress {
  constructor(
    private readonly clock: Clock,
    private readonly notify: NotifyUseCase,
    private readonly screens: TradingScreens,
    private readonly live: LiveEvents,
  ) {}

  /** The request as it stands once its investor is locked. */
  async lock(tx: Transaction, id: string): Promise<Subscription> {
    const read = async (): Promise<Subscription> =>
      orNotFound(await findSubscription(tx, id), '认购申请');
    await lockInvestor(tx, (await read()).userId);
    return read();
  }

  /** The cash is released first, so that `decide` can spend it on the order. */
  async finish(
    tx: Transaction,
    request: Subscription,
    decide: () => Ending | Promise<Ending>,
  ): Promise<Subscription> {
    const now = this.clock.now();
    await postEntries(tx, now, [cashEntry(request, 'subscriptionReleased')]);
    const finished = await markFinished(tx, request.id, now, await decide());
    await this.announce(tx, finished);
    return finished;
  }

  async announce(tx: Transaction, request: Subscription): Promise<void> {
    await this.notify.execute(tx, progressNotices(request));
    await this.screens.refresh(tx, [request.userId]);
    await this.live.toInvestors(tx, [request.userId], '/hnw/subscriptions');
    await this.live.toStaff(tx, '/staff/hnw/subscriptions');
    await this.live.toStaff(tx, '/staff/queues');
  }
}
