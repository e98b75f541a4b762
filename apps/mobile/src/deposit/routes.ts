import type { Routes } from '../core/navigation/route';
import { BuyFixedIncomeScreen } from './buy-fixed-income-screen';
import { BuyTermScreen } from './buy-term-screen';
import { DepositScreen } from './deposit-screen';
import { DepositsScreen } from './deposits-screen';
import { FixedIncomeProductScreen } from './fixed-income-product-screen';
import { FixedIncomeScreen } from './fixed-income-screen';
import { TermScreen } from './term-screen';

export const depositRoutes = {
  Term: { path: 'term', screen: TermScreen },
  BuyTerm: { path: 'term/buy', screen: BuyTermScreen, access: 'investor' },
  FixedIncome: { path: 'fixed-income', screen: FixedIncomeScreen },
  FixedIncomeProduct: { path: 'fixed-income/:id', screen: FixedIncomeProductScreen },
  BuyFixedIncome: {
    path: 'fixed-income/:id/buy',
    screen: BuyFixedIncomeScreen,
    access: 'investor',
  },
  Deposits: { path: 'deposits', screen: DepositsScreen, access: 'investor' },
  Deposit: { path: 'deposits/:id', screen: DepositScreen, access: 'investor' },
} satisfies Routes;
