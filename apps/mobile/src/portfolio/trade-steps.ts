import { dateOf } from '@hecang/domain/calendar/business-date';
import { monthDay } from '@hecang/domain/calendar/date-text';
import { cutOffOf } from '@hecang/domain/calendar/trading-calendar';
import { reasonNotCancellableTogether } from '@hecang/domain/order/cancellation.rules';
import type { PortfolioTrade } from '@hecang/domain/portfolio/portfolio-trade.schema';
import { getFixedT } from 'i18next';
import { formatMoment, formatPastDay } from '../format/moments';
import { dated } from '../order/order-steps';
import { placeOf } from '../order/order-words';
import type { TimelineStep } from '../ui/Timeline';

const t = getFixedT(null, 'order', 'step');

/** A step is done when the slowest leg has taken it. */
export function tradeSteps(trade: PortfolioTrade, now: Date): TimelineStep[] {
  const { kind, status, legs } = trade;
  const [today, [leg]] = [dateOf(now), legs];
  const latest = (field: 'settleDate' | 'finishedAt'): string | null =>
    legs
      .flatMap((each) => each[field] ?? [])
      .sort()
      .at(-1) ?? null;
  const first = { title: t('submitted'), hint: formatMoment(trade.createdAt, today), done: true };
  if (!leg) return [first];
  if (status === 'failed' || status === 'cancelled') {
    const hint = formatMoment(latest('finishedAt') ?? now, today);
    return [first, { title: t(status), hint, done: true }];
  }
  const isCancellable = reasonNotCancellableTogether(legs, now) === null;
  const day = formatPastDay(leg.tradeDate, today);
  return [
    first,
    {
      title: t('priced', { day: monthDay(leg.tradeDate) }),
      hint: isCancellable ? t('cancellable', { day }) : undefined,
      done: now >= cutOffOf(leg.tradeDate),
    },
    {
      title: kind === 'sell' ? t('paidOut', { place: placeOf(leg) }) : t('confirmUnits'),
      ...dated(latest('settleDate'), status === 'settled' || status === 'partial', today),
    },
  ];
}
