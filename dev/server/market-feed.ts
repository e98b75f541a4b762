import { addDays, dateOf, timeOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { PUBLISHING_TIME } from '../sandbox/travel';

export type OnProgress = (message: string) => void;

/** Stands in for the operator's data vendor. */
export interface MarketFeed {
  /** Everything that was out by the clock's time. */
  publishHistory(onProgress?: OnProgress): Promise<void>;
  publishDay(date: BusinessDate): Promise<void>;
  /** What changes during a day, as of the clock's time. */
  publishLive?(): Promise<void>;
}

export const lastPublishedDay = (now: Date): BusinessDate =>
  addDays(dateOf(now), timeOf(now) < PUBLISHING_TIME ? -1 : 0);
