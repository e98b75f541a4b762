import { describe, expect, it } from 'vitest';
import { Investor } from '../../../../dev/sandbox/investor';
import { inventIdentity } from '../../../../dev/stand-ins/identities';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';

const server = await startTestServer();
const { newInvestor, sms, drainOutbox } = server;

const topUp = (investor, proof) =>
  outcomeOf(investor.trade('/cash/top-up', { amount: '10', tradePassword: undefined, ...proof }));
const enrol = (investor) => investor.trade('/security/device-secret');
const secondDevice = (investor) => Investor.signIn(server, investor.identity.bankMobile);
async function lockOut(investor) {
  const wrong = { tradePassword: investor.hashed('000000') };
  await Promise.all(Array.from({ length: 5 }, () => topUp(investor, wrong)));
}
async function textsTo(mobile) {
  await drainOutbox();
  return sms
    .inbox(mobile)
    .map(({ text }) => text)
    .join();
}

describe('a device secret', () => {
  it('confirms a trade, but no change to the account', async () => {
    const investor = await newInvestor();
    const proof = await enrol(investor);
    expect(await topUp(investor, proof)).toBe('accepted');
    expect(await topUp(await newInvestor(), proof)).toBe('DEVICE_SECRET_REVOKED');
    for (const url of ['/security/device-secret', '/cards/1/remove', '/accounts/close']) {
      expect(await outcomeOf(investor.post(url, proof))).toBe('TRADE_PASSWORD_REQUIRED');
    }
    await investor.delete('/security/device-secret');
    expect(await topUp(investor, proof)).toBe('DEVICE_SECRET_REVOKED');
  });

  it('is blocked by the lock, of which the investor is told', async () => {
    const investor = await newInvestor();
    const proof = await enrol(investor);
    await lockOut(investor);
    expect(await topUp(investor, proof)).toBe('TRADING_LOCKED');
    expect(await textsTo(investor.identity.bankMobile)).toContain('交易锁定至 3月2日 13:00');
  });

  it('is revoked, like the old password, by a new password', async () => {
    const investor = await newInvestor();
    const proof = await enrol(investor);
    const newTradePassword = investor.hashed('246802');
    await investor.trade('/security/password', { newTradePassword });
    expect((await investor.get('/security')).hasDeviceSecret).toBe(false);
    expect(await topUp(investor, proof)).toBe('DEVICE_SECRET_REVOKED');
    expect(await topUp(investor, { tradePassword: investor.tradePassword })).toBe(
      'TRADE_PASSWORD_WRONG',
    );
    expect(await topUp(investor, { tradePassword: newTradePassword })).toBe('accepted');
  });
});

describe('a reset of the trade password', () => {
  async function beginReset(investor) {
    await investor.post('/security/password/code');
    const code = sms.latestCode(investor.identity.bankMobile);
    const request = { ...investor.identity, code, newTradePassword: investor.hashed('246802') };
    return (change = {}) =>
      outcomeOf(investor.post('/security/password/reset', { ...request, ...change }));
  }

  it('needs the code, the ID number and a card, and allows five failures a day', async () => {
    const investor = await newInvestor();
    const reset = await beginReset(investor);
    const { idNumber, cardNumber } = inventIdentity(777);
    const code = sms.latestCode(investor.identity.bankMobile) === '000000' ? '000001' : '000000';
    expect(await reset({ code })).toBe('CODE_WRONG');
    for (const wrong of [{ idNumber }, { cardNumber }, { idNumber }, { cardNumber }]) {
      expect(await reset(wrong)).toBe('IDENTITY_MISMATCH');
    }
    expect(await reset()).toBe('RATE_LIMITED');
  });

  it('lifts the lock, signs other devices out and holds withdrawals for 24 hours', async () => {
    const investor = await newInvestor({ cash: '100' });
    const other = await secondDevice(investor);
    await lockOut(investor);
    const reset = await beginReset(investor);
    expect([await reset(), await reset()]).toEqual(['accepted', 'CODE_EXPIRED']);
    expect(await outcomeOf(other.get('/me'))).toBe('UNAUTHENTICATED');

    const body = { amount: '1', speed: 'instant', tradePassword: investor.hashed('246802') };
    await server.travelTo('2026-03-03 09:59');
    expect(await outcomeOf(investor.trade('/cash/withdraw', body))).toBe('WITHDRAWALS_HELD');
    await server.travelTo('2026-03-03 10:00');
    expect(await outcomeOf(investor.trade('/cash/withdraw', body))).toBe('accepted');
  });
});

it('moves to a free number with its code, and tells the old number', async () => {
  const [investor, neighbour] = [await newInvestor(), await newInvestor()];
  const other = await secondDevice(investor);
  async function moveTo(mobile) {
    await investor.post('/me/mobile/code', { mobile });
    return outcomeOf(investor.trade('/me/mobile', { mobile, code: sms.latestCode(mobile) }));
  }
  expect(await moveTo(neighbour.identity.bankMobile)).toBe('MOBILE_TAKEN');
  expect(await moveTo('13700000001')).toBe('accepted');
  expect(await outcomeOf(other.get('/me'))).toBe('UNAUTHENTICATED');
  expect((await Investor.signIn(server, '13700000001')).id).toBe(investor.id);
  expect(await textsTo(investor.identity.bankMobile)).toContain('已更换为 137****0001');
});

it('lists signed-in devices, which only their owner can sign out', async () => {
  const [investor, stranger] = [await newInvestor(), await newInvestor()];
  const other = await secondDevice(investor);
  const { items } = await investor.get('/me/devices');
  expect(items.map((device) => device.isCurrent)).toEqual([false, true]);
  expect(await outcomeOf(stranger.delete(`/me/devices/${items[0].id}`))).toBe('NOT_FOUND');
  await investor.delete(`/me/devices/${items[0].id}`);
  expect(await outcomeOf(other.get('/me'))).toBe('UNAUTHENTICATED');
});
