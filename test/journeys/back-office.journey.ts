import { TOTP } from 'otpauth';
import { TEST_LOGINS } from '../../dev/test-logins';
import { expect, test } from './support/journey';
import { officeOn } from './support/office';

test('a new colleague activates their account and freezes an investor, on the record', async ({
  office,
}) => {
  const { page } = office;
  await office.openAs('administrator', 'members');
  await office.click('新增员工');
  await office.field('账号').fill('li.na');
  await page.getByRole('checkbox', { name: '合规' }).check();
  await office.click('保存');
  await expect(office.text('请输入姓名')).toBeVisible();
  await office.field('姓名').fill('李娜');
  await expect(office.text('请输入姓名')).toBeHidden();
  await office.click('保存');
  const activationCode = await page.locator('code').innerText();
  await office.click('知道了');
  await office.click('退出登录');

  await office.click('首次登录或已重置？激活账号');
  await office.field('激活码').fill(activationCode);
  await office.click('下一步');
  await office.field('新密码').fill('a long enough password');
  await office.field('再输一次').fill('a long enough password');
  const secret = await page.locator('code').innerText();
  await office.field('动态码').fill(new TOTP({ secret }).generate());
  await office.click('激活并登录');

  await office.follow('投资者');
  await office.field('搜索投资者').fill(TEST_LOGINS.saver.mobile);
  await office.click('搜索');
  const found = page.getByRole('table').getByRole('link');
  await expect(found).toHaveCount(1);
  await found.click();
  await office.click('冻结账户');
  await office.field('原因').fill('客户来电挂失');
  await office.click('确认冻结账户');
  await expect(office.text('账户已冻结：客户来电挂失')).toBeVisible();

  await office.follow('审计日志');
  await expect(page.getByRole('row', { name: /李娜 冻结账户 .*客户来电挂失/ })).toBeVisible();
});

test('on a phone, operations change a fund’s fees and add a holiday', async ({
  office,
  server,
}) => {
  await office.openAs('operations');
  await office.page.setViewportSize({ width: 320, height: 640 });
  await office.click('菜单');
  await office.follow('基金');
  await office.field('搜索基金').fill('901204');
  await office.field('搜索基金').press('Enter');
  await expect(office.page.getByRole('button', { name: '编辑' })).toHaveCount(1);
  await office.click('编辑');
  await office.field('标准申购费率').clear();
  await office.field('标准申购费率').pressSequentially('1.05');
  await office.field('单独设置').check();
  await office.field('第 1 档费率').fill('2');
  await office.click('保存');
  await expect(office.text('1.05%')).toBeVisible();
  const { standardFeeRate, redemptionLadder } = await server.call('/funds/901204');
  expect([standardFeeRate, redemptionLadder[0].rate]).toEqual(['0.0105', '0.02']);

  await office.click('菜单');
  await office.follow('交易日历');
  await office.click('添加休市');
  await office.field('名称').fill('台风');
  await office.field('第一天').fill('2026-08-10');
  await office.field('最后一天').fill('2026-08-11');
  await office.click('保存');
  await expect(office.page.getByRole('button', { name: /台风休市/ })).toHaveCount(2);
});

// On a plain page, since the crash is rightly logged to the console.
test('a page of the back office that crashes leads home', async ({ page, server }) => {
  const office = officeOn(page, server);
  await page.route('**/audit-page-*.js', (route) => route.abort());
  await office.openAs('compliance', 'audit');
  await expect(office.text('页面出错了')).toBeVisible();
  await office.follow('返回首页');
  await expect(page.getByRole('heading', { name: '今日' })).toBeVisible();
});
