import { FEATURED_FUNDS } from '../../dev/demo/featured-funds';
import { inventIdentity } from '../../dev/stand-ins/identities';
import { TEST_LOGINS } from '../../dev/test-logins';
import { expect, test } from './support/journey';

const NEW_PASSWORD = '246802';
const saverIdentity = inventIdentity(9_908_011);

test('a forgotten password is reset while adding a card, which signs other devices out', async ({
  phone,
  newPhone,
  server,
}) => {
  const otherPhone = await newPhone();
  await otherPhone.openAs('saver', '/me');
  await phone.openAs('saver', '/profile/cards');
  await phone.tap('添加银行卡');
  await phone.field('银行卡号').fill('6222 0212 3456 7894');
  await phone.tap('确认添加');
  await phone.enterPassword('000000');
  await expect(phone.text('还可尝试 4 次')).toBeVisible();

  await phone.tap('忘记密码');
  await phone.field('身份证号').fill(saverIdentity.idNumber);
  await phone.field('银行卡号').fill(saverIdentity.cardNumber);
  await phone.tap('获取验证码');
  await phone.text('秒后可重新获取').waitFor();
  await phone.field('验证码').fill(await server.latestCode(TEST_LOGINS.saver.mobile));
  await phone.tap('下一步');
  await phone.field('设置 6 位数字交易密码').fill(NEW_PASSWORD);
  await phone.field('请再输入一次').fill(NEW_PASSWORD);
  await expect(otherPhone.text('登录已失效，请重新登录')).toBeVisible();
  await phone.tap('完成');

  await phone.tap('确认添加');
  await phone.enterPassword(NEW_PASSWORD);
  await expect(phone.text('•••• 7894')).toBeVisible();
  await phone.tap('设为主卡');
  await phone.enterPassword(NEW_PASSWORD);
  await expect(phone.text('••••')).toContainText('7894');
});

test('a push and the inbox each lead to the order that they tell of', async ({ phone, server }) => {
  await phone.openAs('saver', '/notifications');
  await phone.tap('全部已读');
  await expect(phone.role('button', '全部已读')).toBeHidden();
  await phone.open(`/buy/${FEATURED_FUNDS.bond.code}`);
  await phone.field('买入金额').fill('1000');
  await phone.tap('确认买入 ¥1,000.00');
  await phone.enterPassword();
  await expect(phone.text('买入已提交')).toBeVisible();
  await phone.tap('完成');
  await server.travelTo('2026-03-03 10:00');

  await expect(phone.role('button', '消息，1 条未读')).toBeVisible();
  await phone.tap('推送 买入已确认');
  await expect(phone.role('heading', '买入已确认')).toBeVisible();
  await phone.tap('返回');

  await phone.tap('消息');
  await phone.tap(/买入已确认 .*¥1,000\.00/);
  await expect(phone.role('heading', '买入已确认')).toBeVisible();
  await expect(phone.page).toHaveURL(/\/orders\/\d+$/);
});
