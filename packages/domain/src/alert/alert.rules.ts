import Big from 'big.js';
import type { FundTerms } from '../fund/fund-terms.schema';
import { withThousands, type Decimal } from '../number/decimal';
import type { AlertKind, AlertSetting, SaleReminder } from './alert.schema';

const MAX_DAY_MOVE = '0.3';

/** What alerts watch, as of one NAV. `holdingReturn` is null unless the fund is held directly. */
export type Reading = Record<'nav' | 'dayChange' | 'holdingReturn', Decimal | null>;

export const WATCHED_FIGURE: Record<AlertKind, keyof Reading> = {
  navAbove: 'nav',
  navBelow: 'nav',
  dayRise: 'dayChange',
  dayFall: 'dayChange',
  targetReturn: 'holdingReturn',
};

/** A money fund's NAV never moves, and a new fund has none yet. */
export const hasNavToWatch = <Fund extends FundTerms>(
  fund: Fund,
): fund is Fund & { navDate: string } => fund.type !== 'money' && fund.navDate !== null;

export const watchesNav = (kind: AlertKind): boolean => WATCHED_FIGURE[kind] === 'nav';

export const watchesOneDay = (kind: AlertKind): boolean => WATCHED_FIGURE[kind] === 'dayChange';

/** `1.2500` or `3.00%` */
export const alertFigureText = (kind: AlertKind, figure: Decimal): string =>
  watchesNav(kind) ? withThousands(figure, 4) : `${withThousands(Big(figure).times(100))}%`;

/** It goes by the figure as it is shown, so a rise of 2.996% meets 3%. */
export function isMet({ kind, threshold }: AlertSetting, reading: Reading): boolean {
  const figure = reading[WATCHED_FIGURE[kind]];
  if (figure === null) return false;
  const shown = Big(figure).round(4);
  if (kind === 'navBelow') return shown.lte(threshold);
  return (kind === 'dayFall' ? shown.neg() : shown).gte(threshold);
}

/** Why an alert cannot be set now, or null. A level that is already passed would never be crossed. */
export function alertFault(alert: AlertSetting, reading: Reading): string | null {
  const { kind, threshold } = alert;
  if (watchesOneDay(kind)) {
    return Big(threshold).gt(MAX_DAY_MOVE)
      ? `日涨跌幅不能超过 ${alertFigureText(kind, MAX_DAY_MOVE)}`
      : null;
  }
  const figure = reading[WATCHED_FIGURE[kind]];
  if (figure === null)
    return watchesNav(kind) ? '该基金尚未公布净值' : '持有该基金后才能设置目标收益率';
  if (!isMet(alert, reading)) return null;
  const now = alertFigureText(kind, figure);
  if (kind === 'targetReturn') return `目标须高于当前持有收益率 ${now}`;
  return `须${kind === 'navBelow' ? '低' : '高'}于最新净值 ${now}`;
}

export const isAmong = (
  alerts: readonly AlertSetting[],
  { kind, threshold }: AlertSetting,
): boolean => alerts.some((alert) => alert.kind === kind && Big(alert.threshold).eq(threshold));

/** The app's URL of the form that a reminder fills in. */
export function reminderLink({
  fundCode,
  units,
  destination,
  targetFundCode,
}: SaleReminder): string {
  const target = destination === 'fund' && targetFundCode ? `&target=${targetFundCode}` : '';
  return `/redeem/${fundCode}?units=${units}&destination=${destination}${target}`;
}
