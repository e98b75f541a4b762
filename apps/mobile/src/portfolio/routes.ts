import type { Routes } from '../core/navigation/route';
import { BuyPortfolioScreen } from './buy-portfolio-screen';
import { PortfolioScreen } from './portfolio-screen';
import { PortfolioTradeScreen } from './portfolio-trade-screen';
import { PortfoliosScreen } from './portfolios-screen';
import { RebalanceScreen } from './rebalance-screen';
import { SellPortfolioScreen } from './sell-portfolio-screen';
import { StakeScreen } from './stake-screen';
import { VersionsScreen } from './versions-screen';

export const portfolioRoutes = {
  Portfolios: { path: 'portfolios', screen: PortfoliosScreen },
  Portfolio: { path: 'portfolios/:id', screen: PortfolioScreen },
  PortfolioVersions: { path: 'portfolios/:id/versions', screen: VersionsScreen },
  BuyPortfolio: { path: 'portfolios/:id/buy', screen: BuyPortfolioScreen, access: 'investor' },
  SellPortfolio: { path: 'portfolios/:id/sell', screen: SellPortfolioScreen, access: 'investor' },
  Rebalance: { path: 'portfolios/:id/rebalance', screen: RebalanceScreen, access: 'investor' },
  Stake: { path: 'portfolios/:id/stake', screen: StakeScreen, access: 'investor' },
  PortfolioTrade: {
    path: 'portfolio-trades/:id',
    screen: PortfolioTradeScreen,
    access: 'signedIn',
  },
} satisfies Routes;
