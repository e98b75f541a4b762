import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { monthDay } from '@hecang/domain/calendar/date-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../core/time/business-time';
import { formatProfit, type Figure } from '../format/figures';
import { HeroStats } from '../ui/HeroCard';

interface ProfitStatsProps extends Record<
  'yesterdayProfit' | 'holdingProfit' | 'totalProfit',
  Figure
> {
  profitDate: BusinessDate;
}

/** After a closed day or a late NAV, the latest profit is named by its date. */
export function ProfitStats({ profitDate, ...profits }: ProfitStatsProps): ReactNode {
  const { t } = useTranslation('assets');
  const isYesterday = profitDate === addDays(useToday(), -1);
  const latest = isYesterday ? t('yesterdayProfit') : t('profitOn', { day: monthDay(profitDate) });
  return (
    <HeroStats
      stats={[
        { label: latest, value: formatProfit(profits.yesterdayProfit) },
        { label: t('holdingProfit'), value: formatProfit(profits.holdingProfit) },
        { label: t('totalProfit'), value: formatProfit(profits.totalProfit) },
      ]}
    />
  );
}
