import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { MAX_POSITION } from '../api/limits';
import { nextStamp, placing, removal } from './edit.rules';
import { clampStamps, mergeEdits, stamped, watchedIn } from './merge.rules';

vi.setConfig({ testTimeout: 60_000 });

const SEEDED = { seed: 20260302, numRuns: 500 };
const CODES = ['000001', '000002', '000003', '000004', '000005'];
const START = Date.parse('2026-03-02T02:00:00Z');
const HOUR = 3_600_000;

const codesOf = (edits) => watchedIn(edits).map((edit) => edit.fundCode);

/** A server and its devices, each of which has the last reply, a queue and a clock of its own. */
function household(skews) {
  let [now, stored] = [START, []];
  const devices = skews.map((skew) => {
    let [reply, queue] = [{ items: [], updatedAt: null }, []];
    const list = () => watchedIn(mergeEdits(reply.items, queue));
    const stamp = () => nextStamp((now += 1_000) + skew, reply.updatedAt, queue);
    const device = {
      codes: () => codesOf(list()),
      place: (code, index) => (queue = mergeEdits(queue, placing(list(), code, index, stamp()))),
      remove: (code) => (queue = mergeEdits(queue, [removal(code, stamp())])),
      sendAndLoseReply: () => (stored = mergeEdits(stored, clampStamps(queue, (now += 1_000)))),
      read() {
        const stamps = stored.map((edit) => edit.updatedAt).sort();
        reply = { items: watchedIn(stored), updatedAt: stamps.at(-1) ?? null };
      },
      sync() {
        device.sendAndLoseReply();
        queue = [];
        device.read();
      },
    };
    return device;
  });
  return { devices, serverCodes: () => codesOf(stored) };
}

const steps = fc.array(
  fc.record({
    on: fc.nat(2),
    action: fc.constantFrom('place', 'place', 'remove', 'sync', 'read', 'sendAndLoseReply'),
    code: fc.constantFrom(...CODES),
    slot: fc.nat(CODES.length),
  }),
  { maxLength: 60, size: 'max' },
);

/** Takes the steps, each edit showing at once as it was meant, and then lets every device sync. */
function play(devices, script) {
  for (const { on, action, code, slot } of script) {
    const others = devices[on].codes().filter((other) => other !== code);
    const index = Math.min(slot, others.length);
    devices[on][action](code, index);
    if (action === 'place') expect(devices[on].codes()).toEqual(others.toSpliced(index, 0, code));
    if (action === 'remove') expect(devices[on].codes()).toEqual(others);
  }
  devices.forEach((device) => device.sync());
  devices.forEach((device) => device.read());
}

it('ends with the same list on three devices, whatever their clocks and order of edits and syncs', () => {
  const skew = fc.integer({ min: -HOUR, max: HOUR });
  const property = fc.property(fc.tuple(skew, skew, skew), steps, (skews, script) => {
    const { devices, serverCodes } = household(skews);
    play(devices, script);
    for (const device of devices) expect(device.codes()).toEqual(serverCodes());
  });
  fc.assert(property, SEEDED);
});

it('keeps exactly the funds whose last edit on any device was not a removal', () => {
  const property = fc.property(steps, (script) => {
    const { devices, serverCodes } = household([0, 0, 0]);
    play(devices, script);
    const edits = script.filter(({ action }) => action === 'place' || action === 'remove');
    const lastEditOf = (code) => edits.findLast((step) => step.code === code)?.action;
    expect(serverCodes().sort()).toEqual(CODES.filter((code) => lastEditOf(code) === 'place'));
  });
  fc.assert(property, SEEDED);
});

it('lets a device whose clock is behind add a fund again that it saw removed', () => {
  const { devices, serverCodes } = household([0, -HOUR]);
  const [punctual, slow] = devices;
  punctual.remove('000001');
  punctual.sync();
  slow.read();
  slow.place('000001', 0);
  slow.sync();
  expect(serverCodes()).toEqual(['000001']);
});

it('spreads the list out again when positions run out', () => {
  const list = [stamped({ fundCode: '000001', position: -MAX_POSITION }, START)];
  const placed = watchedIn(mergeEdits(list, placing(list, '000002', 0, START + HOUR)));
  expect(placed).toMatchObject([
    { fundCode: '000002', position: 0 },
    { fundCode: '000001', position: 4096 },
  ]);
});
