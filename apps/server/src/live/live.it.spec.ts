import { expect, it } from 'vitest';
import { startTestServer } from '../../../../test/harness/test-server';
import { LiveEvents } from '../platform/live-events';

const { app, db, newUser } = await startTestServer();
await app.listen(0, '127.0.0.1');

async function pathsUntil(reply, last) {
  let text = '';
  for await (const chunk of reply.body.pipeThrough(new TextDecoderStream())) {
    text += chunk;
    if (text.includes(last)) break;
  }
  return text.match(/(?<=data: ).+/g);
}

it('tells each listener what is meant for them, and nothing else', async () => {
  const [owner, other] = [await newUser(), await newUser()];
  const url = `${await app.getUrl()}/events`;
  const replies = await Promise.all(
    [owner, other, {}].map(({ headers }) => fetch(url, { headers })),
  );

  const live = app.get(LiveEvents);
  const refused = db.transaction(async (tx) => {
    await live.toInvestors(tx, [owner.id], '/cash');
    throw new Error('refused');
  });
  await expect(refused).rejects.toThrow('refused');
  await db.transaction((tx) => live.toInvestors(tx, [owner.id], '/orders'));
  await live.flush();
  await live.toStaff(db, '/staff/queue');
  await live.toEveryone(db, '/news');

  expect(await Promise.all(replies.map((reply) => pathsUntil(reply, '/news')))).toEqual([
    ['/orders', '/news'],
    ['/news'],
    ['/news'],
  ]);
});
