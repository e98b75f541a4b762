import type { Routes } from '../core/navigation/route';
import { EditPlanScreen } from './edit-plan-screen';
import { NewPlanScreen } from './new-plan-screen';
import { PlanScreen } from './plan-screen';
import { PlansScreen } from './plans-screen';

export const planRoutes = {
  Plans: { path: 'plans', screen: PlansScreen, access: 'investor' },
  NewPlan: { path: 'plans/new', screen: NewPlanScreen, access: 'investor' },
  Plan: { path: 'plans/:id', screen: PlanScreen, access: 'investor' },
  EditPlan: { path: 'plans/:id/edit', screen: EditPlanScreen, access: 'investor' },
} satisfies Routes;
