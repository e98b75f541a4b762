import type { RebalanceRequest } from '@hecang/domain/portfolio/portfolio-trade.schema';
import { Injectable } from '@nestjs/common';
import { RunTradeUseCase, type TradeCall } from '../account/run-trade.usecase';
import { Refusal, refuseFault } from '../platform/http/refusal';
import { recordConfirmedRisk } from './follow.queries';
import { onlyTrade } from './place-trades.usecase';
import { rebalanceDraft, riskBought } from './rebalance-standing.rules';
import { Rebalances } from './rebalances';
import { findLatestRebalance } from './trade.queries';

/** Following a version again answers with the trade that followed it. */
@Injectable()
export class FollowRebalanceUseCase {
  constructor(
    private readonly runTrade: RunTradeUseCase,
    private readonly rebalances: Rebalances,
  ) {}

  execute(portfolioId: string, call: TradeCall<RebalanceRequest>): Promise<string> {
    const { userId, body } = call;
    return this.runTrade.execute(`rebalance:${portfolioId}`, call, async ({ tx }) => {
      const plan = await this.rebalances.planOne(tx, { userId, portfolioId }, body.version);
      if (plan.state === 'notHeld') throw new Refusal('PORTFOLIO_NOT_HELD', '您没有持有该组合');
      if (plan.state === 'followed') {
        const earlier = await findLatestRebalance(tx, plan);
        if (earlier) return earlier;
        throw new Refusal('ALREADY_FOLLOWED', '您的持仓已是最新配置，无需调仓');
      }
      refuseFault('REBALANCE_WAITING', plan.waitsFor);

      const confirmedRisk = body.riskConfirmed ? riskBought(plan) : undefined;
      await recordConfirmedRisk(tx, plan, confirmedRisk);
      return onlyTrade(await this.rebalances.place(tx, [rebalanceDraft(plan, confirmedRisk)]));
    });
  }
}
