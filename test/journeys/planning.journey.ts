import { FEATURED_FUNDS } from '../../dev/demo/featured-funds';
import { expect, test } from './support/journey';

const { hybrid, hybridC, money } = FEATURED_FUNDS;

async function submit(phone, button) {
  await phone.tap(button);
  await phone.enterPassword();
}

test('an investor who waits as suggested is reminded, and charged the lower rate', async ({
  phone,
  server,
}) => {
  await phone.openAs('saver', `/buy/${hybridC.code}?amount=10000`);
  await expect(phone.text(/持有满 \d+ 天，A 类的费用更低/)).toBeVisible();
  await phone.tap('改买 A 类');
  await expect(phone.text(hybrid.code)).toBeVisible();
  await phone.role('checkbox', '我已了解风险，仍要买入').click();
  await submit(phone, '确认买入 ¥10,000.00');
  await expect(phone.text('买入已提交')).toBeVisible();

  await server.travelTo('2026-03-05 10:00');
  await phone.open(`/redeem/${hybrid.code}`);
  await phone.field('卖出份额').fill('1000');
  await expect(phone.text('赎回费 1.50%（持有 3 天）')).toBeVisible();
  await expect(phone.text('3月9日（周一）再卖，费率降至 1.00%')).toBeVisible();
  await phone.role('checkbox', '当天早上提醒我').click();
  await expect(phone.role('checkbox', '当天早上提醒我')).toBeChecked();

  await server.travelTo('2026-03-09 09:00');
  await phone.open('/notifications');
  await phone.tap(/赎回费率已降低/);
  await expect(phone.field('卖出份额')).toHaveValue('1,000.00');
  await submit(phone, '确认卖出');
  await expect(phone.text('卖出已提交')).toBeVisible();

  await server.travelTo('2026-03-10 10:00');
  await expect(phone.text('卖出已确认并到账')).toBeVisible();
  await expect(phone.text(/持有 7 天/)).toBeVisible();
  await expect(phone.text(/× 1\.00%/)).toBeVisible();
});

test('the steps of a cash plan reach the bank by the day that it named', async ({
  phone,
  server,
}) => {
  await phone.openAs('saver', `/buy/${money.code}?amount=16000`);
  await submit(phone, '确认买入 ¥16,000.00');
  await expect(phone.text('买入已提交')).toBeVisible();

  // A payout would take until Tuesday. Two days' instant caps bring the sale's money by Saturday.
  await server.travelTo('2026-03-05 10:00');
  await phone.open('/holdings');
  await phone.tap('用钱规划');
  await phone.field('需要多少钱').fill('18000');
  await phone.role('radio', '明天').click();
  await expect(phone.text(/赶不上，最早 3月7日（周六）到齐/)).toBeVisible();
  await phone.tap('改到 3月7日');
  await expect(phone.text('3月7日（周六）可到账')).toBeVisible();
  await phone.tap('去卖出');
  await submit(phone, '确认卖出');
  await phone.tap('完成');

  let fenInBank = 0;
  for (const day of ['05', '06', '07']) {
    await server.travelTo(`2026-03-${day} 11:00`);
    await expect(phone.text(`3月${Number(day)}日（今天）到银行卡`)).toBeVisible();
    await phone.tap('去取现');
    fenInBank += Math.round(Number(await phone.field('取现金额').inputValue()) * 100);
    await submit(phone, /^确认取现 ¥/);
    await expect(phone.text('取现成功')).toBeVisible();
    await phone.tap('完成');
  }
  expect(fenInBank).toBe(1_800_000);
  await expect(phone.text('已全部办理')).toBeVisible();
});
