import type { Routes } from '../core/navigation/route';

export const profitRoutes = {
  Profits: { path: 'profits', access: 'investor' },
  FeeBill: { path: 'fees', access: 'investor' },
} satisfies Routes;
