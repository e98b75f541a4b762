import type { Routes } from '../core/navigation/route';

export const profileRoutes = {
  Personal: { path: 'profile', access: 'signedIn' },
} satisfies Routes;
