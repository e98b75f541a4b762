import { addDays, dateOf, instantAt } from '@hecang/domain/calendar/business-date';
import { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { expect, it } from 'vitest';
import { catchUp, incomeDays } from './accrual.rules';

// 2 March 2026 is a Monday. Every day pays ¥1 on ¥10,000, and amounts are in units of ¥1,000.
const calendar = new TradingCalendar(['2026-01-01']);
const march = (day) => addDays('2026-03-01', day - 1);
const yields = Array.from({ length: 12 }, (_, day) => ({ date: march(day), incomePer10k: '1' }));

function entry(kind, thousands, at, valueDay = 0, reference = '1') {
  const [day, time = '10:00'] = String(at).split(' ');
  const postedAt = instantAt(march(Number(day)), time).toISOString();
  const valueDate = valueDay ? march(valueDay) : null;
  return { kind, reference, amount: `${thousands}000.00`, valueDate, postedAt };
}

/** The thousands that earned on each day from Monday the 2nd to Monday the 9th. */
function earningByDay(entries, runDays) {
  const zero = { earning: '0', carry: '0', lastIncome: '0', totalIncome: '0' };
  let { accrual } = catchUp(
    { userId: '1', accruedThrough: march(1), tranches: [], ...zero },
    [],
    [],
  );
  let read = 0;
  return runDays.flatMap((runDay) => {
    const posted = entries.filter(({ postedAt }) => dateOf(postedAt) < march(runDay));
    const days = incomeDays(calendar, yields, accrual.accruedThrough, march(runDay));
    const result = catchUp(accrual, posted.slice(read), days);
    [accrual, read] = [result.accrual, posted.length];
    return result.entries.map(({ amount }) => Math.round(Number(amount) * 10));
  });
}

const monday = entry('topUp', 5, 2);

it.each([
  ['a top-up earns from the next trading day', [monday], '05555555'],
  ['a top-up at 15:00 on Thursday earns from Monday', [entry('topUp', 5, '5 15:00')], '00000005'],
  ['an instant withdrawal stops at once', [monday, entry('instantWithdrawal', 2, 4)], '05333333'],
  [
    "Friday's normal withdrawal earns through Sunday",
    [monday, entry('normalWithdrawal', 2, 6, 9)],
    '05555553',
  ],
  [
    'money not yet earning leaves first',
    [monday, entry('topUp', 2, 6), entry('instantWithdrawal', 3, 7)],
    '05555444',
  ],
  [
    'it leaves first also when a missed run has paid in older money after it',
    [
      entry('topUp', 2, 5),
      entry('depositMatured', 5, '5 10:01', 4),
      entry('instantWithdrawal', 2, '5 11:00'),
    ],
    '00055555',
  ],
  [
    'money that leaves before it starts never earns',
    [monday, entry('normalWithdrawal', 5, '2 11:00', 3)],
    '00000000',
  ],
  [
    'cash for an order earns until the trade date',
    [monday, entry('orderFrozen', 2, '6 16:00', 9)],
    '05555553',
  ],
  [
    'a cancelled order loses nothing',
    [monday, entry('orderFrozen', 2, '5 16:00', 6), entry('orderReleased', 2, 6)],
    '05555555',
  ],
  [
    'cancelling does not make new money earn sooner',
    [entry('topUp', 5, 6), entry('orderFrozen', 5, 6, 6), entry('orderReleased', 5, 6)],
    '00000005',
  ],
  [
    'the refund of an order that failed later is new money',
    [monday, entry('orderFrozen', 2, 3, 3), entry('orderReleased', 2, '5 06:00')],
    '03335555',
  ],
  [
    'a declined withdrawal loses nothing',
    [monday, entry('instantWithdrawal', 2, 6), entry('payoutReturned', 2, 6, 0, 'withdrawal:1')],
    '05555555',
  ],
  ['a deposit never earns twice', [monday, entry('depositOpened', 2, 6, 6)], '05553333'],
  ['a private-fund request keeps earning', [monday, entry('subscriptionFrozen', 5, 4)], '05555555'],
])('%s', (_name, entries, expected) => {
  expect(earningByDay(entries, [3, 4, 5, 6, 7, 8, 9, 10]).join('')).toBe(expected);
  expect(earningByDay(entries, [10]).join('')).toBe(expected);
});

it('counts a maturity that was posted after downtime from its own day', () => {
  expect(earningByDay([entry('depositMatured', 5, 9, 4)], [10]).join('')).toBe('00055555');
});
