import { LiveEvents } from '@hecang/server/platform/live-events';
import { expect, it } from 'vitest';
import { Investor } from '../../dev/sandbox/investor';
import { startReplica } from '../harness/replica';
import { startTestServer } from '../harness/test-server';

const PROXY = '192.0.2.1';
const env = { CODES_PER_ADDRESS_PER_DAY: '3', TRUSTED_PROXIES: PROXY };
const server = await startTestServer({ env });
const replica = await startReplica(server, env);
await replica.app.listen(0, '127.0.0.1');

let numbers = 0;
/** Asks both servers for eight codes at once, in process, and counts those that are sent. */
async function codesSent(remoteAddress, forwardedFor) {
  const calls = Array.from({ length: 8 }, (_, n) =>
    [server, replica][n % 2].app.inject({
      method: 'POST',
      url: '/auth/code',
      payload: { mobile: String(13_700_000_000 + ++numbers) },
      headers: { 'x-forwarded-for': forwardedFor(n) },
      remoteAddress,
    }),
  );
  return (await Promise.all(calls)).filter(({ statusCode }) => statusCode === 200).length;
}

it('holds a rate limit across servers, whatever address the caller claims', async () => {
  expect(await codesSent('198.51.100.1', (n) => `203.0.113.${n}`)).toBe(3);
});

it('believes the configured proxy, but only about the address that it saw', async () => {
  expect(await codesSent(PROXY, (n) => `203.0.113.${n}`)).toBe(8);
  expect(await codesSent(PROXY, (n) => `203.0.113.${n}, 198.51.100.2`)).toBe(3);
});

const listen = async (path, { headers }) =>
  fetch(`${await replica.app.getUrl()}${path}`, { headers });

it('ends the event stream of a device that signs out on another server, and only that one', async () => {
  const phone = await server.newInvestor();
  const tablet = await Investor.signIn(server, phone.identity.bankMobile);
  const [ending, lasting] = [await listen('/events', phone), await listen('/events', tablet)];
  await phone.post('/auth/sign-out');
  await tablet.trade('/cash/top-up', { amount: '100' });
  await server.app.get(LiveEvents).flush();

  expect(await ending.text()).not.toContain('/cash');
  await tablet.post('/auth/sign-out');
  expect(await lasting.text()).toContain('/cash');
});

it('ends the event stream of a member of staff who is disabled', async () => {
  const [agent, admin] = [await server.staff('agent'), await server.staff('administrator')];
  const stream = await listen('/staff/events', agent);
  await admin.put(`/staff/members/${agent.id}`, {
    name: '何小禾',
    roles: ['agent'],
    enabled: false,
  });
  await stream.text();
  expect([stream.status, (await listen('/staff/events', agent)).status]).toEqual([200, 401]);
});
