import type { Routes } from '../core/navigation/route';

export const marketIndexRoutes = {
  Indices: { path: 'indices' },
  MarketIndex: { path: 'indices/:code' },
} satisfies Routes;
