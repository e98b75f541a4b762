import { daysBetween, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { mix } from '../dice';

const OCTAVES = 10;
const WEEKDAYS_A_YEAR = 261;
const A_MONDAY = '2001-01-01';

/** A source of ups and downs. Prices that share its seed move together. */
export interface Factor {
  seed: number;
  /** The standard deviation of a day's move. */
  volatility: number;
}

export interface Motion {
  yearlyDrift: number;
  factors: Factor[];
}

export const scaled = (factors: readonly Factor[], by: number): Factor[] =>
  factors.map(({ seed, volatility }) => ({ seed, volatility: volatility * by }));

/** Close to a standard normal: the sum of a hash's four bytes. */
function shock(seed: number, index: number): number {
  const bits = mix(seed, index);
  return ((bits & 255) + ((bits >>> 8) & 255) + ((bits >>> 16) & 255) + (bits >>> 24) - 510) / 148;
}

/**
 * Behaves as a random walk with steps of about 1. It sums noise at doubling scales, so any day's
 * value needs no earlier day, and it never wanders to absurd levels however far the clock goes.
 */
export function walk(seed: number, step: number): number {
  let sum = 0;
  for (let octave = 0, span = 1; octave < OCTAVES; octave++, span *= 2) {
    const layer = mix(seed, octave);
    const position = (step + (layer % span)) / span;
    const index = Math.floor(position);
    const [from, to] = [shock(layer, index), shock(layer, index + 1)];
    sum += Math.sqrt(span) * (from + (to - from) * (position - index));
  }
  return sum / 2;
}

/** A price, on no particular scale. Only the ratio of two levels means anything. */
export function levelAt({ yearlyDrift, factors }: Motion, step: number): number {
  let logLevel = (yearlyDrift * step) / WEEKDAYS_A_YEAR;
  for (const { seed, volatility } of factors) logLevel += volatility * walk(seed, step);
  return Math.exp(logLevel);
}

function weekdaysUpTo(date: BusinessDate): number {
  const days = daysBetween(A_MONDAY, date);
  return Math.floor(days / 7) * 5 + Math.min(days % 7, 4);
}

/** Steps are weekdays from the demo's first day, so its past has one shape whenever it is seeded. */
export const stepOf = (origin: BusinessDate, date: BusinessDate): number =>
  weekdaysUpTo(date) - weekdaysUpTo(origin);
