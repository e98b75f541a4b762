import type { Routes } from '../core/navigation/route';
import { AccountOpeningScreen } from './account-opening-screen';

export const accountOpeningRoutes = {
  AccountOpening: { path: 'open-account', screen: AccountOpeningScreen, access: 'investor' },
} satisfies Routes;
