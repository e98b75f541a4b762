import { withThousands, yuan, type Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';

export const UNKNOWN = '--';

/** A chart's points are numbers. Everything else is a decimal string, or unknown. */
export type Figure = Decimal | number | null | undefined;

function shown(value: Figure, format: (known: Big) => string): string {
  return value === null || value === undefined ? UNKNOWN : format(Big(value));
}

const withPlus = (text: string): string => (/^[\d.,]*[1-9]/.test(text) ? `+${text}` : text);

/** Money or units: `12,345.60` */
export const formatAmount = (value: Figure): string => shown(value, withThousands);

/** `¥12,345.60` */
export const formatYuan = (value: Figure): string => shown(value, yuan);

export const formatNav = (value: Figure): string => shown(value, (nav) => withThousands(nav, 4));

/** A fraction: `0.015` → `1.50%` */
export const formatPercent = (value: Figure, places = 2): string =>
  shown(value, (fraction) => `${withThousands(fraction.times(100), places)}%`);

export const formatYield = (value: Figure): string => formatPercent(value, 3);

/** A rate that prices something keeps every digit: `0.00125` → `0.125%` */
export const formatRate = (value: Figure): string =>
  formatPercent(value, 6).replace(/0{1,4}%$/, '%');

/** `+312.40` */
export const formatProfit = (value: Figure): string => withPlus(formatAmount(value));

/** `+38.42%` */
export const formatReturn = (value: Figure): string => withPlus(formatPercent(value));

/** Red for a gain and green for a loss, going by the figure as it is shown. */
export function toneOfChange(text: string): 'rise' | 'fall' | 'secondary' {
  if (text.startsWith('+')) return 'rise';
  return /^-\d/.test(text) ? 'fall' : 'secondary';
}
