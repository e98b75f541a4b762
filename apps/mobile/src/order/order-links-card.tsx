import type { Order } from '@hecang/domain/order/order.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { RowsCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function OrderLinksCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('order', { keyPrefix: 'links' });
  const { push } = useAppNavigation();
  const { id, kind, side, fundCode, parentId, linkedOrderId, linkedName } = order;
  return (
    <RowsCard>
      {linkedOrderId !== null && (
        <ListRow
          label={t(side === 'sell' ? 'buyLeg' : 'saleLeg')}
          hint={linkedName ?? undefined}
          onPress={() => push('Order', { id: linkedOrderId })}
        />
      )}
      {kind === 'plan' && parentId !== null && (
        <ListRow label={t('plan')} onPress={() => push('Plan', { id: parentId })} />
      )}
      {kind === 'term' && <ListRow label={t('deposit')} onPress={() => push('Deposit', { id })} />}
      {kind === 'portfolio' && parentId !== null && (
        <ListRow
          label={t('portfolioTrade')}
          onPress={() => push('PortfolioTrade', { id: parentId })}
        />
      )}
      {fundCode !== null && (
        <ListRow label={t('fund')} onPress={() => push('FundDetail', { code: fundCode })} />
      )}
      {fundCode !== null && (
        <ListRow label={t('trades')} onPress={() => push('Orders', { fundCode })} />
      )}
      <ListRow label={t('support')} onPress={() => push('Chat', { orderId: id })} />
    </RowsCard>
  );
}
