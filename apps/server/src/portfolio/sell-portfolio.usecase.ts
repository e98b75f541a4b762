import { planSale } from '@hecang/domain/portfolio/moves.rules';
import type { SellPortfolioRequest } from '@hecang/domain/portfolio/portfolio-trade.schema';
import { Injectable } from '@nestjs/common';
import { RunTradeUseCase, type TradeCall } from '../account/run-trade.usecase';
import { Refusal } from '../platform/http/refusal';
import { onlyTrade, PlaceTradesUseCase } from './place-trades.usecase';
import { requirePortfolio } from './require-portfolio';
import { Stakes } from './stakes';
import { redemptionOf, type TradeDraft } from './trade.rules';

@Injectable()
export class SellPortfolioUseCase {
  constructor(
    private readonly runTrade: RunTradeUseCase,
    private readonly stakes: Stakes,
    private readonly placeTrades: PlaceTradesUseCase,
  ) {}

  execute(portfolioId: string, call: TradeCall<SellPortfolioRequest>): Promise<string> {
    const { ratio } = call.body;
    const key = { userId: call.userId, portfolioId };
    return this.runTrade.execute(`sellPortfolio:${portfolioId}`, call, async ({ tx }) => {
      const { version } = await requirePortfolio(tx, portfolioId);
      const { moves, note } = planSale((await this.stakes.read(tx, key)).legs, ratio);
      if (moves.length === 0) throw new Refusal('INSUFFICIENT_UNITS', '该组合暂无可卖份额');
      const orders = moves.map((move) => redemptionOf(move, call.body));
      const draft: TradeDraft = { ...key, kind: 'sell', version, ratio, note, orders };
      return onlyTrade(await this.placeTrades.execute(tx, [draft]));
    });
  }
}
