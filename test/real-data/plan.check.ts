import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { planOf, startPlan } from '../harness/plans';
import { holdingOf } from '../harness/trading';
import { realDataPath, startRealMarket } from './real-market';

const [START, END] = ['2025-07-22', '2026-01-22'];
const DAY_MS = 86_400_000;
/** Wednesdays meet National Day twice in a row. 013466 pays a dividend, which is reinvested. */
const CODES = ['110022', '013466'];
const TERMS = { amount: '500', frequency: 'weekly', day: 3 };

const rowsOf = (file, prefix) =>
  readFileSync(realDataPath('market', file), 'utf8')
    .split(/\r?\n/)
    .filter((line) => line.startsWith(prefix))
    .map((line) => line.split(','));
const scaled = (text, places) => BigInt(Math.round(Number(text) * 10 ** places));
const halfUp = (top, bottom) => (2n * top + bottom) / (2n * bottom);

/** In whole numbers, from the files alone, with none of the product's code. */
function calculate(code) {
  const closed = new Set(rowsOf('closures.csv', '20').map(([date]) => date));
  const navs = new Map(rowsOf('navs.csv', code).map(([, date, nav]) => [date, scaled(nav, 4)]));
  const dividends = new Map(rowsOf('distributions.csv', code).map((row) => [row[1], row[3]]));
  const [percent, excluded] = rowsOf('funds.csv', code)[0].slice(7);
  const fee = halfUp(50_000n * scaled(percent, 2), excluded === 'true' ? 10_000n : 100_000n);

  let [units, runCount, due] = [0n, 0, false];
  for (let time = Date.parse(START) + DAY_MS; time <= Date.parse(END); time += DAY_MS) {
    const [date, weekday] = [new Date(time).toISOString().slice(0, 10), new Date(time).getUTCDay()];
    due ||= weekday === TERMS.day;
    if (weekday % 6 === 0 || closed.has(date)) continue;
    if (dividends.has(date)) {
      const fen = halfUp(units * scaled(dividends.get(date), 6), 1_000_000n);
      units += halfUp(fen * 10_000n, navs.get(date));
    }
    if (!due) continue;
    units += halfUp((50_000n - fee) * 10_000n, navs.get(date));
    [runCount, due] = [runCount + 1, false];
  }
  return { runCount, units: String(units).replace(/\d\d$/, '.$&') };
}

const { guest, newInvestor, travelTo } = await startRealMarket(`${START} 10:00`);

it('holds, after six months of a weekly plan, exactly the units that the files give', async () => {
  const investor = await newInvestor({ cash: '30000' });
  const plans = await Promise.all(CODES.map((code) => startPlan(investor, code, TERMS)));
  await travelTo('2025-07-24 10:00');
  for (const code of CODES) {
    await investor.put(`/holdings/${code}/dividend-mode`, { dividendMode: 'reinvest' });
  }
  await travelTo('2026-01-23 10:00');

  const query = 'amount=500&frequency=weekly&day=3&months=6&dividendMode=reinvest';
  for (const plan of plans) {
    const { runCount, units } = calculate(plan.fundCode);
    expect(runCount).toBe(26);
    expect(await holdingOf(investor, plan.fundCode)).toMatchObject({ units });
    expect(await planOf(investor, plan)).toMatchObject({ runCount, invested: '13000.00' });
    expect(await guest.get(`/funds/${plan.fundCode}/backtest?${query}`)).toMatchObject({
      result: { to: END, runCount, plan: { units } },
    });
  }
});
