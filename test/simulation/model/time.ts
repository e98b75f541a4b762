// A day counts from 1970-01-01, and a time counts seconds from that midnight in Shanghai.
export const HOUR = 3_600;
export const DAY = 24 * HOUR;

const dayFrom = (date) => Date.parse(date) / 1_000 / DAY;
export const timeText = (time) => new Date(time * 1_000).toISOString().slice(0, 19);
export const dateText = (day) => timeText(day * DAY).slice(0, 10);
export const dayOf = (time) => Math.floor(time / DAY);
export const at = (day, hour) => day * DAY + hour * HOUR;
export const weekdayOf = (day) => ((day + 3) % 7) + 1;

/** The first and last day of each closure of the exchange. */
export const HOLIDAYS = Object.entries({
  2024: '06-10 09-16/09-17 10-01/10-07',
  2025: '01-01 01-28/02-04 04-04 05-01/05-05 06-02 10-01/10-08',
  2026: '01-01/01-02 02-16/02-23 04-06 05-01/05-05 06-19 09-25 10-01/10-07',
  2027: '01-01 02-05/02-12 04-05 05-03/05-05 06-09 09-15 10-01/10-07',
}).flatMap(([year, spans]) =>
  spans
    .split(' ')
    .map((span) => [span.slice(0, 5), span.slice(-5)].map((end) => dayFrom(`${year}-${end}`))),
);

export const isTrading = (day) =>
  weekdayOf(day) <= 5 && !HOLIDAYS.some(([first, last]) => first <= day && day <= last);

export const rolledForward = (day) => (isTrading(day) ? day : rolledForward(day + 1));
export const rolledBack = (day) => (isTrading(day) ? day : rolledBack(day - 1));

/** T+n */
export function plus(day, count) {
  if (count === 0) return day;
  return count > 0 ? plus(rolledForward(day + 1), count - 1) : plus(rolledBack(day - 1), count + 1);
}

export const cutOff = (day) => at(day, 15);

export function tradeDayAt(time) {
  const day = dayOf(time);
  return rolledForward(time < cutOff(day) ? day : day + 1);
}
