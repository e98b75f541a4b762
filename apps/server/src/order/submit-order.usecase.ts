import type { PlaceOrderRequest } from '@hecang/domain/order/order-request.schema';
import { Injectable } from '@nestjs/common';
import { RunTradeUseCase, type TradeCall } from '../account/run-trade.usecase';
import { PlaceOrdersUseCase } from './place-orders.usecase';

/** An investor's own order: a batch of one. */
@Injectable()
export class SubmitOrderUseCase {
  constructor(
    private readonly runTrade: RunTradeUseCase,
    private readonly placeOrders: PlaceOrdersUseCase,
  ) {}

  execute(call: TradeCall<PlaceOrderRequest>): Promise<string> {
    const { userId, body } = call;
    return this.runTrade.execute('order', call, async ({ tx, account, balances }) => {
      const { results, transferIds } = await this.placeOrders.execute(tx, [{ ...body, userId }], {
        accounts: new Map([[userId, account]]),
        balances: new Map([[userId, balances]]),
      });
      const [result] = results;
      if (typeof result !== 'string') throw result;
      return { id: result, transferIds };
    });
  }
}
