/** A day in Asia/Shanghai, as `YYYY-MM-DD`. Such strings sort and compare as dates do. */
export type BusinessDate = string;

const DAY_MS = 86_400_000;
// China keeps one offset all year, so no time-zone data is needed on any device.
const SHANGHAI_OFFSET_MS = 8 * 3_600_000;

const MOST_KEPT_DAYS = 20_000;

/** Spelling or reading a date takes far longer than reckoning with it, and the same few recur. */
function keeping<From, To>(convert: (from: From) => To): (from: From) => To {
  const kept = new Map<From, To>();
  return (from) => {
    let to = kept.get(from);
    if (to === undefined) {
      if (kept.size >= MOST_KEPT_DAYS) kept.clear();
      kept.set(from, (to = convert(from)));
    }
    return to;
  };
}

const spelled = keeping((day: number) => new Date(day * DAY_MS).toISOString().slice(0, 10));
const parsed = keeping((date: BusinessDate) => Date.parse(date) / DAY_MS);

/** Days since Thursday 1 January 1970. A schema may pass unchecked text, which must not be kept whole. */
const dayNumberOf = (date: BusinessDate): number => parsed(date.slice(0, 10));

const dateAt = (epochMs: number): BusinessDate => spelled(Math.floor(epochMs / DAY_MS));

const inShanghai = (instant: Date | string): number =>
  new Date(instant).getTime() + SHANGHAI_OFFSET_MS;

export const dateOf = (instant: Date | string): BusinessDate => dateAt(inShanghai(instant));

/** The time in Shanghai, as `HH:mm`. */
export const timeOf = (instant: Date | string): string =>
  new Date(inShanghai(instant)).toISOString().slice(11, 16);

/** The instant at which Shanghai's clocks show `HH:mm` on a date. */
export const instantAt = (date: BusinessDate, time: string): Date =>
  new Date(`${date}T${time}:00+08:00`);

export const addDays = (date: BusinessDate, days: number): BusinessDate =>
  spelled(dayNumberOf(date) + days);

/** The same day of another month, or that month's last day when it is shorter. */
export function addMonths(date: BusinessDate, months: number): BusinessDate {
  const start = new Date(dayNumberOf(date) * DAY_MS);
  const [year, month] = [start.getUTCFullYear(), start.getUTCMonth() + months];
  return dateAt(Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

export const daysBetween = (from: BusinessDate, to: BusinessDate): number =>
  dayNumberOf(to) - dayNumberOf(from);

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (date: BusinessDate): number => (((dayNumberOf(date) % 7) + 10) % 7) + 1;
