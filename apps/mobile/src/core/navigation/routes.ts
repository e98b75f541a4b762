import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountOpeningRoutes } from '../../account-opening/routes';
import { agreementRoutes } from '../../agreement/routes';
import { alertRoutes } from '../../alert/routes';
import { assessmentRoutes } from '../../assessment/routes';
import { assetsRoutes } from '../../assets/routes';
import { backtestRoutes } from '../../backtest/routes';
import { bankCardRoutes } from '../../bank-card/routes';
import { cashNeedRoutes } from '../../cash-need/routes';
import { cashRoutes } from '../../cash/routes';
import { catalogueRoutes } from '../../catalogue/routes';
import { communityRoutes } from '../../community/routes';
import { depositRoutes } from '../../deposit/routes';
import { fundRoutes } from '../../fund/routes';
import { helpRoutes } from '../../help/routes';
import { marketIndexRoutes } from '../../market-index/routes';
import { newsRoutes } from '../../news/routes';
import { notificationRoutes } from '../../notification/routes';
import { orderRoutes } from '../../order/routes';
import { planRoutes } from '../../plan/routes';
import { portfolioRoutes } from '../../portfolio/routes';
import { privateFundRoutes } from '../../private-fund/routes';
import { profileRoutes } from '../../profile/routes';
import { profitRoutes } from '../../profit/routes';
import { securityRoutes } from '../../security/routes';
import { signInRoutes } from '../../sign-in/routes';
import { statementRoutes } from '../../statement/routes';
import { tradeRoutes } from '../../trade/routes';
import type { ParamListOf, Routes } from './route';
import type { screens } from './screens';

export const tabRoutes = {
  Home: { path: '' },
  Funds: { path: 'funds' },
  Watchlist: { path: 'watchlist' },
  Discover: { path: 'discover' },
  Me: { path: 'me' },
} satisfies Routes;

export const stackRoutes = {
  ...signInRoutes,
  ...accountOpeningRoutes,
  ...cashRoutes,
  ...depositRoutes,
  ...catalogueRoutes,
  ...fundRoutes,
  ...marketIndexRoutes,
  ...helpRoutes,
  ...tradeRoutes,
  ...orderRoutes,
  ...portfolioRoutes,
  ...planRoutes,
  ...backtestRoutes,
  ...newsRoutes,
  ...communityRoutes,
  ...assetsRoutes,
  ...profitRoutes,
  ...statementRoutes,
  ...alertRoutes,
  ...cashNeedRoutes,
  ...profileRoutes,
  ...agreementRoutes,
  ...assessmentRoutes,
  ...bankCardRoutes,
  ...notificationRoutes,
  ...securityRoutes,
  ...privateFundRoutes,
  NotFound: { path: '*' },
} satisfies Routes;

export type TabName = keyof typeof tabRoutes;
export type RouteName = TabName | keyof typeof stackRoutes;

export type AppParamList = ParamListOf<typeof screens, keyof typeof stackRoutes> & {
  Tabs: NavigatorScreenParams<ParamListOf<typeof screens, TabName>> | undefined;
};
