import { expect, it } from 'vitest';
import { applyWithProof, qualify } from '../../../../dev/sandbox/private-fund';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';

const server = await startTestServer();
const { app, db } = server;
const reviewer = await server.staff('compliance');
const PDF = '%PDF-1.7 balance 3,200,000';

const statusOf = async (investor) => (await investor.get('/me')).hnwStatus;
const review = ({ id }, verdict, body = undefined) =>
  reviewer.post(`/staff/hnw/applications/${id}/${verdict}`, body);
const waiting = async () =>
  (await reviewer.get('/staff/queues')).items.find(({ page }) => page === 'qualifications').count;

it('goes from pending to rejected with a reason, and to approved on a new try', async () => {
  const investor = await server.newInvestor();
  const first = await applyWithProof(investor, PDF, 'income');
  expect(first).toMatchObject({ userId: investor.id, basis: 'income', status: 'pending' });
  expect([await statusOf(investor), await waiting()]).toEqual(['pending', 1]);
  expect(await outcomeOf(applyWithProof(investor))).toBe('ALREADY_APPLIED');

  expect(await outcomeOf(review(first, 'reject', { reason: ' ' }))).toBe('INVALID_INPUT');
  await review(first, 'reject', { reason: '证明缺少印章' });
  expect([await statusOf(investor), await waiting()]).toEqual(['rejected', 0]);
  const second = await applyWithProof(investor);
  expect(await outcomeOf(review(first, 'approve'))).toBe('ALREADY_REVIEWED');
  await review(second, 'approve');

  expect(await statusOf(investor)).toBe('approved');
  expect(await outcomeOf(applyWithProof(investor))).toBe('ALREADY_QUALIFIED');
  const { items } = await investor.get('/hnw/applications');
  expect(items).toMatchObject([{ status: 'approved' }, { reason: '证明缺少印章' }]);
  expect(items[0]).not.toHaveProperty('reviewerName');
  expect((await investor.get('/notifications')).items.slice(0, 2)).toMatchObject([
    { title: '合格投资者认证已通过', link: '/private' },
    { body: '请更换材料后重新提交。原因：证明缺少印章' },
  ]);
});

it('judges a proof by its content, and takes 10 MB but not a byte more', async () => {
  const investor = await server.newInvestor();
  const jpegOf = (size) => Buffer.alloc(size).fill('ffd8ff', 0, 3, 'hex');
  const outcome = (...upload) => outcomeOf(applyWithProof(investor, ...upload));
  expect(await outcome('<svg xmlns="http://www.w3.org/2000/svg"/>')).toBe('UNSUPPORTED_PROOF');
  expect(await outcome('')).toBe('UNSUPPORTED_PROOF');
  expect(await outcome(PDF, 'property')).toBe('INVALID_INPUT');
  expect(await outcome(jpegOf(10 * 2 ** 20 + 1))).toBe('TOO_LARGE');
  const withoutFile = investor.post('/hnw/applications', { basis: 'assets' });
  expect(await outcomeOf(withoutFile)).toBe('FILE_REQUIRED');
  const head = '--b\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';
  const multipart = { 'content-type': 'multipart/form-data; boundary=b' };
  const cutShort = investor.send('POST', '/hnw/applications', Buffer.from(head + PDF), multipart);
  expect(await outcomeOf(cutShort)).toBe('FILE_REQUIRED');
  expect(await outcomeOf(applyWithProof(await server.newUser()))).toBe('ACCOUNT_REQUIRED');
  expect(await statusOf(investor)).toBe('none');
  expect((await applyWithProof(investor, jpegOf(10 * 2 ** 20))).proofType).toBe('image/jpeg');
});

it('stores a proof encrypted, and gives it to reviewers alone, on the record', async () => {
  const investor = await server.newInvestor();
  const { id, docRef } = await applyWithProof(investor, PDF);
  const { sealed } = await db.one('SELECT sealed FROM hnw_proofs WHERE id = $1', [docRef]);
  expect(sealed.includes('3,200,000')).toBe(false);

  const read = ({ headers }) => app.inject({ url: `/staff/hnw/applications/${id}/proof`, headers });
  expect((await read(investor)).statusCode).toBe(401);
  for (const role of ['agent', 'moderator', 'operations']) {
    expect((await read(await server.staff(role))).statusCode).toBe(403);
  }
  const { body, headers } = await read(reviewer);
  expect(body).toBe(PDF);
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `attachment; filename="proof-${id}.pdf"`,
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  const audit = await reviewer.get(`/staff/audit?investorId=${investor.id}`);
  expect(audit.items).toMatchObject([{ action: '查看证明材料', subject: `认证申请 ${id}` }]);
});

it('drops the application of an account that closes', async () => {
  const [investor, before] = [await server.newInvestor(), await waiting()];
  const application = await applyWithProof(investor);
  await investor.trade('/accounts/close');
  expect(await waiting()).toBe(before);
  expect(await outcomeOf(review(application, 'approve'))).toBe('ALREADY_REVIEWED');
});

it('shows the managers, as staff describe them, only after approval', async () => {
  const { id } = await db.one("INSERT INTO companies (name) VALUES ('沉璧资产') RETURNING id");
  await testMarket(server).addFund({ type: 'private', companyId: id });
  const profile = { strategy: '深度价值', introduction: '长期持有。' };
  await (await server.staff('operations')).put(`/staff/hnw/managers/${id}`, profile);
  const investor = await server.newInvestor();
  for (const url of ['/hnw/managers', `/hnw/managers/${id}`, '/hnw/managers/999']) {
    expect(await outcomeOf(investor.get(url))).toBe('QUALIFICATION_REQUIRED');
  }
  await qualify(investor, reviewer);
  expect((await investor.get('/hnw/managers')).items).toEqual([
    { id, name: '沉璧资产', productCount: 1, ...profile },
  ]);
});
