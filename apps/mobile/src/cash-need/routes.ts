import type { Routes } from '../core/navigation/route';

export const cashNeedRoutes = {
  CashNeed: { path: 'cash-need', access: 'investor' },
} satisfies Routes;
