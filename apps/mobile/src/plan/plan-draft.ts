import { weekdayName } from '@hecang/domain/calendar/date-text';
import { FREQUENCIES, hasValidDay, type Schedule } from '@hecang/domain/plan/schedule.rules';
import { t } from 'i18next';
import { presetsOf } from '../ui/amount-presets';

const USUAL_SCHEDULE: Schedule = { frequency: 'weekly', day: 1 };

export const USUAL_AMOUNTS = presetsOf(['200', '500', '1000', '2000']);

/** How a plan in the making travels in a URL, between its form and its backtest. */
export type DraftParams = Partial<Record<'amount' | keyof Schedule, string>>;

export const draftParams = (
  amount: string | undefined,
  { frequency, day }: Schedule,
): DraftParams => ({
  amount,
  frequency,
  day: String(day),
});

export function scheduleIn(params: DraftParams): Schedule {
  const frequency = FREQUENCIES.find((each) => each === params.frequency);
  const schedule = frequency && { frequency, day: Number.parseInt(params.day ?? '', 10) || 0 };
  return schedule && hasValidDay(schedule) ? schedule : USUAL_SCHEDULE;
}

/** `每周二`, `每月 10 日` or `每个交易日` */
export const formatSchedule = ({ frequency, day }: Schedule): string =>
  t(`plan:schedule.${frequency}`, { day, weekday: weekdayName(day) });
