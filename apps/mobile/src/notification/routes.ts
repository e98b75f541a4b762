import type { Routes } from '../core/navigation/route';

export const notificationRoutes = {
  Inbox: { path: 'notifications', access: 'signedIn' },
  NoticeSettings: { path: 'profile/notifications', access: 'signedIn' },
} satisfies Routes;
