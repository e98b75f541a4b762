import { afterAll, expect, it, vi } from 'vitest';
import { TEST_STAFF_PASSWORD } from '../../dev/test-staff';
import { outcomeOf } from '../harness/test-server';
import { sweep } from './ask';
import { startWorld } from './world';

// pino writes through `process.stdout` once that has been replaced.
const stdout = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
afterAll(() => stdout.mockRestore());
const world = await startWorld({ LOG_LEVEL: 'debug' });
const { db, owner, admin, guest, sms, bank } = world;

async function dumpEveryTable() {
  const tables = await db.rows(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname = 'public'`,
  );
  const dumps = tables.map(({ name }) => db.rows(`SELECT each::text FROM ${name} AS each`));
  return JSON.stringify(await Promise.all(dumps));
}

/** A gateway's error may quote all that it was sent. */
async function failGateways() {
  const quote = (...values) => Promise.reject(new Error(`Refused: ${JSON.stringify(values)}`));
  const send = vi.spyOn(sms, 'send').mockImplementationOnce(quote);
  vi.spyOn(bank, 'debit').mockImplementationOnce(quote);
  vi.spyOn(bank, 'verifyIdentity').mockImplementationOnce(quote);
  const applicant = await world.newUser();
  await outcomeOf(guest.post('/auth/code', { mobile: owner.identity.bankMobile }));
  await outcomeOf(owner.trade('/cash/top-up', { amount: '100' }));
  await outcomeOf(applicant.openAccount(applicant.identity, 'R3'));
  return [
    send.mock.calls[0][1].match(/\d{6}/)[0],
    applicant.identity.idNumber,
    applicant.identity.cardNumber,
  ];
}

it('keeps codes, tokens, passwords, ID and card numbers out of logs, replies and the database', async () => {
  const { deviceSecret } = await owner.trade('/security/device-secret');
  const { activationCode } = await world.create('POST /staff/members');
  const { secret: totpSecret } = await guest.post('/staff/enrolment', { activationCode });
  const { idNumber, cardNumber } = owner.identity;
  await owner.post('/support/messages', { text: `我的身份证是${idNumber}，卡号 ${cardNumber}` });
  await admin.post('/staff/investors/search', { text: idNumber });
  await admin.post(`/staff/investors/${world.things.client}/freeze`, {
    reason: `核对了 ${idNumber} 和 ${cardNumber}`,
  });
  const quoted = await failGateways();
  const replies = [await sweep(world, 'owner'), await sweep(world, 'administrator')];
  const codes = [...sms.inbox(), ...world.mail.inbox].flatMap(
    ({ text }) => text.match(/(?<=验证码\D{0,3})\d{6}/) ?? [],
  );

  const secrets = [
    ...[idNumber, cardNumber, owner.tradePassword, owner.session.token, owner.session.refreshToken],
    ...[deviceSecret, activationCode, totpSecret, admin.token, TEST_STAFF_PASSWORD],
    ...codes,
    ...quoted,
  ];
  const places = {
    logs: stdout.mock.calls.join('\n').replace(/"pid":\d+/g, ''),
    replies: JSON.stringify(replies),
    database: await dumpEveryTable(),
  };
  expect(codes.length).toBeGreaterThan(2);
  expect(places.logs).toContain('Refused: ');
  expect(places.database).toContain(owner.identity.realName);
  expect(places.logs.includes(owner.identity.bankMobile)).toBe(false);
  for (const [place, text] of Object.entries(places)) {
    const found = secrets.flatMap((secret) => {
      const at = text.search(`(?<![\\w.])${secret}(?!\\w)|${Buffer.from(secret).toString('hex')}`);
      return at < 0 ? [] : text.slice(Math.max(0, at - 80), at + 80);
    });
    expect.soft(found, place).toEqual([]);
  }
});
