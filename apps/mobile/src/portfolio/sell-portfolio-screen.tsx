import { useListCards } from '@hecang/api-client/bank-card';
import { useGetPortfolio } from '@hecang/api-client/portfolio';
import { cardLabel, type BankCard } from '@hecang/domain/payment/bank-card.schema';
import Big from 'big.js';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayText } from '../core/time/use-day-text';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { TradeFooter } from '../trade-proof/trade-footer';
import { AwaitingScreen } from '../ui/AwaitingScreen';
import { Banner } from '../ui/Banner';
import { Card, RowsCard } from '../ui/Card';
import { allOf } from '../ui/QueryView';
import { RadioList } from '../ui/RadioList';
import { Screen } from '../ui/Screen';
import { PortfolioTitle } from './portfolio-title';
import { MovesCard, WaitAndSaveBanner } from './quote-parts';
import { SaleRatioCard } from './sale-ratio-card';
import { useStake } from './use-own-portfolios';
import { usePortfolioSale, type SaleFacts, type SaleForm } from './use-portfolio-sale';

function Destinations({ form, cards }: { form: SaleForm; cards: BankCard[] }): ReactNode {
  const { t } = useTranslation('trade');
  const dayText = useDayText();
  const options = [
    { value: 'cash', label: t('cash'), tag: t('redeem.fast') },
    ...cards.map((card) => ({ value: card.id, label: cardLabel(card) })),
  ].map((place) => {
    const arrival = form.quoteTo(place.value)?.settleDate;
    return { ...place, hint: arrival && t('redeem.arrives', { day: dayText(arrival) }) };
  });
  return (
    <RowsCard>
      <RadioList
        label={t('redeem.destination')}
        options={options}
        value={form.destination}
        onChange={form.chooseDestination}
      />
    </RowsCard>
  );
}

function Sale({ cards, ...facts }: SaleFacts & { cards: BankCard[] }): ReactNode {
  const { t } = useTranslation(['portfolio', 'trade']);
  const form = usePortfolioSale(facts);
  const { trade, blockedBy, submit, everything } = form;
  const { legs, openTradeId } = facts.stake;
  const isPartly = openTradeId !== null || legs.some((leg) => Big(leg.sellableUnits).lt(leg.units));
  const quote = form.quoteTo(form.destination);
  const typed = form.ratio.value ? quote : undefined;
  const label = t('trade:redeem.confirm');
  return (
    <Screen
      title={t('sell.title')}
      footer={<TradeFooter trade={trade} blockedBy={blockedBy} label={label} onPress={submit} />}
    >
      <Card>
        <PortfolioTitle portfolio={facts.portfolio} />
      </Card>
      {isPartly && <Banner tone="primary" icon={Info} text={t('sell.partly')} />}
      {everything.note !== null && <Banner text={everything.note} />}
      <SaleRatioCard form={form} quote={quote} />
      {typed && <WaitAndSaveBanner of="sell" quote={typed} />}
      <Destinations form={form} cards={cards} />
      {typed && <MovesCard of="sell" quote={typed} />}
    </Screen>
  );
}

export function SellPortfolioScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('portfolio');
  const query = allOf(useGetPortfolio(id), useStake(id), useListCards(), useTradingCalendar());
  if (!query.data) return <AwaitingScreen title={t('sell.title')} query={query} />;
  const [portfolio, stake, { items: cards }, calendar] = query.data;
  return <Sale key={id} {...{ portfolio, stake, cards, calendar }} />;
}
