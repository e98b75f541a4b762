import type { Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import { t } from 'i18next';
import { formatPercent } from '../format/figures';

/** `2.60%–3.20%`, or one rate when they are all the same. */
export function formatRates(terms: readonly { rate: Decimal }[]): string {
  const rates = terms.map(({ rate }) => rate).sort((a, b) => Big(a).cmp(b));
  return [...new Set([formatPercent(rates[0]), formatPercent(rates.at(-1))])].join('–');
}

/** `7–13 天`, or `60 天`. */
export const formatDays = (from: number, to = from): string =>
  from === to ? t('deposit:days', { days: from }) : t('deposit:dayRange', { from, to });
