import type { Routes } from '../core/navigation/route';
import { AlertsScreen } from './alerts-screen';
import { FundAlertsScreen } from './fund-alerts-screen';

export const alertRoutes = {
  Alerts: { path: 'alerts', screen: AlertsScreen, access: 'signedIn' },
  FundAlerts: { path: 'alerts/:code', screen: FundAlertsScreen, access: 'signedIn' },
} satisfies Routes;
