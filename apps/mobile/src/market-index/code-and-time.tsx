import type { IndexQuote } from '@hecang/domain/fund/quote.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../core/time/business-time';
import { formatMoment, formatPastDay } from '../format/moments';
import { Caption } from '../ui/Caption';

export function CodeAndTime({ index: { code, quoteAt, date } }: { index: IndexQuote }): ReactNode {
  const { t } = useTranslation('marketIndex');
  const today = useToday();
  const time = quoteAt
    ? formatMoment(quoteAt, today)
    : date && t('closed', { date: formatPastDay(date, today) });
  return <Caption>{[code, time].filter(Boolean).join(' · ')}</Caption>;
}
