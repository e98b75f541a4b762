import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { dayText, monthDay } from '@hecang/domain/calendar/date-text';
import { cutOffOf } from '@hecang/domain/calendar/trading-calendar';
import { reasonNotCancellable } from '@hecang/domain/order/cancellation.rules';
import type { Order } from '@hecang/domain/order/order.schema';
import { getFixedT } from 'i18next';
import { formatMoment, formatPastDay } from '../format/moments';
import type { TimelineStep } from '../ui/Timeline';
import { placeOf } from './order-words';

const t = getFixedT(null, 'order', 'step');

/** Where money that was sent back to the investor ends up. */
const landingOf = (order: Order): { place: string } => ({
  place: placeOf(order.bankStatus === 'returned' ? { ...order, card: null } : order),
});

function submission(order: Order, today: BusinessDate): TimelineStep {
  const { side, source, bankStatus } = order;
  const step = { hint: formatMoment(order.createdAt, today), done: bankStatus !== 'debiting' };
  if (side === 'sell') return { ...step, title: t('frozen') };
  if (source === 'fund' || bankStatus === 'declined') return { ...step, title: t('submitted') };
  return { ...step, title: t(step.done ? 'paid' : 'debiting', { place: placeOf(order) }) };
}

function pricing(order: Order, now: Date): TimelineStep {
  const { tradeDate, nav, bankStatus } = order;
  const title = t('priced', { day: monthDay(tradeDate) });
  if (nav) return { title, hint: t('nav', { nav }), done: true };
  if (reasonNotCancellable(order, now) === null) {
    const hint = t('cancellable', { day: formatPastDay(tradeDate, dateOf(now)) });
    return { title, hint, done: false };
  }
  const done = now >= cutOffOf(tradeDate) && bankStatus !== 'debiting';
  return { title, hint: done ? t('awaitingNav') : undefined, done };
}

export function dated(
  date: BusinessDate | null,
  done: boolean,
  today: BusinessDate,
): Omit<TimelineStep, 'title'> {
  if (!date || (!done && date < today)) return { done, hint: t('delayed') };
  const day = dayText(date, today);
  return { done, hint: done ? day : t('expected', { day }) };
}

function settlementTitle(order: Order): string {
  if (order.kind === 'term') return t('matures');
  if (order.side === 'buy') return t('held');
  if (order.destination === 'fund') return t('converted', { name: order.linkedName });
  return t('paidOut', landingOf(order));
}

function progress(order: Order, now: Date): TimelineStep[] {
  const { kind, side, status, bankStatus } = order;
  const confirmation = dated(order.confirmDate, status !== 'submitted', dateOf(now));
  const settlement = {
    title: settlementTitle(order),
    ...dated(order.settleDate, status === 'settled', dateOf(now)),
    ...(bankStatus === 'crediting' && { hint: t('withBank') }),
  };
  if (kind === 'term') return [{ ...confirmation, title: t('earning') }, settlement];
  const title = t(side === 'buy' ? 'confirmUnits' : 'confirmAmount');
  return [pricing(order, now), { ...confirmation, title }, settlement];
}

/** What the investor got back from an order that failed or was cancelled. */
function restitution(order: Order): TimelineStep[] {
  const { side, source, amount, bankStatus } = order;
  if (side === 'sell') return [{ title: t('unfrozen'), done: true }];
  if (source === 'fund') return amount ? [{ title: t('diverted'), done: true }] : [];
  if (bankStatus === 'declined') return [];
  const done = bankStatus !== 'crediting';
  return [{ title: t('refunded', landingOf(order)), hint: done ? undefined : t('withBank'), done }];
}

export function orderSteps(order: Order, now: Date): TimelineStep[] {
  const { status, finishedAt } = order;
  const first = submission(order, dateOf(now));
  if (status !== 'failed' && status !== 'cancelled') return [first, ...progress(order, now)];
  const hint = formatMoment(finishedAt ?? now, dateOf(now));
  return [first, { title: t(status), hint, done: true }, ...restitution(order)];
}
