import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { addDays, dateOf, instantAt } from '../calendar/business-date';
import { TradingCalendar } from '../calendar/trading-calendar';
import { INSTANT_DAILY_CAP, settlementDateAt } from '../cash/cash.rules';
import { DEFAULT_LADDERS } from '../fund/fund-terms.rules';
import { sellableUnits, takeFromLots } from '../holding/lot.rules';
import { orderDates } from '../order/order-dates.rules';
import { priceSale } from '../order/sale.rules';
import { planCash } from './cash-plan.rules';

vi.setConfig({ testTimeout: 60_000 });

const SEED = 20260302;
const BLOCK = 4000;
const calendar = new TradingCalendar(['2026-04-06']);
const fen = (amount) => Math.round(Number(amount) * 100);
const total = (values) => values.reduce((a, b) => a + b, 0);

const HUMPED = [
  { fromDays: 0, rate: '0.005' },
  { fromDays: 7, rate: '0.02' },
  { fromDays: 30, rate: '0.001' },
];

/** Investors in the week before a long weekend, with lots about to change rate. */
function cases({ units, navs, maxFunds, maxLots, amount }) {
  const age = fc.oneof(...[0, 24, 175].map((min) => fc.integer({ min, max: min + 6 })));
  const holding = fc.record({
    type: fc.constantFrom('hybrid', 'qdii'),
    nav: fc.constantFrom(...navs),
    confirmLag: fc.constantFrom(1, 1, 2),
    holdingDays: fc.constantFrom(null, null, null, 30),
    redemptionLadder: fc.constantFrom(DEFAULT_LADDERS.hybrid, DEFAULT_LADDERS.bond, HUMPED),
    lots: fc.array(fc.record({ age, units }), { minLength: 1, maxLength: maxLots }),
  });
  const deposit = fc.record({
    days: fc.integer({ min: 1, max: 6 }),
    amount: fc.constantFrom('3000', '12000'),
  });
  const drawn = fc.record({
    start: fc.nat(6),
    time: fc.constantFrom('10:00', '16:00'),
    days: fc.nat(7),
    heldHours: fc.constantFrom(0, 0, 7, 24),
    balance: fc.constantFrom('0', '0', '2500', '14000'),
    instantRemaining: fc.constantFrom('10000', '1500'),
    deposits: fc.array(deposit, { maxLength: 1 }),
    funds: fc.array(holding, { minLength: 2, maxLength: maxFunds }),
    amount,
  });
  return fc.noBias(drawn).map(caseOf);
}

function caseOf({
  start,
  time,
  days,
  heldHours,
  deposits,
  funds,
  amount,
  balance,
  instantRemaining,
}) {
  const today = addDays('2026-03-28', start);
  const now = instantAt(today, time);
  const holdings = funds.map(({ lots, ...fund }, index) => ({
    fund: { ...fund, code: String(index) },
    frozenUnits: '0',
    lots: lots
      .toSorted((a, b) => b.age - a.age)
      .map(({ age, units }) => ({ confirmDate: addDays(today, -age), units, cost: '0' })),
  }));
  const incoming = deposits.map((one) => ({
    ...one,
    kind: 'maturity',
    date: addDays(today, one.days),
  }));
  const withdrawalsHeldUntil = new Date(now.getTime() + heldHours * 3_600_000).toISOString();
  const means = {
    now,
    balance,
    instantRemaining,
    withdrawalsHeldUntil,
    incoming,
    holdings,
    sent: '0',
  };
  return { means, need: { amount, date: addDays(today, days) } };
}

function daysUpTo({ now }, deadline) {
  const days = [];
  for (let day = dateOf(now); day <= deadline; day = addDays(day, 1)) days.push(day);
  return days;
}

const capOn = (means, day) =>
  fen(day === dateOf(means.now) ? means.instantRemaining : INSTANT_DAILY_CAP);

function sell({ fund, lots }, units, dates) {
  const sale = priceSale(lots, { units, nav: fund.nav, ladder: fund.redemptionLadder, ...dates });
  return { date: dates.settleDate, amount: sale.proceeds, fee: fen(sale.fee) };
}

/** Every way to sell a holding in blocks, on any trading days, to cash or straight to the bank. */
function everyWayToSell(means, deadline, holding, [day, ...later]: string[]) {
  if (!day) return [[]];
  const { fund, lots } = holding;
  const ways = everyWayToSell(means, deadline, holding, later);
  const isHeld = new Date(means.withdrawalsHeldUntil) >= instantAt(day, '15:00');
  for (const toBank of isHeld ? [false] : [false, true]) {
    const dates = orderDates(calendar, day, { fund, toBank });
    const sellable =
      dates.settleDate > deadline ? 0 : Number(sellableUnits(holding, fund.holdingDays, day));
    for (let units = BLOCK; units <= sellable; units += BLOCK) {
      const sale = { ...sell(holding, String(units), dates), toBank };
      const left = { ...holding, lots: takeFromLots(lots, units).left };
      ways.push(...everyWayToSell(means, deadline, left, later).map((rest) => [sale, ...rest]));
    }
  }
  return ways;
}

/** Each mix's fee, and what reaches the bank when each day withdraws all that is still in time. */
function everyMix(means, deadline) {
  const opensAt = new Date(means.withdrawalsHeldUntil);
  const days = daysUpTo(means, deadline);
  const exits = days
    .filter((day) => day >= dateOf(opensAt))
    .map((day) => {
      const at = day === dateOf(opensAt) ? opensAt : instantAt(day, '06:00');
      return {
        day,
        limit: settlementDateAt(calendar, at) <= deadline ? Infinity : capOn(means, day),
      };
    });
  const first = calendar.tradeDateAt(means.now);
  const tradeDates = days.filter((day) => day >= first && calendar.isTradingDay(day));
  return means.holdings
    .map((holding) => everyWayToSell(means, deadline, holding, tradeDates))
    .reduce((mixes, ways) => mixes.flatMap((mix) => ways.map((way) => [...mix, ...way])))
    .map((sales) => {
      const withdrawn = exits.reduce(
        (out, { day, limit }) => Math.min(out + limit, cashBy(means, sales, day)),
        0,
      );
      return { fee: total(sales.map((sale) => sale.fee)), inBank: withdrawn + paidOut(sales) };
    });
}

const amountOf = (parts) => total(parts.map((part) => fen(part.amount)));
const paidOut = (sales) => amountOf(sales.filter((sale) => sale.toBank));
const cashBy = (means, sales, day) =>
  fen(means.balance) +
  amountOf([...means.incoming, ...sales].filter((one) => !one.toBank && one.date <= day));

/** Takes a plan's steps under the rules of real orders, and answers with what reaches the bank. */
function follow(means, plan) {
  const holdings = structuredClone(means.holdings);
  const sales = [];
  let withdrawn = 0;
  for (const step of plan.steps.filter((one) => one.arrivalDate)) {
    const at = new Date(Math.max(means.now, instantAt(step.date, step.after ?? '06:00').getTime()));
    if (step.destination !== 'cash') expect(at >= new Date(means.withdrawalsHeldUntil)).toBe(true);
    expect(step.arrivalDate <= plan.date).toBe(true);
    if (step.kind === 'redeem') {
      const [holding, toBank] = [holdings[step.fundCode], step.destination === 'bank'];
      const dates = orderDates(calendar, calendar.tradeDateAt(at), { fund: holding.fund, toBank });
      const sellable = sellableUnits(holding, holding.fund.holdingDays, dates.tradeDate);
      expect(fen(step.units)).toBeLessThanOrEqual(fen(sellable));
      const sale = sell(holding, step.units, dates);
      expect(sale).toEqual({ date: step.arrivalDate, amount: step.amount, fee: fen(step.fee) });
      holding.lots = takeFromLots(holding.lots, step.units).left;
      sales.push({ ...sale, toBank });
    } else {
      withdrawn += fen(step.amount);
      expect(withdrawn).toBeLessThanOrEqual(cashBy(means, sales, step.date));
      if (step.speed === 'normal') expect(step.arrivalDate).toBe(settlementDateAt(calendar, at));
      else expect(fen(step.amount)).toBeLessThanOrEqual(capOn(means, step.date));
    }
  }
  return withdrawn + paidOut(sales);
}

it('finds no mix by brute force that is cheaper than the plan, or brings more in time', () => {
  const small = cases({
    units: fc.constant(String(BLOCK)),
    navs: ['1.0000', '1.2500', '2.5000'],
    maxFunds: 2,
    maxLots: 3,
    amount: fc.integer({ min: 1, max: 400 }).map((hundreds) => String(hundreds * 100)),
  });
  const property = fc.property(small, ({ means, need }) => {
    const mixes = everyMix(means, need.date);
    // Needing exactly what some mix brings leaves the planner no slack to win by.
    const sums = [...new Set(mixes.map((mix) => mix.inBank))].filter(Boolean);
    const spread = sums.filter((_sum, index) => index % Math.ceil(sums.length / 12) === 0);
    for (const amount of [need.amount, ...spread.map((sum) => (sum / 100).toFixed(2))]) {
      const plan = planCash(calendar, means, { ...need, amount });
      const reached = fen(plan.reachable);
      const isBetter = ({ inBank, fee }) =>
        Math.min(inBank, fen(amount)) > reached || (inBank >= reached && fee < fen(plan.fee));
      expect(mixes.find(isBetter)).toBeUndefined();
      expect(follow(means, plan)).toBeGreaterThanOrEqual(reached);
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

it('brings odd amounts to the bank to the fen, and the rest on the day that it names', () => {
  const inFen = (max) => fc.integer({ min: 1, max }).map((count) => (count / 100).toFixed(2));
  const odd = cases({
    units: inFen(600_000),
    navs: ['0.7319', '1.0000', '2.4567', '11.0903'],
    maxFunds: 4,
    maxLots: 6,
    amount: inFen(9_000_000),
  });
  const property = fc.property(odd, ({ means, need }) => {
    const plan = planCash(calendar, means, need);
    const { reachable, late, lacking } = plan;
    expect(follow(means, plan)).toBeGreaterThanOrEqual(fen(reachable));
    expect(fen(reachable) + fen(late?.amount ?? 0) + fen(lacking)).toBe(fen(need.amount));
    if (!late) return;
    const later = planCash(calendar, means, { ...need, date: late.date });
    // A fresh plan splits the sales elsewhere, and each lot's fee can round the other way.
    const rounding = total(means.holdings.map(({ lots }) => lots.length));
    expect(follow(means, later) + rounding).toBeGreaterThanOrEqual(
      fen(reachable) + fen(late.amount),
    );
  });
  fc.assert(property, { seed: SEED, numRuns: 150 });
});
