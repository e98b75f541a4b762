import { expect, test } from './support/journey';

const NAME = '知秋四季均衡';

test('staff publish a rebalance, and a holder follows it from the notice', async ({
  phone,
  office,
  server,
}) => {
  await office.openAs('operations', 'portfolios');
  const row = office.page.getByRole('row', { name: NAME });
  await row.getByRole('button', { name: '调仓' }).click();
  await office.click('移除这只基金');
  await office.field('调仓理由').fill('调出海外指数，换入中证500。');
  await office.click('发布调仓');
  await expect(office.text('各基金的占比合计须为 100%')).toBeVisible();
  await office.click('添加基金');
  await office.field('基金').last().fill('901920');
  await office.text('澄江中证500指数A').click();
  await office.field('占比').last().fill('10');
  await office.click('发布调仓');
  await expect(row).toContainText('第 4 版');

  await phone.openAs('seasoned', '/notifications');
  await phone.text('调出海外指数，换入中证500。').click();
  await expect(phone.text('您的调仓方案')).toBeVisible();
  await expect(phone.text(/再跟随，可少付赎回费约 ¥\d/)).toBeVisible();
  await phone.role('checkbox', '当天早上提醒我').click();
  await expect(phone.role('checkbox', '当天早上提醒我')).toBeChecked();
  await phone.tap('一键跟随调仓');
  await phone.enterPassword();
  await expect(phone.text('今天 15:00 前可撤单')).toBeVisible();

  await phone.tap('撤单');
  await phone.tap('确认撤单');
  await expect(phone.text('调仓已撤单')).toBeVisible();
  await phone.tap('组合持仓');
  await phone.tap('查看调仓方案');
  await phone.tap('一键跟随调仓');
  await phone.enterPassword();
  await expect(phone.role('heading', '调仓已提交')).toBeVisible();
  await server.travelTo('2026-03-03 10:00');
  await expect(phone.role('heading', '调仓已完成')).toBeVisible();

  await phone.open('/holdings');
  await phone.text(NAME).click();
  await expect(phone.text('组合市值')).toBeVisible();
  await expect(phone.text('澄江中证500指数')).toBeVisible();
  await expect(phone.text('查看调仓方案')).toBeHidden();
});
