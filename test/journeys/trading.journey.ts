import { FEATURED_FUNDS } from '../../dev/demo/featured-funds';
import { expect, test } from './support/journey';

const { hybrid, bond, suspended } = FEATURED_FUNDS;

test('an R2 investor confirms an R4 buy, then redeems on Monday and is paid on Tuesday', async ({
  phone,
  server,
}) => {
  await phone.openAs('saver', `/buy/${hybrid.code}`);
  await phone.tap('全部');
  await expect(phone.text('¥30.00')).toBeVisible();
  await expect(phone.text('高于您的 R2 稳健型')).toBeVisible();
  await expect(phone.role('button', '确认买入 ¥20,000.00')).toBeDisabled();
  await phone.role('checkbox', '我已了解风险，仍要买入').click();
  await phone.tap('确认买入 ¥20,000.00');
  await phone.enterPassword();
  await expect(phone.text('今天 15:00 前可撤单')).toBeVisible();

  await server.travelTo('2026-03-09 10:00');
  await expect(phone.text('买入已确认')).toBeVisible();
  await expect(phone.text('(20,000.00 − 30.00) ÷')).toBeVisible();

  await phone.open(`/redeem/${hybrid.code}`);
  await phone.tap('全部');
  await expect(phone.text('赎回费 1.00%（持有 7 天）')).toBeVisible();
  await expect(phone.role('radio', '活钱仓 快速 3月10日（周二）到账')).toBeChecked();
  await phone.tap('确认卖出');
  await phone.enterPassword();
  await expect(phone.text('卖出已提交')).toBeVisible();

  await server.travelTo('2026-03-10 10:00');
  await expect(phone.text('卖出已确认并到账')).toBeVisible();
  const proceeds = await phone.text(/^¥[\d,.]+$/).textContent();
  await phone.open(`/buy/${hybrid.code}`);
  await expect(phone.text(`可用 ${proceeds}`)).toBeVisible();
});

test('a conversion cannot pick a suspended fund, and cancels as one', async ({ phone }) => {
  await phone.openAs('seasoned', `/redeem/${hybrid.code}?units=1000`);
  await phone.role('radio', /^转换为其他基金/).click();
  const search = phone.page.getByRole('searchbox');
  await search.fill(suspended.code);
  await expect(phone.role('button', new RegExp(suspended.name))).toBeDisabled();
  await search.fill(bond.code);
  await phone.role('button', new RegExp(bond.name)).click();
  await expect(phone.text('转入手续费 0.08%')).toBeVisible();
  await phone.tap('确认转换');
  await phone.enterPassword();

  await phone.tap('撤单');
  await phone.tap('确认撤单');
  await expect(phone.text('份额已解冻')).toBeVisible();
  await phone.open('/orders');
  await phone.tap('状态');
  await phone.role('radio', '已撤单').click();
  await expect(
    phone.role('button', new RegExp(`^${hybrid.name} 转换 .* 1,000.00 份 已撤单`)),
  ).toBeVisible();
  await expect(phone.role('button', new RegExp(`^${bond.name} 转入.*已撤单`))).toBeVisible();
  await expect(phone.role('button', /待确认$/)).toBeHidden();
});
