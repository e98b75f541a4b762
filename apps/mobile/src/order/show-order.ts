import { getGetOrderQueryKey } from '@hecang/api-client/order';
import type { Order } from '@hecang/domain/order/order.schema';
import { queryClient } from '../core/api/query-client';

/** Puts a reply on screen without reading it again. */
export function showOrder(order: Order): void {
  queryClient.setQueryData(getGetOrderQueryKey(order.id), order);
}
