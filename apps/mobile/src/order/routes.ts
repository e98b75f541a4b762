import type { Routes } from '../core/navigation/route';

export const orderRoutes = {
  Orders: { path: 'orders', access: 'signedIn' },
  Order: { path: 'orders/:id', access: 'signedIn' },
  OrderResult: { path: 'orders/:id/result', access: 'signedIn' },
} satisfies Routes;
