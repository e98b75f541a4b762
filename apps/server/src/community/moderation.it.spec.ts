import { expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';

const server = await startTestServer();
const { guest, newUser, newInvestor } = server;
const moderator = await server.staff('moderator');
const company = { code: '609001', name: '晟远科技' };
await moderator.post('/staff/listed-companies', company);
const board = '/boards/company-609001';
const investors = [];
while (investors.length < 10) investors.push(await newInvestor());

const say = (user, text) => user.post(`${board}/posts`, { text });
const report = (users, { id }, reason = 'spam') =>
  Promise.all(users.map((user) => user.post(`/posts/${id}/reports`, { reason })));
const isListed = async ({ id }, url = `${board}/posts`, reader = guest) =>
  (await reader.get(url)).items.some((post) => post.id === id);
const noticesOf = async (user) => (await user.get('/notifications?topic=community')).items;

it('hides a post at the fifth investor with an open account, and no sooner', async () => {
  const author = await newUser();
  const post = await say(author, '明天必涨');
  await report([...investors.slice(0, 4), investors[0], await newUser()], post);
  expect(await outcomeOf(report([author], post))).toBe('OWN_POST');
  expect(await isListed(post)).toBe(true);
  expect(await isListed(post, '/staff/posts?queue=reported', moderator)).toBe(true);

  await report([investors[4]], post, 'rumour');

  expect([await isListed(post), await isListed(post, '/posts')]).toEqual([false, false]);
  expect(await outcomeOf(guest.get(`/posts/${post.id}`))).toBe('NOT_FOUND');
  expect(await guest.get(board)).toMatchObject({ postCount: 0 });
  expect((await author.get('/posts/mine')).items).toMatchObject([{ status: 'hidden' }]);
  expect((await moderator.get('/staff/posts')).items[0].reports).toEqual([
    { reason: 'spam', count: 5 },
    { reason: 'rumour', count: 1 },
  ]);
  expect((await moderator.get('/staff/queues')).items).toEqual([
    { title: '待审核的帖子', count: 1, page: 'moderation' },
  ]);
});

it('hides a restored post again only for five new reports', async () => {
  const author = await newUser();
  const post = await say(author, '我不看好');
  await report(investors.slice(0, 5), post);
  await moderator.post(`/staff/posts/${post.id}/restore`);

  await report(investors.slice(0, 9), post);
  expect(await isListed(post)).toBe(true);
  await report([investors[9]], post);
  expect(await isListed(post)).toBe(false);
  const titles = (await noticesOf(author)).map(({ title }) => title);
  expect(titles).toEqual(['发言等待审核', '发言已恢复', '发言等待审核']);
});

it('removes a post with a reason, and never revives one that its author deleted', async () => {
  const author = await newUser();
  const [advert, regretted] = [await say(author, '加群荐股'), await say(author, '说错了')];
  const remove = (staff) => staff.post(`/staff/posts/${advert.id}/remove`, { reason: '广告' });

  await expect(remove(await server.staff('agent'))).rejects.toMatchObject({ status: 403 });
  await Promise.all([remove(moderator), remove(moderator)]);
  await author.delete(`/posts/${regretted.id}`);

  expect(await outcomeOf(moderator.post(`/staff/posts/${regretted.id}/restore`))).toBe('NOT_FOUND');
  expect((await author.get('/posts/mine')).items).toEqual([]);
  expect(await noticesOf(author)).toMatchObject([
    { body: '您的发言“加群荐股”已被移除，原因：广告' },
  ]);
  const audit = await (
    await server.staff('compliance')
  ).get(`/staff/audit?investorId=${author.id}`);
  expect(audit.items[0]).toMatchObject({ action: '移除帖子', subject: `帖子 ${advert.id}` });
});

it('shows the badge for as long as staff verify the account', async () => {
  const officer = await newUser();
  const verify = (mobile) =>
    moderator.post('/staff/listed-companies/609001/accounts', { mobile, reason: '已核验授权书' });

  expect(await outcomeOf(verify('13900009999'))).toBe('NOT_REGISTERED');
  await verify(officer.identity.bankMobile);
  expect(await outcomeOf(verify(officer.identity.bankMobile))).toBe('ALREADY_VERIFIED');
  const post = await say(officer, '感谢关注');
  expect(post).toMatchObject({ verifiedCompany: true, companyName: '晟远科技' });

  await moderator.post(`/staff/listed-companies/accounts/${officer.id}/revoke`, { reason: '离职' });
  expect(await guest.get(`/posts/${post.id}`)).toMatchObject({ verifiedCompany: false });
});

it('finds a listed company by its code or its present name', async () => {
  expect(await outcomeOf(moderator.post('/staff/listed-companies', company))).toBe(
    'COMPANY_EXISTS',
  );
  await moderator.put('/staff/listed-companies/609001', { name: 'ST晟远' });

  for (const q of ['6090', 'st晟']) {
    const found = [{ code: '609001', name: 'ST晟远' }];
    expect((await guest.get(`/boards/search?q=${q}`)).items).toMatchObject(found);
    expect((await moderator.get(`/staff/listed-companies?q=${q}`)).items).toMatchObject(found);
  }
  expect((await guest.get('/boards/search?q=%25')).items).toEqual([]);
});

it("pages a search from companies on into funds, with each board's count", async () => {
  await moderator.post('/staff/listed-companies', { code: '609002', name: '远山能源' });
  const market = testMarket(server);
  const codes = [];
  while (codes.length < 21) codes.push(await market.addFund({ name: '远山混合' }));
  await investors[9].post(`/boards/fund-${codes[20]}/posts`, { text: '第一帖' });

  const first = await guest.get('/boards/search?q=远山');
  const second = await guest.get(`/boards/search?q=远山&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ code }) => code)).toEqual(['609002', ...codes]);
  expect(first.items[0]).toMatchObject({ id: 'company-609002', kind: 'company', postCount: 0 });
  expect(second).toMatchObject({
    items: [{ postCount: 0 }, { id: `fund-${codes[20]}`, name: '远山混合', postCount: 1 }],
    nextCursor: null,
  });
});
