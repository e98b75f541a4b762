import type { Routes } from '../core/navigation/route';

export const backtestRoutes = {
  Backtest: { path: 'funds/:code/backtest' },
} satisfies Routes;
