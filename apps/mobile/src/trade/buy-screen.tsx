import { useListCards } from '@hecang/api-client/bank-card';
import { useGetCash } from '@hecang/api-client/cash';
import { useGetFund } from '@hecang/api-client/fund';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderDates } from '../core/time/use-order-dates';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { withAmount } from '../format/amount-words';
import { TradeFooter } from '../trade-proof/trade-footer';
import { AwaitingScreen } from '../ui/AwaitingScreen';
import { Card } from '../ui/Card';
import { FundTitle } from '../ui/FundTitle';
import { allOf } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { BuyAmountCard } from './buy-amount-card';
import { OtherClassBanner } from './other-class-banner';
import { PaymentChoice } from './payment-choice';
import { useBuyForm, type BuyFacts } from './use-buy-form';

function Buy({ calendar, ...facts }: BuyFacts & { calendar: TradingCalendar }): ReactNode {
  const { t } = useTranslation('trade');
  const { fund, balance, cards } = facts;
  const form = useBuyForm(facts);
  const dates = useOrderDates(calendar)({ fund });
  const label = withAmount(t('buy.confirm'), form.amount.value);
  const { trade, blockedBy, submit } = form;
  return (
    <Screen
      title={t('buy.title')}
      footer={<TradeFooter trade={trade} blockedBy={blockedBy} label={label} onPress={submit} />}
    >
      <Card>
        <FundTitle fund={fund} />
      </Card>
      <BuyAmountCard fund={fund} balance={balance} form={form} dates={dates} />
      <PaymentChoice
        balance={balance}
        cards={cards}
        value={form.source}
        onChange={form.chooseSource}
      />
      {form.risk.warning}
      <OtherClassBanner code={fund.code} amount={form.amount.value} />
    </Screen>
  );
}

export function BuyScreen({ code, amount }: { code: string; amount?: string }): ReactNode {
  const { t } = useTranslation('trade');
  const query = allOf(useGetFund(code), useGetCash(), useListCards(), useTradingCalendar());
  if (!query.data) return <AwaitingScreen title={t('buy.title')} query={query} />;
  const [fund, { balance }, { items: cards }, calendar] = query.data;
  return <Buy key={code} {...{ fund, balance, cards, calendar }} initialAmount={amount} />;
}
