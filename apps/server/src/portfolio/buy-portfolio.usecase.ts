import type { BuyPortfolioRequest } from '@hecang/domain/portfolio/portfolio-trade.schema';
import { isEmptyStake } from '@hecang/domain/portfolio/stake.rules';
import {
  belowMinimumFault,
  highestRisk,
  offSaleFault,
  splitByWeight,
} from '@hecang/domain/portfolio/weights.rules';
import { Injectable } from '@nestjs/common';
import { RunTradeUseCase, type TradeCall, type Trader } from '../account/run-trade.usecase';
import { requireCash } from '../ledger/require-cash';
import { chooseCard, requireCardLimit } from '../payment/choose-card';
import { refuseFault } from '../platform/http/refusal';
import { recordConfirmedRisk, setFollowedVersions, startFollowing } from './follow.queries';
import { onlyTrade, PlaceTradesUseCase } from './place-trades.usecase';
import { holdVersion } from './portfolio.queries';
import { requirePortfolio } from './require-portfolio';
import { Stakes } from './stakes';
import type { LegOrder } from './trade.rules';
import { loadWeightedFunds, type WeightedFund } from './weighted-funds';

/** For the whole amount: a leg's own refusal would quote what the earlier legs had left. */
async function requireMeans(
  { tx, account, balances, today }: Trader,
  { source, cardId, amount }: BuyPortfolioRequest,
): Promise<void> {
  if (source === 'cash') requireCash(balances, amount);
  else requireCardLimit(await chooseCard(tx, account.userId, today, cardId), amount);
}

function ordersFor(funds: readonly WeightedFund[], request: BuyPortfolioRequest): LegOrder[] {
  const { source, cardId, riskConfirmed } = request;
  const shared = { kind: 'buy', source, cardId, riskConfirmed } as const;
  return splitByWeight(request.amount, funds).map(({ code, name, share }) => ({
    ...shared,
    fundCode: code,
    fundName: name,
    amount: share,
  }));
}

/** Buys the latest version and follows the portfolio. Units held already stay at their version. */
@Injectable()
export class BuyPortfolioUseCase {
  constructor(
    private readonly runTrade: RunTradeUseCase,
    private readonly stakes: Stakes,
    private readonly placeTrades: PlaceTradesUseCase,
  ) {}

  execute(portfolioId: string, call: TradeCall<BuyPortfolioRequest>): Promise<string> {
    const { userId, body } = call;
    return this.runTrade.execute(`buyPortfolio:${portfolioId}`, call, async (trader) => {
      const { tx, today } = trader;
      await holdVersion(tx, portfolioId);
      const portfolio = await requirePortfolio(tx, portfolioId, body.version);
      refuseFault('PORTFOLIO_OFF_SALE', offSaleFault(portfolio));
      refuseFault('BELOW_MINIMUM', belowMinimumFault(portfolio, body.amount));
      await requireMeans(trader, body);

      const funds = (await loadWeightedFunds(tx, [portfolio], today))(portfolio);
      const trade = { userId, portfolioId, kind: 'buy', version: portfolio.version } as const;
      await startFollowing(tx, trade);
      if (isEmptyStake(await this.stakes.read(tx, trade))) await setFollowedVersions(tx, [trade]);
      if (body.riskConfirmed) await recordConfirmedRisk(tx, trade, highestRisk(funds));
      const draft = { ...trade, orders: ordersFor(funds, body) };
      return onlyTrade(await this.placeTrades.execute(tx, [draft]));
    });
  }
}
