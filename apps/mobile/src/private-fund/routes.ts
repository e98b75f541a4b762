import type { Routes } from '../core/navigation/route';
import { PrivateManagerScreen } from './private-manager-screen';
import { PrivateScreen } from './private-screen';
import { SubscribeScreen } from './subscribe-screen';
import { SubscriptionScreen } from './subscription-screen';
import { SubscriptionsScreen } from './subscriptions-screen';

const access = 'investor';

export const privateFundRoutes = {
  Private: { path: 'private', screen: PrivateScreen, access },
  PrivateManager: { path: 'private/managers/:id', screen: PrivateManagerScreen, access },
  Subscribe: { path: 'private/subscribe/:code', screen: SubscribeScreen, access },
  Subscriptions: { path: 'private/subscriptions', screen: SubscriptionsScreen, access },
  Subscription: { path: 'private/subscriptions/:id', screen: SubscriptionScreen, access },
} satisfies Routes;
