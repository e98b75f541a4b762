import { holdCalls } from './api-calls';
import { addressOf, ROUTES } from './app-routes';
import { SAMPLES, VARIANTS } from './app-samples';
import { chosen } from './choices';
import { moveTo } from './move-to';
import { test } from './studio';

const STATES = chosen('STATES', ['loading', 'failed', 'ready', 'offline']);

const frameOf = ({ page }) =>
  page.locator('[aria-label=返回], [role=tab]').filter({ visible: true }).first();

async function setOffline(phone, offline) {
  await phone.page.context().setOffline(offline);
  await phone.text('当前离线').waitFor({ state: offline ? 'visible' : 'hidden' });
}

/** One load passes through every state: its calls wait, then fail, then succeed on reconnecting. */
async function takeWithoutData(phone, address, take) {
  const held = await holdCalls(phone.page);
  await phone.open(address);
  await frameOf(phone).waitFor();
  await phone.camera.awaitCode();
  await take('loading');
  held.fail();
  await take('failed');
  await setOffline(phone, true);
  await held.letThrough();
  await setOffline(phone, false);
}

function picture(name, route, { as = 'seasoned', typed = {}, ...sample }) {
  test(name, async ({ phoneOf }) => {
    const phone = await phoneOf(as);
    const address = await addressOf(route, sample, phone.read);
    const take = (state) => STATES.includes(state) && phone.camera.take(name, state);
    if (STATES.includes('loading') || STATES.includes('failed')) {
      await takeWithoutData(phone, address, take);
    } else {
      await moveTo(phone, '/app', address);
      await frameOf(phone).waitFor();
    }
    for (const [label, text] of Object.entries(typed)) {
      await phone.field(label).fill(text);
      await phone.field(label).blur();
    }
    await take('ready');
    if (!STATES.includes('offline')) return;
    await phone.camera.settle();
    await setOffline(phone, true);
    await take('offline');
    await setOffline(phone, false);
  });
}

for (const route of Object.keys(ROUTES)) {
  picture(route, route, { ...SAMPLES[route] });
  for (const [variant, changes] of Object.entries(VARIANTS[route] ?? {})) {
    picture(`${route}-${variant}`, route, { ...SAMPLES[route], ...changes });
  }
}
