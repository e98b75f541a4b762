const JUMPING_NAVS =
  '基金代码,净值日期,单位净值\n909999,2026-02-26,1.2400\n909999,2026-02-27,1.8200';
const DOUBTFUL_NAVS =
  '基金代码,净值日期,单位净值,备注\n909999,2026-02-24,0.7100,\n909999,2026-02-25,1.2380,\n900000,2026-02-25,1.2,';

/** The demo's feed has no bad NAV, which would leave their page empty. */
export async function flagANav(office) {
  await office.importCsv('基金代码,基金简称,基金类型\n909999,迟晚纯债债券A,债券型');
  await office.importCsv(JUMPING_NAVS);
}

const upload =
  (text) =>
  ({ page }) =>
    page
      .locator('input[type=file]')
      .setInputFiles({ name: '净值.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
const choose =
  (text) =>
  ({ page }) =>
    page.getByText(text, { exact: true }).first().click();
const openStatuses = (office) => office.field('申请状态').click();

async function searchForNobody(office) {
  await office.field('搜索投资者').fill('查无此人');
  await office.click('搜索');
}

async function reply(office) {
  await office.field('回复内容').fill('您好，不受影响。先绑定新卡，再解绑旧卡即可。');
  await office.click('发送');
}

export const INVESTOR = 'investors/100003';
const CHAT = /^禾友/;

/** An address, then the steps to the picture. A name presses the first button that has it. */
export const SCENES = {
  'not-found': ['nowhere'],
  menu: ['today', '菜单'],
  password: ['today', '修改密码'],
  'desk-waiting': ['desk', CHAT],
  'desk-serving': ['desk', CHAT, '接入会话', reply],
  'investors-empty': ['investors', searchForNobody],
  'investor-ledger': [INVESTOR, choose('资金流水')],
  'investor-freeze': [INVESTOR, '冻结账户'],
  'investor-rebind': [INVESTOR, '换绑手机号', '核验并换绑'],
  'qualifications-review': ['qualifications', '审核'],
  'qualifications-approve': ['qualifications', '审核', '通过认证'],
  'call-backs-call': ['call-backs', '回访'],
  'call-backs-record': ['call-backs', openStatuses, choose('已下单'), '回访记录'],
  'funds-edit': ['funds', '编辑', choose('单独设置')],
  'import-preview': ['import', upload(DOUBTFUL_NAVS)],
  'import-refused': ['import', upload('甲,乙\n1,2')],
  'flagged-navs-correct': ['flagged-navs', '更正'],
  'calendar-add': ['calendar', '添加休市', '保存'],
  'term-rates-edit': ['term-rates', '调整利率'],
  'fixed-income-edit': ['fixed-income', '编辑'],
  'portfolios-add': ['portfolios', '新增组合'],
  'portfolios-rebalance': ['portfolios', '调仓'],
  'portfolios-versions': ['portfolios', '历次配置'],
  'institutions-edit': ['institutions', '编辑'],
  'private-managers-edit': ['private-managers', '编辑'],
  'news-edit': ['news', '编辑'],
  'moderation-remove': ['moderation', '移除'],
  'listed-companies-add': ['listed-companies', '新增上市公司'],
  'listed-companies-verify': ['listed-companies', '认证账号'],
  'faq-edit': ['faq', '编辑'],
  'members-edit': ['members', '编辑'],
  'members-invitation': ['members', '重置凭据', '确定'],
};
