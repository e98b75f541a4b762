import { useListCards } from '@hecang/api-client/bank-card';
import { useGetCash } from '@hecang/api-client/cash';
import { useGetPortfolio } from '@hecang/api-client/portfolio';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { sum } from '@hecang/domain/number/decimal';
import type { PortfolioDetail } from '@hecang/domain/portfolio/portfolio.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayText } from '../core/time/use-day-text';
import { useOrderDates } from '../core/time/use-order-dates';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { withAmount } from '../format/amount-words';
import { formatYuan } from '../format/figures';
import { TradeFooter } from '../trade-proof/trade-footer';
import { NavDateFact } from '../trade/nav-date-fact';
import { PaymentChoice } from '../trade/payment-choice';
import type { Means } from '../trade/use-payment';
import { amountPresets } from '../ui/amount-presets';
import { AmountField } from '../ui/AmountField';
import { AwaitingScreen } from '../ui/AwaitingScreen';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Footnote } from '../ui/Footnote';
import { allOf } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { PortfolioTitle } from './portfolio-title';
import { PurchaseSplitCard, splitPurchase } from './purchase-split-card';
import { usePortfolioPurchase } from './use-portfolio-purchase';

interface PurchaseProps extends Means {
  portfolio: PortfolioDetail;
  calendar: TradingCalendar;
}

function DateFacts({ portfolio, calendar }: Omit<PurchaseProps, keyof Means>): ReactNode {
  const { t } = useTranslation('trade');
  const [datesOf, dayText] = [useOrderDates(calendar), useDayText()];
  const [slowest] = [...portfolio.funds].sort((a, b) => b.confirmLag - a.confirmLag);
  const dates = slowest && datesOf({ fund: slowest });
  return (
    <>
      <NavDateFact tradeDate={dates?.tradeDate} />
      <Fact label={t('buy.confirmedOn')} value={dayText(dates?.confirmDate)} />
    </>
  );
}

function Purchase({ portfolio, calendar, ...means }: PurchaseProps): ReactNode {
  const { t } = useTranslation(['portfolio', 'trade']);
  const form = usePortfolioPurchase(portfolio, means);
  const { trade, blockedBy, submit } = form;
  const amount = form.amount.value;
  const legs = amount ? splitPurchase(portfolio.funds, amount) : undefined;
  const fee = legs && sum(legs.map((leg) => leg.fee)).toFixed();
  const label = withAmount(t('trade:buy.confirm'), amount);
  return (
    <Screen
      title={t('buy.title')}
      footer={<TradeFooter trade={trade} blockedBy={blockedBy} label={label} onPress={submit} />}
    >
      <Card>
        <PortfolioTitle portfolio={portfolio} />
      </Card>
      <Card className="pb-2.5">
        <AmountField
          {...form.amount.binding}
          label={t('trade:buy.amount')}
          placeholder={t('detail.minimum', { amount: formatYuan(portfolio.minAmount) })}
          presets={amountPresets(undefined, portfolio.minAmount)}
          onChange={trade.clearError}
          onSubmitEditing={submit}
        />
        <Fact label={t('buy.fee')} value={formatYuan(fee)} strong />
        <DateFacts portfolio={portfolio} calendar={calendar} />
      </Card>
      <PaymentChoice {...means} value={form.source} onChange={form.chooseSource} />
      {form.source !== 'cash' && <Footnote text={t('buy.perLeg')} />}
      {form.risk.warning}
      {legs && <PurchaseSplitCard legs={legs} />}
      <Footnote text={t('buy.follows')} />
    </Screen>
  );
}

export function BuyPortfolioScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('portfolio');
  const query = allOf(useGetPortfolio(id), useGetCash(), useListCards(), useTradingCalendar());
  if (!query.data) return <AwaitingScreen title={t('buy.title')} query={query} />;
  const [portfolio, { balance }, { items: cards }, calendar] = query.data;
  return <Purchase key={id} {...{ portfolio, balance, cards, calendar }} />;
}
