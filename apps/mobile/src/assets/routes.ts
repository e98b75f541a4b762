import type { Routes } from '../core/navigation/route';
import { AssetsScreen } from './assets-screen';
import { HoldingScreen } from './holding-screen';
import { ReceivedScreen } from './received-screen';

export const assetsRoutes = {
  Assets: { path: 'holdings', screen: AssetsScreen, access: 'investor' },
  Holding: { path: 'holdings/:code', screen: HoldingScreen, access: 'investor' },
  Received: { path: 'holdings/:code/distributions', screen: ReceivedScreen, access: 'investor' },
} satisfies Routes;
