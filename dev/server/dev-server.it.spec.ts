import { ReconcileUseCase } from '@hecang/server/reconciliation/reconcile.usecase';
import { describe, expect, it, onTestFinished } from 'vitest';
import { throwawayName } from '../../test/harness/template-database';
import { outcomeOf, shanghai } from '../../test/harness/test-server';
import { FEATURED_FUNDS } from '../demo/featured-funds';
import { seedDemo } from '../demo/seed';
import { Caller } from '../sandbox/caller';
import { createDatabase, dropDatabase } from '../sandbox/databases';
import { Investor } from '../sandbox/investor';
import { TEST_LOGINS } from '../test-logins';
import { withDatabase } from './dev-state.queries';
import { startDevServer } from './start-dev-server';

function newDatabase() {
  const name = throwawayName();
  onTestFinished(() => dropDatabase(name));
  return createDatabase(name);
}

async function withServer(databaseUrl, work) {
  const server = await startDevServer({ databaseUrl, port: 0, live: false });
  await work(new Caller(server.sandbox.app), server.sandbox).finally(server.close);
}

describe('the dev server', () => {
  it('survives an interrupted seed and a restart, in a year beyond the shipped calendar', async () => {
    const databaseUrl = await newDatabase();
    const options = { databaseUrl, size: 'small', now: shanghai('2031-03-14 10:00') };
    function interrupt(message) {
      if (message.startsWith('Working out')) throw new Error('Interrupted');
    }
    await expect(seedDemo({ ...options, onProgress: interrupt })).rejects.toThrow('Interrupted');
    await seedDemo(options);
    await withServer(databaseUrl, (guest) => guest.post('/dev/next-trading-day'));
    await seedDemo({ ...options, onProgress: interrupt });

    await withServer(databaseUrl, async (guest, sandbox) => {
      const jumpTo = (time) => guest.post('/dev/clock', { now: shanghai(time) });
      expect(await guest.get('/dev/state')).toMatchObject({ now: '2031-03-17T02:00:00.000Z' });
      expect(await outcomeOf(jumpTo('2031-03-17 09:00'))).toBe('CLOCK_BACKWARDS');

      const { code } = FEATURED_FUNDS.hybrid;
      const investor = await Investor.signIn(sandbox, TEST_LOGINS.seasoned.mobile);
      const order = await investor.trade('/orders', {
        kind: 'buy',
        fundCode: code,
        amount: '10000',
        source: 'bank',
      });
      await jumpTo('2031-03-18 14:00');
      expect(await investor.get(`/orders/${order.id}`)).toMatchObject({
        status: 'settled',
        fee: '15.00',
      });
      expect(await guest.get(`/funds/${code}`)).toMatchObject({
        navDate: '2031-03-17',
        estimateAt: '2031-03-18T06:00:00.000Z',
      });
      expect(await sandbox.app.get(ReconcileUseCase).execute()).toEqual([]);
    });
  });

  it('leaves alone a database that it did not create', async () => {
    const databaseUrl = await newDatabase();
    await withDatabase(databaseUrl, (sql) => sql.run('CREATE TABLE precious ()'));
    await expect(seedDemo({ databaseUrl, size: 'small' })).rejects.toThrow('did not create');
  });
});
