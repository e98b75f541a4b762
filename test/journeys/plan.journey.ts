import { expect, test } from './support/journey';

// The demo's feed does not know this fund, so its NAVs arrive only by upload.
const FUND = '基金代码,基金简称,基金类型,标准申购费率\n909998,细水长流混合A,混合型,1.5%';
const navFile = (date, nav) => `基金代码,净值日期,单位净值\n909998,${date},${nav}`;

test('a plan paused until the NAV is below 1.20 becomes active when it closes at 1.18', async ({
  phone,
  office,
  server,
}) => {
  await office.openAs('operations', 'import');
  await office.importCsv(FUND);
  await office.importCsv(navFile('2026-02-27', '1.2400'));

  await phone.openAs('saver', '/plans');
  await phone.tap('设置定投');
  await phone.tap(/^选择基金/);
  await phone.page.getByRole('searchbox').fill('909998');
  await phone.text('细水长流混合').click();
  await phone.field('每期金额').fill('500');
  await phone.role('radio', '周二').click();
  await expect(phone.text('3月3日（周二）')).toBeVisible();
  await phone.role('checkbox', '我已了解风险，仍要买入').click();
  await phone.tap('确认定投');
  await phone.enterPassword();

  await phone.tap('暂停');
  await phone.text('净值低于设定值').click();
  await phone.tap('暂停定投');
  await expect(phone.text('请输入净值')).toBeVisible();
  await phone.field('净值低于').fill('1.20');
  await phone.tap('暂停定投');
  await expect(phone.text('净值低于 1.2000 时自动恢复')).toBeVisible();

  await office.importCsv(navFile('2026-03-02', '1.1800'));
  await server.travelTo('2026-03-02 22:00');
  await expect(phone.text('进行中')).toBeVisible();

  await server.travelTo('2026-03-03 10:00');
  await phone.tap('2026-03-03 ¥500.00 待确认');
  await expect(phone.text('今天 15:00 前可撤单')).toBeVisible();
});

test('in New York a plan is skipped, changed, paused to a date and ended, and no day slips', async ({
  newPhone,
}) => {
  const phone = await newPhone({ timezoneId: 'America/New_York' });
  await phone.openAs('seasoned', '/funds/901204');
  await phone.tap('定投回测');
  await expect(phone.text(/起共 \d+ 期，投入 ¥/)).toBeVisible();
  await phone.role('radio', '周四').click();
  await phone.tap('按此方案定投');
  await phone.tap('确认定投');
  await phone.enterPassword();
  await expect(phone.text('下次扣款 3月5日（周四）')).toBeVisible();

  await phone.tap('跳过一期');
  await phone.tap('确认跳过');
  await expect(phone.text('下次扣款 3月12日（周四）')).toBeVisible();

  await phone.tap('修改');
  await phone.role('radio', '每月').click();
  await phone.tap('扣款日 每月 1 日');
  await phone.role('radio', '8').click();
  await phone.tap('保存修改');
  await phone.enterPassword();
  await expect(phone.text('下次扣款 3月9日（周一）')).toBeVisible();

  await phone.tap('暂停');
  await phone.role('radio', '到指定日期').click();
  await phone.tap('恢复日期 2026-04-02');
  await phone.page.getByTestId('react-native-paper-dates-day-2026-3-15').click();
  await phone.tap('暂停定投');
  await expect(phone.text('4月15日（周三）收盘后自动恢复')).toBeVisible();

  await phone.tap('恢复');
  await phone.tap('确认恢复');
  await expect(phone.text('下次扣款 3月9日（周一）')).toBeVisible();
  await phone.tap('终止');
  await phone.tap('确认终止');
  await expect(phone.text('已终止')).toBeVisible();
});
