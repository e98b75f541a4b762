import type { PlaceOrderRequest } from '@hecang/domain/order/order-request.schema';
import { Injectable } from '@nestjs/common';
import { RunTradeUseCase, type BulkTrade, type TradeCall } from '../account/run-trade.usecase';
import { Refusal } from '../platform/http/refusal';
import { PlaceOrdersUseCase } from './place-orders.usecase';

/** Investors' own orders. Those that arrive together are placed as one batch. */
@Injectable()
export class SubmitOrderUseCase {
  readonly execute: (call: TradeCall<PlaceOrderRequest>) => Promise<string>;

  constructor(
    runTrade: RunTradeUseCase,
    private readonly placeOrders: PlaceOrdersUseCase,
  ) {
    this.execute = runTrade.inBulk('order', this.place);
  }

  private readonly place: BulkTrade<PlaceOrderRequest> = async (tx, calls, investors) => {
    const instructions = calls.map(({ userId, body }) => ({ ...body, userId }));
    const { results, transferIds } = await this.placeOrders.execute(tx, instructions, investors);
    return results.map((result, index) => {
      if (result instanceof Refusal) return result;
      const order = instructions[index];
      const byCard = order?.kind === 'buy' && order.source === 'bank';
      return { id: result, transferIds: byCard ? transferIds.splice(0, 1) : [] };
    });
  };
}
