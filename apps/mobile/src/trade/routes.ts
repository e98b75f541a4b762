import type { Routes } from '../core/navigation/route';
import { BuyScreen } from './buy-screen';
import { RedeemScreen } from './redeem-screen';

export const tradeRoutes = {
  Buy: { path: 'buy/:code', screen: BuyScreen, access: 'investor' },
  Redeem: { path: 'redeem/:code', screen: RedeemScreen, access: 'investor' },
} satisfies Routes;
