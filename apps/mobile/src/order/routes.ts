import type { Routes } from '../core/navigation/route';
import { OrderResultScreen, OrderScreen } from './order-screen';
import { OrdersScreen } from './orders-screen';

export const orderRoutes = {
  Orders: { path: 'orders', screen: OrdersScreen, access: 'signedIn' },
  Order: { path: 'orders/:id', screen: OrderScreen, access: 'signedIn' },
  OrderResult: { path: 'orders/:id/result', screen: OrderResultScreen, access: 'signedIn' },
} satisfies Routes;
