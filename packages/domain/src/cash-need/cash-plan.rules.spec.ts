import { expect, it } from 'vitest';
import { TradingCalendar } from '../calendar/trading-calendar';
import { DEFAULT_LADDERS } from '../fund/fund-terms.rules';
import { planCash } from './cash-plan.rules';

const SPRING_FESTIVAL = ['16', '17', '18', '19', '20', '23'].map((day) => `2026-02-${day}`);
const calendar = new TradingCalendar(SPRING_FESTIVAL);
const at = (time) => new Date(`2026-${time.replace(' ', 'T')}+08:00`);

const held = (code, unitsByDate, terms = {}) => ({
  fund: {
    code,
    type: 'hybrid',
    nav: '1.0000',
    confirmLag: 1,
    holdingDays: null,
    redemptionLadder: DEFAULT_LADDERS.hybrid,
    ...terms,
  },
  frozenUnits: '0',
  lots: Object.entries(unitsByDate).map(([confirmDate, units]) => ({
    confirmDate,
    units,
    cost: units,
  })),
});

/** By default it is 10:00 on Monday 2 March. */
function plan(amount, date, means) {
  const nothing = { balance: '0', sent: '0', incoming: [], holdings: [] };
  const limits = { instantRemaining: '10000', withdrawalsHeldUntil: null };
  const all = { now: at('03-02 10:00'), ...nothing, ...limits, ...means };
  const result = planCash(calendar, all, { amount, date: `2026-${date}` });
  const line = ({ date, kind, speed = kind, fundCode = '', destination = '', amount }) =>
    `${date.slice(5)} ${fundCode ? `${fundCode} to ${destination}` : speed} ${amount}`;
  return { ...result, lines: result.steps.map(line) };
}

it('uses cash and a maturing deposit before it sells anything', () => {
  const incoming = [{ kind: 'maturity', date: '2026-03-04', amount: '20000.00' }];
  const holdings = [held('old', { '2025-01-06': '50000' })];
  expect(plan('30000', '03-06', { balance: '12000', incoming, holdings })).toMatchObject({
    lines: ['03-04 maturity 20000.00', '03-04 normal 30000.00'],
    arrivalDate: '2026-03-05',
  });
});

it('pays out directly when there is time, and goes through cash when there is not', () => {
  const holdings = [held('old', { '2025-01-06': '50000' })];
  expect(plan('30000', '03-05', { holdings }).lines).toEqual(['03-02 old to bank 30000.00']);
  expect(plan('30000', '03-04', { holdings }).lines).toEqual([
    '03-02 old to cash 30000.00',
    '03-03 normal 30000.00',
  ]);
});

it('waits for a lower rate, and spreads the proceeds over the instant caps of a weekend', () => {
  const holdings = [
    held('bond', { '2026-02-27': '50000' }, { redemptionLadder: DEFAULT_LADDERS.bond }),
  ];
  expect(plan('25000', '03-08', { holdings })).toMatchObject({
    fee: '0.00',
    lines: [
      '03-05 bond to cash 25000.00',
      '03-06 instant 10000.00',
      '03-07 instant 10000.00',
      '03-08 instant 5000.00',
    ],
  });
});

it('sells through a dear lot when the free one behind it makes up for that', () => {
  const redemptionLadder = [
    { fromDays: 0, rate: '0' },
    { fromDays: 100, rate: '0.02' },
  ];
  const holdings = [
    held('even', { '2026-01-05': '50000' }),
    held('rising', { '2025-01-06': '1000', '2026-02-02': '50000' }, { redemptionLadder }),
  ];
  expect(plan('1990', '03-06', { holdings }).fee).toBe('10.00');
  expect(plan('19900', '03-06', { holdings }).fee).toBe('20.00');
});

it('gives the most that can arrive over a holiday, and the first day for the rest', () => {
  const means = { now: at('02-13 15:00'), balance: '25000', instantRemaining: '4000' };
  const holdings = [held('old', { '2025-01-06': '50000' })];
  expect(plan('80000', '02-14', { ...means, holdings })).toMatchObject({
    lines: ['02-13 instant 4000.00', '02-14 instant 10000.00'],
    reachable: '14000.00',
    late: { amount: '61000.00', date: '2026-02-26' },
    lacking: '5000.00',
  });
});

it('withdraws nothing during a hold', () => {
  const means = { balance: '30000', withdrawalsHeldUntil: at('03-03 09:30').toISOString() };
  expect(plan('30000', '03-03', means)).toMatchObject({
    steps: [{ date: '2026-03-03', after: '09:30', amount: '10000.00', isDue: false }],
    late: { amount: '20000.00', date: '2026-03-04' },
  });
});

it('leaves out closed funds and frozen units, and dates locked ones by their lock', () => {
  const holdings = [
    held('closed', { '2025-01-06': '9000' }, { status: 'closed' }),
    { ...held('frozen', { '2025-01-06': '9000' }), frozenUnits: '8000' },
    held('locked', { '2025-06-03': '9000' }, { holdingDays: 365 }),
  ];
  expect(plan('5000', '03-06', { holdings })).toMatchObject({
    lines: ['03-02 frozen to bank 1000.00'],
    late: { amount: '4000.00', date: '2026-06-04' },
  });
});
