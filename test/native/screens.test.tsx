import { layOut, listing, open, server, signIn, signOut, tap } from './phone';
import { stackRoutes, tabRoutes } from '@hecang/mobile/src/core/navigation/routes';
import { navigationRef } from '@hecang/mobile/src/core/navigation/use-app-navigation';
import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { user } from '../stand-in-server/canned-investor';
import { fund, indexQuote } from '../stand-in-server/canned-market';

/** What the main screens show of the canned replies. The calls of the others are refused. */
const SHOWN = {
  Home: '20,386.52',
  Funds: '+105.00%',
  Watchlist: '未含 1 只无估算基金',
  Discover: '债基发行回暖',
  Me: '30,627.54',
  FundDetail: '+38.42%',
  Buy: '0.15%',
  Redeem: '5,120.51',
  Order: '15.00',
  Cash: '3.256%',
  Assets: '10,241.02',
  Holding: '+241.02',
};

/** These close themselves for an investor. */
const VISITORS = {
  SignIn: signOut,
  AccountOpening: () => signIn({ ...user, id: '100002', accountStatus: 'none' }),
};

const urlOf = (path) =>
  path
    .replace('indices/:code', `indices/${indexQuote.code}`)
    .replace(':code', fund.code)
    .replace(/:\w+\??/g, '1');

/** A browser shows a string outside `<Text>`. A phone throws. */
function bareStrings(node, inText = false) {
  if (typeof node === 'string') return inText ? [] : [node];
  return node.children.flatMap((child) => bareStrings(child, inText || node.type === 'Text'));
}

async function expectToRender(name, { path }) {
  await open(urlOf(path));
  const charts = screen.root.findAllByProps({ role: 'img' }, { deep: false });
  if (charts.length > 0) await layOut(...charts);

  expect(navigationRef.getCurrentRoute().name).toBe(name);
  expect(screen.queryByText('页面出了点问题')).not.toBeOnTheScreen();
  expect(screen.queryAllByLabelText('加载中').length).toBe(0);
  expect(bareStrings(screen.root)).toEqual([]);
}

it.each(Object.entries({ ...tabRoutes, ...stackRoutes }))('renders %s', async (name, route) => {
  await (VISITORS[name] ?? signIn)();
  await expectToRender(name, route);
  if (name in SHOWN) expect(screen.root).toHaveTextContent(SHOWN[name], { exact: false });
});

it.each(Object.entries(tabRoutes))('renders %s for a guest', expectToRender);

it("hides a notice's amounts while the eye is closed", async () => {
  const body = '¥10,000.00 按净值 1.9500 确认为 5,120.51 份';
  const notice = { id: '1', topic: 'trade', title: '买入已确认', body, createdAt: user.createdAt };
  server.next('GET /notifications', listing([notice]));
  await signIn();
  await open('/cash');
  await tap('隐藏金额');
  await open('/notifications');
  expect(screen.getByText('**** 按净值 1.9500 确认为 **** 份')).toBeOnTheScreen();

  await open('/cash');
  await tap('显示金额');
});
