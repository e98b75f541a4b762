import { isDeepStrictEqual } from 'node:util';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import { onComplaint } from '../journeys/support/on-complaint';
import { watchCalls } from './api-calls';
import { chosen } from './choices';

const HEIGHTS = { 320: 640, 390: 844, 1280: 800 };
const TALLEST = 3600;
/** The dev panel's handle, and the banner that stands in for a system push. */
const DEV_TOOLS = '[aria-label="开发面板"], [aria-label^="推送 "]';
const BUSY = '[aria-busy=true], [aria-label=加载中]:not([aria-hidden=true] *)';
const QUIET_MS = 250;
/** Only colours differ in the dark. */
const AXE_RULES = { light: {}, dark: { runOnly: ['color-contrast'] } };

/** Runs in the page. */
function heightOutOfSight() {
  const hidden = [...document.querySelectorAll('div, main')]
    .filter((box) => box.scrollHeight > box.clientHeight && !box.closest('[aria-hidden=true]'))
    .filter((box) => /auto|scroll/.test(getComputedStyle(box).overflowY))
    .map((box) => box.scrollHeight - box.clientHeight);
  return Math.max(0, ...hidden);
}

/** Runs in the page. */
const nextPaint = () => new Promise((done) => requestAnimationFrame(() => setTimeout(done)));

/** Runs in the page, so that it lasts longer while the page is busy. */
const pause = (ms) => new Promise((done) => setTimeout(done, ms));

async function seriousViolations(page, rules) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async ({ exclude, ...options }) => (await window.axe.run({ exclude }, options)).violations,
    { exclude: DEV_TOOLS, resultTypes: ['violations'], ...rules },
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`))
    .map((violation) => violation.replace(/\s+/g, ' '));
}

/** Takes a loaded screen at each width and in each scheme, and notes what is wrong with it. */
export function cameraOn(page, { folder, widths, schemes, findings }) {
  const waitingCalls = watchCalls(page);
  onComplaint(page.context(), (complaint) => findings.add(`${page.url()} ${complaint}`));

  async function resize(width, height) {
    if (isDeepStrictEqual(page.viewportSize(), { width, height })) return;
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(QUIET_MS);
  }

  /** An answer often leads to another call, so the page must stay quiet for a moment. */
  const settle = () =>
    expect(async () => {
      expect(waitingCalls()).toEqual([]);
      await page.evaluate(pause, QUIET_MS);
      expect(waitingCalls()).toEqual([]);
    }).toPass({ intervals: [100], timeout: 30_000 });

  async function awaitCode() {
    await page.evaluate(pause, QUIET_MS);
    await expect.poll(waitingCalls, { intervals: [100] }).not.toContain('script');
    await page.evaluate(pause, QUIET_MS);
  }

  async function awaitContent(width) {
    if (waitingCalls().length > 0) await settle();
    await expect(page.locator(BUSY).filter({ visible: true })).toHaveCount(0);
    const more = process.env.UNROLL && (await page.evaluate(heightOutOfSight));
    if (more) await resize(width, Math.min(HEIGHTS[width] + more, TALLEST));
  }

  async function shoot(picture, rules) {
    await page.evaluate(nextPaint);
    await page.screenshot({
      path: `screenshots/${picture}.png`,
      style: `${DEV_TOOLS} { display: none !important }`,
      animations: 'disabled',
    });
    if (!rules || process.env.NO_AXE) return;
    for (const violation of await seriousViolations(page, rules))
      findings.add(`${picture} ${violation}`);
  }

  /** A menu does not follow a resize, so `menuButton` opens it afresh at each width. */
  async function take(name, state, menuButton = undefined) {
    if (state !== 'loading') await settle();
    for (const [index, width] of chosen('WIDTHS', widths).entries()) {
      await resize(width, HEIGHTS[width]);
      if (['ready', 'offline'].includes(state)) await awaitContent(width);
      await menuButton?.click();
      for (const colorScheme of chosen('SCHEMES', schemes)) {
        await page.emulateMedia({ colorScheme });
        const rules = index === 0 && AXE_RULES[colorScheme];
        await shoot(`${folder}/${name}.${state}.${width}.${colorScheme}`, rules);
      }
      if (menuButton) await page.keyboard.press('Escape');
    }
  }

  return { take, settle, awaitCode };
}
