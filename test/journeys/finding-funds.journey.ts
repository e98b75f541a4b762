import { FEATURED_FUNDS } from '../../dev/demo/featured-funds';
import { SANDBOX_ENV } from '../../dev/sandbox/sandbox-env';
import { expect, test } from './support/journey';

const { hybrid, undiscounted, suspended, bond } = FEATURED_FUNDS;
const rowOf = (phone, fund) => phone.role('button', new RegExp(`^${fund.name} ${fund.code}`));

test('¥10,000 at 1.5% shows a fee of ¥15.00, or ¥150.00 without the discount', async ({
  phone,
}) => {
  await phone.open(`/funds/${hybrid.code}`);
  await phone.field('试算金额').fill('10,000');
  await expect(phone.text('手续费 ¥15.00')).toBeVisible();
  await phone.field('试算金额').fill('1.234');
  await expect(phone.text('金额最多保留 2 位小数')).toBeVisible();

  await phone.open(`/funds/${undiscounted.code}`);
  await phone.field('试算金额').fill('10000');
  await expect(phone.text('手续费 ¥150.00')).toBeVisible();
  await expect(phone.text('不参与折扣')).toBeVisible();
});

test('a guest searches, filters, and compares what was found', async ({ phone }) => {
  await phone.open();
  await phone.tap(/^搜索基金/);
  await expect(phone.field('搜索基金')).toBeFocused();
  await phone.field('搜索基金').fill('LSYL');
  await expect(phone.page).toHaveURL(/q=LSYL/);
  await rowOf(phone, suspended).click();
  await expect(phone.text('该基金暂停申购')).toBeVisible();
  await expect(phone.role('button', '买入')).toBeDisabled();

  await phone.tap('返回');
  await phone.tap('清除');
  await expect(phone.role('button', 'LSYL')).toBeVisible();
  await phone.role('radio', '债券').click();
  await phone.tap('风险等级');
  await phone.role('radio', 'R2 中低风险').click();
  await expect(phone.page).toHaveURL(/funds\?type=bond&risk=R2$/);
  await phone.page.reload();
  await expect(rowOf(phone, bond)).toBeVisible();
  await expect(rowOf(phone, suspended)).toBeHidden();

  await rowOf(phone, bond).click();
  await phone.tap('对比');
  await phone.tap('添加基金');
  await phone.page.getByRole('dialog').getByRole('searchbox').fill('青岚精选');
  await rowOf(phone, hybrid).click();
  await expect(
    phone.role('img', new RegExp(`^${bond.name} \\S+% ${hybrid.name} \\S+%$`)),
  ).toBeVisible();
  await phone.tap(`移除 ${bond.name}`);
  await expect(phone.role('img', new RegExp(`^${hybrid.name} \\S+%$`))).toBeVisible();
});

test('on a computer, the chart follows the mouse and an estimate moves until 15:00', async ({
  newPhone,
  server,
}) => {
  const computer = await newPhone({ viewport: { width: 1280, height: 800 } });
  await computer.open(`/funds?q=${hybrid.code}`);
  const chart = computer.role('img', /^本基金/);
  await chart.hover();
  await expect(computer.text(/^2025-0[78]-\d\d$/)).toBeVisible();

  const paths = [];
  computer.page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  const estimates = [
    { fundCode: hybrid.code, estimate: '1.7777', estimateAt: '2026-03-02T10:00:00+08:00' },
  ];
  await computer.page.request.post(`${server.url}/feed`, {
    headers: { authorization: `Bearer ${SANDBOX_ENV.FEED_TOKEN}` },
    data: { estimates },
    failOnStatusCode: true,
  });
  const { estimateChange } = await server.call(`/funds/${hybrid.code}`);
  await expect(computer.text('1.7777')).toBeVisible();
  await expect(rowOf(computer, hybrid)).toContainText(`${(estimateChange * 100).toFixed(2)}%`);
  expect(paths.filter((path) => /^\/(funds|estimates)/.test(path))).toEqual(['/estimates']);

  await server.travelTo('2026-03-02 15:01');
  await expect(computer.text('估算')).toBeHidden();
  await expect(rowOf(computer, hybrid)).toContainText('02-27');
});
