import { useListAlerts } from '@hecang/api-client/alert';
import { useListSaleReminders } from '@hecang/api-client/sale-reminder';
import type { AlertedFund, SaleReminder } from '@hecang/domain/alert/alert.schema';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refresh } from '../core/api/query-client';
import { openTab } from '../core/navigation/use-app-navigation';
import { RowsCard } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { allOf, QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { AlertedFundRow } from './alerted-fund-row';
import { ReminderRow } from './reminder-row';

interface AlertListProps {
  funds: readonly AlertedFund[];
  reminders: readonly SaleReminder[];
}

function AlertList({ funds, reminders }: AlertListProps): ReactNode {
  const { t } = useTranslation('alert');
  if (funds.length + reminders.length === 0) {
    const action = { label: t('findFund'), onPress: () => openTab('Funds') };
    return <EmptyState icon={AlarmClock} title={t('none')} hint={t('noneHint')} action={action} />;
  }
  const rows = reminders.map((one) => <ReminderRow key={one.fundCode} reminder={one} />);
  return (
    <CardList
      items={funds}
      keyOf={(fund) => fund.code}
      renderRow={(fund) => <AlertedFundRow {...fund} />}
      header={rows.length > 0 ? <RowsCard>{rows}</RowsCard> : undefined}
      onRefresh={() => refresh('/')}
    />
  );
}

export function AlertsScreen(): ReactNode {
  const query = allOf(useListAlerts(), useListSaleReminders());
  return (
    <Screen title={useTranslation('alert').t('title')} scroll={false}>
      <QueryView query={query}>
        {([funds, reminders]) => <AlertList funds={funds.items} reminders={reminders.items} />}
      </QueryView>
    </Screen>
  );
}
