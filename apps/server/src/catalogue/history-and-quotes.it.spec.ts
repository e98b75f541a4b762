import { Readable } from 'node:stream';
import { addDays } from '@hecang/domain/calendar/business-date';
import { fundSchema } from '@hecang/domain/fund/fund.schema';
import { indexCodeSchema } from '@hecang/domain/fund/quote.schema';
import { describe, expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { shanghai, startTestServer } from '../../../../test/harness/test-server';
import { ImportMarketFileUseCase } from '../market-import/import-market-file.usecase';
import { RefreshFiguresUseCase } from '../market/refresh-figures.usecase';
import { SaveEstimatesUseCase } from '../market/save-estimates.usecase';
import { SaveIndexQuotesUseCase } from '../market/save-index-quotes.usecase';
import { Broadcast } from '../platform/database/broadcast';
import { LiveEvents } from '../platform/live-events';

const server = await startTestServer({ now: '2026-03-06 09:00' });
const { app, guest, db, clock } = server;
const market = testMarket(server);

const paying = await market.addFund({
  navs: { '2026-02-26': '1.25', '2026-03-04': '1.5', '2026-03-05': '1.45', '2026-03-09': '9' },
});
await market.distribute(paying, '2026-03-05', { cashPerUnit: '0.05' });
const lagging = await market.addFund({ navs: { '2026-03-03': '1', '2026-03-04': '1.1' } });
const money = await market.addFund({ type: 'money' });
const days = Array.from({ length: 30 }, (_, index) => addDays('2026-03-05', -index));
await market.publishIncomes(money, Object.fromEntries(days.map((date) => [date, '0.45'])));
await db.run(`INSERT INTO indices (code, name) VALUES ('000300', '沪深300')`);
await db.run(
  `INSERT INTO index_closes VALUES ('000300', '2026-02-25', 4000), ('000300', '2026-03-05', 4200)`,
);

async function pathsAnnouncedBy(work) {
  const paths = [];
  app.get(LiveEvents).listen(({ path }) => paths.push(path));
  await work();
  await app.get(Broadcast).caughtUp();
  return paths;
}

it('works figures out from data up to the day, and only once', async () => {
  const refresh = () => app.get(RefreshFiguresUseCase).execute('2026-03-06');
  expect(await pathsAnnouncedBy(refresh)).toContain('/funds');
  expect(await pathsAnnouncedBy(refresh)).toEqual([]);
  expect((await guest.get(`/funds?codes=${paying},${money}`)).items).toMatchObject([
    { nav: '1.4500', dayChange: '0', returns: { week: '0.2' } },
    { nav: '1.0000', dayChange: null, incomePer10k: '0.4500', returns: { week: '0.00031504' } },
  ]);
});

describe('history', () => {
  it('shows a dividend day as flat', async () => {
    expect((await guest.get(`/funds/${paying}/navs`)).items).toMatchObject([
      { date: '2026-03-05', dayChange: '0', distribution: { cashPerUnit: '0.05' } },
      { date: '2026-03-04', dayChange: '0.2', distribution: null },
      { date: '2026-02-26', dayChange: null },
    ]);
  });

  it("pages a money fund's days, with a yield down to the end of a page", async () => {
    const first = await guest.get(`/funds/${money}/navs`);
    const second = await guest.get(`/funds/${money}/navs?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ date }) => date)).toEqual(days);
    expect(first.items.at(-1).sevenDayYield).toBe('0.01656');
    expect([second.items.at(-1).sevenDayYield, second.nextCursor]).toEqual([null, null]);
  });

  it("charts a period's return beside an index's", async () => {
    expect(await guest.get(`/funds/${paying}/chart?period=week`)).toMatchObject({
      index: { name: '沪深300' },
      points: [
        { date: '2026-02-26', totalReturn: '0', indexReturn: '0' },
        { date: '2026-03-04', totalReturn: '0.2', indexReturn: '0' },
        { date: '2026-03-05', totalReturn: '0.2', indexReturn: '0.05', nav: '1.4500' },
      ],
    });
    expect((await guest.get('/indices/000300/chart')).points.at(-1).totalReturn).toBe('0.05');
  });

  it("compares funds from the youngest one's first day", async () => {
    expect((await guest.get(`/funds/comparison?codes=${paying},${lagging}`)).points).toEqual([
      { date: '2026-03-03', returns: ['0', '0'] },
      { date: '2026-03-04', returns: ['0.2', '0.1'] },
      { date: '2026-03-05', returns: ['0.2', '0.1'] },
    ]);
  });
});

describe('estimates', () => {
  const estimateOf = (fundCode, estimate, time) => ({
    fundCode,
    estimate,
    estimateAt: shanghai(`2026-03-06 ${time}`).toISOString(),
  });
  const save = (...estimates) =>
    pathsAnnouncedBy(() => app.get(SaveEstimatesUseCase).execute(estimates));
  async function estimatesAt(time) {
    clock.set(shanghai(time));
    return (await guest.get(`/estimates?codes=${paying},${lagging},${money}`)).items;
  }

  it("begin at 09:30, measured against the previous trading day's NAV and no other", async () => {
    const sent = [estimateOf(paying, '1.479', '09:29'), estimateOf(lagging, '1.2', '09:29')];
    expect(await save(...sent)).toEqual(['/estimates']);
    expect((await estimatesAt('2026-03-06 09:29:59'))[0].estimate).toBeNull();
    expect(await estimatesAt('2026-03-06 09:30')).toMatchObject([
      { estimate: '1.4790', estimateChange: '0.02', estimateAt: '2026-03-06T01:29:00.000Z' },
      { estimate: '1.2000', estimateChange: null },
      { estimate: null },
    ]);
  });

  it('keep the newest, in whatever order they arrive', async () => {
    await save(estimateOf(paying, '1.421', '10:02'), estimateOf(paying, '1.5', '10:01'));
    expect(
      await save(estimateOf(paying, '2', '10:00'), estimateOf('999999', '1', '10:00')),
    ).toEqual([]);
    expect((await estimatesAt('2026-03-06 15:00'))[0].estimateChange).toBe('-0.02');
  });

  it("take a fund's late estimate although a later one of another fund came first", async () => {
    await save(estimateOf(lagging, '1.3', '09:45'));
    await save(estimateOf(paying, '1.45', '10:03'));
    const shown = await estimatesAt('2026-03-06 10:04');
    expect(shown.map(({ estimate }) => estimate)).toEqual(['1.4500', '1.3000', null]);
  });

  it('are read again after a read has failed', async () => {
    await save(estimateOf(lagging, '1.4', '10:05'));
    await db.run('ALTER TABLE estimates RENAME TO unreadable');
    await expect(estimatesAt('2026-03-06 10:06')).rejects.toThrow();
    await db.run('ALTER TABLE unreadable RENAME TO estimates');
    expect((await estimatesAt('2026-03-06 10:06'))[1].estimate).toBe('1.4000');
  });

  it("are the same in a list as on the fund's own page", async () => {
    const { items } = await guest.get(`/funds?codes=${paying},${lagging}`);
    expect(items.map(({ estimate }) => estimate)).toEqual(['1.4500', '1.4000']);
    expect(items[0]).toEqual(fundSchema.parse(await guest.get(`/funds/${paying}`)));
  });

  it.each(['2026-03-06 15:00:01', '2026-03-07 10:00', '2026-03-09 10:00'])(
    'of Friday are gone at %s',
    async (time) => {
      expect((await estimatesAt(time))[0]).toMatchObject({ estimate: null, estimateAt: null });
    },
  );
});

it("shows an index's close until a later day's quote arrives", async () => {
  const latest = async () => (await guest.get('/indices/quotes')).items[0];
  expect(await latest()).toMatchObject({ level: '4200.00', change: '0.05', quoteAt: null });
  const quoteAt = clock.now().toISOString();
  await app.get(SaveIndexQuotesUseCase).execute([{ indexCode: '000300', quote: '4158', quoteAt }]);
  expect(await latest()).toMatchObject({ pointChange: '-42.00', change: '-0.01', quoteAt });
});

it('counts a quote from the small hours in the session of the evening before', async () => {
  const latest = async () => (await guest.get('/indices/quotes')).items.at(-1);
  const close = (date, level) =>
    app.get(ImportMarketFileUseCase).execute({
      name: 'closes.csv',
      open: () => Readable.from(`code,name,date,close\n^GSPC,标普500,${date},${level}`),
    });
  const quoteAt = shanghai('2026-03-06 04:59').toISOString();
  await close('2026-03-04', '6000');
  await app.get(SaveIndexQuotesUseCase).execute([{ indexCode: '^GSPC', quote: '6119', quoteAt }]);
  expect(await latest()).toMatchObject({ date: '2026-03-05', pointChange: '119.00', quoteAt });

  await close('2026-03-05', '6120');
  expect(await latest()).toMatchObject({ date: '2026-03-05', change: '0.02', quoteAt: null });
  expect(indexCodeSchema.safeParse((await latest()).code).success).toBe(true);
});
