import {
  alertFigureText,
  isMet,
  WATCHED_FIGURE,
  watchesNav,
  watchesOneDay,
  type Reading,
} from '@hecang/domain/alert/alert.rules';
import type { Alert, AlertKind } from '@hecang/domain/alert/alert.schema';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { monthDay } from '@hecang/domain/calendar/date-text';
import type { Distribution } from '@hecang/domain/fund/fund-history.schema';
import type { FundType } from '@hecang/domain/fund/fund-terms.schema';
import { toNav } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import type { NewNotice } from '../notification/notice.queries';

export interface StoredAlert extends Alert {
  id: string;
  userId: string;
  fundCode: string;
  fundName: string;
  fundType: FundType;
  checkedThrough: BusinessDate;
  wasMet: boolean;
}

export type DatedReading = Reading & { date: BusinessDate };

const WORDS: Record<AlertKind, { title: string; figure: string; verb: string }> = {
  navAbove: { title: '净值涨到提醒值', figure: '净值', verb: '已涨到' },
  navBelow: { title: '净值跌到提醒值', figure: '净值', verb: '已跌到' },
  dayRise: { title: '日涨幅提醒', figure: '涨跌幅', verb: '涨幅达到' },
  dayFall: { title: '日跌幅提醒', figure: '涨跌幅', verb: '跌幅达到' },
  targetReturn: { title: '达到目标收益率', figure: '持有收益率', verb: '已达到' },
};

function noticeOf(alert: StoredAlert, reading: DatedReading): NewNotice {
  const { userId, kind, fundCode, fundName } = alert;
  const { title, figure, verb } = WORDS[kind];
  const value = alertFigureText(kind, reading[WATCHED_FIGURE[kind]] ?? alert.threshold);
  const threshold = alertFigureText(kind, alert.threshold);
  return {
    userId,
    topic: 'alert',
    title,
    body: `${fundName} ${monthDay(reading.date)}${figure} ${value}，${verb}您设定的 ${threshold}。`,
    link: `/${kind === 'targetReturn' ? 'holdings' : 'funds'}/${fundCode}`,
  };
}

function afterSplits(
  alert: StoredAlert,
  distributions: readonly Distribution[],
  through: BusinessDate,
): StoredAlert {
  if (!watchesNav(alert.kind)) return alert;
  const threshold = distributions
    .filter(({ date }) => date > alert.checkedThrough && date <= through)
    .reduce((level, { splitRatio }) => toNav(Big(level).div(splitRatio)), alert.threshold);
  return { ...alert, threshold };
}

/** Takes an alert through the readings that it has not seen, and tells of its latest crossing. */
export function checkAlert(
  stored: StoredAlert,
  readings: readonly DatedReading[],
  distributions: readonly Distribution[],
): { alert: StoredAlert; notice?: NewNotice } {
  let alert = stored;
  let notice: NewNotice | undefined;
  const unseen = readings.filter(({ date }) => date > stored.checkedThrough);
  // A holding is valued at the latest NAV only.
  for (const reading of stored.kind === 'targetReturn' ? unseen.slice(-1) : unseen) {
    const scaled = afterSplits(alert, distributions, reading.date);
    const met = isMet(scaled, reading);
    const fires = met && (!alert.wasMet || watchesOneDay(alert.kind));
    const firedOn = fires ? reading.date : alert.firedOn;
    alert = { ...scaled, checkedThrough: reading.date, wasMet: met, firedOn };
    if (fires) notice = noticeOf(alert, reading);
  }
  return { alert, notice };
}
