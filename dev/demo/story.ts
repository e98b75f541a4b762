import type { DemoStep } from './demo-step';
import { accountSteps } from './steps/account.steps';
import { alertSteps } from './steps/alert.steps';
import { cashSteps } from './steps/cash.steps';
import { communitySteps } from './steps/community.steps';
import { depositSteps } from './steps/deposit.steps';
import { planSteps } from './steps/plan.steps';
import { portfolioSteps } from './steps/portfolio.steps';
import { privateFundSteps } from './steps/private-fund.steps';
import { supportSteps } from './steps/support.steps';
import { tradingSteps } from './steps/trading.steps';
import { watchlistSteps } from './steps/watchlist.steps';

/** Each feature's demo content and test investors' steps. On one day they go in this order. */
export const STORY: DemoStep[][] = [
  // Accounts come first, since every other step needs them.
  accountSteps,
  cashSteps,
  tradingSteps,
  depositSteps,
  planSteps,
  portfolioSteps,
  privateFundSteps,
  alertSteps,
  watchlistSteps,
  supportSteps,
  communitySteps,
];
