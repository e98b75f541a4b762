import { FEATURED_FUNDS } from '../../dev/demo/featured-funds';
import { FAILING_CARDS, inventIdentity } from '../../dev/stand-ins/identities';
import { expect, test } from './support/journey';
import { fillOpening, signIn } from './support/onboarding';

const identity = inventIdentity(7_000_001);

test('a failed opening keeps what was typed, and a valid one shows its risk level', async ({
  phone,
  server,
}) => {
  await phone.open();
  await phone.tap('登录 / 注册');
  await signIn(phone, server, identity.bankMobile);
  await fillOpening(phone, { ...identity, cardNumber: FAILING_CARDS.failsVerification });

  await expect(phone.text('与银行记录不符')).toBeVisible();
  await expect(phone.field('身份证号')).toHaveValue(identity.idNumber);
  await phone.field('银行卡号').fill(identity.cardNumber);
  await phone.tap('重新提交');
  await expect(phone.text('开户成功')).toBeVisible();
  await phone.tap('开始投资');

  await phone.tab('我的');
  await expect(phone.text('R2 稳健型')).toBeVisible();
  await phone.page.reload();
  await phone.tap('退出登录');
  await phone.tap('退出');
  await expect(phone.role('button', '登录 / 注册')).toBeVisible();
});

test('a new user sees the opening banner, and 买入 leads through opening to the buy form', async ({
  phone,
}) => {
  await phone.openAs('newcomer');
  await expect(phone.role('button', '立即开户')).toBeVisible();
  await phone.open(`/funds/${FEATURED_FUNDS.bond.code}`);
  await phone.tap('买入');

  await expect(phone.role('button', '下一步')).toBeDisabled();
  await phone.tap('《投资风险揭示书》');
  await expect(phone.text('您可能亏损本金')).toBeVisible();
  await phone.tap('返回');
  await fillOpening(phone, identity);
  await phone.tap('开始投资');
  await expect(phone.field('买入金额')).toBeVisible();
  await expect(phone.page).toHaveURL(new RegExp(`/buy/${FEATURED_FUNDS.bond.code}`));
});
