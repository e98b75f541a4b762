import type { Routes } from '../core/navigation/route';

export const fundRoutes = {
  FundDetail: { path: 'funds/:code' },
  FundHistory: { path: 'funds/:code/history' },
  FundRules: { path: 'funds/:code/rules' },
} satisfies Routes;
