import { hash, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { tradePasswordText } from '@hecang/domain/account/trade-proof.schema';
import { addDays, dateOf } from '@hecang/domain/calendar/business-date';
import { expect, test } from '@playwright/test';
import { TOTP } from 'otpauth';
import { inventIdentity } from '../../dev/stand-ins/identities';
import { officeOn } from '../journeys/support/office';
import { newDeployment } from './deployment';

const FUND = { code: '510001', name: '试运行成长混合' };

test.describe.configure({ mode: 'serial' });
let deployment;
test.beforeAll(async () => (deployment = await newDeployment()));
test.afterAll(() => deployment.remove());

const get = (route) => fetch(deployment.url + route);
const statusOf = (route) =>
  get(route).then(
    ({ status }) => status,
    () => 'closed',
  );

async function post(route, body, token = undefined) {
  const headers = {
    'content-type': 'application/json',
    'idempotency-key': randomUUID(),
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const reply = await fetch(deployment.url + route, {
    method: 'POST',
    headers,
    body: JSON.stringify(body),
  });
  const answer = await reply.json();
  expect(reply.status, answer.detail).toBe(200);
  return answer;
}

/** Also catches whatever the security headers block. */
function faultsOn(page) {
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => {
    const isSignedOut = message.location().url.endsWith('/staff/session');
    if (message.type() === 'error' && !isSignedOut)
      faults.push(`${message.text()} ${message.location().url}`);
  });
  return faults;
}

/** Production runs on the real clock, so the market is written around today. */
function marketFiles() {
  const today = dateOf(new Date());
  // The calendar takes no year until it has those before it.
  const years = Array.from({ length: parseInt(today) - 2024 }, (_, index) => 2026 + index);
  const closures = years.flatMap((year) => [1, 2, 3].map((day) => `${year}-10-0${day},国庆节`));
  return {
    'closures.csv': ['date,name', ...closures],
    'funds.csv': ['code,name,type,standard_fee_pct', `${FUND.code},${FUND.name},hybrid,1.50`],
    'navs.csv': [
      'code,date,nav',
      ...[-3, -2, -1].map((days) => `${FUND.code},${addDays(today, days)},1.2345`),
    ],
  };
}

test('refuses to start without its settings, and names them', async () => {
  const started = deployment.run('start', [], { DATA_KEY: '', GATEWAYS_MODULE: '' });
  await expect(started).rejects.toThrow('DATA_KEY is not set; GATEWAYS_MODULE is not set');
});

test('starts on an empty database, with security headers and nothing for development', async () => {
  deployment.start();
  await expect.poll(() => statusOf('/health')).toBe(200);
  expect(await (await get('/funds')).json()).toMatchObject({ items: [], total: 0 });
  for (const route of ['/funds', '/app/', '/office/']) {
    expect(Object.fromEntries((await get(route)).headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  }
  expect([await statusOf('/dev/sms'), await statusOf('/metrics')]).toEqual([404, 404]);
  expect(await (await fetch(deployment.metricsUrl)).text()).toContain(
    'route="/funds",status="200"',
  );
});

test('makes the first administrator, who gets into the back office', async ({ page }) => {
  const { stdout } = await deployment.run('staff:create-admin', ['first.admin', '王敏']);
  const [office, faults] = [officeOn(page, deployment), faultsOn(page)];
  await page.setViewportSize({ width: 1280, height: 800 });
  await office.open();
  await office.click('首次登录或已重置？激活账号');
  await office.field('激活码').fill(stdout.trim().split('\n').at(-1));
  await office.click('下一步');
  for (const label of ['新密码', '再输一次'])
    await office.field(label).fill('a long enough password');
  const secret = await page.locator('code').innerText();
  await office.field('动态码').fill(new TOTP({ secret }).generate());
  await office.click('激活并登录');
  await expect(office.text('王敏')).toBeVisible();
  expect(faults).toEqual([]);
});

test('imports a market, which the running server shows in the web app', async ({ page }) => {
  for (const [name, lines] of Object.entries(marketFiles())) {
    await writeFile(path.join(deployment.folder, name), lines.join('\n'));
  }
  await deployment.run('market:import', [deployment.folder]);
  await expect.poll(() => statusOf(`/funds/${FUND.code}`)).toBe(200);

  const faults = faultsOn(page);
  await page.goto(`${deployment.url}/app/`);
  await page.getByRole('tab', { name: '基金' }).click();
  await expect(page.getByText(FUND.name).filter({ visible: true }).first()).toBeVisible();
  await page.goto(`${deployment.url}/app/funds/${FUND.code}`);
  await expect(page.getByText('1.2345').filter({ visible: true }).first()).toBeVisible();
  expect(faults).toEqual([]);
});

test('takes an order, and finishes it although SIGTERM comes while the bank is paying', async () => {
  const identity = inventIdentity(1);
  await post('/auth/code', { mobile: identity.bankMobile });
  const [code] = (await deployment.gatewayCalls()).match(/\d{6}/);
  const { token, user } = await post('/auth/verify', { mobile: identity.bankMobile, code });
  const tradePassword = hash('sha256', tradePasswordText(user.id, '274913'));
  await post('/accounts/open', { ...identity, answers: Array(10).fill(4), tradePassword }, token);

  const events = await get('/events');
  const order = { kind: 'buy', fundCode: FUND.code, amount: '10000', source: 'bank' };
  const placing = post('/orders', { ...order, tradePassword }, token);
  await expect.poll(deployment.gatewayCalls, { intervals: [50] }).toContain('paying 10000.00');
  await deployment.stop();

  expect(await placing).toMatchObject({ status: 'submitted', amount: '10000.00', fee: '15.00' });
  expect(await events.text()).toContain(':');
  expect(await statusOf('/health')).toBe('closed');
});
