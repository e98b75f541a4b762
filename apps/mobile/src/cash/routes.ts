import type { Routes } from '../core/navigation/route';

export const cashRoutes = {
  Cash: { path: 'cash' },
  CashStatement: { path: 'cash/statement', access: 'investor' },
  TopUp: { path: 'cash/top-up', access: 'investor' },
  Withdraw: { path: 'cash/withdraw', access: 'investor' },
  CashMoves: { path: 'cash/moves', access: 'investor' },
  CashMove: { path: 'cash/moves/:id', access: 'investor' },
} satisfies Routes;
