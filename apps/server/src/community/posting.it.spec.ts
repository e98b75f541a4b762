import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, shanghai, startTestServer } from '../../../../test/harness/test-server';

const server = await startTestServer();
const { db, guest, newUser, newInvestor } = server;
const market = testMarket(server);

const newBoard = async (terms = {}) => `/boards/fund-${await market.addFund(terms)}`;
const say = (user, board, text, more = {}) => user.post(`${board}/posts`, { text, ...more });
const textsAt = async (url, reader = guest) =>
  (await reader.get(url)).items.map(({ text }) => text);
const noticesOf = async (user) => (await user.get('/notifications?topic=community')).items;

it('shows a post to guests under its nickname, with no badge of its own making', async () => {
  const [board, author] = [await newBoard(), await newInvestor()];
  const post = await say(author, board, ' <b>长期持有</b>\n', { verifiedCompany: true, likes: 9 });

  expect(post).toMatchObject({
    authorId: author.id,
    authorName: author.session.user.nickname,
    boardName: '青岚成长混合A',
    text: '<b>长期持有</b>',
    verifiedCompany: false,
    likes: 0,
    replyTo: null,
    status: 'visible',
    createdAt: '2026-03-02T02:00:00.000Z',
  });
  expect(await guest.get(`${board}/posts`)).toEqual({ items: [post], nextCursor: null });
  expect(await guest.get(board)).toMatchObject({ kind: 'fund', postCount: 1 });
  expect(await outcomeOf(say(guest, board, '路过'))).toBe('UNAUTHENTICATED');
  expect(await outcomeOf(say(author, '/boards/fund-999999', '有人吗'))).toBe('NOT_FOUND');
});

it('takes 2,000 code points, and refuses 2,001 or none', async () => {
  const [board, author] = [await newBoard(), await newUser()];

  expect((await say(author, board, '📈'.repeat(2000))).text).toBe('📈'.repeat(2000));
  for (const text of ['涨'.repeat(2001), '📈'.repeat(2001)]) {
    await expect(say(author, board, text)).rejects.toThrow('内容不能超过 2000 字');
  }
  await expect(say(author, board, ' \n\u200b')).rejects.toThrow('请输入内容');
});

it('posts once when a send is repeated, and ten times a minute at most', async () => {
  const [board, author, clientId] = [await newBoard(), await newUser(), randomUUID()];
  const sends = Array.from({ length: 10 }, () => say(author, board, '加仓', { clientId }));

  expect(new Set((await Promise.all(sends)).map(({ id }) => id)).size).toBe(1);
  expect(await outcomeOf(say(author, board, '再加仓'))).toBe('RATE_LIMITED');
  expect(await textsAt(`${board}/posts`)).toEqual(['加仓']);
});

it('keeps replies in their thread, and tells each author answered once', async () => {
  const [board, asker, helper] = [await newBoard(), await newUser(), await newUser()];
  const question = await say(asker, board, '买A还是买C？');
  const answer = await say(helper, board, '看持有多久', { replyTo: question.id });
  const thanks = await say(asker, board, '明白了', { replyTo: answer.id });

  expect(thanks).toMatchObject({ threadId: question.id, replyToName: answer.authorName });
  expect(await textsAt(`/posts/${question.id}/replies`)).toEqual(['看持有多久', '明白了']);
  expect(await textsAt(`/posts/${question.id}/replies?sort=new`)).toEqual(['明白了', '看持有多久']);
  expect(await textsAt('/posts/mine', asker)).toEqual(['明白了', '买A还是买C？']);
  expect((await guest.get(`${board}/posts`)).items).toMatchObject([{ replies: 2 }]);
  expect(await noticesOf(asker)).toMatchObject([
    { body: '您的发言“买A还是买C？”有了新回复', link: `/posts/${question.id}?reply=${answer.id}` },
  ]);
  expect(await noticesOf(helper)).toHaveLength(1);
  const astray = say(helper, await newBoard(), '走错了', { replyTo: question.id });
  expect(await outcomeOf(astray)).toBe('WRONG_BOARD');
});

it('lets only the author delete, and takes a thread away with its opening post', async () => {
  const [board, author, other] = [await newBoard(), await newUser(), await newUser()];
  const { id } = await say(author, board, '止盈了');
  const kept = await say(other, board, '恭喜', { replyTo: id });
  const regretted = await say(other, board, '卖早了', { replyTo: id });

  expect(await outcomeOf(other.delete(`/posts/${id}`))).toBe('NOT_FOUND');
  await other.delete(`/posts/${regretted.id}`);
  expect(await guest.get(`/posts/${id}`)).toMatchObject({ replies: 1 });
  await author.delete(`/posts/${id}`);
  for (const url of [`/posts/${id}`, `/posts/${id}/replies`, `/posts/${kept.id}`]) {
    expect(await outcomeOf(other.get(url))).toBe('NOT_FOUND');
  }
  expect(await guest.get(board)).toMatchObject({ postCount: 0 });
});

it('counts one like a person, however often it is sent', async () => {
  const [board, author, fan] = [await newBoard(), await newUser(), await newUser()];
  const post = `/posts/${(await say(author, board, '定投第三年')).id}`;

  await Promise.all([fan, fan, fan, author].map((user) => user.put(`${post}/like`)));
  expect(await fan.get(post)).toMatchObject({ likes: 2, liked: true });
  await Promise.all([fan, fan].map((user) => user.delete(`${post}/like`)));
  expect(await fan.get(post)).toMatchObject({ likes: 1, liked: false });
});

it('pages through new and popular threads without a gap or a repeat', async () => {
  const [board, fan] = [await newBoard(), await newUser()];
  const authors = [await newUser(), await newUser(), await newUser()];
  const ids = [];
  for (let index = 0; index < 22; index++) {
    ids.unshift((await say(authors[index % 3], board, `第 ${index} 帖`)).id);
    await fan.put(`/posts/${ids[0]}/like`);
  }
  for (const sort of ['new', 'popular']) {
    const first = await guest.get(`${board}/posts?sort=${sort}`);
    const second = await guest.get(`${board}/posts?sort=${sort}&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
    expect(second.nextCursor).toBeNull();
  }
  const [busiest, next] = (await guest.get('/boards')).items;
  expect(busiest.postCount).toBe(22);
  expect((await guest.get(`/boards?cursor=22.${busiest.id}`)).items[0]).toEqual(next);
});

it('ranks twice the response as three days newer', async () => {
  const [board, author] = [await newBoard(), await newUser()];
  for (const day of ['02-26', '02-28']) {
    server.clock.set(shanghai(`2026-${day} 10:00`));
    await say(author, board, '顶', { replyTo: (await say(author, board, day)).id });
  }
  server.clock.set(shanghai('2026-03-02 10:00'));
  await author.put(`/posts/${(await say(author, board, '03-02')).id}/like`);
  await say(author, board, '无人理会');

  expect(await textsAt(`${board}/posts?sort=popular`)).toEqual(['02-28', '03-02', '02-26']);
});

it('lets a frozen account read and do nothing else', async () => {
  const [board, frozen] = [await newBoard(), await newInvestor()];
  const post = `/posts/${(await say(frozen, board, '冻结之前')).id}`;
  await db.run("UPDATE accounts SET status = 'frozen' WHERE user_id = $1", [frozen.id]);

  const acts = [
    say(frozen, board, '冻结之后'),
    frozen.put(`${post}/like`),
    frozen.post(`${post}/reports`, { reason: 'spam' }),
    frozen.delete(post),
  ];
  expect(await Promise.all(acts.map(outcomeOf))).toEqual(Array(4).fill('ACCOUNT_FROZEN'));
  expect(await textsAt(`${board}/posts`, frozen)).toEqual(['冻结之前']);
});

it('leaves no trace of a private fund for the unapproved', async () => {
  const board = await newBoard({ type: 'private', name: '沉璧价值1号' });
  const [qualified, outsider] = [await newInvestor(), await newInvestor()];
  await db.run("UPDATE accounts SET hnw_status = 'approved' WHERE user_id = $1", [qualified.id]);
  const post = `/posts/${(await say(qualified, board, '沉璧价值1号的季报出了')).id}`;
  await qualified.put(`${post}/like`);

  for (const url of ['/posts', '/posts?sort=popular', '/boards', '/boards/search?q=沉璧']) {
    expect(JSON.stringify(await qualified.get(url))).toContain('沉璧');
    expect(JSON.stringify([await outsider.get(url), await guest.get(url)])).not.toContain('沉璧');
  }
  const tries = [
    ...[board, `${board}/posts`, post, `${post}/replies`].map((url) => outsider.get(url)),
    say(outsider, board, '在吗'),
    outsider.put(`${post}/like`),
    outsider.post(`${post}/reports`, { reason: 'spam' }),
  ];
  expect(await Promise.all(tries.map(outcomeOf))).toEqual(Array(7).fill('NOT_FOUND'));
  const inPublic = say(qualified, await newBoard(), '不如买沉璧价值1号');
  expect(await outcomeOf(inPublic)).toBe('NAMES_PRIVATE_FUND');
});
