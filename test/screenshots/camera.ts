import { expect } from '@playwright/test';
import axe from 'axe-core';
import { watchCalls } from './api-calls';
import { chosen } from './choices';

const HEIGHTS = { 320: 640, 390: 844, 1280: 800 };
const TALLEST = 3600;
const WITHOUT_DEV_PANEL = '[aria-label="开发面板"] { display: none !important }';
const BUSY = '[aria-busy=true], [aria-label=加载中]:not([aria-hidden=true] *)';
const QUIET_MS = 250;

/** Runs in the page. */
function heightOutOfSight() {
  const hidden = [...document.querySelectorAll('div, main')]
    .filter((box) => box.scrollHeight > box.clientHeight && !box.closest('[aria-hidden=true]'))
    .filter((box) => /auto|scroll/.test(getComputedStyle(box).overflowY))
    .map((box) => box.scrollHeight - box.clientHeight);
  return Math.max(0, ...hidden);
}

async function seriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`))
    .map((violation) => violation.replace(/\s+/g, ' '));
}

/** Takes a loaded screen at each width and in each scheme, and notes what is wrong with it. */
export function cameraOn(page, { folder, widths, schemes, findings }) {
  const waitingCalls = watchCalls(page);
  const looks = chosen('WIDTHS', widths).flatMap((width, index) =>
    chosen('SCHEMES', schemes).map((colorScheme) => ({
      width,
      colorScheme,
      audited: index === 0 && !process.env.NO_AXE,
    })),
  );
  page.on('pageerror', (error) => findings.add(`${page.url()} ${error.message}`));

  async function resize(width, height) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(QUIET_MS);
  }

  /** An answer often leads to another call, so the page must stay quiet for a moment. */
  const settle = () =>
    expect(async () => {
      expect(waitingCalls()).toBe(0);
      await page.evaluate((ms) => new Promise((done) => setTimeout(done, ms)), QUIET_MS);
      expect(waitingCalls()).toBe(0);
    }).toPass({ intervals: [100], timeout: 30_000 });

  async function take(name, state) {
    if (state !== 'loading') await settle();
    for (const { width, colorScheme, audited } of looks) {
      await page.emulateMedia({ colorScheme });
      await resize(width, HEIGHTS[width]);
      if (state === 'ready') {
        await settle();
        await expect(page.locator(BUSY).filter({ visible: true })).toHaveCount(0);
        const more = process.env.UNROLL && (await page.evaluate(heightOutOfSight));
        if (more) await resize(width, Math.min(HEIGHTS[width] + more, TALLEST));
      }
      const picture = `${folder}/${name}.${state}.${width}.${colorScheme}`;
      await page.screenshot({
        path: `screenshots/${picture}.png`,
        style: WITHOUT_DEV_PANEL,
        animations: 'disabled',
      });
      if (!audited) continue;
      for (const violation of await seriousViolations(page))
        findings.add(`${picture} ${violation}`);
    }
  }

  return { take, settle };
}
