import { daysBetween, type BusinessDate } from '../calendar/business-date';

export const YEAR_DAYS = 365;
const LEAST_ANNUALISED_DAYS = 90;

/** The search runs over the logarithm of growth, outwards from none. */
const FIRST_REACH = 1 / 64;
const LAST_REACH = 512;
const PRECISION = 1e-11;

/** Negative when the investor pays. A return is a statistic and prices nothing, so it is a double. */
export interface Flow {
  date: BusinessDate;
  amount: number;
}

export const isAnnualised = (days: number): boolean => days >= LEAST_ANNUALISED_DAYS;

function bisect(worthAt: (x: number) => number, near: number, far: number): number {
  const nearSign = Math.sign(worthAt(near));
  while (Math.abs(far - near) > PRECISION) {
    const middle = (near + far) / 2;
    if (Math.sign(worthAt(middle)) === nearSign) near = middle;
    else far = middle;
  }
  return near;
}

/** Flows that change direction often can fit several rates. The modest one is the meaningful one. */
function rootNearZero(worthAt: (x: number) => number): number | null {
  const signAtZero = Math.sign(worthAt(0));
  for (let reach = FIRST_REACH; reach <= LAST_REACH; reach *= 2) {
    const far = [reach, -reach].find((x) => Math.sign(worthAt(x)) !== signAtZero);
    if (far !== undefined) return bisect(worthAt, 0, far);
  }
  return null;
}

/** The rate per `perDays` at which the flows, oldest first, are worth nothing. Null if none fits. */
export function xirr(flows: readonly Flow[], perDays = YEAR_DAYS): number | null {
  const [first, last] = [flows[0], flows.at(-1)];
  if (!first || !last || first.date === last.date) return null;
  const days = daysBetween(first.date, last.date);
  const timed = flows.map(({ date, amount }) => ({
    amount,
    at: daysBetween(first.date, date) / days,
  }));
  const logGrowth = rootNearZero((x) =>
    timed.reduce((worth, { amount, at }) => worth + amount * Math.exp(-x * at), 0),
  );
  const rate = Math.expm1(((logGrowth ?? NaN) * perDays) / days);
  return Number.isFinite(rate) ? rate : null;
}
