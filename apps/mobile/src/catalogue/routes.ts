import type { Routes } from '../core/navigation/route';
import { CompareScreen } from './compare-screen';
import { ManagerScreen } from './manager-screen';
import { RankingsScreen } from './rankings-screen';

export const catalogueRoutes = {
  Rankings: { path: 'rankings', screen: RankingsScreen },
  Manager: { path: 'managers/:name', screen: ManagerScreen },
  Compare: { path: 'compare', screen: CompareScreen },
} satisfies Routes;
