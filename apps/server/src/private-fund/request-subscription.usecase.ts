import {
  deadlinesFrom,
  subscriptionMinimumFault,
} from '@hecang/domain/private-fund/subscription.rules';
import type { SubscriptionRequest } from '@hecang/domain/private-fund/subscription.schema';
import { Injectable } from '@nestjs/common';
import { RunTradeUseCase, type TradeCall, type Trader } from '../account/run-trade.usecase';
import { Calendar } from '../calendar/calendar';
import { postEntries } from '../ledger/ledger.queries';
import { acceptOrder } from '../order/accept-order.rules';
import { fundToBuy } from '../order/accept-purchase.rules';
import { openOrderDesk } from '../order/order-desk';
import { Refusal, refuseFault } from '../platform/http/refusal';
import { SubscriptionProgress } from './subscription-progress';
import { insertSubscription } from './subscription.queries';
import { cashEntry, orderFor, type SubscriptionTerms } from './subscription.rules';

@Injectable()
export class RequestSubscriptionUseCase {
  constructor(
    private readonly calendar: Calendar,
    private readonly runTrade: RunTradeUseCase,
    private readonly progress: SubscriptionProgress,
  ) {}

  execute(call: TradeCall<SubscriptionRequest>): Promise<string> {
    const { fundCode, amount, riskConfirmed = false } = call.body;
    const terms = { userId: call.userId, fundCode, amount, riskConfirmed };
    return this.runTrade.execute('privateSubscription', call, async (trader) => {
      const { tx, now } = trader;
      const checked = await this.checkAsOrder(trader, terms);
      const request = await insertSubscription(tx, now, { ...checked, ...deadlinesFrom(now) });
      await postEntries(tx, now, [cashEntry(request, 'subscriptionFrozen')]);
      await this.progress.announce(tx, request);
      return { id: request.id };
    });
  }

  /** No cash is frozen for an order that would be refused today. Nothing is stored here. */
  private async checkAsOrder(
    { tx, account, balances, now }: Trader,
    terms: SubscriptionTerms,
  ): Promise<SubscriptionTerms> {
    const order = orderFor(terms);
    const desk = await openOrderDesk(tx, [order], {
      accounts: new Map([[terms.userId, account]]),
      balances: new Map([[terms.userId, balances]]),
      calendar: this.calendar.trading,
      now,
    });
    const fund = fundToBuy(desk, account, terms.fundCode);
    if (fund.type !== 'private') throw new Refusal('NOT_PRIVATE', '该基金无需申请，可直接买入');
    refuseFault('BELOW_MINIMUM', subscriptionMinimumFault(fund, terms.amount));
    const { riskConfirmed = false } = acceptOrder(desk, order);
    return { ...terms, riskConfirmed };
  }
}
