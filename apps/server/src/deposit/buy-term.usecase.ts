import { TERM_PRODUCT } from '@hecang/domain/deposit/deposit.rules';
import type { BuyTermRequest } from '@hecang/domain/deposit/deposit.schema';
import { Injectable } from '@nestjs/common';
import { RunTradeUseCase, type TradeCall } from '../account/run-trade.usecase';
import { OpenDepositUseCase } from './open-deposit.usecase';
import { listTermRates } from './term-rate.queries';

@Injectable()
export class BuyTermUseCase {
  constructor(
    private readonly runTrade: RunTradeUseCase,
    private readonly openDeposit: OpenDepositUseCase,
  ) {}

  execute(call: TradeCall<BuyTermRequest>): Promise<string> {
    const { name: productName, riskLevel } = TERM_PRODUCT;
    return this.runTrade.execute('buyTerm', call, async (trader) => {
      const bands = await listTermRates(trader.tx);
      const offer = { productId: null, productName, riskLevel, bands };
      return this.openDeposit.execute(trader, offer, call.body);
    });
  }
}
