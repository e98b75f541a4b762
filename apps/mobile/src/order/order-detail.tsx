import type { Order } from '@hecang/domain/order/order.schema';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../core/time/business-time';
import { useMask } from '../ui/Amount';
import { Banner } from '../ui/Banner';
import { Outcome, type OutcomeProps } from '../ui/Outcome';
import { Timeline } from '../ui/Timeline';
import { OrderFactsCard } from './order-facts-card';
import { OrderLinksCard } from './order-links-card';
import { orderSteps } from './order-steps';
import { actionOf, sizeOf, stageOf, type Stage } from './order-words';
import { ReceiptCard } from './receipt-card';
import { isConfirmed } from './receipt-lines';

const SETBACKS: Partial<Record<Stage, Pick<OutcomeProps, 'icon' | 'tone'>>> = {
  unpaid: { icon: Hourglass, tone: 'gold' },
  failed: { icon: X, tone: 'danger' },
  cancelled: { icon: Undo2 },
};

export function OrderDetail({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('order');
  const figure = useMask()(sizeOf(order));
  const steps = orderSteps(order, useNow());
  const stage = stageOf(order);
  const title = t(`headline.${stage}`, { action: actionOf(order) });
  const explanation = stage === 'unpaid' ? t('awaitingBank') : order.reason;
  return (
    <>
      <Outcome icon={Check} {...SETBACKS[stage]} title={title} figure={figure} hint={order.name} />
      {explanation !== null && (
        <Banner tone={stage === 'failed' ? 'danger' : 'gold'} text={explanation} />
      )}
      <Timeline steps={steps} />
      {isConfirmed(order) && <ReceiptCard order={order} />}
      <OrderFactsCard order={order} />
      <OrderLinksCard order={order} />
    </>
  );
}
