import { firstValueFrom, of } from 'rxjs';
import { expect, test } from 'vitest';
import { AuditNetInterceptor } from './audit-net.interceptor';

test.each([
  ['PUT', false, [{ action: '其他操作', subject: 'PUT /staff/things/7' }]],
  ['PUT', true, []],
  ['GET', false, []],
])('a %s that has recorded itself: %s', async (method, hasRecorded, expected) => {
  const notes = [];
  const staff = { hasRecorded, record: async (_sql, note) => notes.push(note) };
  const request = { method, url: '/staff/things/7?name=x', staff };
  const context = { switchToHttp: () => ({ getRequest: () => request }) };
  const reply = new AuditNetInterceptor().intercept(context, { handle: () => of('done') });
  expect([await firstValueFrom(reply), notes]).toEqual(['done', expected]);
});
