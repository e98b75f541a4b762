import { TOTP } from 'otpauth';
import { TEST_LOGINS } from '../../dev/test-logins';
import { expect, test } from './support/journey';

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
