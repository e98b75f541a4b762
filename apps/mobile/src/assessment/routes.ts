import type { Routes } from '../core/navigation/route';

export const assessmentRoutes = {
  Assessment: { path: 'profile/assessment', access: 'investor' },
} satisfies Routes;
