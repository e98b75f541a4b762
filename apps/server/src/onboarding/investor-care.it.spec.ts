import { expect, test } from 'vitest';
import { Investor } from '../../../../dev/sandbox/investor';
import { inventIdentity } from '../../../../dev/stand-ins/identities';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { buy } from '../../../../test/harness/trading';

const server = await startTestServer();
const agent = await server.staff('agent');
const compliance = await server.staff('compliance');
const reason = '客户来电挂失';

const auditOf = async ({ id }) =>
  (await compliance.get(`/staff/audit?investorId=${id}`)).items
    .map(({ action }) => action)
    .reverse();
const withdraw = (investor) =>
  outcomeOf(investor.trade('/cash/withdraw', { amount: '1', speed: 'instant' }));
const rebind = ({ id, identity }, change, staff = compliance) =>
  outcomeOf(staff.post(`/staff/investors/${id}/rebind`, { ...identity, reason, ...change }));

test('an investor is found by any identifier, shown masked, and every look is audited', async () => {
  await server.newInvestor();
  const investor = await server.newInvestor({ cash: '100', realName: '欧阳知远' });
  const { realName, idNumber, bankMobile, cardNumber } = investor.identity;
  for (const text of [investor.id, realName, idNumber, `+86 ${bankMobile}`]) {
    const { items } = await agent.post('/staff/investors/search', { text });
    expect(items).toMatchObject([{ id: investor.id, realName: '欧***', mobile: '139****0002' }]);
  }

  const detail = await agent.get(`/staff/investors/${investor.id}`);
  expect(detail.balances.cash).toBe('100.00');
  expect((await agent.get(`/staff/investors/${investor.id}/ledger`)).items).toMatchObject([
    { kind: '充值', toAccount: '活钱仓', amount: '100.00' },
    { kind: '银行卡扣款', fromAccount: '银行' },
  ]);
  expect(await auditOf(investor)).toEqual(['查看投资者资料', '查看资金流水']);
  const seen = JSON.stringify([detail, await compliance.get('/staff/audit')]);
  for (const secret of [realName, idNumber, bankMobile, cardNumber])
    expect(seen).not.toContain(secret);

  const moderator = await server.staff('moderator');
  expect(await outcomeOf(moderator.get(`/staff/investors/${investor.id}`))).toBe('ROLE_REQUIRED');
});

test('a frozen account can look and ask for help but not act, until compliance opens it', async () => {
  const investor = await server.newInvestor({ cash: '100' });
  const act = (staff, verb, body = { reason }) =>
    outcomeOf(staff.post(`/staff/investors/${investor.id}/${verb}`, body));
  expect(await act(agent, 'freeze', { reason: ' ' })).toBe('INVALID_INPUT');
  expect(await act(agent, 'freeze')).toBe('accepted');
  expect(await act(agent, 'freeze')).toBe('ACCOUNT_STATUS_CHANGED');
  expect(await withdraw(investor)).toBe('ACCOUNT_FROZEN');
  expect((await investor.get('/me')).accountStatus).toBe('frozen');
  expect(await outcomeOf(investor.post('/support/messages', { text: '为什么冻结' }))).toBe(
    'accepted',
  );

  expect(await act(agent, 'unfreeze')).toBe('ROLE_REQUIRED');
  expect(await act(compliance, 'unfreeze')).toBe('accepted');
  expect(await withdraw(investor)).toBe('accepted');
  expect(await auditOf(investor)).toEqual(['冻结账户', '解冻账户']);
});

test('a rebinding needs the holder’s own identity and a number that has no account', async () => {
  const [investor, other] = [await server.newInvestor(), await server.newInvestor()];
  const bankMobile = '13700000001';
  expect(await rebind(investor, { bankMobile }, agent)).toBe('ROLE_REQUIRED');
  for (const field of ['realName', 'idNumber', 'cardNumber']) {
    const wrong = { bankMobile, [field]: inventIdentity(777)[field] };
    expect(await rebind(investor, wrong)).toBe('IDENTITY_MISMATCH');
  }
  expect(await rebind(investor, { bankMobile: other.identity.bankMobile })).toBe('MOBILE_TAKEN');
  expect((await investor.get('/me')).mobile).toBe(investor.identity.bankMobile);
});

test('a rebinding signs devices out, warns the old number and holds withdrawals for 24 hours', async () => {
  const investor = await server.newInvestor({ cash: '100' });
  const bankMobile = '13700000002';
  const triedFirst = await Investor.signIn(server, bankMobile);
  expect(await rebind(investor, { bankMobile })).toBe('accepted');

  expect(await outcomeOf(investor.get('/me'))).toBe('UNAUTHENTICATED');
  expect(await outcomeOf(triedFirst.get('/me'))).toBe('UNAUTHENTICATED');
  await server.drainOutbox();
  const texts = server.sms.inbox(investor.identity.bankMobile).map(({ text }) => text);
  expect(texts).toContainEqual(expect.stringContaining('已换绑为 137****0002'));

  const returned = await Investor.signIn(server, bankMobile);
  expect(returned.id).toBe(investor.id);
  await server.travelTo('2026-03-03 09:59');
  expect(await withdraw(returned)).toBe('WITHDRAWALS_HELD');
  await server.travelTo('2026-03-03 10:00');
  expect(await withdraw(returned)).toBe('accepted');
});

test('the number of an order finds its investor', async () => {
  const investor = await server.newInvestor({ cash: '100' });
  const fund = await testMarket(server).addFund({ navs: { '2026-02-27': '1' } });
  const order = await buy(investor, fund, '100');
  const finder = await server.staff('agent', { username: 'finder', name: '李四' });
  const { items } = await finder.post('/staff/investors/search', { text: order.id });
  expect(items).toMatchObject([{ id: investor.id }]);
});
