import { useGetOrder } from '@hecang/api-client/order';
import { reasonNotCancellable } from '@hecang/domain/order/cancellation.rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useNow } from '../core/time/business-time';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { CancelOrderSheet } from './cancel-order-sheet';
import { OrderDetail } from './order-detail';
import { OrderFooter, type OrderActions } from './order-footer';

interface OrderPageProps extends Pick<OrderActions, 'onDone'> {
  id: string;
  title: string;
}

function OrderPage({ id, title, onDone }: OrderPageProps): ReactNode {
  const query = useGetOrder(id);
  const now = useNow();
  const [cancelling, setCancelling] = useState(false);
  const canCancel = query.data && reasonNotCancellable(query.data, now) === null;
  const onCancel = canCancel ? () => setCancelling(true) : undefined;
  const footer = (onCancel ?? onDone) && <OrderFooter onCancel={onCancel} onDone={onDone} />;
  return (
    <Screen title={title} footer={footer}>
      <QueryView query={query}>{(order) => <OrderDetail order={order} />}</QueryView>
      {cancelling && query.data && (
        <CancelOrderSheet order={query.data} onClose={() => setCancelling(false)} />
      )}
    </Screen>
  );
}

export function OrderScreen({ id }: { id: string }): ReactNode {
  return <OrderPage id={id} title={useTranslation('order').t('detail')} />;
}

export function OrderResultScreen({ id }: { id: string }): ReactNode {
  const { goBack } = useAppNavigation();
  return <OrderPage id={id} title={useTranslation('order').t('result')} onDone={goBack} />;
}
