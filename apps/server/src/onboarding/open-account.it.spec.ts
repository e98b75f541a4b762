import { expect, it } from 'vitest';
import { FAILING_CARDS } from '../../../../dev/stand-ins/identities';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';

const { newUser, newInvestor } = await startTestServer();

it('opens an account with a risk level, a masked ID and a main card', async () => {
  const investor = await newInvestor({ riskLevel: 'R2', idNumber: '11010519491231002x' });
  expect(await investor.get('/me')).toMatchObject({
    accountStatus: 'open',
    riskLevel: 'R2',
    riskAssessedAt: '2026-03-02',
    idNumberMasked: '110***********002X',
  });
  expect((await investor.get('/cards')).items).toMatchObject([
    { last4: investor.identity.cardNumber.slice(-4), isMain: true },
  ]);
});

it('allows one account for each person and each ID number', async () => {
  const first = await newInvestor();
  const { idNumber } = first.identity;
  expect(await outcomeOf(newInvestor({ idNumber }))).toBe('ID_NUMBER_TAKEN');
  expect(await outcomeOf(first.openAccount(first.identity, 'R1'))).toBe('ALREADY_OPEN');
});

it('refuses a minor', async () => {
  expect(await outcomeOf(newInvestor({ idNumber: '110105201501010017' }))).toBe('UNDER_AGE');
});

it('gives the reason of the bank, and stops after five failures in a day', async () => {
  const user = await newUser();
  const badCard = { ...user.identity, cardNumber: FAILING_CARDS.failsVerification };
  for (let failure = 0; failure < 5; failure += 1) {
    await expect(user.openAccount(badCard, 'R3')).rejects.toThrow('与银行记录不符');
  }
  expect(await outcomeOf(user.openAccount(user.identity, 'R3'))).toBe('RATE_LIMITED');
  expect(await user.get('/me')).toMatchObject({ accountStatus: 'none' });
});
