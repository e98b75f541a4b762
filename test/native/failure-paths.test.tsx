import { IDEMPOTENCY_HEADER } from '@hecang/domain/api/headers';
import { currentSession } from '@hecang/mobile/src/core/session/session-store';
import { beforeEach, describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { user } from '../stand-in-server/canned-investor';
import { delay, dropConnection, refuse, timeOut } from '../stand-in-server/stand-in-server';
import { open, server, signIn, tap, type, wait } from './phone';

const expired = refuse(401, 'UNAUTHENTICATED', '请先登录');
const headersTo = (route, name) => server.callsTo(route).map((call) => call.headers.get(name));

beforeEach(() => signIn());

describe('an expired token', () => {
  it('is renewed once for all the calls that it failed', async () => {
    server.next('GET /cash', expired);
    server.next('GET /cash/yields', expired);
    server.next('POST /auth/refresh', delay(500));
    await open('/cash');
    await wait(1_000);

    expect(server.callsTo('POST /auth/refresh')).toHaveLength(1);
    for (const route of ['GET /cash', 'GET /cash/yields']) {
      expect(headersTo(route, 'authorization').at(-1)).toBe('Bearer renewed');
    }
    expect(screen.getByText('20,386.52')).toBeOnTheScreen();
  });

  it.each([
    ['the refresh', [expired], [expired]],
    ['the renewed token', [expired, expired], []],
  ])('signs out when %s is refused too', async (_what, reads, refreshes) => {
    server.next('GET /cash', ...reads);
    server.next('POST /auth/refresh', ...refreshes);
    await open('/cash');

    expect(server.callsTo('POST /auth/refresh')).toHaveLength(1);
    expect(currentSession()).toBeNull();
    expect(screen.getByText('登录已失效，请重新登录')).toBeOnTheScreen();
  });

  it.each([
    ['loses its connection', dropConnection],
    ['meets a server that is unwell', refuse(503, 'UNAVAILABLE', '服务暂时不可用')],
    ['is told to slow down', refuse(429, 'RATE_LIMITED', '操作太频繁')],
  ])('does not sign out when the refresh %s', async (_what, behaviour) => {
    server.next('GET /orders', expired, expired);
    server.next('POST /auth/refresh', behaviour);
    await open('/orders');
    expect(currentSession()?.token).toBe('first');

    await tap('重试');
    expect(currentSession().token).toBe('renewed');
  });

  it('is never sent again in the name of the next person', async () => {
    server.next('GET /orders', delay(500, expired));
    await open('/orders');
    await open('/nowhere');
    await signIn({ ...user, id: '100002' });
    await wait(1_000);

    expect(server.callsTo('GET /orders')).toHaveLength(1);
  });
});

describe('a read', () => {
  it('times out after ten seconds and offers a retry', async () => {
    server.next('GET /funds/901204', timeOut);
    await open('/funds/901204');
    await wait(9_500);
    expect(screen.getByLabelText('加载中')).toBeOnTheScreen();

    await wait(1_000);
    expect(screen.getByText('请求超时，请重试')).toBeOnTheScreen();
    await tap('重试');
    expect(screen.getByText('青岚成长精选混合A')).toBeOnTheScreen();
  });

  it("shows the server's reason for a refusal", async () => {
    server.next('GET /funds/901204', refuse(404, 'NOT_FOUND', '未找到该基金'));
    await open('/funds/901204');
    expect(screen.getByText('未找到该基金')).toBeOnTheScreen();
  });
});

describe('a trade', () => {
  const TOP_UP = 'POST /cash/top-up';

  async function confirm() {
    await tap('确认充值 ¥500.00');
    await type('交易密码', '135790');
  }

  beforeEach(() => open('/cash/top-up?amount=500'));

  it('keeps its idempotency key through a timeout, a retry and a wrong password', async () => {
    server.next(
      TOP_UP,
      timeOut,
      refuse(422, 'TRADE_PASSWORD_WRONG', '交易密码错误，还可尝试 4 次'),
    );
    await confirm();
    await wait(10_500);
    await tap('重试');
    expect(screen.getByText('交易密码错误，还可尝试 4 次')).toBeOnTheScreen();
    await type('交易密码', '135790');

    const [key, ...later] = headersTo(TOP_UP, IDEMPOTENCY_HEADER);
    expect(key).toMatch(/^[\da-f-]{36}$/);
    expect(later).toEqual([key, key]);
  });

  it('keeps its key when a trade in doubt is followed by a refusal', async () => {
    server.next(TOP_UP, timeOut, refuse(429, 'RATE_LIMITED', '操作太频繁'));
    await confirm();
    await wait(10_500);
    await tap('关闭');
    expect(screen.getByText(/还不确定刚才是否提交成功/)).toBeOnTheScreen();

    await confirm();
    expect(screen.getByText('操作太频繁')).toBeOnTheScreen();
    await confirm();

    const [key, ...later] = headersTo(TOP_UP, IDEMPOTENCY_HEADER);
    expect(later).toEqual([key, key]);
  });

  it.each([
    [409, 'IDEMPOTENCY_KEY_REUSED', '上一笔请求已经受理'],
    [422, 'BANK_DECLINED', '银行卡余额不足'],
  ])('takes a new key after %i %s, which shows that it was used', async (status, code, reason) => {
    server.next(TOP_UP, refuse(status, code, reason));
    await confirm();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    await confirm();

    expect(new Set(headersTo(TOP_UP, IDEMPOTENCY_HEADER)).size).toBe(2);
  });

  it('is never sent later by itself', async () => {
    server.down = true;
    await confirm();
    server.down = false;
    await wait(30_000);

    expect(server.callsTo(TOP_UP)).toHaveLength(1);
  });
});
