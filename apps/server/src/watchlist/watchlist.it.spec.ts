import { expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';

const server = await startTestServer();
const { db, guest, newUser, newInvestor } = server;
const market = testMarket(server);
const many = Array.from({ length: 500 }, (_code, index) => String(700_000 + index));
await db.run(
  `INSERT INTO funds (code, name, type, risk_level) SELECT unnest($1::text[]), '松泉债券', 'bond', 'R2'`,
  [many],
);
const [a, b, c] = [await market.addFund(), await market.addFund(), await market.addFund()];
const hidden = await market.addFund({ type: 'private' });

const minute = (count) => new Date(Date.UTC(2020, 0, 1, 0, count)).toISOString();
const item = (fundCode, position, at) => ({ fundCode, position, updatedAt: minute(at) });
const removed = (fundCode, at) => ({ ...item(fundCode, 0, at), deleted: true });
const codesIn = ({ items }) => items.map((each) => each.fundCode);
const put = (user, ...items) => user.put('/watchlist', { items }).then(codesIn);

it('gives a fresh device the list in order, and lets it wipe nothing', async () => {
  const user = await newUser();
  await put(user, item(a, 1, 1), item(b, 0, 2));

  expect(await put(user)).toEqual([b, a]);
  expect(await user.get('/watchlist')).toEqual({
    items: [item(b, 0, 2), item(a, 1, 1)].map((each) => ({ ...each, userId: user.id })),
    nextCursor: null,
    updatedAt: minute(2),
  });
  expect(codesIn(await (await newUser()).get('/watchlist'))).toEqual([]);
  await expect(guest.get('/watchlist')).rejects.toMatchObject({ status: 401 });
});

it('lets a stale device delete, move and revive nothing', async () => {
  const user = await newUser();
  await put(user, item(a, 0, 5), item(b, 1, 5), removed(c, 5));

  expect(await put(user, removed(a, 4), item(b, -1, 4), item(c, 2, 4))).toEqual([a, b]);
  expect(await put(user, removed(a, 6), item(c, -1, 6))).toEqual([c, b]);
});

it('clamps a stamp from the future, so that a later edit still wins', async () => {
  const user = await newUser();
  await put(user, { ...item(a, 0, 0), updatedAt: '9999-01-01T00:00:00+08:00' });

  expect(await put(user, { ...removed(a, 0), updatedAt: new Date().toISOString() })).toEqual([]);
});

it('keeps the last edit when devices sync at the same moment', async () => {
  const user = await newUser();
  await Promise.all([9, 3, 7, 1, 8, 2].map((at) => put(user, item(a, at, at))));

  expect((await user.get('/watchlist')).items).toMatchObject([item(a, 9, 9)]);
});

it('treats a private fund as unknown unless the investor is approved', async () => {
  const investor = await newInvestor();
  const qualify = (status) =>
    db.run('UPDATE accounts SET hnw_status = $2 WHERE user_id = $1', [investor.id, status]);
  const edits = [item(a, 0, 1), item(hidden, 1, 1), item('999999', 2, 1)];

  expect(await put(investor, ...edits)).toEqual([a]);
  await qualify('approved');
  expect(await put(investor)).toEqual([a]);
  expect(await put(investor, ...edits)).toEqual([a, hidden]);
  await qualify('rejected');
  expect(await put(investor)).toEqual([a]);
});

it('refuses a 501st fund until another makes room', async () => {
  const user = await newUser();
  await put(user, ...many.map((code, position) => item(code, position, 1)));

  expect(await outcomeOf(put(user, item(a, -1, 2)))).toBe('WATCHLIST_FULL');
  expect(await put(user, item(a, -1, 2), removed(many[0], 3))).toEqual([a, ...many.slice(1)]);
});
