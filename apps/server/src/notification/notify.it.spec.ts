import { expect, it, vi } from 'vitest';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { NotifyUseCase } from './notify.usecase';

const { app, db, sms, push, newUser, drainOutbox } = await startTestServer();

const noticeFor = ({ id }, topic = 'trade') => ({
  userId: id,
  topic,
  title: topic,
  body: '正文',
  link: '/orders/1',
});
const notify = (notices) => db.transaction((tx) => app.get(NotifyUseCase).execute(tx, notices));
const deliver = (notices) => notify(notices).then(drainOutbox);
const tokenOf = (user) => `token-of-user-${user.id}`;
const register = (user, token = tokenOf(user)) =>
  user.put('/notice-settings/push-token', { token });
const pushedTo = (user) =>
  push.sent.filter((sent) => sent.pushToken === tokenOf(user)).map((sent) => sent.title);
const textedTo = (user) =>
  sms
    .inbox(user.identity.bankMobile)
    .map(({ text }) => text)
    .sort();
const unreadOf = async (user) => (await user.get('/notifications/unread')).count;

it('keeps an inbox that pages, filters and counts what is unread, for its owner alone', async () => {
  const [user, other] = [await newUser(), await newUser()];
  await deliver([noticeFor(user, 'plan'), ...Array(20).fill(noticeFor(user)), noticeFor(other)]);
  const { items, nextCursor } = await user.get('/notifications');
  expect(items).toHaveLength(20);
  for (const query of [`cursor=${nextCursor}`, 'topic=plan']) {
    expect((await user.get(`/notifications?${query}`)).items).toMatchObject([{ topic: 'plan' }]);
  }

  expect(await outcomeOf(other.post(`/notifications/${items[0].id}/read`))).toBe('NOT_FOUND');
  await user.post(`/notifications/${items[0].id}/read`);
  expect(await unreadOf(user)).toBe(20);
  await user.post('/notifications/read');
  expect([await unreadOf(user), await unreadOf(other)]).toEqual([0, 1]);
});

it('sends push and SMS by the settings, which cannot silence security notices', async () => {
  const user = await newUser();
  const choose = (topic, channel, enabled) =>
    outcomeOf(user.put('/notice-settings', { topic, channel, enabled }));
  await register(user);
  await choose('trade', 'push', false);
  await choose('trade', 'sms', true);
  expect(await choose('account', 'sms', false)).toBe('INVALID_INPUT');

  await deliver(['trade', 'plan', 'account'].map((topic) => noticeFor(user, topic)));
  expect(pushedTo(user).sort()).toEqual(['account', 'plan']);
  expect(textedTo(user)).toEqual(['【禾仓基金】account：正文', '【禾仓基金】trade：正文']);
});

it('stops pushing to a phone that has changed hands or signed out', async () => {
  const [first, second] = [await newUser(), await newUser()];
  await register(first);
  await register(second, tokenOf(first));
  await deliver([noticeFor(first), noticeFor(second, 'plan')]);
  await second.post('/auth/sign-out');
  await deliver([noticeFor(second)]);
  expect(pushedTo(first)).toEqual(['plan']);
});

it('retries only the message that failed', async () => {
  const user = await newUser();
  await register(user);
  vi.spyOn(push, 'send').mockRejectedValueOnce(new Error('The push service is down'));
  await deliver([noticeFor(user, 'account')]);
  expect(pushedTo(user)).toEqual([]);

  await db.run('UPDATE outbox_jobs SET run_at = now()');
  await drainOutbox();
  expect([pushedTo(user).length, textedTo(user).length]).toEqual([1, 1]);
});

it('queues a few jobs for thousands of notices', async () => {
  await notify(Array(2_000).fill(noticeFor(await newUser())));
  expect(await db.rows('SELECT id FROM outbox_jobs')).toHaveLength(4);
});
