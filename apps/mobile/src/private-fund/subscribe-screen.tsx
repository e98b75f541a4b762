import { useGetCash } from '@hecang/api-client/cash';
import { useGetFund } from '@hecang/api-client/fund';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CashTradeFooter } from '../trade-proof/cash-trade-footer';
import { AwaitingScreen } from '../ui/AwaitingScreen';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { FundTitle } from '../ui/FundTitle';
import { allOf } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { LockCard } from './lock-card';
import { QualifiedOnly } from './qualified-only';
import { SubscribeAmountCard } from './subscribe-amount-card';
import { useSubscribeForm, type SubscribeFacts } from './use-subscribe-form';

function Form({ fund, balance }: SubscribeFacts): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'subscribe' });
  const form = useSubscribeForm({ fund, balance });
  const { trade, shortfall, blockedBy } = form;
  const footer = (
    <CashTradeFooter
      {...{ trade, shortfall, blockedBy }}
      label={t('submit')}
      onPress={form.submit}
    />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <Card>
        <FundTitle fund={fund} />
      </Card>
      <SubscribeAmountCard fund={fund} balance={balance} form={form} />
      <LockCard fund={fund} />
      <Banner text={t('disclosure')}>
        <Checkbox
          label={t('accept')}
          tone="gold"
          strong
          value={form.disclosureAccepted}
          onChange={form.acceptDisclosure}
        />
      </Banner>
      {form.riskWarning}
    </Screen>
  );
}

function Subscribe({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('privateFund');
  const query = allOf(useGetFund(code), useGetCash());
  if (query.data) return <Form fund={query.data[0]} balance={query.data[1].balance} />;
  return <AwaitingScreen title={t('subscribe.title')} query={query} />;
}

export const SubscribeScreen = ({ code }: { code: string }): ReactNode => (
  <QualifiedOnly>
    <Subscribe key={code} code={code} />
  </QualifiedOnly>
);
