import type { Routes } from '../core/navigation/route';

export const statementRoutes = {
  Statement: { path: 'statement', access: 'investor' },
} satisfies Routes;
