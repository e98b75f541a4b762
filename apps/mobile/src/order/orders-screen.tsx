import { getListOrdersQueryKey, listOrders } from '@hecang/api-client/order';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../core/api/use-pages';
import { openTab } from '../core/navigation/use-app-navigation';
import { useSetParams } from '../core/navigation/use-set-params';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { OrderFilters, type OrderFilter } from './order-filters';
import { OrderRow } from './order-row';

const NO_FILTER = { kind: undefined, status: undefined, fundCode: undefined };

/** The filter lives in the URL, so that it survives a reload. */
export function OrdersScreen(filter: OrderFilter): ReactNode {
  const { t } = useTranslation('order');
  const setParams = useSetParams<OrderFilter>();
  const pages = usePages(getListOrdersQueryKey(filter), (cursor, signal) =>
    listOrders({ ...filter, cursor }, undefined, signal),
  );
  const noMatch = {
    title: t('empty.filtered'),
    action: { label: t('empty.clear'), onPress: () => setParams(NO_FILTER) },
  };
  const noOrders = {
    title: t('empty.title'),
    hint: t('empty.hint'),
    action: { label: t('empty.action'), onPress: () => openTab('Funds') },
  };
  return (
    <Screen title={t('history')} scroll={false}>
      <OrderFilters {...filter} onChange={setParams} />
      <PagedList
        pages={pages}
        keyOf={(order) => order.id}
        renderRow={(order) => <OrderRow order={order} />}
        empty={{ icon: ReceiptText, ...(Object.values(filter).some(Boolean) ? noMatch : noOrders) }}
      />
    </Screen>
  );
}
