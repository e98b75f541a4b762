/** A day in Asia/Shanghai, as `YYYY-MM-DD`. Such strings sort and compare as dates do. */
export type BusinessDate = string;

const DAY_MS = 86_400_000;
// China keeps one offset all year, so no time-zone data is needed on any device.
const SHANGHAI_OFFSET_MS = 8 * 3_600_000;

const MOST_SPELLED_DAYS = 20_000;
/** Spelling a date takes five times as long as reckoning it, and the same few keep coming up. */
const spelled = new Map<number, BusinessDate>();

function dateAt(epochMs: number): BusinessDate {
  const day = Math.floor(epochMs / DAY_MS);
  let date = spelled.get(day);
  if (date === undefined) {
    if (spelled.size >= MOST_SPELLED_DAYS) spelled.clear();
    spelled.set(day, (date = new Date(epochMs).toISOString().slice(0, 10)));
  }
  return date;
}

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
  dateAt(Date.parse(date) + days * DAY_MS);

/** The same day of another month, or that month's last day when it is shorter. */
export function addMonths(date: BusinessDate, months: number): BusinessDate {
  const start = new Date(date);
  const [year, month] = [start.getUTCFullYear(), start.getUTCMonth() + months];
  return dateAt(Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

export const daysBetween = (from: BusinessDate, to: BusinessDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (date: BusinessDate): number => new Date(date).getUTCDay() || 7;
