import { PAGES } from '../../apps/backoffice/src/pages';
import { officeOn } from '../journeys/support/office';
import { holdCalls } from './api-calls';
import { cameraOn } from './camera';
import { chosen } from './choices';
import { moveTo } from './move-to';
import { OFFICE, test } from './studio';

const SAMPLES = { 'investors/:id': 'investors/100003' };
const ONE_RETRY_MS = 2_000;

test('office sign-in', async ({ url, page, findings }) => {
  const camera = cameraOn(page, { ...OFFICE, findings });
  await officeOn(page, { url }).open();
  await camera.take('sign-in', 'ready');
});

for (const { path } of PAGES) {
  test(`office ${path}`, async ({ administrator: office }) => {
    const address = SAMPLES[path] ?? path;
    if (address.includes(':')) throw new Error(`office.shots.ts has no sample of ${path}`);
    for (const state of chosen('STATES', ['loading', 'failed', 'ready'])) {
      const held = state !== 'ready' && (await holdCalls(office.page));
      if (state === 'failed') held.fail();
      const isShown = office.page.url().endsWith(`/${address}`);
      await (held || isShown ? office.open(address) : moveTo(office, '/office/', address));
      await office.text('退出登录').waitFor();
      if (state === 'failed') await office.page.waitForTimeout(ONE_RETRY_MS);
      await office.camera.take(address.replace('/', '-'), state);
      if (held) await held.letThrough();
    }
  });
}
