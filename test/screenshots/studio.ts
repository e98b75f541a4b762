import { test as base } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/test-logins';
import { forkHost } from '../journeys/support/fork-host';
import { phoneOn } from '../journeys/support/phone';
import { cameraOn } from './camera';

// A service worker would answer before the calls that are held back could be seen.
export const DEVICE = { locale: 'zh-CN', reducedMotion: 'reduce', serviceWorkers: 'block' };
export const APP = { folder: 'app', widths: [390, 320, 1280], schemes: ['light', 'dark'] };

async function storedSession(url, login) {
  const reply = await fetch(`${url}/dev/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ mobile: TEST_LOGINS[login].mobile }),
  });
  const session = await reply.json();
  const value = JSON.stringify({ state: { session }, version: 0 });
  const origins = [{ origin: url, localStorage: [{ name: 'hecang.session', value }] }];
  return { token: session.token, storageState: { cookies: [], origins } };
}

async function newPhone({ browser, url, findings }, login) {
  const { token, storageState } = login === 'guest' ? {} : await storedSession(url, login);
  const context = await browser.newContext({ ...DEVICE, storageState });
  await context.addInitScript(() => location.host && localStorage.removeItem('hecang.queries'));
  const headers = token && { authorization: `Bearer ${token}` };
  const page = await context.newPage();
  return {
    ...phoneOn(page, { url }),
    camera: cameraOn(page, { ...APP, findings }),
    read: async (path) => (await fetch(url + path, { headers })).json(),
  };
}

/** Pictures change nothing, so a worker keeps one server, and one device for each login. */
export const test = base.extend({
  url: [
    async ({ browserName: _browserName }, provide) => {
      const host = forkHost();
      await provide(await host.ask('start', process.env.TEMPLATE_DATABASE));
      await host.ask('stop');
      host.close();
    },
    { scope: 'worker' },
  ],
  phoneOf: [
    async ({ browser, url, findings }, provide) => {
      const phones = {};
      await provide((login) => (phones[login] ??= newPhone({ browser, url, findings }, login)));
    },
    { scope: 'worker' },
  ],
  /** Reported when the worker ends, since a failed test would cost the next one a new server. */
  findings: [
    async ({ browserName: _browserName }, provide) => {
      const findings = new Set();
      await provide(findings);
      if (findings.size > 0) throw new Error([...findings].join('\n'));
    },
    { scope: 'worker' },
  ],
});
