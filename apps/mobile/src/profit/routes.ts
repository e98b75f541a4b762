import type { Routes } from '../core/navigation/route';
import { FeeBillScreen } from './fee-bill-screen';
import { ProfitScreen } from './profit-screen';

export const profitRoutes = {
  Profits: { path: 'profits', screen: ProfitScreen, access: 'investor' },
  FeeBill: { path: 'fees', screen: FeeBillScreen, access: 'investor' },
} satisfies Routes;
