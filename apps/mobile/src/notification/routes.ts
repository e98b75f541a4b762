import type { Routes } from '../core/navigation/route';
import { InboxScreen } from './inbox-screen';
import { NoticeSettingsScreen } from './notice-settings-screen';

export const notificationRoutes = {
  Inbox: { path: 'notifications', screen: InboxScreen, access: 'signedIn' },
  NoticeSettings: {
    path: 'profile/notifications',
    screen: NoticeSettingsScreen,
    access: 'signedIn',
  },
} satisfies Routes;
