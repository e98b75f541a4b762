import { FEATURED_FUNDS } from '../../dev/demo/featured-funds';
import { inventIdentity } from '../../dev/stand-ins/identities';
import { TEST_TRADE_PASSWORD } from '../../dev/test-logins';
import { expect, test } from '../journeys/support/journey';
import { answerQuestions, fillIdentity } from '../journeys/support/onboarding';
import { cameraOn } from './camera';
import { APP, DEVICE } from './studio';

const MOBILE = '13912345678';
const { code } = FEATURED_FUNDS.bond;

async function signUp(phone, server, take) {
  await phone.open();
  await phone.tap('登录 / 注册');
  await phone.field('手机号').fill('139');
  await phone.tap('获取验证码');
  await take('wrong-mobile');
  await phone.field('手机号').fill(MOBILE);
  await phone.tap('获取验证码');
  await take('code');
  await phone.field('验证码').fill(await server.latestCode(MOBILE));
}

async function openAccount(phone, take) {
  const consent = phone.role('checkbox', '我已阅读并同意以下协议');
  await consent.click();
  await phone.tap('下一步');
  await take('no-identity');
  await consent.click();
  await fillIdentity(phone, inventIdentity(7_000_001));
  await take('question');
  await answerQuestions(phone);
  await take('new-password');
  await phone.field('设置 6 位数字交易密码').fill(TEST_TRADE_PASSWORD);
  await phone.field('请再输入一次').fill(TEST_TRADE_PASSWORD);
  await phone.text('开户成功').waitFor();
  await take('opened');
  await phone.tap('开始投资');
  await take('start');
}

async function topUp(phone, take) {
  await phone.open();
  await phone.tap('充值');
  await phone.field('充值金额').fill('5000');
  await phone.tap(/^确认充值/);
  await phone.enterPassword('246802');
  await phone.role('alert').waitFor();
  await take('wrong-password');
  await phone.enterPassword();
  await phone.text('充值成功').waitFor();
  await take('topped-up');
}

async function buy(phone, take) {
  await phone.open(`/funds/${code}`);
  await phone.tap('买入');
  await take('buy');
  await phone.field('买入金额').fill('3000');
  await phone.tap(/^确认买入/);
  await phone.enterPassword();
  await phone.text('买入已提交').waitFor();
  await take('bought');
  await phone.open('/holdings');
  await take('assets');
}

async function redeem(phone, take) {
  await phone.open(`/holdings/${code}`);
  await take('holding');
  await phone.tap('卖出');
  await phone.tap('1/2');
  await take('redeem');
  await phone.tap('确认卖出');
  await phone.enterPassword();
  await phone.text('卖出已提交').waitFor();
  await take('redeemed');
}

async function startPlan(phone, take) {
  await phone.open('/plans');
  await phone.tap('设置定投');
  await take('plan');
  await phone.tap(/^选择基金/);
  await phone.field('搜索基金').fill(code);
  await phone.tap(new RegExp(code));
  await phone.field('每期金额').fill('500');
  await phone.tap('确认定投');
  await phone.enterPassword();
  await phone.text('定投详情').waitFor();
  await take('planned');
}

async function post(phone, take) {
  await phone.open(`/posts/new?boardId=fund-${code}`);
  await phone.field('内容').fill('刚开始定投，打算坚持三年。');
  await phone.tap('发布');
  await phone.text('帖子详情').waitFor();
  await phone.open('/profile/posts');
  await take('posted');
  await phone.tap('删除');
  await take('delete');
}

test('FirstVisit', async ({ newPhone, server }) => {
  test.slow();
  const phone = await newPhone(DEVICE);
  const findings = new Set();
  const camera = cameraOn(phone.page, { ...APP, findings });
  let taken = 0;
  function take(view) {
    taken += 1;
    return camera.take(`FirstVisit-${String(taken).padStart(2, '0')}-${view}`, 'ready');
  }
  await signUp(phone, server, take);
  await openAccount(phone, take);
  await topUp(phone, take);
  await buy(phone, take);
  await server.travelTo('2026-03-05 10:00');
  await redeem(phone, take);
  await startPlan(phone, take);
  await post(phone, take);
  expect([...findings]).toEqual([]);
});
