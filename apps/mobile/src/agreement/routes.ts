import type { Routes } from '../core/navigation/route';

export const agreementRoutes = {
  Agreements: { path: 'agreements' },
  Agreement: { path: 'agreements/:slug' },
} satisfies Routes;
