import { useListCards } from '@hecang/api-client/bank-card';
import { useGetCash } from '@hecang/api-client/cash';
import { useGetFund } from '@hecang/api-client/fund';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { formatYuan } from '../format/figures';
import { TradeFooter } from '../trade-proof/trade-footer';
import { Card } from '../ui/Card';
import { FundTitle } from '../ui/FundTitle';
import { allOf, QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { BuyAmountCard } from './buy-amount-card';
import { OtherClassBanner } from './other-class-banner';
import { PaymentChoice } from './payment-choice';
import { useBuyForm, type BuyFacts } from './use-buy-form';
import { useOrderDates } from './use-order-dates';

function Buy({ calendar, ...facts }: BuyFacts & { calendar: TradingCalendar }): ReactNode {
  const { t } = useTranslation('trade');
  const { fund, balance, cards } = facts;
  const form = useBuyForm(facts);
  const dates = useOrderDates(calendar)({ fund });
  const amount = form.amount.value && formatYuan(form.amount.value);
  const label = amount ? t('buy.confirmAmount', { amount }) : t('buy.confirm');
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
  if (!query.data) {
    return (
      <Screen title={t('buy.title')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const [fund, { balance }, { items: cards }, calendar] = query.data;
  return <Buy key={code} {...{ fund, balance, cards, calendar }} initialAmount={amount} />;
}
