import type { Routes } from '../core/navigation/route';

export const helpRoutes = {
  Help: { path: 'help' },
  Chat: { path: 'help/chat', access: 'signedIn' },
} satisfies Routes;
