import {
  getGetPortfolioTradeQueryKey,
  getPortfolioTrade,
  useCancelPortfolioTrade,
} from '@hecang/api-client/portfolio-trade';
import { reasonNotCancellableTogether } from '@hecang/domain/order/cancellation.rules';
import type { PortfolioTrade } from '@hecang/domain/portfolio/portfolio-trade.schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshAfterTrade } from '../core/api/query-client';
import { useMoneyQuery } from '../core/api/use-money-query';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useNow } from '../core/time/business-time';
import { formatYuan } from '../format/figures';
import { OrderFooter } from '../order/order-footer';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { TradeDetail } from './trade-detail';
import { showTrade } from './use-portfolio-trade';

function CancelSheet({
  trade,
  onClose,
}: {
  trade: PortfolioTrade;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['order', 'portfolio']);
  const { mutate, error, isPending } = useCancelPortfolioTrade({
    mutation: { onSuccess: showTrade, onSettled: () => void refreshAfterTrade() },
  });
  const onPress = (): void => mutate({ id: trade.id }, { onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t('cancel.title')}
      text={t(`portfolio:trade.cancel.${trade.kind}`, { amount: formatYuan(trade.amount) })}
      cancelLabel={t('cancel.keep')}
      confirm={{ label: t('cancel.confirm'), variant: 'danger', busy: isPending, onPress }}
      error={error}
      onClose={onClose}
    />
  );
}

export function PortfolioTradeScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('portfolio');
  const { goBack } = useAppNavigation();
  const query = useMoneyQuery(getGetPortfolioTradeQueryKey(id), () => getPortfolioTrade(id));
  const [cancelling, setCancelling] = useState(false);
  const canCancel = reasonNotCancellableTogether(query.data?.legs ?? [], useNow()) === null;
  const footer = canCancel && <OrderFooter onCancel={() => setCancelling(true)} onDone={goBack} />;
  return (
    <Screen title={t('trade.title')} footer={footer}>
      <QueryView query={query}>{(trade) => <TradeDetail trade={trade} />}</QueryView>
      {cancelling && query.data && (
        <CancelSheet trade={query.data} onClose={() => setCancelling(false)} />
      )}
    </Screen>
  );
}
