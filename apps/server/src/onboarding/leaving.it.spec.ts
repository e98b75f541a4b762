import { expect, it } from 'vitest';
import { startTestServer } from '../../../../test/harness/test-server';

const { guest, sms, staff, newUser, newInvestor, drainOutbox } = await startTestServer();
const admin = await staff('administrator');
await admin.post('/staff/listed-companies', { code: '609001', name: '晟远科技' });

const say = (user, more = {}) =>
  user.post('/boards/company-609001/posts', { text: '你好', ...more });
const leave = (user) => user.trade('/accounts/close');

it('ends what a user had when an investor takes their number over', async () => {
  const [spokesperson, investor] = [await newUser(), await newInvestor()];
  const mobile = spokesperson.identity.bankMobile;
  await admin.post('/staff/listed-companies/609001/accounts', { mobile, reason: '已核对授权书' });
  const { id, verifiedCompany } = await say(spokesperson);
  expect(verifiedCompany).toBe(true);

  await investor.post('/me/mobile/code', { mobile });
  await investor.trade('/me/mobile', { mobile, code: sms.latestCode(mobile) });
  expect(await guest.get(`/posts/${id}`)).toMatchObject({ verifiedCompany: false });
});

it("stops texting a leaver's number about replies to their posts", async () => {
  const [leaver, reader] = [await newUser(), await newUser()];
  await leaver.put('/notice-settings', { topic: 'community', channel: 'sms', enabled: true });
  const { id: replyTo } = await say(leaver);
  await say(reader, { replyTo }).then(drainOutbox);
  await leave(leaver);
  await say(reader, { replyTo }).then(drainOutbox);
  expect(sms.inbox(leaver.identity.bankMobile)).toHaveLength(1);
});

it('takes a leaver out of the queue for an agent', async () => {
  const [leaver, next] = [await newUser(), await newUser()];
  await leaver.post('/support/agent');
  await next.post('/support/agent');
  await leave(leaver);
  expect(await next.get('/support/chat')).toMatchObject({ position: 1 });
});
