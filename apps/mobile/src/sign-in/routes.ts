import type { Routes } from '../core/navigation/route';

export const signInRoutes = {
  SignIn: { path: 'sign-in' },
} satisfies Routes;
