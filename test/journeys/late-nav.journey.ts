import { expect, test } from './support/journey';

// The demo's feed does not know this fund, so its NAVs arrive only by upload.
const FUND = '基金代码,基金简称,基金类型,标准申购费率\n909999,迟晚纯债债券A,债券型,0.8%';
const navFile = (date, nav) => `基金代码,净值日期,单位净值\n909999,${date},${nav}`;

test('an order waits for its NAV, staff upload it, and the order confirms', async ({
  phone,
  office,
  server,
}) => {
  await office.openAs('operations', 'import');
  await office.importCsv(FUND);
  await office.importCsv(navFile('2026-02-27', '1.2400'));

  await phone.openAs('saver', '/buy/909999');
  await phone.field('买入金额').fill('10000');
  await phone.tap('确认买入 ¥10,000.00');
  await phone.enterPassword();
  await expect(phone.text('今天 15:00 前可撤单')).toBeVisible();
  await server.travelTo('2026-03-03 10:00');
  await expect(phone.text('3月2日的净值尚未公布')).toBeVisible();

  await office.open('today');
  await expect(
    office.page.getByRole('row', { name: /909999.* 2026-03-02 1 尚未导入/ }),
  ).toBeVisible();
  await office.follow('导入净值');
  await office.importCsv(navFile('2026-03-02', '1.2500'));
  await expect(phone.text('买入已确认')).toBeVisible();
  await expect(phone.text('7,993.60')).toBeVisible();
  await office.open('today');
  await expect(office.text('没有订单在等待净值')).toBeVisible();
});
