import type { Routes } from '../core/navigation/route';
import { ChatScreen } from './chat-screen';
import { HelpScreen } from './help-screen';

export const helpRoutes = {
  Help: { path: 'help', screen: HelpScreen },
  Chat: { path: 'help/chat', screen: ChatScreen, access: 'signedIn' },
} satisfies Routes;
