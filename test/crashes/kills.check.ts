import fc from 'fast-check';
import { expect, it } from 'vitest';
import { testMarket } from '../harness/test-market';
import { startTestServer } from '../harness/test-server';
import { daily } from '../harness/trading';
import {
  daysOn,
  expectAllFinished,
  expectEachTradeOnce,
  hasRunMorning,
  PATIENTLY,
} from './aftermath';
import { serverProcesses } from './server-process';
import { openTradingFloor, send } from './trading-floor';

const KILLS = Number(process.env.KILLS ?? 200);
const SEED = Number(process.env.SEED ?? 1);
const IMPORTED_DATES = Object.keys(daily('2020-01-01', '2025-12-31'));

// This server only sets up and looks on: it has no job worker and makes no day run.
const books = await startTestServer();
const { prepareServer } = await serverProcesses();
const spares = Array.from({ length: 3 }, () => prepareServer(books));
const floor = await openTradingFloor(books);
const operator = await books.staff('operations');
const importedFund = await testMarket(books).addFund({ code: '700001' });
let [imports, resent] = [0, 0];

function startServer() {
  spares.push(prepareServer(books));
  return spares.shift()();
}

/** As the app does, a trade that got no answer is sent again with the same key. */
const trade = (victim, survivor) =>
  Promise.all(
    floor.newTrades(8).map(async (each, n) => {
      const status = await send(each, n % 4 ? victim : survivor);
      if (status === 'lost') resent++;
      expect(status === 'lost' ? await send(each, survivor) : status).toBe(200);
    }),
  );

/** The victim's clock moves first, so that the run is its own. */
async function beginNextDay(victim, survivor) {
  await trade(victim, survivor);
  books.clock.set(daysOn(books, 1));
  // It may already have died in a morning run that an import made it repeat.
  await victim.ask('setClock', books.clock.now()).catch(() => victim.ended);
  await expect.poll(() => !victim.isAlive || hasRunMorning(books), PATIENTLY).toBe(true);
  await survivor.ask('setClock', books.clock.now());
  await expect.poll(() => hasRunMorning(books), PATIENTLY).toBe(true);
}

/** Each file gives every day a new NAV, so a half-imported one would leave two values. */
async function importNavs(victim, survivor) {
  const nav = `1.${String(++imports).padStart(4, '0')}`;
  const lines = [
    'code,date,nav',
    ...IMPORTED_DATES.map((date) => `${importedFund},${date},${nav}`),
  ];
  const body = new FormData();
  body.append('file', new Blob([lines.join('\n')]), 'navs.csv');
  const upload = ({ url }) =>
    fetch(`${url}/staff/market-files`, { method: 'POST', headers: operator.headers, body });
  const stored = () =>
    books.db.run('SELECT 1 FROM navs WHERE fund_code = $1 AND nav = $2', [importedFund, nav]);

  const { status } = await upload(victim).catch(async () => {
    expect([0, IMPORTED_DATES.length]).toContain(await stored());
    return upload(survivor);
  });
  expect([status, await stored()]).toEqual([200, IMPORTED_DATES.length]);
}

/** `steps` is a little over what one round of the work takes. */
const WORK = [
  { name: 'morning', steps: 70, perform: beginNextDay },
  { name: 'import', steps: 20, perform: importNavs },
  { name: 'order', steps: 120, perform: trade },
  { name: 'bank', steps: 12, perform: trade },
];

it(`loses nothing, repeats nothing and needs nobody through ${KILLS} kills`, async () => {
  let [victim, survivor] = [await startServer(), await startServer()];
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: KILLS });
  for (const [kill, roll] of rolls.entries()) {
    const { name, steps, perform } = WORK[kill % WORK.length];
    await victim.ask('arm', name, 1 + (roll % steps));
    while (victim.isAlive) await perform(victim, survivor);
    expect(await victim.ended).toBe('SIGKILL');
    [victim, survivor] = [survivor, await startServer()];
    if ((kill + 1) % 20 === 0) console.log(`${kill + 1} kills`);
  }

  await expectAllFinished(books, [victim, survivor]);
  await expectEachTradeOnce(books, floor);
  const mornings = await books.db.run(`SELECT 1 FROM day_runs WHERE kind = 'morning'`);
  console.log({ kills: KILLS, trades: floor.trades.length, resent, imports, mornings });
});
