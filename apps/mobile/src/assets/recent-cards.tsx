import { useListOrders } from '@hecang/api-client/order';
import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { OrderRow } from '../order/order-row';
import { Caption } from '../ui/Caption';
import { Card, Divided } from '../ui/Card';
import { QueryPart } from '../ui/QueryPart';
import { type QueryState } from '../ui/QueryView';
import { ReceivedRow } from './received-row';
import { paramsOf, useReceived } from './use-holding';

const ROWS_ON_CARD = 3;

interface RecentCardProps {
  title: string;
  query: QueryState<unknown>;
  rows?: ReactNode[];
  onShowAll: () => void;
}

function RecentCard({ title, query, rows = [], onShowAll }: RecentCardProps): ReactNode {
  const { t } = useTranslation('assets');
  return (
    <Card
      title={title}
      more={rows.length > ROWS_ON_CARD ? { label: t('all'), onPress: onShowAll } : undefined}
    >
      <QueryPart query={query} rows={1} bare>
        {() =>
          rows.length === 0 ? (
            <Caption>{t('received.empty')}</Caption>
          ) : (
            <View className="-mb-3">
              <Divided>{rows.slice(0, ROWS_ON_CARD)}</Divided>
            </View>
          )
        }
      </QueryPart>
    </Card>
  );
}

export function TradesCard({ holding }: { holding: HoldingDetail }): ReactNode {
  const { t } = useTranslation('assets');
  const { push } = useAppNavigation();
  const { fundCode, portfolioId } = holding;
  const query = useListOrders({ fundCode });
  const orders = query.data?.items.filter((order) => order.portfolioId === portfolioId);
  return (
    <RecentCard
      title={t('orders')}
      query={query}
      rows={orders?.map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
      onShowAll={() => push('Orders', { fundCode })}
    />
  );
}

export function ReceivedCard({ holding }: { holding: HoldingDetail }): ReactNode {
  const { t } = useTranslation('assets');
  const { navigate } = useAppNavigation();
  const pages = useReceived(paramsOf(holding));
  return (
    <RecentCard
      title={t('received.title', { context: holding.fundType })}
      query={pages}
      rows={pages.data?.pages[0]?.items.map((item) => (
        <ReceivedRow key={item.id} {...item} />
      ))}
      onShowAll={() => navigate('Received', paramsOf(holding))}
    />
  );
}
