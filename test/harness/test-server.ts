import { Outbox } from '@hecang/server/platform/outbox';
import { ReconcileUseCase } from '@hecang/server/reconciliation/reconcile.usecase';
import { afterAll, afterEach, expect } from 'vitest';
import { Caller } from '../../dev/sandbox/caller';
import { createDatabase, dropDatabase } from '../../dev/sandbox/databases';
import { Investor } from '../../dev/sandbox/investor';
import { createSandbox } from '../../dev/sandbox/sandbox';
import { StaffMember } from '../../dev/sandbox/staff-member';
import { travel } from '../../dev/sandbox/travel';
import { inventIdentity } from '../../dev/stand-ins/identities';
import { throwawayName } from './template-database';

/** `2026-03-02 10:00` in Shanghai. */
export const shanghai = (time) => new Date(`${time.replace(' ', 'T')}+08:00`);

/**
 * The real server on a database of its own, for one test file. The clock stands still, by default
 * on a Monday morning. After every test the books must reconcile and agree with the bank's.
 */
export async function startTestServer({ now = '2026-03-02 10:00', env = {} } = {}) {
  const name = throwawayName();
  const databaseUrl = await createDatabase(name, process.env.TEMPLATE_DATABASE);
  const sandbox = await createSandbox({ databaseUrl, now: shanghai(now), env });
  const { app, bank } = sandbox;
  await app.init();

  afterEach(async () => {
    bank.mode = 'ok';
    expect(await app.get(ReconcileUseCase).execute()).toEqual([]);
    expect(await sandbox.db.rows('SELECT * FROM investors_set_aside')).toEqual([]);
    expect(await bank.disagreements()).toEqual([]);
  });
  afterAll(async () => {
    await sandbox.close();
    await dropDatabase(name);
  });

  let people = 0;
  async function newUser(overrides = {}) {
    const identity = { ...inventIdentity(++people), ...overrides };
    return Object.assign(await Investor.signIn(sandbox, identity.bankMobile), { identity });
  }
  async function newInvestor({ riskLevel = 'R5', cash = undefined, ...identity } = {}) {
    const investor = await newUser(identity);
    await investor.openAccount(investor.identity, riskLevel);
    if (cash) await investor.trade('/cash/top-up', { amount: cash });
    return investor;
  }

  return {
    ...sandbox,
    databaseUrl,
    guest: new Caller(app),
    newUser,
    newInvestor,
    staff: (role, colleague = undefined) => StaffMember.signIn(sandbox, role, colleague),
    travelTo: (time, options = {}) => travel(sandbox, shanghai(time), options),
    drainOutbox: () => app.get(Outbox).drain(),
  };
}

/** The code of the refusal that a call meets, or `accepted`. */
export const outcomeOf = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.code ?? Promise.reject(error),
  );
