import type { Routes } from '../core/navigation/route';

export const accountOpeningRoutes = {
  AccountOpening: { path: 'open-account', access: 'investor' },
} satisfies Routes;
