import { PAGES } from '../../apps/backoffice/src/pages';
import { officeOn } from '../journeys/support/office';
import { holdCalls } from './api-calls';
import { cameraOn } from './camera';
import { chosen } from './choices';
import { flagANav, INVESTOR, SCENES } from './office-scenes';
import { APP, DEVICE, test as studio } from './studio';

const SAMPLES = { 'investors/:id': INVESTOR };
const STATES = chosen('STATES', ['loading', 'failed', 'ready']);
const ONE_RETRY_MS = 2_000;

async function newOffice({ browser, url, findings }) {
  const page = await (await browser.newContext(DEVICE)).newPage();
  const camera = cameraOn(page, { ...APP, folder: 'office', findings });
  const take = (name, state = 'ready') => STATES.includes(state) && camera.take(name, state);
  return { ...officeOn(page, { url }), take };
}

// A worker fixture of its own gives this file its own server, whose data the scenes may change.
const test = studio.extend({
  administrator: [
    async ({ browser, url, findings }, provide) => {
      const office = await newOffice({ browser, url, findings });
      await office.openAs('administrator', 'import');
      await flagANav(office);
      await provide(office);
    },
    { scope: 'worker' },
  ],
  visitor: async ({ browser, url, findings }, provide) => {
    const office = await newOffice({ browser, url, findings });
    await provide(office);
    await office.page.close();
  },
});

async function openOnAPhone(office, address) {
  await office.page.setViewportSize({ width: 390, height: 844 });
  await office.open(address);
  await office.field('退出登录').waitFor();
}

for (const { path } of PAGES) {
  test(`office ${path}`, async ({ administrator: office }) => {
    const address = SAMPLES[path] ?? path;
    if (address.includes(':')) throw new Error(`office.shots.ts has no sample of ${path}`);
    const name = address.replace('/', '-');
    if (STATES.some((state) => state !== 'ready')) {
      const held = await holdCalls(office.page);
      await openOnAPhone(office, address);
      await office.page.getByRole('heading', { level: 1 }).waitFor();
      await office.take(name, 'loading');
      held.fail();
      await office.page.waitForTimeout(ONE_RETRY_MS);
      await office.take(name, 'failed');
      await held.letThrough();
    }
    await openOnAPhone(office, address);
    await office.take(name);
  });
}

for (const [name, [address, ...steps]] of Object.entries(SCENES)) {
  test(`office scene ${name}`, async ({ administrator: office }) => {
    await openOnAPhone(office, address);
    for (const step of steps) {
      if (typeof step === 'function') await step(office);
      else await office.page.getByRole('button', { name: step, exact: true }).first().click();
    }
    await office.page.mouse.move(0, 0);
    await office.take(name);
  });
}

test('office sign-in', async ({ administrator, visitor, url }) => {
  await visitor.open();
  await visitor.take('sign-in');
  await visitor.click('首次登录或已重置？激活账号');
  await visitor.take('activation');

  const data = { username: 'li.na', name: '李娜', roles: ['agent'] };
  const invitation = await administrator.page.request.post(`${url}/staff/members`, { data });
  await visitor.field('激活码').fill((await invitation.json()).activationCode);
  await visitor.click('下一步');
  await visitor.take('activation-credentials');
});

test('office forbidden', async ({ visitor }) => {
  await visitor.openAs('agent', 'members');
  await visitor.take('forbidden');
});

test('office crashed', async ({ browser, url, findings }) => {
  // A crash is rightly logged to the console, so only what axe finds in the pictures counts.
  const add = (finding) => finding.startsWith('office/') && findings.add(finding);
  const office = await newOffice({ browser, url, findings: { add } });
  await office.page.route('**/audit-page-*.js', (route) => route.abort());
  await office.openAs('compliance', 'audit');
  await office.take('crashed');
});
