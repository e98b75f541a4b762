import { expect, test } from './support/journey';

test('a post of 2,001 characters is rejected with a length message', async ({ phone, server }) => {
  await phone.openAs('saver', '/funds/901204');
  await phone.tap('讨论区 4 条');
  await phone.tap('发帖');
  await phone.field('内容').fill('涨'.repeat(2001));
  await phone.tap('发布');
  await expect(phone.text('内容不能超过 2000 字')).toBeVisible();
  await expect(phone.text('2001/2000')).toBeVisible();
  expect(await server.call('/boards/fund-901204')).toMatchObject({ postCount: 4 });

  await phone.field('内容').fill('📈'.repeat(2000));
  await expect(phone.text('2000/2000')).toBeVisible();
  await phone.field('内容').fill('打算<b>长期</b>持有');
  await phone.tap('发布');
  await phone.tap('赞，0 人已赞');
  await phone.tap('写回复');
  await phone.field('内容').fill('先从每月五百开始');
  await phone.tap('发布');
  await expect(phone.text('1 条回复')).toBeVisible();
  await expect(phone.text('打算<b>长期</b>持有')).toBeVisible();

  await phone.tap('返回');
  await expect(phone.text('基金 901204 · 5 条')).toBeVisible();
  await expect(phone.role('button', '取消赞，1 人已赞')).toBeVisible();
  await phone.tap('删除');
  await phone.tap('确认删除');
  await expect(phone.text('基金 901204 · 4 条')).toBeVisible();
  await expect(phone.text('打算<b>长期</b>持有')).toBeHidden();
});

test('a fifth report hides a post, and a moderator restores it', async ({ phone, office }) => {
  const rumour = '听说基金经理要走了，还不快跑？';
  async function report() {
    await phone.tap('举报');
    await phone.role('radio', '不实信息').click();
    await phone.tap('提交举报');
    await expect(phone.text('已收到举报')).toBeVisible();
  }
  await phone.openAs('saver', '/discover');
  await phone.tab('社区');
  await expect(phone.text('晟远科技认证')).toBeVisible();
  await phone.tap('搜索讨论区');
  await phone.field('搜索讨论区').fill('901420');
  await expect(phone.text('晟远科技')).toBeHidden();
  await phone.tap(/^星野科技创新股票A .* 1 条$/);
  await expect(phone.text(rumour)).toBeVisible();
  await report();
  await expect(phone.text('还没有人发言')).toBeVisible();

  await office.openAs('moderator');
  await office.follow('去处理 待审核的帖子');
  const row = office.page.getByRole('row').filter({ hasText: rumour });
  await expect(row).toContainText('不实信息 × 5');
  await row.getByRole('button', { name: '恢复' }).click();
  await expect(row).toBeHidden();

  await phone.page.reload();
  await report();
  await phone.page.reload();
  await expect(phone.text(rumour)).toBeVisible();
  await expect(row).toBeHidden();
});
