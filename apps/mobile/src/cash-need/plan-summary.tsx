import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { dayText, monthDay } from '@hecang/domain/calendar/date-text';
import type { CashPlan } from '@hecang/domain/cash-need/cash-need.schema';
import { needDateFault } from '@hecang/domain/cash-need/need-date.rules';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../core/time/business-time';
import { formatAmount, formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Banner } from '../ui/Banner';
import { HeroCard, HeroStats, HeroTotal, type HeroStat } from '../ui/HeroCard';

interface PlanSummaryProps {
  plan: CashPlan;
  /** Offers to move the need to the day by which all of it can arrive. */
  onDate?: (date: BusinessDate) => void;
}

function ShortfallBanner({ plan: { late, lacking }, onDate }: PlanSummaryProps): ReactNode {
  const { t } = useTranslation('cashNeed', { keyPrefix: 'summary' });
  const [today, mask] = [useToday(), useMask()];
  const lack = Big(lacking).gt(0) ? t('lacking', { amount: mask(formatYuan(lacking)) }) : '';
  if (!late) return <Banner text={lack} />;
  const words = { amount: mask(formatYuan(late.amount)), day: dayText(late.date) };
  const canMove = onDate && needDateFault(late.date, today) === null;
  const label = t('useDate', { day: monthDay(late.date) });
  const action = canMove ? { label, onPress: () => onDate(late.date) } : undefined;
  return <Banner text={t(lack ? 'partlyLate' : 'late', words) + lack} action={action} />;
}

export function PlanSummary({ plan, onDate }: PlanSummaryProps): ReactNode {
  const { t } = useTranslation('cashNeed', { keyPrefix: 'summary' });
  const { amount, reachable, fee, sent, arrivalDate } = plan;
  const day = dayText(plan.date, useToday());
  const isShort = Big(reachable).lt(amount);
  const stats: HeroStat[] = [];
  if (Big(sent).gt(0)) stats.push({ label: t('sent'), value: formatAmount(sent) });
  if (arrivalDate) {
    stats.push(
      { label: t(Big(fee).gt(0) ? 'estimatedFee' : 'fee'), value: formatAmount(fee) },
      { label: t('arrival'), value: monthDay(arrivalDate), isPublic: true },
    );
  }
  return (
    <>
      <HeroCard>
        <HeroTotal
          label={t(isShort ? 'atMost' : 'reachable', { day })}
          value={formatAmount(reachable)}
        />
        {stats.length > 0 && <HeroStats stats={stats} />}
      </HeroCard>
      {isShort && <ShortfallBanner plan={plan} onDate={onDate} />}
    </>
  );
}
