import { useListCards } from '@hecang/api-client/bank-card';
import { useGetHolding } from '@hecang/api-client/holding';
import { problemOf } from '@hecang/api-client/problem';
import { monthDay } from '@hecang/domain/calendar/date-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { TradeFooter } from '../trade-proof/trade-footer';
import { AwaitingScreen } from '../ui/AwaitingScreen';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Footnote } from '../ui/Footnote';
import { FundTitle } from '../ui/FundTitle';
import { allOf } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { DestinationCards } from './destination-cards';
import { CheaperDayBanner, UnsellableBanner } from './sale-banners';
import { SaleUnitsCard } from './sale-units-card';
import { useRedeemForm, type RedeemFacts, type RedeemParams } from './use-redeem-form';

function Redeem(facts: RedeemFacts): ReactNode {
  const { t } = useTranslation('trade');
  const { holding } = facts;
  const { nav, navDate, fundType } = holding;
  const form = useRedeemForm(facts);
  const { destination, preview, trade, blockedBy, submit } = form;
  const label = t(destination.value === 'fund' ? 'convert.confirm' : 'redeem.confirm');
  return (
    <Screen
      title={t('redeem.title')}
      footer={<TradeFooter trade={trade} blockedBy={blockedBy} label={label} onPress={submit} />}
    >
      <Card>
        <FundTitle fund={holding.terms} />
      </Card>
      <SaleUnitsCard holding={holding} form={form} />
      {preview.tradeDate !== undefined && (
        <UnsellableBanner holding={holding} tradeDate={preview.tradeDate} />
      )}
      <CheaperDayBanner holding={holding} form={form} />
      <DestinationCards {...facts} destination={destination} />
      {form.risk.warning}
      {navDate !== null && fundType !== 'money' && (
        <Footnote text={t('redeem.estimate', { day: monthDay(navDate), nav })} />
      )}
    </Screen>
  );
}

function NotHeld({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('trade', { keyPrefix: 'redeem' });
  const navigation = useAppNavigation();
  const onPress = (): void => navigation.replace('Orders', { fundCode: code });
  const action = { label: t('viewOrders'), onPress };
  return <EmptyState icon={Wallet} title={t('notHeld')} hint={t('notHeldHint')} action={action} />;
}

export function RedeemScreen({ code, ...initial }: RedeemParams & { code: string }): ReactNode {
  const { t } = useTranslation('trade');
  const query = allOf(useGetHolding(code), useListCards(), useTradingCalendar());
  if (problemOf(query.error)?.code === 'NOT_FOUND') {
    return (
      <Screen title={t('redeem.title')}>
        <NotHeld code={code} />
      </Screen>
    );
  }
  if (!query.data) return <AwaitingScreen title={t('redeem.title')} query={query} />;
  const [holding, { items: cards }, calendar] = query.data;
  return <Redeem key={code} {...{ holding, cards, calendar, initial }} />;
}
