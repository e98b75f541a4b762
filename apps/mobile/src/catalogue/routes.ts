import type { Routes } from '../core/navigation/route';

export const catalogueRoutes = {
  Rankings: { path: 'rankings' },
  Manager: { path: 'managers/:name' },
  Compare: { path: 'compare' },
} satisfies Routes;
