import { bandsOf, purchaseFault } from '@hecang/domain/deposit/deposit.rules';
import type { BuyFixedIncomeRequest } from '@hecang/domain/deposit/fixed-income.schema';
import { Injectable } from '@nestjs/common';
import { RunTradeUseCase, type TradeCall } from '../account/run-trade.usecase';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { addToSold, lockProduct } from './fixed-income.queries';
import { OpenDepositUseCase } from './open-deposit.usecase';

@Injectable()
export class BuyFixedIncomeUseCase {
  constructor(
    private readonly runTrade: RunTradeUseCase,
    private readonly openDeposit: OpenDepositUseCase,
  ) {}

  execute(productId: string, call: TradeCall<BuyFixedIncomeRequest>): Promise<string> {
    const { amount } = call.body;
    return this.runTrade.execute(`buyFixedIncome:${productId}`, call, async (trader) => {
      const product = orNotFound(await lockProduct(trader.tx, productId), '产品');
      const fault = purchaseFault(product, amount);
      if (fault) throw new Refusal(fault.code, fault.reason);
      await addToSold(trader.tx, productId, amount);
      const bands = bandsOf(product.terms);
      const offer = { productId, productName: product.name, riskLevel: product.riskLevel, bands };
      return this.openDeposit.execute(trader, offer, call.body);
    });
  }
}
