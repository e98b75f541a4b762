import type { Routes } from '../core/navigation/route';

export const tradeRoutes = {
  Buy: { path: 'buy/:code', access: 'investor' },
  Redeem: { path: 'redeem/:code', access: 'investor' },
} satisfies Routes;
