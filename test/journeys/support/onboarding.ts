import { TEST_TRADE_PASSWORD } from '../../../dev/test-logins';

export async function signIn(phone, server, mobile) {
  await phone.field('手机号').fill(mobile);
  await phone.tap('获取验证码');
  await phone.field('验证码').waitFor();
  // The whole code goes into the first cell, as a paste or an auto-fill does.
  await phone.field('验证码').fill(await server.latestCode(mobile));
}

export async function fillIdentity(phone, { realName, idNumber, cardNumber }) {
  await phone.field('姓名').fill(realName);
  await phone.field('身份证号').fill(idNumber);
  await phone.field('银行卡号').fill(cardNumber);
  await phone.role('checkbox', '我已阅读并同意以下协议').click();
  await phone.tap('下一步');
}

/** The second answer to every question makes an R2 investor. */
export async function answerQuestions(phone) {
  for (let number = 1; number <= 10; number += 1) {
    await phone.text(`第 ${number} 题`).waitFor();
    await phone.page.getByRole('radio').nth(1).click();
  }
}

export async function fillOpening(phone, identity) {
  await fillIdentity(phone, identity);
  await answerQuestions(phone);
  await phone.field('设置 6 位数字交易密码').fill(TEST_TRADE_PASSWORD);
  await phone.field('请再输入一次').fill(TEST_TRADE_PASSWORD);
}
