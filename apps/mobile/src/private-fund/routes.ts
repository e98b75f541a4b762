import type { Routes } from '../core/navigation/route';

const access = 'investor';

export const privateFundRoutes = {
  Private: { path: 'private', access },
  PrivateManager: { path: 'private/managers/:id', access },
  Subscribe: { path: 'private/subscribe/:code', access },
  Subscriptions: { path: 'private/subscriptions', access },
  Subscription: { path: 'private/subscriptions/:id', access },
} satisfies Routes;
