import { createRequire } from 'node:module';
import { holdCalls } from './api-calls';
import { SAMPLES, VARIANTS } from './app-samples';
import { chosen } from './choices';
import { moveTo } from './move-to';
import { test } from './studio';

// The app is a CommonJS package.
const require = createRequire(import.meta.url);
const { stackRoutes, tabRoutes } = require('../../apps/mobile/src/core/navigation/routes');

const STATES = chosen('STATES', ['loading', 'failed', 'ready', 'offline']);

const frameOf = ({ page }) =>
  page.locator('[aria-label=返回], [role=tab]').filter({ visible: true }).first();

async function addressOf(path, { firstOf, managerOf, query, ...params }, read) {
  if (firstOf) params.id = (await read(firstOf)).items[0].id;
  if (managerOf) [params.name] = (await read(`/funds/${managerOf}`)).managers;
  const filled = path.replace(/:(\w+)/g, (_match, parameter) => {
    if (!params[parameter]) throw new Error(`app-samples.ts gives no ${parameter} for ${path}`);
    return params[parameter];
  });
  return `/${filled}${query ? `?${query}` : ''}`;
}

async function setOffline(phone, offline) {
  await phone.page.context().setOffline(offline);
  await phone.text('当前离线').waitFor({ state: offline ? 'visible' : 'hidden' });
}

/** One load passes through every state: its calls wait, then fail, then succeed on reconnecting. */
async function takeWithoutData(phone, address, take) {
  const held = await holdCalls(phone.page);
  await phone.open(address);
  await frameOf(phone).waitFor();
  await take('loading');
  held.fail();
  await take('failed');
  await setOffline(phone, true);
  await held.letThrough();
  await setOffline(phone, false);
}

function picture(name, path, { as = 'seasoned', typed = {}, ...sample }) {
  test(name, async ({ phoneOf }) => {
    const phone = await phoneOf(as);
    const address = await addressOf(path, sample, phone.read);
    const take = (state) => STATES.includes(state) && phone.camera.take(name, state);
    if (STATES.includes('loading') || STATES.includes('failed')) {
      await takeWithoutData(phone, address, take);
    } else {
      await moveTo(phone, '/app', address);
      await frameOf(phone).waitFor();
    }
    for (const [label, text] of Object.entries(typed)) await phone.field(label).fill(text);
    await take('ready');
    if (!STATES.includes('offline')) return;
    await phone.camera.settle();
    await setOffline(phone, true);
    await take('offline');
    await setOffline(phone, false);
  });
}

for (const [name, { path }] of Object.entries({ ...tabRoutes, ...stackRoutes })) {
  picture(name, path, { ...SAMPLES[name] });
  for (const [variant, changes] of Object.entries(VARIANTS[name] ?? {})) {
    picture(`${name}-${variant}`, path, { ...SAMPLES[name], ...changes });
  }
}
