import { feeAtRate } from '@hecang/domain/fund/subscription-fee.rules';
import type { Order } from '@hecang/domain/order/order.schema';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEstimate } from '../format/amount-words';
import { formatYuan } from '../format/figures';
import { formatTimestamp } from '../format/moments';
import { useMask } from '../ui/Amount';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { placeOf } from './order-words';

function MoneyFacts({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('order', { keyPrefix: 'facts' });
  const mask = useMask();
  const { status, side, amount, fee, standardFeeRate } = order;
  if (status === 'failed' || status === 'cancelled') return null;
  if (amount === null) {
    return (
      side === 'sell' && (
        <Fact label={t('expected')} value={mask(formatEstimate(order.estimatedAmount))} />
      )
    );
  }
  const saved = Big(feeAtRate(amount, standardFeeRate ?? '0')).minus(fee);
  return (
    <>
      <Fact label={t('fee')} value={mask(formatYuan(fee))} />
      {saved.gt(0) && (
        <Fact label={t('saved')} value={mask(formatYuan(saved.toFixed()))} tone="gold" />
      )}
    </>
  );
}

export function OrderFactsCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('order', { keyPrefix: 'facts' });
  const { createdAt, side } = order;
  return (
    <Card className="py-2.5">
      <MoneyFacts order={order} />
      {order.linkedOrderId === null && (
        <Fact label={t(side === 'buy' ? 'source' : 'destination')} value={placeOf(order)} />
      )}
      {order.riskConfirmed && <Fact label={t('risk')} value={t('riskAccepted')} />}
      <Fact label={t('placedAt')} value={formatTimestamp(createdAt)} />
      <Fact label={t('id')} value={order.id} />
    </Card>
  );
}
