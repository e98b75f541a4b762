import type { Routes } from '../core/navigation/route';
import { CashMoveScreen } from './cash-move-screen';
import { CashMovesScreen } from './cash-moves-screen';
import { CashScreen } from './cash-screen';
import { CashStatementScreen } from './cash-statement-screen';
import { TopUpScreen } from './top-up-screen';
import { WithdrawScreen } from './withdraw-screen';

export const cashRoutes = {
  Cash: { path: 'cash', screen: CashScreen },
  CashStatement: { path: 'cash/statement', screen: CashStatementScreen, access: 'investor' },
  TopUp: { path: 'cash/top-up', screen: TopUpScreen, access: 'investor' },
  Withdraw: { path: 'cash/withdraw', screen: WithdrawScreen, access: 'investor' },
  CashMoves: { path: 'cash/moves', screen: CashMovesScreen, access: 'investor' },
  CashMove: { path: 'cash/moves/:id', screen: CashMoveScreen, access: 'investor' },
} satisfies Routes;
