import { expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';

const server = await startTestServer({ now: '2026-03-02 21:00' });
const { guest, db, newInvestor, travelTo } = server;
const market = testMarket(server);

const navs = (yearAgo, weekAgo) => ({
  '2025-02-28': yearAgo,
  '2026-02-13': weekAgo,
  '2026-03-02': '1.2000',
});
const FUNDS = [
  { code: '110022', name: '易方达消费行业股票', managers: ['萧楠'], navs: navs('1', '1.25') },
  { code: '005827', name: '易方达蓝筹精选混合', managers: ['张坤'], navs: navs('1.5', '1') },
  { code: '161725', name: '招商中证白酒指数(LOF)A', type: 'index', navs: navs('0.8', '1.2') },
  { code: '700001', name: '青岚纯债债券A', type: 'bond', riskLevel: 'R2', discountExcluded: true },
  { code: '700002', name: '青岚医疗混合C', status: 'suspended', navs: { '2026-03-02': '1' } },
  { code: '900001', name: '青岚对冲一号', type: 'private', riskLevel: 'R5', navs: navs('1', '1') },
];
for (const fund of FUNDS) await market.addFund(fund);
await travelTo('2026-03-03 10:00');

const codesOf = async (query, caller = guest) =>
  (await caller.get(`/funds?${new URLSearchParams(query)}`)).items.map((fund) => fund.code);

it('describes a fund with its returns, its rank and the average of its type', async () => {
  expect(await guest.get('/funds/005827')).toMatchObject({
    nav: '1.2000',
    navDate: '2026-03-02',
    dayChange: '0.2',
    reasonNotBuyable: null,
    returns: { week: '0.2', month: null, year: '-0.2', threeYear: null },
    rank: 2,
    rankedCount: 2,
    ranks: { week: 1, month: null, year: 2 },
    typeAverages: { week: '0.08', month: null, year: '0' },
  });
});

it("orders by the period's return, with the unknown last, and ranks for that period", async () => {
  const byYear = await codesOf('q=&type=&risk=&discounted=&period=&cursor=');
  expect(byYear).toEqual(['161725', '110022', '005827', '700002', '700001']);
  expect(await guest.get('/funds?type=hybrid&period=week')).toMatchObject({
    total: 3,
    items: [{ code: '005827', rank: 1 }, { code: '110022', rank: 2 }, { rank: null }],
  });
});

it.each([
  [{ risk: 'R1,R2' }, ['700001']],
  [{ discounted: 'false' }, ['700001']],
  [{ discounted: 'true', type: 'index' }, ['161725']],
  [{ buyable: 'true' }, ['161725', '110022', '005827']],
  [{ manager: '萧楠' }, ['110022']],
  [{ codes: '700001,999999,110022' }, ['700001', '110022']],
])('filters by %o', async (query, codes) => {
  expect(await codesOf(query)).toEqual(codes);
});

it.each([
  ['110022', ['110022']],
  ['易方达消费', ['110022']],
  ['yfdxf', ['110022']],
  [' ＹＦＤＸＦＨＹ ', ['110022']],
  ['招商白酒', ['161725']],
  ['zsbj', ['161725']],
  ['白酒招商', []],
  ['张坤', ['005827']],
  ['00', ['005827', '110022', '700002', '700001']],
  ['（', ['161725']],
  ['%', []],
  ['_', []],
  ["'", []],
])('searches for %s', async (q, codes) => {
  expect(await codesOf({ q })).toEqual(codes);
});

it('finds a suspended fund and a new one, and says why neither can be bought', async () => {
  expect((await guest.get(encodeURI('/funds?q=青岚'))).items).toMatchObject([
    { code: '700002', reasonNotBuyable: '该基金暂停申购' },
    { code: '700001', reasonNotBuyable: '该基金尚未公布净值，暂不能买入', nav: null, rating: 0 },
  ]);
});

it('shows a private fund to approved investors alone, on every route', async () => {
  const [ordinary, approved] = [await newInvestor(), await newInvestor()];
  await db.run(`UPDATE accounts SET hnw_status = 'approved' WHERE user_id = $1`, [approved.id]);

  for (const path of ['900001', '900001/navs', '900001/chart', 'comparison?codes=110022,900001']) {
    const calls = [approved, ordinary, guest].map((who) => outcomeOf(who.get(`/funds/${path}`)));
    expect(await Promise.all(calls)).toEqual(['accepted', 'NOT_FOUND', 'NOT_FOUND']);
  }
  for (const path of ['/funds?q=qldc', '/funds?type=private', '/estimates?codes=900001']) {
    const pages = await Promise.all([approved, ordinary, guest].map((who) => who.get(path)));
    expect(pages.map((page) => page.items.length)).toEqual([1, 0, 0]);
  }
});

it.each([
  `/funds?q=${'a'.repeat(61)}`,
  '/funds?risk=R9',
  '/funds?cursor=-1',
  '/funds/abc',
  '/funds/110022/navs?cursor=0000-01-01',
  '/funds/comparison?codes=110022,005827,161725,700001,700002',
])('refuses %s', async (path) => {
  expect(await outcomeOf(guest.get(path))).toBe('INVALID_INPUT');
});

it('pages through funds that arrived while it ran', async () => {
  const added = [];
  for (let count = 0; count < 23; count += 1) added.push(await market.addFund({ type: 'qdii' }));
  const first = await guest.get('/funds?type=qdii');
  const second = await guest.get(`/funds?type=qdii&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map((fund) => fund.code)).toEqual(added);
  expect(second).toMatchObject({ total: 23, nextCursor: null });
});
