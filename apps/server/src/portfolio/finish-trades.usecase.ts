import { Injectable } from '@nestjs/common';
import { NotifyUseCase } from '../notification/notify.usecase';
import type { FundOrder } from '../order/fund-order';
import { OrdersFinishedEvent } from '../order/orders-finished.event';
import type { Transaction } from '../platform/database/sql';
import { LiveEvents } from '../platform/live-events';
import { setFollowedVersions } from './follow.queries';
import { OWN_PORTFOLIOS_PATH } from './follows';
import { tradeEndedNotice } from './portfolio-notice.rules';
import { findLegFigures, findTrades } from './trade.queries';
import { withLegs } from './trade.rules';

/** Announces a trade when its last leg ends. A rebalance that fell short can be followed again. */
@Injectable()
export class FinishTradesUseCase {
  constructor(
    private readonly live: LiveEvents,
    private readonly notify: NotifyUseCase,
    ordersFinished: OrdersFinishedEvent,
  ) {
    ordersFinished.listen((tx, orders) => this.execute(tx, orders));
  }

  async execute(tx: Transaction, orders: readonly FundOrder[]): Promise<void> {
    const legs = orders.filter((order) => order.kind === 'portfolio');
    if (legs.length === 0) return;
    const ids = [...new Set(legs.flatMap((leg) => leg.parentId ?? []))];
    const ended = withLegs(await findTrades(tx, ids), await findLegFigures(tx, ids)).filter(
      ({ status }) => status !== 'submitted' && status !== 'confirmed',
    );
    const undone = ended.flatMap(({ status, fromVersion, ...trade }) =>
      fromVersion === null || status === 'settled' ? [] : [{ ...trade, version: fromVersion }],
    );
    const through = ended.filter(({ status }) => status === 'settled' || status === 'partial');
    const userIds = legs.map((leg) => leg.userId);
    await setFollowedVersions(tx, undone);
    await this.notify.execute(tx, through.map(tradeEndedNotice));
    await this.live.toInvestors(tx, userIds, OWN_PORTFOLIOS_PATH);
  }
}
