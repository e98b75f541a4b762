import { FEATURED_FUNDS } from '../../dev/demo/featured-funds';
import { SANDBOX_ENV } from '../../dev/sandbox/sandbox-env';
import { expect, test } from './support/journey';

const { hybrid } = FEATURED_FUNDS;

test('a guest is told of a new item, reads it, visits its fund and finds it again', async ({
  phone,
  server,
  request,
}) => {
  const title = '稻香时节，基金经理下乡调研';
  const row = new RegExp(`^${title}`);
  await phone.open('/');
  await expect(phone.role('heading', '今日要闻')).toBeVisible();
  await phone.tab('发现');
  const [top] = (await server.call('/news')).items;
  await expect(phone.text(top.summary)).toBeVisible();

  const item = {
    externalId: 'journey',
    title,
    category: 'fund',
    source: '禾仓财经',
    publishedAt: '2026-03-02T10:00:00+08:00',
    fundCodes: [hybrid.code],
    body: `<script>console.error('ran')</script>${'<p>田间地头</p>'.repeat(30)}<p>全文完</p>`,
  };
  const headers = { authorization: `Bearer ${SANDBOX_ENV.FEED_TOKEN}` };
  await expect(
    await request.post(`${server.url}/feed`, { headers, data: { news: [item] } }),
  ).toBeOK();
  await expect(phone.role('button', '有 1 条新资讯')).toBeVisible();
  await expect(phone.role('button', row)).toBeHidden();
  await phone.tap('有 1 条新资讯');
  await phone.tap(row);

  await expect(phone.page.frameLocator('iframe').getByText('全文完')).toBeVisible();
  await expect
    .poll(async () => (await phone.page.locator('iframe').boundingBox()).height)
    .toBeGreaterThan(1_000);
  await phone.tap(new RegExp(`^${hybrid.name} ${hybrid.code}`));
  await expect(phone.page).toHaveURL(new RegExp(`/funds/${hybrid.code}$`));
  await expect(phone.role('button', row)).toBeVisible();
  await phone.role('radio', '基金公告').click();
  await expect(phone.text('季度报告提示性公告')).toBeVisible();

  await phone.open('/news/search');
  await phone.field('搜索资讯').fill('稻香');
  await expect(phone.role('button', row)).toBeVisible();
});
