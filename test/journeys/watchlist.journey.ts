import { FEATURED_FUNDS } from '../../dev/demo/featured-funds';
import { SANDBOX_ENV } from '../../dev/sandbox/sandbox-env';
import { expect, test } from './support/journey';

const { hybrid, equity, index, qdii, bond, dividend } = FEATURED_FUNDS;
const DESKTOP = { viewport: { width: 1280, height: 900 } };

const rowsOf = ({ page }) => page.getByRole('button', { name: / \d{6} / });

async function expectListToStart(device, funds) {
  for (const [row, { code }] of funds.entries()) {
    await expect(rowsOf(device).nth(row)).toContainText(code);
  }
}

async function estimateNinePercentUp({ page }, server, { code }) {
  const { nav } = await server.call(`/funds/${code}`);
  const estimate = (nav * 1.09).toFixed(4);
  await server.travelTo('2026-03-02 10:01');
  await page.request.post(`${server.url}/feed`, {
    headers: { authorization: `Bearer ${SANDBOX_ENV.FEED_TOKEN}` },
    data: {
      estimates: [{ fundCode: code, estimate, estimateAt: '2026-03-02T10:01:01+08:00' }],
    },
    failOnStatusCode: true,
  });
}

async function drag(phone, fund, onto) {
  const { mouse } = phone.page;
  const handleOf = ({ name }) => phone.role('img', `拖动 ${name}`);
  async function pullUntilRowGivesWay(target) {
    await mouse.move(target.x + 20, target.y + 40, { steps: 10 });
    await mouse.move(target.x + 20, target.y + 25, { steps: 10 });
    expect((await handleOf(onto).boundingBox()).y).toBeGreaterThan(target.y + 40);
  }

  await handleOf(fund).hover();
  const target = await handleOf(onto).boundingBox();
  // The list can miss a press that comes while it is still measuring its rows.
  await expect(async () => {
    await handleOf(fund).hover();
    await mouse.down();
    await expect(() => pullUntilRowGivesWay(target))
      .toPass({ timeout: 5_000 })
      .finally(() => mouse.up());
  }).toPass({ timeout: 25_000 });
}

const storedOn = ({ page }) => page.evaluate(() => JSON.stringify(localStorage));

test('a reorder in airplane mode survives a restart, and then matches on the computer', async ({
  phone,
  newPhone,
  server,
}) => {
  const computer = await newPhone(DESKTOP);
  await phone.openAs('seasoned', '/watchlist');
  await computer.openAs('seasoned', '/watchlist');
  await expectListToStart(computer, [hybrid, equity, index, qdii]);
  await expect(computer.role('heading', hybrid.name)).toBeVisible();
  await rowsOf(phone).first().click();
  await expect.poll(() => storedOn(phone)).toContain(`/funds/${hybrid.code}/chart`);
  await phone.tap('返回');
  await expect
    .poll(() => phone.page.evaluate(() => Boolean(navigator.serviceWorker.controller)))
    .toBe(true);

  await phone.page.context().setOffline(true);
  await expect(phone.text(/当前离线，数据截至 今天 (09:5\d|10:00)/)).toBeVisible();
  await phone.tap('编辑');
  await drag(phone, index, hybrid);
  await expect(phone.text('1 项修改将在联网后同步')).toBeVisible();
  await phone.role('button', new RegExp(qdii.code)).press('Enter');
  await phone.role('button', '上移').press('Enter');
  await expect(phone.text('第 3 位，共 8 只')).toBeVisible();

  await phone.page.reload();
  await expect(phone.text('2 项修改将在联网后同步')).toBeVisible();
  await expectListToStart(phone, [index, hybrid, qdii, equity]);
  await rowsOf(phone).nth(1).click();
  await expect(phone.role('button', '买入')).toBeDisabled();
  await expect(
    phone
      .role('img', /本基金/)
      .locator('path')
      .first(),
  ).toBeVisible();

  await computer.tap(/^添加自选/);
  await computer.field('搜索基金').fill(dividend.code);
  await computer.role('button', new RegExp(dividend.code)).click();
  await phone.page.context().setOffline(false);
  await expect(phone.role('button', '买入')).toBeEnabled();
  await phone.tap('返回');
  for (const device of [phone, computer]) {
    await expect(rowsOf(device).filter({ hasText: dividend.code })).toBeVisible();
    await expectListToStart(device, [index, dividend, hybrid, qdii, equity]);
  }

  await computer.tap(/按估算排序/);
  await estimateNinePercentUp(computer, server, bond);
  await expectListToStart(computer, [bond]);
  await computer.role('radio', '货币').click();
  await expect(rowsOf(computer)).toHaveCount(1);
  await expect(computer.text('未含 1 只无估算基金')).toBeVisible();
});

for (const [cover, leave, comeBack] of [
  ['another tab', (phone) => phone.tab('我的'), (phone) => phone.tab('自选')],
  ['a fund', (phone) => phone.tap(new RegExp(hybrid.code)), (phone) => phone.tap('返回')],
]) {
  test(`a list under ${cover} is out of reach, and then catches up on estimates`, async ({
    phone,
    server,
  }) => {
    const bondRow = phone.page.locator('[role=button]', { hasText: bond.code });
    await phone.openAs('seasoned', '/watchlist');
    await expect(bondRow).toBeVisible();
    await leave(phone);
    await expect(bondRow).toBeHidden();

    await estimateNinePercentUp(phone, server, bond);
    // Long enough for the live event to arrive while the list is covered.
    await phone.page.waitForTimeout(1_500);
    await comeBack(phone);
    await expect(bondRow).toContainText('+9.00%');
  });
}

test("a guest's list merges in at sign-in, and the next person finds nothing of it", async ({
  phone,
}) => {
  await phone.open('/watchlist');
  await phone.tap('搜索基金');
  await phone.field('搜索基金').fill(dividend.code);
  await phone.role('button', new RegExp(dividend.code)).click();
  await expectListToStart(phone, [dividend]);

  await phone.openAs('seasoned', '/watchlist');
  await expect(phone.text('共 9 只')).toBeVisible();
  const { id } = await phone.page.evaluate(
    () => JSON.parse(localStorage['hecang.session']).state.session.user,
  );
  await phone.page.context().setOffline(true);
  await phone.tap('编辑');
  await phone.tap(new RegExp(bond.code));
  await phone.tap('置顶');
  await phone.tap('关闭');
  await phone.tab('我的');
  await phone.tap('退出登录');
  await phone.tap('退出');
  await expect.poll(() => storedOn(phone)).not.toMatch(new RegExp(`"(${id}|${bond.code})`));

  await phone.page.context().setOffline(false);
  await phone.openAs('saver', '/watchlist');
  await expect(phone.text('还没有自选基金')).toBeVisible();
});
