import { Dice, mix } from '../../dev/demo/dice';
import { Investor } from '../../dev/sandbox/investor';
import { qualify } from '../../dev/sandbox/private-fund';
import { inventIdentity } from '../../dev/stand-ins/identities';
import { Account } from './model/account';
import { yuan } from './model/numbers';
import { at } from './model/time';

/**
 * Opens an account on the server and in the model. Each person has dice of their own, so what they
 * do never depends on how their requests interleave with those of others.
 */
export async function enrol({ options, server, bank, world }, serial) {
  const dice = new Dice(mix(options.seed, serial));
  const identity = inventIdentity(serial);
  const isQualified = serial % 3 === 1;
  const limit = yuan(isQualified ? 3_000_000 : 60_000 + 15_000 * options.batch);
  const card = { number: identity.cardNumber, limit };
  const risk = dice.whole(1, 5);
  // Some assessments are about to expire.
  const assessedOn = world.today - (dice.chance(0.2) ? dice.whole(340, 365) : 1);

  bank.issue(card);
  server.setTime(at(assessedOn, 12));
  const investor = await Investor.signIn(server, identity.bankMobile);
  await investor.openAccount(identity, `R${risk}`);
  const { id, tradePassword } = investor;
  const { deviceSecret } = await investor.post('/security/device-secret', { tradePassword });
  if (isQualified) await qualify(investor, server.admin);

  const account = new Account(world, { card, risk, assessedOn, isQualified });
  world.accounts.push(account);
  return { id, tradePassword, deviceSecret, dice, account, world, requests: 0, history: [] };
}
