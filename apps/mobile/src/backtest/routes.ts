import type { Routes } from '../core/navigation/route';
import { BacktestScreen } from './backtest-screen';

export const backtestRoutes = {
  Backtest: { path: 'funds/:code/backtest', screen: BacktestScreen },
} satisfies Routes;
