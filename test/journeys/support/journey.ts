import { test as base, expect } from '@playwright/test';
import { forkHost } from './fork-host';
import { officeOn } from './office';
import { onComplaint } from './on-complaint';
import { phoneOn } from './phone';

function serverAt(url) {
  async function call(path, body = undefined) {
    const init = body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const reply = await fetch(url + path, init);
    if (!reply.ok) throw new Error(`${path}: ${await reply.text()}`);
    return reply.json();
  }
  return {
    url,
    call,
    /** To a time in Shanghai, such as `2026-03-03 10:00`. */
    travelTo: (time) => call('/dev/clock', { now: `${time.replace(' ', 'T')}:00+08:00` }),
    latestCode: async (mobile) =>
      (await call(`/dev/sms?mobile=${mobile}`)).items[0].text.match(/\d{6}/)[0],
  };
}

/**
 * Each journey has a real server and database of its own, at 10:00 on Monday 2026-03-02. It must
 * leave the books reconciled with the bank's, and the browser's console clean.
 */
export const test = base.extend({
  host: [
    async ({ browserName: _browserName }, provide) => {
      const host = forkHost();
      await provide(host);
      host.close();
    },
    { scope: 'worker' },
  ],
  server: async ({ host }, provide) => {
    await provide(serverAt(await host.ask('start', process.env.TEMPLATE_DATABASE)));
    expect(await host.ask('stop'), 'differences in the books').toEqual([]);
  },
  /** A page in a browser context of its own: another device. */
  newPage: async ({ browser, server: _server }, provide) => {
    const [contexts, complaints] = [[], []];
    await provide(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      onComplaint(context, (complaint) => complaints.push(complaint));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints, 'the browser console').toEqual([]);
  },
  newPhone: async ({ newPage, server }, provide) => {
    await provide(async (options) => phoneOn(await newPage(options), server));
  },
  office: async ({ newPage, server }, provide) => {
    await provide(officeOn(await newPage({ viewport: { width: 1366, height: 800 } }), server));
  },
  phone: async ({ newPhone }, provide) => {
    await provide(await newPhone());
  },
});

export { expect };
