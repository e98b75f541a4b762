import type { Routes } from '../core/navigation/route';
import { ChangeMobileScreen } from './change-mobile-screen';
import { ChangePasswordScreen } from './change-password-screen';
import { CloseAccountScreen } from './close-account-screen';
import { DevicesScreen } from './devices-screen';
import { ResetPasswordScreen } from './reset-password-screen';
import { SecurityScreen } from './security-screen';

export const securityRoutes = {
  Security: { path: 'profile/security', screen: SecurityScreen, access: 'signedIn' },
  ChangePassword: { path: 'profile/password', screen: ChangePasswordScreen, access: 'investor' },
  ResetPassword: {
    path: 'profile/password/reset',
    screen: ResetPasswordScreen,
    access: 'investor',
  },
  ChangeMobile: { path: 'profile/mobile', screen: ChangeMobileScreen, access: 'investor' },
  Devices: { path: 'profile/devices', screen: DevicesScreen, access: 'signedIn' },
  CloseAccount: { path: 'profile/close', screen: CloseAccountScreen, access: 'signedIn' },
} satisfies Routes;
