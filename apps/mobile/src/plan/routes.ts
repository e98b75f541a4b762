import type { Routes } from '../core/navigation/route';

export const planRoutes = {
  Plans: { path: 'plans', access: 'investor' },
  NewPlan: { path: 'plans/new', access: 'investor' },
  Plan: { path: 'plans/:id', access: 'investor' },
  EditPlan: { path: 'plans/:id/edit', access: 'investor' },
} satisfies Routes;
