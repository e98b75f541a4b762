import { sum, toMoney } from '@hecang/domain/number/decimal';
import type { MovesQuote, RebalancePreview } from '@hecang/domain/portfolio/portfolio-trade.schema';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useDayText } from '../core/time/use-day-text';
import { formatEstimate } from '../format/amount-words';
import { NavDateFact } from '../trade/nav-date-fact';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Fact } from '../ui/Fact';
import { MovesCard, WaitAndSaveBanner } from './quote-parts';
import { RebalanceReminderBox } from './rebalance-reminder-box';
import { useOwnPortfolio } from './use-own-portfolios';

interface PlanProps {
  id: string;
  preview: RebalancePreview;
}

function CostsCard({ quote }: { quote: MovesQuote }): ReactNode {
  const { t } = useTranslation(['portfolio', 'trade']);
  const total = toMoney(sum([quote.redemptionFee, quote.subscriptionFee]));
  return (
    <Card className="py-2.5">
      <Fact label={t('trade:redeem.fee')} value={formatEstimate(quote.redemptionFee)} />
      <Fact label={t('quote.subscriptionFee')} value={formatEstimate(quote.subscriptionFee)} />
      <Fact label={t('quote.total')} value={formatEstimate(total)} strong />
      <NavDateFact tradeDate={quote.tradeDate} />
      <Fact label={t('trade:buy.confirmedOn')} value={useDayText()(quote.settleDate)} />
    </Card>
  );
}

function Trades({ id, preview: { quote, note } }: PlanProps): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'rebalance' });
  const isAutomatic = useOwnPortfolio(id)?.autoFollow;
  return (
    <>
      {quote ? (
        <CostsCard quote={quote} />
      ) : (
        <Banner tone="primary" icon={Info} text={t('nothing')} />
      )}
      {quote?.cheaperDay && (
        <WaitAndSaveBanner of="rebalance" quote={quote}>
          <RebalanceReminderBox id={id} day={quote.cheaperDay.tradeDate} />
        </WaitAndSaveBanner>
      )}
      {quote?.cheaperDay && isAutomatic && (
        <Banner tone="primary" icon={Info} text={t('automatic')} />
      )}
      {note !== null && <Banner text={note} />}
      {quote && <MovesCard of="rebalance" quote={quote} />}
    </>
  );
}

/** The investor's own trades and their fees, or why there are none to show. */
export function RebalancePlan({ id, preview }: PlanProps): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'rebalance' });
  const { navigate } = useAppNavigation();
  const { state, openTradeId, waitsFor } = preview;
  if (openTradeId !== null) {
    const onPress = (): void => navigate('PortfolioTrade', { id: openTradeId });
    const [icon, title] = waitsFor ? [Hourglass, waitsFor] : [Check, t('followed')];
    return <EmptyState icon={icon} title={title} action={{ label: t('viewTrade'), onPress }} />;
  }
  if (state === 'followed') {
    const action = { label: t('viewStake'), onPress: () => navigate('Stake', { id }) };
    return <EmptyState icon={Check} title={t('followed')} action={action} />;
  }
  if (state === 'notHeld') {
    const action = { label: t('viewPortfolio'), onPress: () => navigate('Portfolio', { id }) };
    return (
      <EmptyState icon={ChartPie} title={t('notHeld')} hint={t('notHeldHint')} action={action} />
    );
  }
  return <Trades id={id} preview={preview} />;
}
