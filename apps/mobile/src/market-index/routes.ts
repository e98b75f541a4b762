import type { Routes } from '../core/navigation/route';
import { IndexScreen } from './index-screen';
import { IndicesScreen } from './indices-screen';

export const marketIndexRoutes = {
  Indices: { path: 'indices', screen: IndicesScreen },
  MarketIndex: { path: 'indices/:code', screen: IndexScreen },
} satisfies Routes;
