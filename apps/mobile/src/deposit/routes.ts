import type { Routes } from '../core/navigation/route';

export const depositRoutes = {
  Term: { path: 'term' },
  BuyTerm: { path: 'term/buy', access: 'investor' },
  FixedIncome: { path: 'fixed-income' },
  FixedIncomeProduct: { path: 'fixed-income/:id' },
  BuyFixedIncome: { path: 'fixed-income/:id/buy', access: 'investor' },
  Deposits: { path: 'deposits', access: 'investor' },
  Deposit: { path: 'deposits/:id', access: 'investor' },
} satisfies Routes;
