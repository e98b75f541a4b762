import { expect, it } from 'vitest';
import { together } from './together';

it('answers calls that coincide from one run, each with its own result or error', async () => {
  const runs = [];
  const halve = together(async (numbers) => {
    runs.push(numbers);
    return numbers.map((number) => (number % 2 ? new Error('odd') : number / 2));
  });
  const outcomes = await Promise.allSettled([2, 3, 4].map(halve));
  expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual([1, 'odd', 2]);
  expect(runs).toEqual([[2, 3, 4]]);
});

it('answers later calls although an earlier run is stuck, or has failed', async () => {
  let started;
  const underWay = new Promise((resolve) => (started = resolve));
  const echo = together(async (words) => {
    started();
    if (words.includes('failing')) throw new Error('outage');
    return words.includes('stuck') ? new Promise(() => undefined) : words;
  });
  void echo('stuck');
  await underWay;
  expect(await echo('first')).toBe('first');
  await expect(echo('failing')).rejects.toThrow('outage');
  expect(await echo('second')).toBe('second');
});
