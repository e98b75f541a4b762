import type { Routes } from '../core/navigation/route';
import { SignInScreen } from './sign-in-screen';

export const signInRoutes = {
  SignIn: { path: 'sign-in', screen: SignInScreen },
} satisfies Routes;
