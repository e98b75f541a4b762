import { expect, test } from './support/journey';

test('an instant withdrawal above the cap is refused, and a normal one is a tap away', async ({
  phone,
  server,
}) => {
  await phone.openAs('saver', '/cash');
  await expect(phone.text('20,000.00')).toBeVisible();
  await phone.tap('取现');
  await phone.field('取现金额').fill('15000');
  await expect(phone.text('快速取现每日限额 ¥10,000.00')).toBeVisible();
  await expect(phone.role('button', '确认取现 ¥15,000.00')).toBeHidden();

  await phone.tap('改用普通取现');
  await phone.tap('确认取现 ¥15,000.00');
  await phone.enterPassword();
  await expect(phone.text('预计 3月3日（周二）')).toBeVisible();
  await server.travelTo('2026-03-03 10:00');
  await expect(phone.text('取现成功')).toBeVisible();
  await phone.tap('完成');
  await expect(phone.text(/^5,000\.00$/)).toBeVisible();

  await server.call('/dev/bank', { mode: 'decline' });
  await phone.tap('充值');
  await phone.field('充值金额').fill('１００。５');
  await phone.tap('确认充值 ¥100.50');
  await phone.enterPassword();
  await expect(phone.text(/银行卡余额不足.*没有被扣款/)).toBeVisible();
  await server.call('/dev/bank', { mode: 'ok' });
  await phone.tap('确认充值 ¥100.50');
  await phone.enterPassword();
  await phone.tap('完成');
  await phone.tap('明细');
  await expect(phone.text('余额 5,100.50')).toBeVisible();
});

test('a term of 5 days is refused, and one of 30 days matures 30 days later', async ({ phone }) => {
  await phone.openAs('saver');
  await phone.tap('短期理财');
  await phone.tap('买入');
  await phone.field('买入金额').fill('10000');
  await phone.field('天数').fill('5');
  await phone.tap('确认买入 ¥10,000.00');
  await expect(phone.text('期限须为 7 至 60 天的整数')).toBeVisible();
  await expect(phone.field('交易密码')).toBeHidden();

  await phone.field('天数').fill('30');
  await expect(phone.text(/^¥24\.66$/)).toBeVisible();
  await phone.tap('确认买入 ¥10,000.00');
  await phone.enterPassword();
  await expect(phone.text('已买入，计息中')).toBeVisible();
  await phone.tap('完成');
  await phone.tap('我的理财');
  await expect(phone.text('4月1日（周三）到期')).toBeVisible();
});
