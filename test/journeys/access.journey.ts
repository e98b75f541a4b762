import { FEATURED_FUNDS } from '../../dev/demo/featured-funds';
import { TEST_LOGINS, TEST_TRADE_PASSWORD } from '../../dev/test-logins';
import { expect, test } from './support/journey';

const { hybrid } = FEATURED_FUNDS;
const MOST_TABS = 15;

async function tabTo(control) {
  for (let presses = 0; presses < MOST_TABS; presses += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

test('a guest signs in and buys with the keyboard alone', async ({ newPhone, server }) => {
  const computer = await newPhone({ viewport: { width: 1280, height: 800 } });
  const { keyboard } = computer.page;
  const { mobile } = TEST_LOGINS.saver;
  await computer.open(`/buy/${hybrid.code}`);
  await tabTo(computer.field('手机号'));
  await keyboard.type(`${mobile}\n`);
  await expect(computer.field('验证码')).toBeFocused();
  await keyboard.type(await server.latestCode(mobile));

  await tabTo(computer.field('买入金额'));
  await keyboard.type('1000');
  await tabTo(computer.role('checkbox', '我已了解风险，仍要买入'));
  await keyboard.press('Enter');
  await tabTo(computer.role('button', '确认买入 ¥1,000.00'));
  await keyboard.press('Enter');
  await expect(computer.field('交易密码')).toBeFocused();
  await keyboard.type(TEST_TRADE_PASSWORD);
  await expect(computer.role('heading', '买入已提交')).toBeVisible();
});

test('a 320 px phone shows the whole name of a fund that gained 105.00%', async ({ newPhone }) => {
  const phone = await newPhone({ viewport: { width: 320, height: 640 } });
  await phone.page.context().route(/:\d+\/funds\?/, async (route) => {
    const json = await (await route.fetch()).json();
    json.items[0].returns.year = '1.05';
    await route.fulfill({ json });
  });
  await phone.open(`/funds?q=${hybrid.code}`);
  for (const text of [phone.text('+105.00%'), phone.text(hybrid.name.slice(0, -1))]) {
    await expect(text).toBeInViewport({ ratio: 1 });
    expect((await text.boundingBox()).height).toBe(22);
    expect(await text.evaluate((line) => line.scrollWidth - line.clientWidth)).toBe(0);
  }
});
