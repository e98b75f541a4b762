import { FEATURED_FUNDS } from '../../dev/demo/featured-funds';
import { addressOf } from './app-routes';
import { SAMPLES } from './app-samples';
import { test } from './studio';

const ACTIVE_PLAN = { id: '2' };

const tap = (name) => (phone) => phone.tap(name);
const tapBeside = (title) => (phone) => phone.role('heading', title).locator('+ *').click();
const choose = (name) => (phone) => phone.role('radio', name).click();
const type = (label, text) => (phone) => phone.field(label).fill(text);
const flip = (name) => (phone) => phone.role('switch', name).click();
const dismiss = (phone) => phone.page.keyboard.press('Escape');

/**
 * Opens a route, and pictures each view after the steps that lead to it from the view before.
 * No step may change what the server holds, since other pictures share it.
 */
function views(route, stepsByView, changes = {}) {
  const { as = 'seasoned', ...sample } = { ...SAMPLES[route], ...changes };
  test(`${route}-${Object.keys(stepsByView).join()}`, async ({ phoneOf }) => {
    const phone = await phoneOf(as);
    await phone.open(await addressOf(route, sample, phone.read));
    for (const [view, steps] of Object.entries(stepsByView)) {
      for (const step of steps) await step(phone);
      await phone.camera.take(`${route}-${view}`, 'ready');
    }
    await phone.page.goto('about:blank');
  });
}

function menu(route, view, label) {
  test(`${route}-${view}`, async ({ phoneOf }) => {
    const phone = await phoneOf('seasoned');
    await phone.open(await addressOf(route, { ...SAMPLES[route] }, phone.read));
    await phone.camera.take(`${route}-${view}`, 'ready', phone.role('button', label));
  });
}

menu('Funds', 'risks', '风险等级');
menu('FundDetail', 'benchmarks', /^对比指数/);
menu('Orders', 'kinds', '类型');
menu('Portfolios', 'institutions', '机构');

views('Buy', {
  invalid: [type('买入金额', '0.001')],
  short: [type('买入金额', '900000')],
  password: [type('买入金额', '1000'), tap(/^确认买入/)],
});
views('Redeem', {
  invalid: [type('卖出份额', '99999999')],
  picker: [type('卖出份额', '1000'), choose(/^转换为其他基金/)],
  unavailable: [type('搜索基金', FEATURED_FUNDS.suspended.code)],
  convert: [type('搜索基金', FEATURED_FUNDS.bond.code), tap(new RegExp(FEATURED_FUNDS.bond.code))],
  password: [tap('确认转换')],
});
views('OrderResult', { cancel: [tap('撤单')] });
views('Orders', { picker: [tap('基金')] });
views('TopUp', { invalid: [type('充值金额', '99999999')] });
views('Withdraw', { capped: [type('取现金额', '15000')] }, { as: 'saver' });
views('BuyTerm', { invalid: [type('买入金额', '1000'), type('天数', '5'), tap(/^确认买入/)] });
views('CashNeed', { draft: [type('需要多少钱', '80000')], calendar: [tap(/^最晚到账日/)] });
views('Holding', { dividends: [tap(/^分红方式/)] });
views('Holding', { lots: [tapBeside('份额明细')] }, { code: FEATURED_FUNDS.index.code });
views('Profits', { months: [choose('月收益')] });
views('Statement', {
  calendar: [tap(/^开始日期/)],
  address: [dismiss, tap('发到邮箱'), type('邮箱地址', 'li@'), tap('获取验证码')],
});

views(
  'Plan',
  {
    pause: [tap('暂停')],
    invalid: [choose(/^净值低于设定值/), tap('暂停定投')],
    date: [choose('到指定日期')],
    calendar: [tap(/^恢复日期/)],
  },
  ACTIVE_PLAN,
);
views('Plan', { skip: [tap('跳过一期')], end: [dismiss, tap('终止')] }, ACTIVE_PLAN);
views('Plan', { resume: [tap('恢复')] });
views('NewPlan', { invalid: [type('每期金额', '0.01')], day: [choose('每月'), tap(/^扣款日/)] });
views('Portfolio', { password: [flip(/^自动跟随调仓/)] });
views('SellPortfolio', { quoted: [type('卖出比例（%）', '50')] });

views('FundAlerts', { invalid: [type('净值涨到', '0'), tap('保存')] });
views('Watchlist', {
  picker: [tap(/^添加自选/)],
  editor: [dismiss, tap('编辑')],
  move: [tap(new RegExp(FEATURED_FUNDS.bond.code))],
});

views('Discover', { community: [(phone) => phone.tab('社区')] });
views('Thread', { report: [tap('举报')] });
views('NewPost', {
  boards: [tap(/^发布到/)],
  invalid: [dismiss, type('内容', '长期持有。'.repeat(401)), tap('发布')],
  leave: [tap('返回')],
});

views('Me', { 'sign-out': [tap('退出登录')] });
views('Personal', { nickname: [tap(/^昵称/), type('昵称', '禾'), tap('保存')] });
views('AddCard', { invalid: [type('银行卡号', '6222'), tap('确认添加')] });
views('ResetPassword', { invalid: [tap('下一步')] });
views('ChangeMobile', { invalid: [type('新手机号', '138'), tap('获取验证码')] });
views('CloseAccount', { confirm: [tap('注销账户')] }, { as: 'newcomer' });
