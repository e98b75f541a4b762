import { refresh } from '@hecang/mobile/src/core/api/query-client';
import { expect, it } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { user } from '../stand-in-server/canned-investor';
import { fund, unquotedFund } from '../stand-in-server/canned-market';
import { delay, refuse } from '../stand-in-server/stand-in-server';
import { open, server, signIn, signOut, tap, wait } from './phone';

const SYNC = 'PUT /watchlist';
const editsSent = () => server.callsTo(SYNC).map((call) => call.body.items);
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function setServerDown(down) {
  server.down = down;
  await act(async () => void refresh('/'));
  await wait(2_500);
}

it('shows what it has, with its time, and disables trading while the server is down', async () => {
  await open('/funds/901204');
  await setServerDown(true);
  expect(screen.getByText(/当前离线，数据截至 今天 10:2[34]/)).toBeOnTheScreen();
  expect(screen.getByText(fund.name)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '买入' })).toBeDisabled();

  await setServerDown(false);
  expect(screen.getByRole('button', { name: '买入' })).toBeEnabled();
});

it('queues watchlist edits, and sends them together when the server is back', async () => {
  await signIn();
  await open('/watchlist');
  await setServerDown(true);
  await tap('编辑');
  await tap(unquotedFund.name);
  await tap('置顶');
  await tap('关闭');
  await tap(`删除 ${fund.name}`);
  expect(screen.getByText(/2 项修改将在联网后同步/)).toBeOnTheScreen();

  await setServerDown(false);
  expect(editsSent()).toMatchObject([
    [
      { fundCode: unquotedFund.code, position: -4096 },
      { fundCode: fund.code, deleted: true },
    ],
  ]);
});

it("merges a guest's list in at sign-in, and keeps it when the server refuses", async () => {
  await open('/funds/901204');
  await tap('加自选');
  server.next(SYNC, refuse(422, 'WATCHLIST_FULL', '自选最多 500 只'));
  await open('/watchlist');
  await signIn();
  expect(screen.getByText('1 项修改还没有同步：自选最多 500 只')).toBeOnTheScreen();

  await tap('重试');
  expect(editsSent()).toMatchObject([[{ fundCode: fund.code }], [{ fundCode: fund.code }]]);
  expect(screen.queryByText(/还没有同步/)).not.toBeOnTheScreen();
});

it('removes nothing from the account that a guest had added and removed', async () => {
  await open('/funds/901204');
  await tap('加自选');
  await tap('已自选');
  await signIn();

  expect(editsSent()).toEqual([]);
  expect(screen.getByRole('button', { name: '已自选' })).toBeOnTheScreen();
});

it('keeps nothing of a person who signs out, not even a reply that was on its way', async () => {
  await signIn();
  await open('/watchlist');
  server.next(SYNC, delay(3_000));
  await tap('编辑');
  await tap(`删除 ${fund.name}`);
  await wait(1_500);
  expect(await everythingStored()).toContain(user.realName);

  await signOut();
  for (const ms of [0, 3_000]) {
    await wait(ms);
    expect(await everythingStored()).not.toMatch(`${user.id}`);
    expect(await everythingStored()).not.toMatch(fund.code);
  }
  expect(screen.getByText('还没有自选基金')).toBeOnTheScreen();
  await signIn({ ...user, id: '100002' });
  expect(editsSent()).toHaveLength(1);
});

it('stores no token with a call that failed', async () => {
  await signIn();
  await open('/cash');
  await setServerDown(true);
  const stored = await everythingStored();
  await setServerDown(false);

  expect(stored).toContain('20386.52');
  expect(stored).not.toContain('Bearer');
});

it('asks for no data while it is open and nothing changes', async () => {
  await signIn();
  await open('/');
  server.reset();
  await wait(300_000);

  expect(server.calls.map((call) => call.route)).toEqual(['HEAD /health']);
});
