import { addDays, weekdayOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { MAX_DAYS_AHEAD } from '@hecang/domain/cash-need/need-date.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../core/time/business-time';
import { presetsOf } from '../ui/amount-presets';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { DateRow } from '../ui/DateRow';
import type { QuantityField } from '../ui/use-quantity-field';

const ROUND_AMOUNTS = presetsOf(['10000', '30000', '50000']);
const FRIDAY = 5;
export const WEEK = 7;

interface NeedCardProps {
  amount: QuantityField;
  date: BusinessDate;
  onDate: (date: BusinessDate) => void;
}

export function NeedCard({ amount, date, onDate }: NeedCardProps): ReactNode {
  const { t } = useTranslation('cashNeed');
  const today = useToday();
  const toFriday = FRIDAY - weekdayOf(today);
  const soon = [
    { label: t('soon.today'), value: today },
    { label: t('soon.tomorrow'), value: addDays(today, 1) },
    ...(toFriday > 1 ? [{ label: t('soon.friday'), value: addDays(today, toFriday) }] : []),
    { label: t('soon.week'), value: addDays(today, WEEK) },
  ];
  const latest = addDays(today, MAX_DAYS_AHEAD);
  return (
    <Card className="pb-2.5">
      <AmountField
        {...amount.binding}
        label={t('amount')}
        placeholder={t('amountPlaceholder')}
        presets={ROUND_AMOUNTS}
      />
      <DateRow label={t('date')} value={date} min={today} max={latest} onChange={onDate} />
      <ChipGroup label={t('soon.label')} on="card" options={soon} value={date} onChange={onDate} />
    </Card>
  );
}
