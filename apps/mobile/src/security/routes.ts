import type { Routes } from '../core/navigation/route';

export const securityRoutes = {
  Security: { path: 'profile/security', access: 'signedIn' },
  ChangePassword: { path: 'profile/password', access: 'investor' },
  ResetPassword: { path: 'profile/password/reset', access: 'investor' },
  ChangeMobile: { path: 'profile/mobile', access: 'investor' },
  Devices: { path: 'profile/devices', access: 'signedIn' },
  CloseAccount: { path: 'profile/close', access: 'signedIn' },
} satisfies Routes;
