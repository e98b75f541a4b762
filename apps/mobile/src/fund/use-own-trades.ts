import { getListOrdersQueryKey, listOrders } from '@hecang/api-client/order';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Order } from '@hecang/domain/order/order.schema';
import { useEffect } from 'react';
import { usePages } from '../core/api/use-pages';
import { hasAccount, useUser } from '../core/session/use-user';

/** The investor's priced orders in a fund, reaching back at least to `since`. */
export function useOwnTrades(fundCode: string, since?: BusinessDate): Order[] {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = usePages(
    getListOrdersQueryKey({ fundCode }),
    (cursor, signal) => listOrders({ fundCode, cursor }, undefined, signal),
    { enabled: hasAccount(useUser()) },
  );
  const orders = data?.pages.flatMap((page) => page.items) ?? [];
  const fallsShort = since !== undefined && (orders.at(-1)?.tradeDate ?? '') >= since;
  const wantsMore = fallsShort && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, fetchNextPage, orders.length]);
  return orders.filter((order) => order.fundCode === fundCode && order.nav !== null);
}
