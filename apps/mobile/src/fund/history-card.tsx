import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Card } from '../ui/Card';
import { QueryPart } from '../ui/QueryPart';
import { DayColumns, DayRow } from './day-row';
import { useFundDays } from './use-fund-days';

const DAYS_SHOWN = 5;

export function HistoryCard({ fund: { code, type } }: { fund: Fund }): ReactNode {
  const { t } = useTranslation('fund', { keyPrefix: 'history' });
  const navigation = useAppNavigation();
  const isMoney = type === 'money';
  return (
    <Card
      title={t(isMoney ? 'moneyTitle' : 'title')}
      more={{ label: t('more'), onPress: () => navigation.navigate('FundHistory', { code }) }}
    >
      <DayColumns isMoney={isMoney} />
      <QueryPart query={useFundDays(code)} bare rows={3}>
        {({ pages }) =>
          pages[0]?.items.slice(0, DAYS_SHOWN).map((day) => <DayRow key={day.date} day={day} />)
        }
      </QueryPart>
    </Card>
  );
}
