import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { dayText } from '@hecang/domain/calendar/date-text';
import { UNKNOWN } from '../../format/figures';
import { useToday } from './business-time';

export function useDayText(): (date: BusinessDate | undefined) => string {
  const today = useToday();
  return (date) => (date ? dayText(date, today) : UNKNOWN);
}
