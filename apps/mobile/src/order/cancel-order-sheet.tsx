import { useCancelOrder } from '@hecang/api-client/order';
import type { Order } from '@hecang/domain/order/order.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshAfterTrade } from '../core/api/query-client';
import { formatYuan } from '../format/figures';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { placeOf } from './order-words';
import { showOrder } from './show-order';

interface CancelOrderSheetProps {
  order: Order;
  onClose: () => void;
}

export function CancelOrderSheet({ order, onClose }: CancelOrderSheetProps): ReactNode {
  const { t } = useTranslation('order', { keyPrefix: 'cancel' });
  const { mutate, error, isPending } = useCancelOrder({
    mutation: {
      onSuccess: (cancelled) => {
        showOrder(cancelled);
        onClose();
      },
      onSettled: () => void refreshAfterTrade(),
    },
  });
  const refund = t('buy', { amount: formatYuan(order.amount), place: placeOf(order) });
  const single = order.side === 'buy' ? refund : t('sale');
  const onPress = (): void => mutate({ id: order.id });
  return (
    <ConfirmSheet
      title={t('title')}
      text={order.linkedOrderId ? t('conversion') : single}
      cancelLabel={t('keep')}
      confirm={{ label: t('confirm'), variant: 'danger', busy: isPending, onPress }}
      error={error}
      onClose={onClose}
    />
  );
}
