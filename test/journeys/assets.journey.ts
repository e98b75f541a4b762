import { readFile } from 'node:fs/promises';
import { expect, test } from './support/journey';

test('a buy goes from money under way to a holding, a day in the calendar and the fee bill', async ({
  phone,
  server,
}) => {
  await phone.openAs('saver', '/holdings');
  await expect(phone.role('button', '去活钱仓')).toBeVisible();
  await phone.open('/buy/901610');
  await phone.field('买入金额').fill('10000');
  await phone.tap('确认买入 ¥10,000.00');
  await expect(phone.field('买入金额')).toHaveValue('10,000');
  await phone.enterPassword();
  await phone.page.waitForURL(/\/orders\//);

  await phone.open('/holdings');
  await expect(phone.role('button', '1 笔买入待确认 · ¥10,000.00 3月3日')).toBeVisible();
  await expect(phone.text('在途 50%')).toBeVisible();
  await expect(phone.role('heading', '买入正在确认')).toBeVisible();
  await phone.tap('隐藏金额');
  await expect(phone.text(/\d,\d{3}\.\d\d/)).toBeHidden();
  await phone.tap('显示金额');

  await server.travelTo('2026-03-03 10:00');
  await phone.tap(/债.* 9,9\d\d\.\d\d -\d/);
  await expect(phone.text('持有 0 天 · 3月4日起可卖')).toBeVisible();
  await phone.tap('分红方式 现金分红');
  await phone.role('radio', /^红利再投资/).click();
  await expect(phone.role('button', '分红方式 红利再投资')).toBeVisible();
  await phone.tap('收益日历');
  await expect(phone.role('button', /^3月2日 -\d/)).toBeVisible();
  await phone.open('/fees');
  await expect(phone.role('button', /^申购费 已省 .* 1 笔$/)).toBeVisible();
});

test('a statement of chosen days is saved, and mailed once the address is verified', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({ timezoneId: 'America/New_York' });
  const latestMail = async () => (await server.call('/dev/mail')).items[0];
  const filename = '禾仓基金对账单_2026-01-15_2026-03-02.csv';
  await phone.openAs('seasoned', '/statement');
  await phone.tap('开始日期 2026-01-01');
  await phone.page.getByTestId('react-native-paper-dates-day-2026-0-15').click();
  await phone.role('radio', /^CSV/).click();

  const saving = phone.page.waitForEvent('download');
  await phone.tap('导出对账单');
  const csv = await readFile(await (await saving).path(), 'utf8');
  expect(csv).toContain('对账期间,2026-01-15 至 2026-03-02');

  await phone.tap('发到邮箱');
  await phone.field('邮箱地址').fill('li@example.com');
  await phone.tap('获取验证码');
  await expect(phone.text('验证码已发送至 li@example.com')).toBeVisible();
  await phone.field('验证码').fill((await latestMail()).text.match(/\d{6}/)[0]);
  await expect.poll(latestMail).toMatchObject({ to: 'li@example.com', filename });
});
