import { describe, expect, it } from 'vitest';
import { FAILING_CARDS, inventIdentity } from '../../../../dev/stand-ins/identities';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { buy, cancel } from '../../../../test/harness/trading';
import { AccountClosingEvent } from '../account/account-closing.event';
import { Refusal } from '../platform/http/refusal';

// Time moves on from test to test, from Monday 2026-03-02.
const server = await startTestServer();
const { app, db, guest, newUser, newInvestor, travelTo } = server;
const market = testMarket(server);
const fund = await market.addFund({ navs: { '2026-02-27': '1', '2026-03-02': '1' } });

const addCard = (investor, cardNumber) =>
  outcomeOf(investor.trade('/cards', { cardNumber, bankMobile: '13700000001' }));
const spareCard = (serial) => inventIdentity(7_000 + serial).cardNumber;
const cardsOf = async (investor) => (await investor.get('/cards')).items;
const change = (investor, { id }, verb) => outcomeOf(investor.trade(`/cards/${id}/${verb}`));
const close = (investor) => outcomeOf(investor.trade('/accounts/close'));
const obstaclesOf = async (investor) => (await investor.get('/accounts/closing-check')).obstacles;

it('takes a nickname as plain text, unless it poses as staff', async () => {
  const user = await newUser();
  const rename = (nickname) => user.put('/me/nickname', { nickname });
  expect((await rename(' <b>稻草人</b> ')).nickname).toBe('<b>稻草人</b>');
  for (const nickname of ['禾', '禾'.repeat(21), '官 方小助手', '稻\u0000草']) {
    expect(await outcomeOf(rename(nickname))).toBe('INVALID_INPUT');
  }
});

describe('bank cards', () => {
  it('are verified by the bank, added once, and at most five', async () => {
    const investor = await newInvestor();
    expect(await addCard(investor, FAILING_CARDS.failsVerification)).toBe('IDENTITY_MISMATCH');
    expect(await addCard(investor, investor.identity.cardNumber)).toBe('CARD_ALREADY_ADDED');
    const outcomes = await Promise.all([1, 2, 3, 4, 5].map((n) => addCard(investor, spareCard(n))));
    expect(outcomes.filter((outcome) => outcome !== 'accepted')).toEqual(['TOO_MANY_CARDS']);
  });

  it('can be removed by their owner, unless main or awaiting a refund or a payout', async () => {
    const investor = await newInvestor({ cash: '100' });
    const order = await buy(investor, fund, '100', { source: 'bank' });
    await addCard(investor, spareCard(1));
    await addCard(investor, spareCard(2));
    const [first, second, third] = await cardsOf(investor);
    expect(await change(investor, first, 'remove')).toBe('MAIN_CARD');
    expect(await change(await newInvestor(), second, 'remove')).toBe('NOT_FOUND');

    await change(investor, third, 'main');
    await investor.trade('/cash/withdraw', { amount: '100', speed: 'normal', cardId: second.id });
    expect(await change(investor, first, 'remove')).toBe('CARD_IN_USE');
    expect(await change(investor, second, 'remove')).toBe('CARD_IN_USE');
    await cancel(investor, order);
    expect(await change(investor, first, 'remove')).toBe('accepted');
    expect(await cardsOf(investor)).toMatchObject([
      { id: third.id, isMain: true },
      { id: second.id },
    ]);
  });
});

describe('closing', () => {
  it('keeps the records, and lets the person register and open again', async () => {
    const investor = await newInvestor({ cash: '100' });
    expect(await close(investor)).toBe('ACCOUNT_NOT_EMPTY');
    await investor.trade('/cash/withdraw', { amount: '100', speed: 'instant' });
    expect(await close(investor)).toBe('accepted');
    expect(await outcomeOf(investor.get('/me'))).toBe('UNAUTHENTICATED');
    expect(await db.run('SELECT FROM transfers WHERE user_id = $1', [investor.id])).toBe(2);
    expect((await newInvestor(investor.identity)).id).not.toBe(investor.id);
  });

  it('needs no password from somebody who never opened an account', async () => {
    const user = await newUser();
    await user.post('/accounts/close', {});
    expect(await outcomeOf(user.get('/me'))).toBe('UNAUTHENTICATED');
  });

  it('changes nothing when a later feature objects', async () => {
    const investor = await newInvestor();
    app.get(AccountClosingEvent).listen(async (_tx, { userId }) => {
      if (userId === investor.id) throw new Refusal('OBJECTED', '暂不能注销');
    });
    expect(await close(investor)).toBe('OBJECTED');
    expect((await investor.get('/me')).accountStatus).toBe('open');
  });

  it('waits for orders, units, deposits and income that is not yet paid', async () => {
    const [trader, saver] = [
      await newInvestor({ cash: '5000' }),
      await newInvestor({ cash: '9000' }),
    ];
    await buy(trader, fund, '1000');
    await trader.trade('/terms', { amount: '4000', termDays: 30 });
    expect(await obstaclesOf(trader)).toEqual(['deposits', 'trades']);
    await market.publishIncomes('000198', { '2026-03-02': '1' });
    await travelTo('2026-03-04 02:00');
    expect(await obstaclesOf(trader)).toEqual(['holdings', 'deposits']);

    await saver.trade('/cash/withdraw', { amount: '9000', speed: 'instant' });
    expect(await obstaclesOf(saver)).toEqual(['income']);
  });
});

describe('the assessment', () => {
  const retake = (investor, answer) =>
    investor.post('/me/assessment', { answers: Array(10).fill(answer) });

  it('can be taken three times a day', async () => {
    const investor = await newInvestor({ riskLevel: 'R1' });
    await retake(investor, 1);
    expect((await retake(investor, 3)).riskLevel).toBe('R4');
    expect(await outcomeOf(retake(investor, 4))).toBe('TOO_MANY_ASSESSMENTS');
  });

  it('brings one reminder, 30 days before its last day', async () => {
    const investor = await newInvestor();
    const inbox = async () => (await investor.get('/notifications')).items;
    await db.run("UPDATE accounts SET risk_assessed_at = '2025-04-05' WHERE user_id = $1", [
      investor.id,
    ]);
    await travelTo('2026-03-05 10:00');
    expect(await inbox()).toEqual([]);
    await travelTo('2026-03-06 10:00');
    await travelTo('2026-03-07 10:00');
    expect(await inbox()).toMatchObject([
      { link: '/profile/assessment', body: expect.stringContaining('有效期至 4月5日') },
    ]);
    expect((await retake(investor, 2)).riskAssessedAt).toBe('2026-03-07');
  });
});

it('records the version of each agreement, and refuses one that has been replaced', async () => {
  const earlier = await newInvestor();
  const { items: agreements } = await guest.get('/agreements');
  await db.run("UPDATE agreements SET in_force = false WHERE slug = 'risk'");
  await db.run("INSERT INTO agreements VALUES ('risk', '2.0', 3, true, '投资风险揭示书', '新版')");

  expect((await earlier.get('/me/agreements')).items).toMatchObject(agreements);
  expect((await guest.get('/agreements/risk?version=1.0')).body).toContain('您可能亏损本金');
  expect((await guest.get('/agreements/risk')).version).toBe('2.0');
  const later = await newUser({ agreements });
  expect(await outcomeOf(later.openAccount(later.identity, 'R3'))).toBe('AGREEMENTS_CHANGED');
});
