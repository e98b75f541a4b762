import { BuyPortfolioUseCase } from '../../../apps/server/src/portfolio/buy-portfolio.usecase';
import { CancelTradeUseCase } from '../../../apps/server/src/portfolio/cancel-trade.usecase';
import { FollowRebalanceUseCase } from '../../../apps/server/src/portfolio/follow-rebalance.usecase';
import { Follows } from '../../../apps/server/src/portfolio/follows';
import { SellPortfolioUseCase } from '../../../apps/server/src/portfolio/sell-portfolio.usecase';
import { Follower } from '../model/follower';
import { ONE, text } from '../model/numbers';
import { share } from '../model/rebalance';
import { confirmsRisk, someAmount } from './whims';

/** Heaviest first, and none with a holding period. */
function someWeights({ dice, world }) {
  const fit = world.funds.filter(({ holdingDays }) => !holdingDays);
  const funds = dice.some(fit, dice.whole(2, 5));
  const parts = funds.map((fund) => ({ fund, weight: BigInt(dice.whole(1, 9)) }));
  const weights = share(ONE, parts)
    .map(({ fund, amount }) => ({ fund, weight: amount }))
    .sort((a, b) => Number(b.weight - a.weight));
  const components = weights.map(({ fund, weight }) => ({
    fundCode: fund.code,
    weight: text(weight, 4),
  }));
  return { weights, components };
}

async function launch(admin, { components }) {
  const adviser = await admin.post('/staff/institutions', {
    name: '模拟投顾',
    introduction: '持牌机构',
  });
  const terms = { name: '模拟组合', description: '股债搭配', minAmount: '100', onSale: true };
  return (
    await admin.post('/staff/portfolios', { ...terms, institutionId: adviser.id, components })
  ).id;
}

export function publishVersion(person) {
  const { portfolio, today } = person.world;
  const { weights, components } = someWeights(person);
  const body = { version: portfolio.version + 1, reason: '再平衡', components };
  return {
    body,
    sendOnce: ({ admin }) =>
      portfolio.id
        ? admin.post(`/staff/portfolios/${portfolio.id}/versions`, body)
        : launch(admin, body),
    model: () => Object.assign(portfolio, { version: body.version, weights, publishedOn: today }),
  };
}

const onPortfolio = (choose) => (person) => {
  const { account, world } = person;
  account.follower ??= new Follower(account, world.portfolio);
  return world.portfolio.id && choose(account.follower, world.portfolio.id, person);
};

export const buyPortfolio = onPortfolio((follower, portfolioId, { dice }) => {
  const [amount, confirmed] = [someAmount(dice) * 4n, confirmsRisk(dice)];
  const source = dice.pick(['cash', 'cash', 'bank']);
  return {
    body: { amount: text(amount), source, riskConfirmed: confirmed },
    trade: (server, call) => server.use(BuyPortfolioUseCase).execute(portfolioId, call),
    model: () => follower.buy({ amount, source, confirmed }),
  };
});

export const sellPortfolio = onPortfolio((follower, portfolioId, { dice }) => {
  const ratio = dice.chance(0.1) ? ONE : BigInt(dice.whole(1, 99) * 100);
  const destination = dice.pick(['cash', 'bank']);
  return {
    body: { ratio: text(ratio, 4), destination },
    trade: (server, call) => server.use(SellPortfolioUseCase).execute(portfolioId, call),
    model: () => follower.sell({ ratio, destination }),
  };
});

export const followRebalance = onPortfolio((follower, portfolioId, { dice }) => {
  if ((follower.isEmpty || follower.isBusy || !follower.isBehind) && dice.chance(0.9)) return;
  const confirmed = confirmsRisk(dice);
  return {
    body: { riskConfirmed: confirmed },
    trade: (server, call) => server.use(FollowRebalanceUseCase).execute(portfolioId, call),
    model: () => follower.rebalance(confirmed),
  };
});

export const cancelPortfolioTrade = onPortfolio((follower, _portfolioId, { id }) => {
  const trade = follower.trades.at(-1);
  if (!trade?.id || !follower.isBusy) return;
  return {
    body: { tradeId: trade.id },
    send: (server) => server.use(CancelTradeUseCase).execute(id, trade.id),
    model: () => follower.cancel(trade),
  };
});

export const switchAutoFollow = onPortfolio(
  (follower, portfolioId, { id, dice, tradePassword }) => {
    const autoFollow = !follower.followsAutomatically;
    if (!autoFollow && dice.chance(0.5)) return;
    const key = { userId: id, portfolioId };
    return {
      body: { autoFollow },
      send: (server) => server.use(Follows).start(key, { autoFollow, tradePassword }),
      model: () => void (follower.followsAutomatically = autoFollow),
    };
  },
);
