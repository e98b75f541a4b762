import type { Routes } from '../core/navigation/route';

export const alertRoutes = {
  Alerts: { path: 'alerts', access: 'signedIn' },
  FundAlerts: { path: 'alerts/:code', access: 'signedIn' },
} satisfies Routes;
