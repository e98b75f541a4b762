import type { Routes } from '../core/navigation/route';
import { PersonalScreen } from './personal-screen';

export const profileRoutes = {
  Personal: { path: 'profile', screen: PersonalScreen, access: 'signedIn' },
} satisfies Routes;
