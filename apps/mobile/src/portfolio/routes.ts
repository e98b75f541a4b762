import type { Routes } from '../core/navigation/route';

export const portfolioRoutes = {
  Portfolios: { path: 'portfolios' },
  Portfolio: { path: 'portfolios/:id' },
  PortfolioVersions: { path: 'portfolios/:id/versions' },
  BuyPortfolio: { path: 'portfolios/:id/buy', access: 'investor' },
  SellPortfolio: { path: 'portfolios/:id/sell', access: 'investor' },
  Rebalance: { path: 'portfolios/:id/rebalance', access: 'investor' },
  Stake: { path: 'portfolios/:id/stake', access: 'investor' },
  PortfolioTrade: { path: 'portfolio-trades/:id', access: 'signedIn' },
} satisfies Routes;
