import type { Routes } from '../core/navigation/route';
import { StatementScreen } from './statement-screen';

export const statementRoutes = {
  Statement: { path: 'statement', screen: StatementScreen, access: 'investor' },
} satisfies Routes;
