import type { Routes } from '../core/navigation/route';
import { FundDetailScreen } from './fund-detail-screen';
import { FundHistoryScreen } from './fund-history-screen';
import { FundRulesScreen } from './fund-rules-screen';

export const fundRoutes = {
  FundDetail: { path: 'funds/:code', screen: FundDetailScreen },
  FundHistory: { path: 'funds/:code/history', screen: FundHistoryScreen },
  FundRules: { path: 'funds/:code/rules', screen: FundRulesScreen },
} satisfies Routes;
