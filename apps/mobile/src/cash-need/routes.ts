import type { Routes } from '../core/navigation/route';
import { CashNeedScreen } from './cash-need-screen';

export const cashNeedRoutes = {
  CashNeed: { path: 'cash-need', screen: CashNeedScreen, access: 'investor' },
} satisfies Routes;
