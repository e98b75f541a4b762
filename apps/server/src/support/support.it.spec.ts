import { expect, test } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { buy } from '../../../../test/harness/trading';

const server = await startTestServer();
const agent = await server.staff('agent');
const colleague = await server.staff('agent', { username: 'agent2', name: '李四' });

const ask = (user, text, more) => user.post('/support/messages', { text, ...more });
const messagesOf = async (user) => (await user.get('/support/messages')).items;
const desk = (staff, { id }, verb, body) =>
  outcomeOf(staff.post(`/staff/chats/${id}/${verb}`, body));

async function servedUser() {
  const user = await server.newUser();
  await user.post('/support/agent');
  await desk(agent, user, 'take');
  return user;
}

test.each([
  ['我昨天赎回了，钱多久能到账啊', '赎回的钱什么时候到账？'],
  ['卖出要收手续费吗', '赎回费怎么算？'],
  ['手续费', '申购费怎么算？'],
  ['买错了想取消', '可以撤单吗？'],
  ['密码忘了', '忘记交易密码或被锁定了怎么办？'],
  ['提现有没有限额', '活钱仓取现多久到账？有限额吗？'],
  ['定投怎么暂停', '怎样暂停或恢复定投？'],
  ['这笔订单怎么还没确认', '订单为什么一直没有确认？'],
  ['今天天气怎么样', '抱歉'],
  ['怎么办', '抱歉'],
])('“%s” is answered at once with “%s”', async (question, opening) => {
  const user = await server.newUser();
  await ask(user, question);
  const [answer] = await messagesOf(user);
  expect([answer.sender, answer.text.slice(0, opening.length)]).toEqual(['auto', opening]);
});

test('guests read the FAQ and the hotline, and what staff add answers the next question', async () => {
  const draft = {
    category: '账户与安全',
    question: '能开发票吗？',
    answer: '可以。',
    keywords: ['发票'],
  };
  await agent.post('/staff/faqs', draft);
  const help = await server.guest.get('/support/help');
  expect([help.hotline, help.faqs.at(-1)]).toMatchObject(['400-000-0000', draft]);
  expect(await outcomeOf(ask(server.guest, '发票'))).toBe('UNAUTHENTICATED');

  const user = await server.newUser();
  await ask(user, '我要发票');
  expect((await messagesOf(user))[0].text).toBe('能开发票吗？\n可以。');
});

test('a resent message never doubles, on either side', async () => {
  const user = await server.newUser();
  const sent = await Promise.all([1, 2, 3].map(() => ask(user, '转人工', { clientId: 'a' })));
  expect(new Set(sent.map(({ id }) => id)).size).toBe(1);
  await desk(agent, user, 'take');
  await Promise.all(
    [1, 2].map(() => desk(agent, user, 'messages', { text: '您好', clientId: 'a' })),
  );
  const senders = (await messagesOf(user)).map(({ sender }) => sender);
  expect(senders).toEqual(['agent', 'system', 'system', 'investor']);
});

test('the queue keeps its order, and only one agent gets a chat', async () => {
  const [first, second] = [await server.newUser(), await server.newUser()];
  expect((await first.post('/support/agent')).position).toBe(1);
  expect((await second.post('/support/agent')).position).toBe(2);
  expect((await first.post('/support/agent')).position).toBe(1);

  const takes = await Promise.all([agent, colleague].map((staff) => desk(staff, first, 'take')));
  expect(takes.sort()).toEqual(['CHAT_TAKEN', 'accepted']);
  expect((await second.get('/support/chat')).position).toBe(1);
  await second.delete('/support/agent');
  expect((await agent.get('/staff/desk?status=waiting')).items).toEqual([]);
});

test('a chat is answered only by its agent, and after closing the FAQ answers again', async () => {
  const user = await servedUser();
  const reply = { text: '请稍等' };
  expect(await desk(colleague, user, 'messages', reply)).toBe('CHAT_NOT_YOURS');
  const moderator = await server.staff('moderator');
  expect(await desk(agent, user, 'hand-over', { agentId: moderator.id })).toBe('NOT_FOUND');
  await desk(agent, user, 'hand-over', { agentId: colleague.id });
  expect(await user.get('/support/chat')).toEqual({
    status: 'active',
    agentName: '李四',
    position: null,
  });
  expect(await desk(agent, user, 'close')).toBe('CHAT_NOT_YOURS');

  await ask(user, '怎么撤单');
  expect((await messagesOf(user))[0].sender).toBe('investor');
  await desk(colleague, user, 'close');
  await ask(user, '怎么撤单');
  expect((await messagesOf(user))[0].sender).toBe('auto');
});

test('a reply that no open chat fetched becomes one notice', async () => {
  const [watching, away] = [await servedUser(), await servedUser()];
  await desk(agent, watching, 'messages', { text: '您好' });
  await messagesOf(watching);
  for (const text of ['您好', '已为您查到']) await desk(agent, away, 'messages', { text });

  await server.db.run(
    "UPDATE support_chats SET undelivered_since = undelivered_since - interval '1 minute'",
  );
  await server.travelTo('2026-03-02 10:01');
  expect(
    await server.db.rows(
      "SELECT user_id, body, link FROM notices WHERE topic = 'support' AND user_id >= $1",
      [watching.id],
    ),
  ).toEqual([{ userId: away.id, body: '已为您查到', link: '/help/chat' }]);
});

test('only one’s own order can be attached, and a typed card number is not stored', async () => {
  const fundCode = await testMarket(server).addFund({ navs: { '2026-02-27': '1.0000' } });
  const [owner, other] = [await server.newInvestor({ cash: '100' }), await server.newUser()];
  const { id: orderId } = await buy(owner, fundCode, '100');
  expect(await outcomeOf(ask(other, '看看这笔', { orderId }))).toBe('NOT_FOUND');
  expect(
    await ask(owner, '卡号 6225 8801 2345 6789，证件 11010519491231002X', { orderId }),
  ).toMatchObject({
    orderId,
    text: '卡号 ****6789，证件 ****002X',
  });
  const { items } = await agent.get(`/staff/investors/${owner.id}/orders`);
  expect(items).toEqual([await agent.get(`/staff/investors/${owner.id}/orders/${orderId}`)]);
  expect(items[0]).toMatchObject({ name: '青岚成长混合A', amount: '100.00' });
});
