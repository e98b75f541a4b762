import {
  getListDepositsQueryKey,
  listDeposits,
  useGetDepositTotals,
} from '@hecang/api-client/deposit';
import type { Deposit } from '@hecang/domain/deposit/deposit.schema';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../core/api/use-pages';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useToday } from '../core/time/business-time';
import { formatAmount, formatPercent, formatProfit } from '../format/figures';
import { formatFarDay } from '../format/moments';
import { useMask } from '../ui/Amount';
import { ChipGroup } from '../ui/Chip';
import { HeroCard, HeroStats, HeroTotal } from '../ui/HeroCard';
import { MoneyRow } from '../ui/MoneyRow';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { formatDays } from './deposit-format';

const STATUSES = ['active', 'matured'] as const;

function TotalsCard(): ReactNode {
  const { t } = useTranslation('deposit', { keyPrefix: 'mine' });
  const totals = useGetDepositTotals().data;
  return (
    <HeroCard>
      <HeroTotal label={t('principal')} value={formatAmount(totals?.principal)} />
      <HeroStats
        stats={[
          { label: t('interestDue'), value: formatProfit(totals?.interestDue) },
          { label: t('interestPaid'), value: formatProfit(totals?.interestPaid) },
        ]}
      />
    </HeroCard>
  );
}

function DepositRow({ deposit }: { deposit: Deposit }): ReactNode {
  const { t } = useTranslation('deposit', { keyPrefix: 'mine' });
  const navigation = useAppNavigation();
  const maturity = t('maturesOn', { day: formatFarDay(deposit.maturityDate, useToday()) });
  return (
    <MoneyRow
      label={deposit.productName}
      hint={`${formatDays(deposit.termDays)} · ${formatPercent(deposit.rate)}\n${maturity}`}
      amount={formatAmount(deposit.principal)}
      note={t('interest', { amount: useMask()(formatProfit(deposit.interest)) })}
      onPress={() => navigation.navigate('Deposit', { id: deposit.id })}
    />
  );
}

export function DepositsScreen(): ReactNode {
  const { t } = useTranslation('deposit');
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<Deposit['status']>('active');
  const pages = usePages(getListDepositsQueryKey({ status }), (cursor, signal) =>
    listDeposits({ status, cursor }, { signal }),
  );
  const options = STATUSES.map((value) => ({ value, label: t(`mine.${value}`) }));
  return (
    <Screen title={t('mine.title')} scroll={false}>
      <TotalsCard />
      <ChipGroup label={t('mine.filter')} options={options} value={status} onChange={setStatus} />
      <PagedList
        pages={pages}
        keyOf={(deposit) => deposit.id}
        renderRow={(deposit) => <DepositRow deposit={deposit} />}
        empty={{
          icon: CalendarClock,
          title: t(`mine.empty.${status}`),
          action: { label: t('fixed.emptyAction'), onPress: () => navigation.navigate('Term') },
        }}
      />
    </Screen>
  );
}
