import { expect, it } from 'vitest';
import { addDays, daysBetween, weekdayOf } from './business-date';

it("agrees with JavaScript's calendar on every day of two centuries", () => {
  const dates = Array.from({ length: 73_000 }, (_, days) => new Date(Date.UTC(1900, 0, 1 + days)));
  const disagreeing = dates.filter((expected, days) => {
    const date = addDays('1900-01-01', days);
    return (
      !expected.toISOString().startsWith(`${date}T`) ||
      daysBetween('1900-01-01', date) !== days ||
      weekdayOf(date) !== (expected.getUTCDay() || 7)
    );
  });
  expect(disagreeing).toEqual([]);
});
