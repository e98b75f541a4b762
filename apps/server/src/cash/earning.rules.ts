import { dateOf, instantAt, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { smaller, sum, toMoney, type Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import { MOVES, type EntryKind } from '../ledger/ledger.rules';
import { withdrawalReference } from './cash-move.rules';

/** Money that does not earn on every day to come. */
export interface Tranche {
  amount: Decimal;
  /** It earns from T+1 of this instant. Without one it is earning already. */
  arrivedAt?: string;
  /** Set once it is spent: the first day on which it earns nothing, and what it went to. */
  left?: { on: BusinessDate; for: string };
}

/** An investor's cash, as their ledger entries up to some point describe it. */
export interface Pool {
  earning: Decimal;
  /** In order of arrival. */
  tranches: Tranche[];
}

export interface PostedEntry {
  kind: EntryKind;
  reference: string;
  amount: Decimal;
  valueDate: BusinessDate | null;
  postedAt: string;
}

export interface EarningDay {
  date: BusinessDate;
  /** Money earns on this day if it arrived before this instant. */
  arrivedBefore: string;
}

export const orderReference = (orderId: string): string => `order:${orderId}`;

const total = (tranches: readonly Tranche[]): Big => sum(tranches.map(({ amount }) => amount));

const hasStarted = ({ arrivedAt }: Tranche, day: EarningDay): boolean =>
  !arrivedAt || arrivedAt < day.arrivedBefore;

function arrive(pool: Pool, { amount, valueDate, postedAt }: PostedEntry): Pool {
  // What a run posts while catching up arrived on the day of that run.
  const late = valueDate !== null && valueDate < dateOf(postedAt);
  const arrivedAt = late ? instantAt(valueDate, '00:00').toISOString() : postedAt;
  const place = pool.tranches.findLastIndex((other) => (other.arrivedAt ?? '') <= arrivedAt) + 1;
  const tranches = pool.tranches.toSpliced(place, 0, { amount, arrivedAt });
  return { earning: pool.earning, tranches };
}

/** The latest arrivals leave first, so money that is not yet earning goes before any that is. */
function leave(pool: Pool, amount: Decimal, left: Tranche['left']): Pool {
  let wanted = Big(amount);
  const split = pool.tranches.toReversed().flatMap((tranche) => {
    if (tranche.left) return [tranche];
    const taken = smaller(tranche.amount, wanted);
    wanted = wanted.minus(taken);
    return [
      { ...tranche, amount: toMoney(taken), left },
      { ...tranche, amount: toMoney(Big(tranche.amount).minus(taken)) },
    ];
  });
  const tranches = [...split, { amount: toMoney(wanted), left }].reverse();
  return {
    earning: toMoney(Big(pool.earning).minus(wanted)),
    tranches: tranches.filter((tranche) => Big(tranche.amount).gt(0)),
  };
}

/** Money that is back before it has missed a day's income carries on as if it had never left. */
function comeBack(pool: Pool, entry: PostedEntry, from: string): Pool {
  const isBack = ({ left }: Tranche): boolean =>
    left?.for === from && dateOf(entry.postedAt) <= left.on;
  if (!total(pool.tranches.filter(isBack)).eq(entry.amount)) return arrive(pool, entry);
  return {
    earning: pool.earning,
    tranches: pool.tranches.map((each) => (isBack(each) ? { ...each, left: undefined } : each)),
  };
}

export function applyEntry(pool: Pool, entry: PostedEntry): Pool {
  const { kind, reference, amount } = entry;
  const on = entry.valueDate ?? dateOf(entry.postedAt);
  switch (kind) {
    // Income joins the pool as it accrues, and cash held for a private fund keeps earning.
    case 'cashIncome':
    case 'subscriptionFrozen':
    case 'subscriptionReleased':
      return pool;
    case 'orderFrozen':
      return leave(pool, amount, { on, for: orderReference(reference) });
    case 'orderReleased':
      return comeBack(pool, entry, orderReference(reference));
    case 'instantWithdrawal':
    case 'normalWithdrawal':
      return leave(pool, amount, { on, for: withdrawalReference(reference) });
    case 'payoutReturned':
      return comeBack(pool, entry, reference);
    default:
      if (MOVES[kind][0] === 'cash') return leave(pool, amount, { on, for: kind });
      return MOVES[kind][1] === 'cash' ? arrive(pool, entry) : pool;
  }
}

/** The pool as a day finds it: what has started to earn is merged, and what has stopped is gone. */
export function poolOn(pool: Pool, day: EarningDay): Pool {
  if (pool.tranches.length === 0) return pool;
  const merges = (tranche: Tranche): boolean => !tranche.left && hasStarted(tranche, day);
  const hasStopped = ({ left }: Tranche): boolean => left !== undefined && left.on <= day.date;
  return {
    earning: toMoney(total(pool.tranches.filter(merges)).plus(pool.earning)),
    tranches: pool.tranches.filter((tranche) => !merges(tranche) && !hasStopped(tranche)),
  };
}

/** What earns on a day, given `poolOn` that day. */
export const earningOn = (pool: Pool, day: EarningDay): Big =>
  total(pool.tranches.filter((tranche) => hasStarted(tranche, day))).plus(pool.earning);
