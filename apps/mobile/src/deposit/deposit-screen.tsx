import { useGetDeposit } from '@hecang/api-client/deposit';
import { daysBetween } from '@hecang/domain/calendar/business-date';
import type { Deposit } from '@hecang/domain/deposit/deposit.schema';
import { sum, yuan } from '@hecang/domain/number/decimal';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoFeeFact } from '../cash/no-fee-fact';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useToday } from '../core/time/business-time';
import { formatPercent } from '../format/figures';
import { formatFarDay } from '../format/moments';
import { useMask } from '../ui/Amount';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Profit } from '../ui/Change';
import { Fact } from '../ui/Fact';
import { Outcome } from '../ui/Outcome';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Timeline } from '../ui/Timeline';
import { formatDays } from './deposit-format';

function DepositDetails({ deposit }: { deposit: Deposit }): ReactNode {
  const { t } = useTranslation('deposit');
  const [mask, today] = [useMask(), useToday()];
  const { principal, interest, maturityDate } = deposit;
  const matured = deposit.status === 'matured';
  const day = formatFarDay(maturityDate, today);
  const days = daysBetween(today, maturityDate);
  return (
    <>
      <Outcome
        icon={Check}
        title={t(`detail.${deposit.status}`)}
        figure={mask(yuan(principal))}
        hint={deposit.productName}
      />
      <Timeline
        steps={[
          { title: t('detail.started'), hint: formatFarDay(deposit.startDate, today), done: true },
          {
            title: t('detail.paid'),
            hint: days > 0 ? t('detail.daysLeft', { day, days }) : day,
            done: matured,
          },
        ]}
      />
      <Card>
        <Fact label={t('termLength')} value={formatDays(deposit.termDays)} />
        <Fact label={t('rate')} value={formatPercent(deposit.rate)} />
        <Fact label={t('interest')}>
          <Profit value={interest} size="label" strong />
        </Fact>
        <Fact label={t('detail.total')} value={mask(yuan(sum([principal, interest])))} strong />
        <NoFeeFact />
      </Card>
    </>
  );
}

export function DepositScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['deposit', 'core']);
  const done = <Button label={t('core:done')} onPress={useAppNavigation().goBack} />;
  const query = useGetDeposit(id);
  return (
    <Screen title={t('detail.title')} footer={done}>
      <QueryView query={query}>{(deposit) => <DepositDetails deposit={deposit} />}</QueryView>
    </Screen>
  );
}
