import { FEATURED_FUNDS } from '../../dev/demo/featured-funds';
import { expect, test } from './support/journey';
import { phoneOn } from './support/phone';

const { hybrid } = FEATURED_FUNDS;

// On a plain page, since the crash is rightly logged to the console.
test('a screen that crashes leads home, and works on the next visit', async ({ page, server }) => {
  const phone = phoneOn(page, server);
  const fundUrl = `${server.url}/funds/${hybrid.code}`;
  await page.context().route(fundUrl, (route) => route.fulfill({ json: { code: hybrid.code } }));
  await phone.open(`/funds/${hybrid.code}`);
  await expect(phone.role('heading', '页面出了点问题')).toBeVisible();

  await page.context().unroute(fundUrl);
  await phone.tap('回到首页');
  await phone.tap(/^搜索基金/);
  await phone.field('搜索基金').fill(hybrid.code);
  await phone.tap(new RegExp(`^${hybrid.name}`));
  await expect(phone.role('button', '买入')).toBeVisible();
});

test('one retry brings back every part of Home that failed', async ({ phone }) => {
  const context = phone.page.context();
  const refusal = { status: 500, code: 'INTERNAL', detail: '系统繁忙' };
  await context.route(/:\d+\/(funds|news|indices)/, (route) =>
    route.fulfill({ status: 500, json: refusal }),
  );
  await phone.open();
  const retries = phone.page.getByRole('button', { name: '重试' });
  await expect(retries).toHaveCount(2);

  await context.unrouteAll();
  await retries.first().click();
  await expect(phone.text('上证指数')).toBeVisible();
  await expect(retries).toHaveCount(0);
});
