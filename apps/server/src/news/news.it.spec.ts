import { describe, expect, it } from 'vitest';
import { feedCaller } from '../../../../dev/sandbox/feed-caller';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, shanghai, startTestServer } from '../../../../test/harness/test-server';

const server = await startTestServer();
const { guest } = server;
const market = testMarket(server);

const item = (title, { time = '09:00', ...fields } = {}) => ({
  externalId: title,
  title,
  category: 'fund',
  source: '禾仓财经',
  body: '正文',
  publishedAt: shanghai(`2026-03-02 ${time}`),
  ...fields,
});
const publish = (...news) => feedCaller(server).post('/feed', { news });
const page = (query, reader = guest) => reader.get(`/news?${new URLSearchParams(query)}`);
const titles = async (query, reader) => (await page(query, reader)).items.map(({ title }) => title);

describe('the news', () => {
  it('neither repeats nor skips while items arrive and are corrected, and counts the new', async () => {
    const category = 'market';
    const story = (title, time) => item(title, { category, time });
    const backlog = Array.from({ length: 45 }, (_, n) =>
      story(`旧闻${n}`, n < 10 ? '08:00' : '09:00'),
    );
    await publish(...backlog);

    let { items, nextCursor } = await page({ category });
    for (let round = 0; nextCursor; round++) {
      await publish(story(`新闻${round}`, '09:30'), {
        ...story('旧闻3', '09:45'),
        body: `更正${round}`,
      });
      const next = await page({ category, cursor: nextCursor });
      [items, nextCursor] = [[...items, ...next.items], next.nextCursor];
    }
    expect(items.map(({ title }) => title)).toEqual(backlog.map(({ title }) => title).reverse());
    expect(items.find(({ title }) => title === '旧闻3').summary).toBe('更正1');
    expect(await guest.get(`/news/new-items?category=market&after=${items[0].id}`)).toEqual({
      count: 2,
    });
    expect(await publish(backlog[0])).toMatchObject({ news: 0 });
  });

  it("keeps a fund's announcements apart from its news, and links the article to the fund", async () => {
    const fundCode = await market.addFund();
    const fundCodes = [fundCode, '999999'];
    await publish(
      item('经理访谈', { fundCodes }),
      item('分红公告', { fundCodes, category: 'announcement', time: '10:00' }),
    );

    expect(await titles({ fundCode })).toEqual(['经理访谈']);
    expect(await titles({ fundCode, category: 'announcement' })).toEqual(['分红公告']);
    expect(await titles({})).not.toContain('分红公告');
    const article = await guest.get(`/news/${(await page({ fundCode })).items[0].id}`);
    expect(article).toMatchObject({ body: '<p>正文</p>', funds: [{ code: fundCode }] });
  });

  it('finds titles by any run of characters, whatever their width or case', async () => {
    await publish(item('黄金ETF创新高'), item('金黄的黄昏：黄金'), item('白酒回调 5%'));
    expect(await titles({ q: '黄金 ｅｔｆ' })).toEqual(['黄金ETF创新高']);
    expect(await titles({ q: '酒' })).toEqual(['白酒回调 5%']);
    expect(await titles({ q: '金黄金' })).toEqual([]);
    expect(await titles({ q: '%' })).toEqual([]);
  });

  it('shows nothing of a private fund, tagged or only mentioned, until the reader qualifies', async () => {
    const fundCode = await market.addFund({ type: 'private', name: '沉璧价值1号' });
    const category = 'learn';
    await publish(
      item('私募月报', { category, fundCodes: [fundCode] }),
      item('私募开放日', { category, body: '沉璧价值1号本周开放' }),
      item(`私募${fundCode}`, { category }),
    );
    const [ordinary, qualified] = [await server.newInvestor(), await server.newInvestor()];
    await server.db.run(`UPDATE accounts SET hnw_status = 'approved' WHERE user_id = $1`, [
      qualified.id,
    ]);
    const { items } = await page({ fundCode }, qualified);
    expect(items).toHaveLength(3);

    for (const reader of [guest, ordinary]) {
      for (const query of [{ category }, { fundCode }, { q: '私募' }]) {
        expect(await titles(query, reader)).toEqual([]);
      }
      expect(await reader.get('/news/new-items?category=learn')).toEqual({ count: 0 });
      expect(await outcomeOf(reader.get(`/news/${items[0].id}`))).toBe('NOT_FOUND');
    }
  });

  it('is written, corrected, withdrawn and restored by operations', async () => {
    const operator = await server.staff('operations');
    const draft = { category: 'global', title: '休市安排', source: '禾仓基金', body: '初稿' };
    const empty = { ...draft, body: '<script>alert(1)</script>' };
    expect(await outcomeOf(operator.post('/staff/news', empty))).toBe('EMPTY_ARTICLE');
    await operator.post('/staff/news', draft);
    const [{ id }] = (await page({ category: 'global' })).items;

    await operator.post(`/staff/news/${id}/withdraw`, { reason: '日期有误' });
    await operator.put(`/staff/news/${id}`, { ...draft, body: '定稿' });
    expect(await titles({ category: 'global' })).toEqual([]);
    expect(await outcomeOf(guest.get(`/news/${id}`))).toBe('NOT_FOUND');
    expect((await operator.get('/staff/news?category=global')).items).toMatchObject([
      { withdrawn: true },
    ]);

    await operator.post(`/staff/news/${id}/restore`);
    expect(await guest.get(`/news/${id}`)).toMatchObject({ body: '<p>定稿</p>', funds: [] });
  });
});
