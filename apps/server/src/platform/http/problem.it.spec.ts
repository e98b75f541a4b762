import { expect, it } from 'vitest';
import { startTestServer } from '../../../../../test/harness/test-server';

const { app, guest } = await startTestServer();

const postRaw = (payload) =>
  app.inject({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': 'application/json' },
    payload,
  });

it('names the field that is wrong, in a problem document that carries business time', async () => {
  const reply = await postRaw('{"mobile":"123"}');
  expect(reply.headers['content-type']).toContain('application/problem+json');
  expect(reply.headers['x-business-time']).toBe('2026-03-02T02:00:00.000Z');
  expect(reply.json()).toMatchObject({
    status: 400,
    code: 'INVALID_INPUT',
    detail: '请输入 11 位中国大陆手机号',
    fields: [{ path: 'mobile' }],
    traceId: expect.any(String),
  });
});

it.each([
  ['broken JSON', '{', 'BAD_REQUEST'],
  ['a body over the limit', `"${'x'.repeat(2 ** 20)}"`, 'TOO_LARGE'],
])('refuses %s', async (_name, payload, code) => {
  expect((await postRaw(payload)).json().code).toBe(code);
});

it('reports its health, and an unknown route', async () => {
  expect(await guest.get('/health')).toMatchObject({ status: 'ok' });
  await expect(guest.get('/nowhere')).rejects.toMatchObject({ code: 'NOT_FOUND' });
});
