import type { Routes } from '../core/navigation/route';

export const assetsRoutes = {
  Assets: { path: 'holdings', access: 'investor' },
  Holding: { path: 'holdings/:code', access: 'investor' },
  Received: { path: 'holdings/:code/distributions', access: 'investor' },
} satisfies Routes;
