import { describe, expect, it } from 'vitest';
import { Caller } from '../../../../dev/sandbox/caller';
import { feedCaller } from '../../../../dev/sandbox/feed-caller';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { Broadcast } from '../platform/database/broadcast';

const server = await startTestServer({ now: '2026-03-03 10:00' });
const feed = feedCaller(server);
const fundCode = await testMarket(server).addFund({ navs: { '2026-02-27': '1.2000' } });
const at = '2026-03-03T10:00:00+08:00';

describe("the operator's feed", () => {
  it('lets in only its own token', async () => {
    const strangers = [
      server.guest,
      await server.newUser(),
      new Caller(server.app, { authorization: 'Bearer undefined' }),
    ];
    for (const caller of strangers) {
      expect(await outcomeOf(caller.post('/feed', {}))).toBe('UNAUTHENTICATED');
    }
  });

  it('takes a NAV, an estimate measured against it, and an index quote', async () => {
    await server.db.run(`INSERT INTO indices (code, name) VALUES ('000300', '沪深300')`);
    const batch = {
      navs: [{ fundCode, date: '2026-03-02', nav: '1.25' }],
      estimates: [{ fundCode, estimate: '1.2625', estimateAt: at }],
      indexQuotes: [{ indexCode: '000300', quote: '4120.5', quoteAt: at }],
    };
    expect(await feed.post('/feed', batch)).toEqual({
      navs: 1,
      estimates: 1,
      indexQuotes: 1,
      news: 0,
    });
    expect(await feed.post('/feed', batch)).toMatchObject({ navs: 0 });
    await server.app.get(Broadcast).caughtUp();

    const fund = await server.guest.get(`/funds/${fundCode}`);
    expect(fund).toMatchObject({ nav: '1.2500', estimate: '1.2625', estimateChange: '0.01' });
    expect((await server.guest.get('/indices/quotes')).items).toMatchObject([{ level: '4120.50' }]);
  });

  it.each([
    [
      'FUTURE_TIME',
      { estimates: [{ fundCode, estimate: '1', estimateAt: '2026-03-03T10:00:00Z' }] },
    ],
    ['INVALID_MARKET_FILE', { navs: [{ fundCode, date: '2026-03-04', nav: '1.25' }] }],
    ['INVALID_INPUT', { navs: [{ fundCode, date: '2026-03-02', nav: 1.25 }] }],
    ['INVALID_INPUT', { estimate: [] }],
  ])('refuses with %s: %j', async (code, batch) => {
    expect(await outcomeOf(feed.post('/feed', batch))).toBe(code);
  });
});
