import { useListAlerts } from '@hecang/api-client/alert';
import { useGetFund } from '@hecang/api-client/fund';
import { useListHoldings } from '@hecang/api-client/holding';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingScreen } from '../ui/AwaitingScreen';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { FundTitle } from '../ui/FundTitle';
import { allOf } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { ThresholdCard } from './threshold-card';
import { useAlertForm, type AlertFacts } from './use-alert-form';

function FundAlerts({ fund, ...facts }: AlertFacts & { fund: Fund }): ReactNode {
  const { t } = useTranslation('alert');
  const { reading, saved } = facts;
  const form = useAlertForm(facts);
  const hasTarget =
    reading.holdingReturn !== null || saved.some(({ kind }) => kind === 'targetReturn');
  return (
    <Screen
      title={t('entry')}
      headerAction={saved.length > 0 && <TextButton label={t('form.clear')} onPress={form.clear} />}
      footer={
        <>
          <FailureBanner error={form.error} />
          <Button label={t('form.save')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Card>
        <FundTitle fund={fund} />
      </Card>
      {hasTarget && <ThresholdCard figure="holdingReturn" reading={reading} form={form} />}
      <ThresholdCard figure="nav" reading={reading} form={form} />
      <ThresholdCard figure="dayChange" reading={reading} form={form} />
      <Footnote text={t('form.note')} />
    </Screen>
  );
}

export function FundAlertsScreen({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('alert');
  const query = allOf(useGetFund(code), useListAlerts(), useListHoldings());
  if (!query.data) return <AwaitingScreen title={t('entry')} query={query} />;
  const [fund, alerted, holdings] = query.data;
  const held = holdings.items.find((one) => one.fundCode === code && one.portfolioId === null);
  const saved = alerted.items.find((one) => one.code === code)?.alerts ?? [];
  const reading = { ...fund, holdingReturn: held?.holdingReturn ?? null };
  return <FundAlerts key={code} {...{ code, fund, saved, reading }} />;
}
