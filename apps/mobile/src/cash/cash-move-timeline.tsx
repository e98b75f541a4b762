import { dayText } from '@hecang/domain/calendar/date-text';
import type { CashMove } from '@hecang/domain/cash/cash.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../core/time/business-time';
import { formatMoment } from '../format/moments';
import { Timeline } from '../ui/Timeline';
import { useSettlementDay } from './use-settlement-day';

export function CashMoveTimeline({ move }: { move: CashMove }): ReactNode {
  const { t } = useTranslation('cash');
  const today = useToday();
  const [earnsFrom, firstIncome] = useSettlementDay(move.finishedAt);
  const arrived = t(move.kind === 'topUp' ? 'move.topUp.arrived' : 'move.withdraw.arrived');
  const awaited =
    move.status === 'scheduled'
      ? t('move.expected', { day: dayText(move.arrivalDate, today) })
      : t('move.waiting');

  const steps = [
    { title: t('move.submitted'), hint: formatMoment(move.createdAt, today), done: true },
    {
      title: move.status === 'failed' ? t('move.declined') : arrived,
      hint: move.finishedAt ? formatMoment(move.finishedAt, today) : awaited,
      done: move.finishedAt !== null,
    },
  ];
  if (move.kind === 'topUp' && move.status !== 'failed') {
    steps.push(
      { title: t('topUp.earnsFrom'), hint: earnsFrom.text, done: earnsFrom.hasCome },
      { title: t('topUp.firstIncome'), hint: firstIncome.text, done: firstIncome.hasCome },
    );
  }
  return <Timeline steps={steps} />;
}
