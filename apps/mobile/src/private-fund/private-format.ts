import { dateOf, timeOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { dayText } from '@hecang/domain/calendar/date-text';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import Big from 'big.js';
import { t } from 'i18next';

/** `150` for ¥1,500,000. */
export const formatWan = (amount: Big.BigSource): string => Big(amount).div(10_000).toFixed();

/** `3月3日（周二）10:00` */
export const formatDeadline = (instant: string, today: BusinessDate): string =>
  dayText(dateOf(instant), today) + timeOf(instant);

export const formatLock = ({ holdingDays: days }: FundTerms): string =>
  t(days ? 'shelf.locked' : 'shelf.unlocked', { ns: 'privateFund', days });
