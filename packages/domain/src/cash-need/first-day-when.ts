import { addDays, daysBetween, type BusinessDate } from '../calendar/business-date';

/**
 * Narrows the gap between a day that fails a test and a later one that passes it. The answer is
 * mostly a day or two in, so the stride starts small and doubles.
 */
export function firstDayWhen(
  passes: (day: BusinessDate) => boolean,
  { failing, passing }: Record<'failing' | 'passing', BusinessDate>,
): BusinessDate {
  for (let stride = 1; daysBetween(failing, passing) > 1; stride *= 2) {
    const day = addDays(failing, Math.min(stride, Math.floor(daysBetween(failing, passing) / 2)));
    if (passes(day)) passing = day;
    else failing = day;
  }
  return passing;
}
