import type { PortfolioTrade } from '@hecang/domain/portfolio/portfolio-trade.schema';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useNow } from '../core/time/business-time';
import { formatEstimate } from '../format/amount-words';
import { formatPercent, formatYuan } from '../format/figures';
import { OrderRow } from '../order/order-row';
import { placeOf } from '../order/order-words';
import { useMask } from '../ui/Amount';
import { Banner } from '../ui/Banner';
import { Card, Divided, RowsCard } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { ListRow } from '../ui/ListRow';
import { Outcome, type OutcomeProps } from '../ui/Outcome';
import { Timeline } from '../ui/Timeline';
import { tradeSteps } from './trade-steps';

const SETBACKS: Partial<Record<PortfolioTrade['status'], Pick<OutcomeProps, 'icon' | 'tone'>>> = {
  partial: { icon: CircleAlert, tone: 'gold' },
  failed: { icon: X, tone: 'danger' },
  cancelled: { icon: Undo2 },
};

/** Only a purchase knows its amount and its fee before the NAVs do. */
const isEstimate = ({ kind, status }: PortfolioTrade): boolean =>
  kind !== 'buy' && ['submitted', 'failed', 'cancelled'].includes(status);

function TradeFactsCard({ trade }: { trade: PortfolioTrade }): ReactNode {
  const { t } = useTranslation(['portfolio', 'order']);
  const fee = useMask()(formatYuan(trade.fee));
  const { kind, ratio, version, automatic, legs } = trade;
  return (
    <Card className="py-2.5">
      {!isEstimate(trade) && <Fact label={t('buy.fee')} value={fee} />}
      {kind === 'buy' && legs[0] && (
        <Fact label={t('order:facts.source')} value={placeOf(legs[0])} />
      )}
      {kind === 'sell' ? (
        <Fact label={t('sell.ratio')} value={formatPercent(ratio)} />
      ) : (
        <Fact label={t('trade.version')} value={t('version', { version })} />
      )}
      {kind === 'rebalance' && (
        <Fact label={t('trade.way')} value={t(automatic ? 'trade.automatic' : 'trade.manual')} />
      )}
      <Fact label={t('order:facts.id')} value={trade.id} />
    </Card>
  );
}

export function TradeDetail({ trade }: { trade: PortfolioTrade }): ReactNode {
  const { t } = useTranslation(['portfolio', 'order']);
  const { navigate } = useAppNavigation();
  const { kind, status, amount, note, legs } = trade;
  const title = t(`trade.action.${kind}`) + t(`trade.status.${status}`);
  const figure = useMask()(isEstimate(trade) ? formatEstimate(amount) : formatYuan(amount));
  const delay = legs.find((leg) => leg.status === 'submitted' && leg.reason !== null)?.reason;
  const wait = legs.some((leg) => leg.bankStatus === 'debiting') ? t('order:awaitingBank') : delay;
  return (
    <>
      <Outcome icon={Check} {...SETBACKS[status]} title={title} figure={figure} hint={trade.name} />
      {legs.some((leg) => leg.status === 'failed') && (
        <Banner tone="danger" text={t('trade.setback')} />
      )}
      {wait ? <Banner text={wait} /> : null}
      {note !== null && status !== 'cancelled' && <Banner text={note} />}
      <Timeline steps={tradeSteps(trade, useNow())} />
      {legs.length > 0 && (
        <Card title={t('trade.legs')} className="pb-1">
          <Divided>
            {legs.map((leg) => (
              <OrderRow key={leg.id} order={leg} />
            ))}
          </Divided>
        </Card>
      )}
      <TradeFactsCard trade={trade} />
      <RowsCard>
        <ListRow
          label={t('stake.title')}
          onPress={() => navigate('Stake', { id: trade.portfolioId })}
        />
      </RowsCard>
    </>
  );
}
