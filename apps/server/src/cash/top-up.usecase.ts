import type { TopUpRequest } from '@hecang/domain/cash/cash.schema';
import { Injectable } from '@nestjs/common';
import { RunTradeUseCase, type TradeCall } from '../account/run-trade.usecase';
import { chooseCard, requireCardLimit } from '../payment/choose-card';
import { insertTransfers } from '../payment/transfer.queries';
import { insertMove } from './cash-move.queries';

@Injectable()
export class TopUpUseCase {
  constructor(private readonly runTrade: RunTradeUseCase) {}

  execute(call: TradeCall<TopUpRequest>): Promise<string> {
    const { userId, body } = call;
    return this.runTrade.execute('topUp', call, async ({ tx, now, today }) => {
      const card = await chooseCard(tx, userId, today, body.cardId);
      requireCardLimit(card, body.amount);
      const payment = { userId, cardId: card.id, amount: body.amount };
      const id = await insertMove(tx, now, {
        ...payment,
        kind: 'topUp',
        status: 'pending',
        arrivalDate: today,
      });
      const transfer = { ...payment, purpose: 'topUp', subjectId: id } as const;
      return { id, transferIds: await insertTransfers(tx, now, [transfer]) };
    });
  }
}
