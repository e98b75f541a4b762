import { expect, test } from './support/journey';

test('an investor asks, is put through, and an agent answers', async ({ phone, office }) => {
  await phone.openAs('saver');
  await phone.tap('客服');
  await expect(phone.text('客服热线 400-000-0000')).toBeVisible();
  await phone.field('搜索常见问题').fill('买错了');
  await expect(phone.text('可以在交易详情中撤单')).toBeVisible();

  await phone.tap('在线客服');
  await phone.field('消息').fill('赎回几天能到账');
  await phone.field('消息').press('Enter');
  await expect(phone.text('自动回复')).toBeVisible();
  await expect(phone.text('赎回到活钱仓，确认当天到账')).toBeVisible();
  await phone.tap('转人工');
  await expect(phone.text('您排在第 3 位')).toBeVisible();

  await office.openAs('agent');
  await office.follow('去处理 排队中的咨询');
  const chats = office.page.getByRole('button', { name: /^禾友/ });
  const log = office.page.getByRole('log');
  await chats.first().click();
  await office.click('接入会话');
  await expect(phone.text('您排在第 2 位')).toBeVisible();
  await chats.last().click();
  await expect(log).toContainText('赎回几天能到账');
  await office.click('接入会话');
  await office.field('回复内容').fill('您好，请问是<b>哪一只</b>基金？');
  await office.field('回复内容').press('Enter');
  await expect(phone.text('您好，请问是<b>哪一只</b>基金？')).toBeVisible();
  await expect(chats.filter({ hasText: '待回复' })).toHaveCount(1);

  await phone.page.context().setOffline(true);
  await phone.field('消息').fill('是一只债券基金');
  await phone.tap('发送');
  await expect(phone.text('网络连接失败')).toBeVisible();
  await phone.page.context().setOffline(false);
  await phone.page.reload();
  await phone.tap('重新发送');
  await expect(log.getByText('是一只债券基金')).toHaveCount(1);

  await office.click('结束会话');
  await office.click('确定');
  await expect(phone.text('本次人工服务已结束')).toBeVisible();
  await expect(phone.page.getByText('是一只债券基金')).toHaveCount(1);
});
