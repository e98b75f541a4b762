import type { Routes } from '../core/navigation/route';
import { AssessmentScreen } from './assessment-screen';

export const assessmentRoutes = {
  Assessment: { path: 'profile/assessment', screen: AssessmentScreen, access: 'investor' },
} satisfies Routes;
