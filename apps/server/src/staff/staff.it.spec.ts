import { TOTP } from 'otpauth';
import { afterEach, expect, test, vi } from 'vitest';
import { Caller } from '../../../../dev/sandbox/caller';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';

const server = await startTestServer();
const admin = await server.staff('administrator');
const password = 'a long enough password';

afterEach(() => vi.useRealTimers());

const post = (url, payload) => server.app.inject({ method: 'POST', url, payload });
const callerOf = (reply) =>
  new Caller(server.app, { cookie: reply.headers['set-cookie'].split(';')[0] });

/** A member who has activated their account, with real time stopped in the next TOTP step. */
async function hire(username, roles = ['agent']) {
  const invitation = await admin.post('/staff/members', { username, name: '新同事', roles });
  const { secret } = await server.guest.post('/staff/enrolment', invitation);
  const code = () => new TOTP({ secret }).generate();
  const self = callerOf(await post('/staff/activation', { ...invitation, password, totp: code() }));
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 30_000 });
  const signIn = (wrong) => post('/staff/session', { username, password, totp: code(), ...wrong });
  return { ...(await self.get('/staff/session')), invitation, self, signIn };
}

test('signing in needs the password and a code, and sets a cookie that scripts cannot read', async () => {
  const { signIn } = await hire('wang.fang');
  expect((await signIn({ password: 'not the password' })).json().code).toBe('STAFF_SIGN_IN_FAILED');
  expect((await signIn({ totp: '000000' })).json().code).toBe('STAFF_SIGN_IN_FAILED');
  expect((await signIn({ username: 'nobody' })).json().code).toBe('STAFF_SIGN_IN_FAILED');

  const reply = await signIn({ username: ' Wang.Fang ' });
  expect(reply.headers['set-cookie']).toMatch(/; Path=\/staff; HttpOnly; SameSite=Strict$/);
  const browser = callerOf(reply);
  expect(await browser.get('/staff/session')).toMatchObject({ username: 'wang.fang' });
  await browser.delete('/staff/session');
  expect(await outcomeOf(browser.get('/staff/session'))).toBe('UNAUTHENTICATED');
});

test('a code and an activation code each work once', async () => {
  const { signIn, invitation } = await hire('replayed');
  const replies = await Promise.all([signIn(), signIn(), signIn()]);
  expect(replies.map((reply) => reply.statusCode).sort()).toEqual([204, 422, 422]);
  expect(await outcomeOf(server.guest.post('/staff/enrolment', invitation))).toBe(
    'ACTIVATION_INVALID',
  );
});

test('five failures lock the right credentials out too', async () => {
  const { signIn } = await hire('forgetful');
  for (let tries = 0; tries < 5; tries++) await signIn({ password: 'wrong' });
  expect((await signIn()).json().code).toBe('RATE_LIMITED');
});

test('roles are enforced and change at once, and an investor gets nowhere', async () => {
  const { id, self } = await hire('promoted');
  const investor = await server.newUser();
  const asCookie = new Caller(server.app, { cookie: `hecang_staff=${investor.session.token}` });
  const readAudit = (caller) => outcomeOf(caller.get('/staff/audit'));
  expect(await Promise.all([server.guest, investor, asCookie, self].map(readAudit))).toEqual([
    'UNAUTHENTICATED',
    'UNAUTHENTICATED',
    'UNAUTHENTICATED',
    'ROLE_REQUIRED',
  ]);

  const change = { name: '新同事', roles: ['agent', 'compliance'], enabled: true };
  expect(await outcomeOf(self.put(`/staff/members/${id}`, change))).toBe('ROLE_REQUIRED');
  await admin.put(`/staff/members/${id}`, change);
  expect(await readAudit(self)).toBe('accepted');
  await admin.put(`/staff/members/${id}`, { ...change, enabled: false });
  expect(await readAudit(self)).toBe('UNAUTHENTICATED');
  expect(await outcomeOf(admin.put(`/staff/members/${admin.id}`, change))).toBe('OWN_ACCESS');
});

test('a new password ends the other sessions, and a reset ends them all', async () => {
  const { id, self, signIn } = await hire('careful');
  const other = callerOf(await signIn());
  const change = (currentPassword) =>
    outcomeOf(self.put('/staff/password', { currentPassword, newPassword: `${password}!` }));
  expect(await change('wrong')).toBe('PASSWORD_WRONG');
  expect(await change(password)).toBe('accepted');
  expect(await outcomeOf(other.get('/staff/session'))).toBe('UNAUTHENTICATED');
  expect(await change(`${password}!`)).toBe('accepted');

  await admin.post(`/staff/members/${id}/reset`);
  expect(await outcomeOf(self.get('/staff/session'))).toBe('UNAUTHENTICATED');
});

test('the audit log has what was done, nothing that was refused, and cannot be edited', async () => {
  const { id, signIn } = await hire('audited');
  await signIn({ password: 'wrong' });
  await signIn();
  const taken = admin.post('/staff/members', {
    username: 'audited',
    name: '重名',
    roles: ['agent'],
  });
  expect(await outcomeOf(taken)).toBe('USERNAME_TAKEN');

  const own = await admin.get(`/staff/audit?staffId=${id}`);
  expect(own.items.map((entry) => entry.action)).toEqual(['登录', '登录失败', '激活账号']);
  const [latest] = (await admin.get(`/staff/audit?staffId=${admin.id}`)).items;
  expect(latest).toMatchObject({
    action: '新增员工',
    subject: '新同事（audited）',
    detail: '客服',
  });
  for (const edit of [
    "UPDATE audit_entries SET action = ''",
    'DELETE FROM audit_entries',
    'TRUNCATE audit_entries',
  ]) {
    await expect(server.db.run(edit)).rejects.toThrow('append-only');
  }
});
