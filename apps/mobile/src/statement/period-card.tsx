import { addMonths, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { BEFORE_ANY_FUND } from '@hecang/domain/fund/period.rules';
import { spanAround, type Span } from '@hecang/domain/insight/span.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../core/time/business-time';
import { Card, Divided } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { DateRow } from '../ui/DateRow';

const PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export const usualPeriods = (today: BusinessDate): Record<(typeof PERIODS)[number], Span> => ({
  thisMonth: { ...spanAround(today, 'monthly'), to: today },
  lastMonth: spanAround(addMonths(today, -1), 'monthly'),
  thisYear: { ...spanAround(today, 'yearly'), to: today },
  lastYear: spanAround(addMonths(today, -12), 'yearly'),
});

/** A date that passes the other end takes it along, so the span is never backwards. */
export function PeriodCard({
  span: { from, to },
  onChange,
}: {
  span: Span;
  onChange: (span: Span) => void;
}): ReactNode {
  const { t } = useTranslation('statement');
  const today = useToday();
  const usual = usualPeriods(today);
  const bounds = { min: BEFORE_ANY_FUND, max: today };
  return (
    <Card title={t('periods')} className="pb-1">
      <ChipGroup
        on="card"
        label={t('periods')}
        options={PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={PERIODS.find((period) => usual[period].from === from && usual[period].to === to)}
        onChange={(period) => onChange(usual[period])}
      />
      <Divided>
        <DateRow
          label={t('from')}
          value={from}
          {...bounds}
          onChange={(date) => onChange({ from: date, to: date > to ? date : to })}
        />
        <DateRow
          label={t('to')}
          value={to}
          {...bounds}
          onChange={(date) => onChange({ from: date < from ? date : from, to: date })}
        />
      </Divided>
    </Card>
  );
}
